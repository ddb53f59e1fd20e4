import { getAvailability } from '@majung/common/rules/listings.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import ConfirmationSheet from '../../modals/ConfirmationSheet.js';
import { useMeetupExit } from '../../services/listingService.js';
import { useAccountId } from '../../state/storeHooks.js';
import { formatAttendance } from '../../utils/listingLabels.js';
import Button from '../ui/Button.js';
import Column from '../ui/Column.js';
import OfflineNotice from '../ui/OfflineNotice.js';
import ProgressBar from '../ui/ProgressBar.js';
import SectionHeader from '../ui/SectionHeader.js';
import Tag from '../ui/Tag.js';
import MeetupAttendees from './MeetupAttendees.js';

export default function MeetupAttendance({ meetup, now }) {
  const { t } = useLocale();
  const isHost = useAccountId() === meetup.authorId;
  const meetupExit = useMeetupExit(meetup.id);
  const exitSheet = useDisclosure();
  const { attendeeCount, capacity } = meetup;
  const attendanceText = formatAttendance(t, meetup);
  const hasSeatCount = capacity !== null && getAvailability(meetup, now) === 'active';

  return (
    <Column gap="md">
      <SectionHeader
        title={attendanceText}
        trailing={
          hasSeatCount && <Tag label={t('meetup.seatsLeft', { count: capacity - attendeeCount })} />
        }
      />
      {capacity !== null && (
        <ProgressBar progress={attendeeCount / capacity} label={attendanceText} />
      )}
      <MeetupAttendees meetup={meetup} />
      {meetup.isAttending && !isHost && (
        <Button
          isSmall
          variant="text"
          icon="exit-outline"
          label={t('meetup.leave')}
          onPress={exitSheet.open}
        />
      )}
      {exitSheet.isOpen && (
        <ConfirmationSheet
          title={t('meetup.leaveTitle')}
          message={t('meetup.leaveMessage')}
          confirmLabel={t('meetup.leave')}
          cancelLabel={t('common.close')}
          isDestructive
          onConfirm={meetupExit.mutateAsync}
          onClose={exitSheet.close}
        >
          <OfflineNotice />
        </ConfirmationSheet>
      )}
    </Column>
  );
}
