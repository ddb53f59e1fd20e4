import { getCountryName } from '@majung/common/rules/countryNames.js';
import { useLocale } from '../../hooks/useLocale.js';
import { joinLabels } from '../../utils/joinLabels.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import Flag from '../ui/Flag.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';
import Tag from '../ui/Tag.js';

function describePhase(t, { phase, daysUntilArrival }) {
  if (phase === 'upcoming') return t('trip.daysUntilArrival', { count: daysUntilArrival });
  if (phase === 'staying') return t('trip.dayNumber', { dayNumber: 1 - daysUntilArrival });
  return t('trip.finished');
}

/** The destination, dates and countdown of a result of `useTripStatus`. */
export default function TripHeading({ status, icon }) {
  const { t, language, formatDate } = useLocale();
  const { destination, arrivalDate, departureDate, arrivalFlight } = status.trip;
  const dateRange = [arrivalDate, departureDate]
    .filter(Boolean)
    .map((date) => formatDate(date, 'monthDay'))
    .join(' – ');
  return (
    <Row gap="md">
      <Flag countryCode={destination} size={44} />
      <Column gap="xxs" flex={1}>
        <Row wraps>
          <AppText variant="heading">
            {t('trip.heading', { country: getCountryName(destination, language) })}
          </AppText>
          <Tag tone="strong" label={describePhase(t, status)} />
        </Row>
        <AppText variant="caption">{joinLabels([dateRange, arrivalFlight])}</AppText>
      </Column>
      <Icon name={icon} size={20} color="textSecondary" />
    </Row>
  );
}
