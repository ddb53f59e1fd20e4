import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useTripStatus } from '../../services/tripService.js';
import { spacing } from '../../theme/index.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Row from '../ui/Row.js';
import Tag from '../ui/Tag.js';
import Touchable from '../ui/Touchable.js';
import { getFilingTag, LOCKED_TAG, VALIDITY_TAGS } from './statusTags.js';
import StayProgress from './StayProgress.js';
import TripHeading from './TripHeading.js';

function getPassportTag(t, { summary, minimumMonthCount }) {
  if (!summary) return { ...LOCKED_TAG, label: t('trip.passportStatus.unchecked') };
  const validity = summary.passportValidity;
  if (!validity) return { tone: 'neutral', icon: 'add', label: t('trip.passportStatus.missing') };
  const label = t(`trip.passportStatus.${validity}`, { count: minimumMonthCount });
  return { ...VALIDITY_TAGS[validity], label };
}

/** Home's card for the current trip. It shows no passport value, and nothing without a trip. */
export default function TripStatusCard() {
  const locale = useLocale();
  const navigation = useNavigation();
  const status = useTripStatus();
  if (!status || status.phase === 'finished') return null;

  const { phase, summary, stayProgress, daysUntilArrival } = status;
  const isEntryAhead = daysUntilArrival >= 0;
  return (
    <Card gap="md">
      <Touchable style={styles.summary} onPress={() => navigation.navigate('EntryPrep')}>
        <TripHeading status={status} icon="chevron-forward" />
        {phase === 'staying' && stayProgress && <StayProgress progress={stayProgress} />}
        {isEntryAhead && (
          <Row wraps>
            <Tag {...getPassportTag(locale.t, status)} />
            <Tag {...getFilingTag(locale, status)} />
          </Row>
        )}
      </Touchable>
      {isEntryAhead && summary?.hasFiledForm && (
        <Button
          isSmall
          variant="secondary"
          icon="qr-code-outline"
          label={locale.t('filing.show')}
          onPress={() => navigation.navigate('FilingConfirmation')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});
