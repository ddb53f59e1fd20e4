import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../hooks/useLocale.js';
import { useListingDeletion } from '../services/listingService.js';
import { useAccountId } from '../state/storeHooks.js';
import { getSectionText } from '../utils/listingLabels.js';
import { showToast } from '../utils/toasts.js';
import ContentMenuSheet from './ContentMenuSheet.js';

/** The menu of a listing's screen. It leaves that screen after a deletion or a block. */
export default function ListingMenuSheet({ listing: { id, type, author }, onClose }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const listingDeletion = useListingDeletion(id);
  const isOwn = useAccountId() === author.id;
  const authorProps = {
    onEdit: () => navigation.navigate('ListingEdit', { id }),
    deletion: {
      title: t('listings.deleteTitle'),
      message: getSectionText(t, type, 'deleteMessage'),
      async onConfirm() {
        await listingDeletion.mutateAsync();
        showToast(t('listings.deleted'));
        navigation.goBack();
      },
    },
  };

  return (
    <ContentMenuSheet
      targetType="listing"
      targetId={id}
      isJob={type === 'job'}
      author={author}
      onBlocked={navigation.goBack}
      onClose={onClose}
      {...(isOwn && authorProps)}
    />
  );
}
