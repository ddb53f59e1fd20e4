import { getAvailability } from '@majung/common/rules/listings.js';
import { useNavigation } from '@react-navigation/native';
import { useDevice } from '../../contexts/AppContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSignedInAction } from '../../hooks/useSignedInAction.js';
import { useMeetupJoin } from '../../services/listingService.js';
import { getSectionText } from '../../utils/listingLabels.js';
import { showToast } from '../../utils/toasts.js';
import Button from '../ui/Button.js';

/** Joins the meetup or, for an attendee, opens its group thread. */
export default function MeetupButton({ meetup, now, ...buttonProps }) {
  const { t } = useLocale();
  const { haptics } = useDevice();
  const navigation = useNavigation();
  const meetupJoin = useMeetupJoin(meetup.id);
  const availability = getAvailability(meetup, now);

  const handleJoinPress = useSignedInAction(t('listings.guestReasons.join'), () =>
    meetupJoin.mutate(undefined, {
      onSuccess() {
        haptics.playSuccess();
        showToast(t('meetup.joined'));
      },
    }),
  );

  // Joining again restores the membership of an attendee who has left the thread.
  function handleGroupChatPress() {
    meetupJoin.mutate(undefined, {
      onSuccess: ({ threadId }) => navigation.navigate('Conversation', { id: threadId }),
    });
  }

  if (!meetup.isAttending && availability !== 'active') {
    return (
      <Button
        {...buttonProps}
        disabled
        label={getSectionText(t, meetup.type, `statuses.${availability}`)}
      />
    );
  }
  return (
    <Button
      {...buttonProps}
      label={t(meetup.isAttending ? 'meetup.groupChat' : 'meetup.join')}
      isLoading={meetupJoin.isPending}
      onPress={meetup.isAttending ? handleGroupChatPress : handleJoinPress}
    />
  );
}
