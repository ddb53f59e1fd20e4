import { useLocale } from '../hooks/useLocale.js';
import { useRecordDeletion } from '../services/countryAdminService.js';
import ConfirmationSheet from './ConfirmationSheet.js';

export default function RecordDeletionSheet({ collection, id, name, onDeleted, onClose }) {
  const { t } = useLocale();
  const deletion = useRecordDeletion(collection);

  async function handleConfirm() {
    await deletion.mutateAsync(id);
    onDeleted?.();
  }

  return (
    <ConfirmationSheet
      isDestructive
      title={t('countryAdmin.deleteTitle', { name })}
      message={t(`countryAdmin.deleteMessages.${collection}`)}
      confirmLabel={t('common.delete')}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
