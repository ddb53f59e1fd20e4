import OfflineNotice from '../components/ui/OfflineNotice.js';
import { useLocale } from '../hooks/useLocale.js';
import { useBlockCreation } from '../services/blockService.js';
import { showToast } from '../utils/toasts.js';
import ConfirmationSheet from './ConfirmationSheet.js';

/** Confirms blocking `user`, `{ id, displayName }`. Open it through `useSignedInAction`. */
export default function BlockSheet({ user, onBlocked, onClose }) {
  const { t } = useLocale();
  const blockCreation = useBlockCreation();
  const name = user.displayName;

  async function handleConfirm() {
    await blockCreation.mutateAsync(user.id);
    showToast(t('blocks.blocked', { name }));
    onBlocked?.();
  }

  return (
    <ConfirmationSheet
      title={t('blocks.confirmTitle', { name })}
      message={t('blocks.confirmMessage')}
      confirmLabel={t('blocks.block')}
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      <OfflineNotice />
    </ConfirmationSheet>
  );
}
