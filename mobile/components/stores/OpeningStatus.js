import { addDays } from '@majung/common/rules/dates.js';
import { getOpeningStatus } from '@majung/common/rules/stores/openingHours.js';
import { getZonedDate } from '@majung/common/rules/timeZones.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import AppText from '../ui/AppText.js';

export default function OpeningStatus({ business, variant = 'captionStrong' }) {
  const { t, formatDate, formatTimeOfDay } = useLocale();
  const now = useNow();
  const { isOpen, closesAt, opensAt, daysUntilOpening } = getOpeningStatus(business, now);

  function describeNextOpening() {
    const time = formatTimeOfDay(opensAt);
    if (daysUntilOpening === 0) return t('stores.opensToday', { time });
    const date = addDays(getZonedDate(now, business.timeZone), daysUntilOpening);
    return t('stores.opensLater', { time, weekday: formatDate(date, 'weekday') });
  }

  if (!isOpen)
    return (
      <AppText variant={variant} color="textSecondary">
        {describeNextOpening()}
      </AppText>
    );
  if (business.isPaused)
    return (
      <AppText variant={variant} color="warning">
        {t('stores.paused')}
      </AppText>
    );
  return (
    <AppText variant={variant} color="primaryText">
      {closesAt
        ? t('stores.openUntil', { time: formatTimeOfDay(closesAt) })
        : t('stores.openAllDay')}
    </AppText>
  );
}
