import { useLocale } from '../../hooks/useLocale.js';
import Notice from '../ui/Notice.js';
import SectionHeader from '../ui/SectionHeader.js';
import AppsStep from './AppsStep.js';
import FilingStep from './FilingStep.js';
import LockedSteps from './LockedSteps.js';
import PassportStep from './PassportStep.js';
import VisaStep from './VisaStep.js';

/** The steps before arrival, for a result of `useTripStatus`. */
export default function TripChecklist({ status }) {
  const { t, formatDate } = useLocale();
  const { trip, checks, stayProgress } = status;
  return (
    <>
      <SectionHeader title={t('checklist.title')} />
      {stayProgress?.isDepartureTooLate && (
        <Notice
          tone="danger"
          icon="warning-outline"
          message={t('stay.departureTooLate', { date: formatDate(stayProgress.lastPermittedDate) })}
        />
      )}
      {checks ? (
        <>
          <PassportStep status={status} />
          <VisaStep status={status} />
        </>
      ) : (
        <LockedSteps />
      )}
      {status.template && <FilingStep status={status} />}
      <AppsStep countryCode={trip.destination} />
    </>
  );
}
