import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import DateTimeSheet from '../../modals/DateTimeSheet.js';
import { useTripActions } from '../../services/tripService.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import SectionHeader from '../ui/SectionHeader.js';
import StayProgress from './StayProgress.js';

function getSourceKey({ trip, stayProgress }) {
  if (trip.correctedLastDate) return 'stay.fromStamp';
  return stayProgress ? 'stay.fromRule' : 'stay.unknown';
}

/** The permitted days left after arrival, and their correction from the stamp. Citizens have none. */
export default function StayCard({ status }) {
  const { t } = useLocale();
  const { correctLastDate } = useTripActions();
  const dateSheet = useDisclosure();
  const { trip, checks, stayProgress } = status;
  if (checks?.every(({ visaRule }) => visaRule.requirement === 'citizen')) return null;
  return (
    <>
      <SectionHeader
        title={t('stay.title')}
        action={
          trip.correctedLastDate && { label: t('stay.reset'), onPress: () => correctLastDate(null) }
        }
      />
      <Card gap="md">
        {stayProgress && <StayProgress progress={stayProgress} />}
        <AppText variant="caption" color="textSecondary">
          {t(getSourceKey(status))}
        </AppText>
        <Button
          isSmall
          variant="secondary"
          icon="calendar-outline"
          label={t('stay.correct')}
          onPress={dateSheet.open}
        />
      </Card>
      {dateSheet.isOpen && (
        <DateTimeSheet
          title={t('stay.correctTitle')}
          value={stayProgress?.lastPermittedDate}
          minimumDate={trip.arrivalDate}
          onSelect={correctLastDate}
          onClose={dateSheet.close}
        />
      )}
    </>
  );
}
