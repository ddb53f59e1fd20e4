import { countStreakDays } from '@majung/common/rules/language/study.js';
import { getZonedDate } from '@majung/common/rules/timeZones.js';
import { useStoreState } from '../state/storeHooks.js';
import { studyStore } from '../state/studyStore.js';
import { useNow } from './useNow.js';

export function useStreak() {
  const practiceDates = useStoreState(studyStore, (record) => record.practiceDates);
  const today = getZonedDate(useNow());
  return { today, practiceDates, dayCount: countStreakDays(practiceDates, today) };
}
