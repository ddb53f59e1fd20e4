import { LISTING_SECTIONS } from '@majung/common/content/listingSections.js';
import { useNavigation } from '@react-navigation/native';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import OptionSheet from '../../modals/OptionSheet.js';
import { useListingUpdate } from '../../services/listingService.js';
import { getSectionText } from '../../utils/listingLabels.js';
import { showToast } from '../../utils/toasts.js';
import Button from '../ui/Button.js';
import Row from '../ui/Row.js';
import MeetupButton from './MeetupButton.js';

/** The footer of the user's own listing. */
export default function AuthorActions({ listing, now, disabled }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const listingUpdate = useListingUpdate(listing.id);
  const statusSheet = useDisclosure();
  const statusOptions = LISTING_SECTIONS[listing.type].statuses.map((value) => ({
    value,
    label: getSectionText(t, listing.type, `statuses.${value}`),
  }));
  const mainAction =
    listing.chatCount > 0
      ? { label: t('listings.viewChats'), onPress: () => navigation.navigate('Chats') }
      : {
          label: t('listingForm.editTitle'),
          onPress: () => navigation.navigate('ListingEdit', { id: listing.id }),
        };

  function handleStatusSelect(status) {
    listingUpdate.mutate({ status }, { onSuccess: () => showToast(t('listings.statusChanged')) });
  }

  return (
    <Row>
      <Button
        flex={1}
        isSmall
        variant="secondary"
        label={t('listings.changeStatus')}
        isLoading={listingUpdate.isPending}
        disabled={disabled}
        onPress={statusSheet.open}
      />
      {listing.type === 'meetup' ? (
        <MeetupButton flex={1} isSmall meetup={listing} now={now} disabled={disabled} />
      ) : (
        <Button flex={1} isSmall {...mainAction} />
      )}
      {statusSheet.isOpen && (
        <OptionSheet
          title={t('listings.changeStatus')}
          options={statusOptions}
          value={listing.status}
          onSelect={handleStatusSelect}
          onClose={statusSheet.close}
        />
      )}
    </Row>
  );
}
