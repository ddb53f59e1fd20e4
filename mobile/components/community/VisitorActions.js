import { useDevice } from '../../contexts/AppContext.js';
import { useChatLauncher } from '../../hooks/useChatLauncher.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSignedInAction } from '../../hooks/useSignedInAction.js';
import { useFavoriteToggle } from '../../services/listingService.js';
import UnsentIcon from '../chat/UnsentIcon.js';
import Button from '../ui/Button.js';
import IconButton from '../ui/IconButton.js';
import Row from '../ui/Row.js';
import MeetupButton from './MeetupButton.js';

/** The footer of somebody else's listing. */
export default function VisitorActions({ listing, now, disabled }) {
  const { t } = useLocale();
  const { haptics } = useDevice();
  const { openChat, isOpening } = useChatLauncher();
  const favoriteToggle = useFavoriteToggle(listing);
  const { isFavorite } = listing;
  const isMeetup = listing.type === 'meetup';

  const setFavorite = useSignedInAction(t('listings.guestReasons.favorite'), (newIsFavorite) => {
    haptics.playTap();
    favoriteToggle.setActive(newIsFavorite);
  });

  return (
    <Row>
      <IconButton
        icon={isFavorite ? 'heart' : 'heart-outline'}
        size={28}
        color={isFavorite ? 'like' : 'textSecondary'}
        label={t(isFavorite ? 'listings.removeFavorite' : 'listings.addFavorite')}
        onPress={() => setFavorite(!isFavorite)}
      />
      {favoriteToggle.isPending && <UnsentIcon />}
      <Button
        flex={1}
        isSmall={isMeetup}
        variant={isMeetup ? 'secondary' : 'primary'}
        label={t(isMeetup ? 'meetup.askHost' : 'listings.chat')}
        isLoading={isOpening}
        disabled={disabled}
        onPress={() => openChat({ listingId: listing.id })}
      />
      {isMeetup && <MeetupButton flex={1} isSmall meetup={listing} now={now} disabled={disabled} />}
    </Row>
  );
}
