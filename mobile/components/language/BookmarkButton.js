import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import ConfirmationSheet from '../../modals/ConfirmationSheet.js';
import { usePhraseBookmark } from '../../services/studyService.js';
import IconButton from '../ui/IconButton.js';

export default function BookmarkButton({ phrase, style }) {
  const { t } = useLocale();
  const { isSaved, savePhrase, removePhrase } = usePhraseBookmark(phrase);
  const confirmationSheet = useDisclosure();
  return (
    <>
      <IconButton
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        background="surface"
        label={t(isSaved ? 'phrase.unsave' : 'phrase.save')}
        onPress={isSaved ? confirmationSheet.open : savePhrase}
        style={style}
      />
      {confirmationSheet.isOpen && (
        <ConfirmationSheet
          title={t('phrase.unsaveTitle')}
          message={t('phrase.unsaveMessage')}
          confirmLabel={t('common.remove')}
          isDestructive
          onConfirm={removePhrase}
          onClose={confirmationSheet.close}
        />
      )}
    </>
  );
}
