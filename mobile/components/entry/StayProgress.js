import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import ProgressBar from '../ui/ProgressBar.js';
import Row from '../ui/Row.js';

const WARNING_DAY_COUNT = 7;

function describeRemainingDays(t, dayCount) {
  if (dayCount < 0) return { color: 'danger', text: t('stay.overdue', { count: -dayCount }) };
  if (dayCount === 0) return { color: 'danger', text: t('stay.lastDayToday') };
  const color = dayCount <= WARNING_DAY_COUNT ? 'warning' : 'primaryText';
  return { color, text: t('stay.daysLeft', { count: dayCount }) };
}

/** Shows a result of `getStayProgress`. */
export default function StayProgress({ progress }) {
  const { t, formatDate } = useLocale();
  const { dayNumber, remainingDayCount, lastPermittedDate } = progress;
  const { color, text } = describeRemainingDays(t, remainingDayCount);
  return (
    <Column>
      <Row wraps justify="space-between" align="baseline" gap="xs">
        <AppText variant="title" color={color}>
          {text}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('stay.until', { date: formatDate(lastPermittedDate) })}
        </AppText>
      </Row>
      <ProgressBar
        label={t('stay.title')}
        progress={dayNumber / (dayNumber + Math.max(remainingDayCount, 0))}
      />
    </Column>
  );
}
