import { addDays, getWeekdayIndex } from '@majung/common/rules/dates.js';
import { getZonedDate } from '@majung/common/rules/timeZones.js';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import Tag from '../ui/Tag.js';

const REFERENCE_MONDAY = '2024-01-01';
const WEEK_DATES = Array.from({ length: 7 }, (_value, index) => addDays(REFERENCE_MONDAY, index));

/** A store's `hours` from Monday to Sunday, with its today marked. */
export default function WeeklyHours({ business: { hours, timeZone } }) {
  const { t, formatDate, formatTimeOfDay } = useLocale();
  const currentWeekday = getWeekdayIndex(getZonedDate(useNow(), timeZone));

  function describePeriod({ opensAt, closesAt }) {
    return opensAt === closesAt
      ? t('stores.allDay')
      : `${formatTimeOfDay(opensAt)} – ${formatTimeOfDay(closesAt)}`;
  }

  function describeDay(date) {
    if (!hours) return t('stores.allDay');
    const periods = hours.filter(({ weekday }) => weekday === getWeekdayIndex(date));
    return periods.map(describePeriod).join('\n') || t('stores.dayOff');
  }

  return (
    <Column gap="md">
      {WEEK_DATES.map((date) => (
        <Row key={date} justify="space-between" align="flex-start">
          <Row>
            <AppText variant="bodyStrong">{formatDate(date, 'weekday')}</AppText>
            {getWeekdayIndex(date) === currentWeekday && <Tag label={t('reservations.today')} />}
          </Row>
          <AppText color="textSecondary" align="right" isNumeric style={styles.periods}>
            {describeDay(date)}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ periods: { flexShrink: 1 } });
