import { useLocale } from '../hooks/useLocale.js';
import { useRecordRestoration } from '../services/countryAdminService.js';
import ConfirmationSheet from './ConfirmationSheet.js';

export default function RecordRestorationSheet({ collection, id, onClose }) {
  const { t } = useLocale();
  const restoration = useRecordRestoration(collection);
  return (
    <ConfirmationSheet
      title={t('countryAdmin.restoreTitle')}
      message={t('countryAdmin.restoreMessage')}
      confirmLabel={t('countryAdmin.restoreConfirm')}
      onConfirm={() => restoration.mutateAsync(id)}
      onClose={onClose}
    />
  );
}
