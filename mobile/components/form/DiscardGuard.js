import { useLocale } from '../../hooks/useLocale.js';
import ExitGuard from '../app/ExitGuard.js';

/** Asks before the screen closes with unsaved changes in `form`, a result of `useSchemaForm`. */
export default function DiscardGuard({ form }) {
  const { t } = useLocale();

  return (
    <ExitGuard
      isActive={form.isDirty}
      // The form's own submit handler may leave the screen.
      canExit={form.isSubmitInProgress}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
    />
  );
}
