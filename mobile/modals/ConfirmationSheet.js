import { useMutation } from '@tanstack/react-query';
import AppText from '../components/ui/AppText.js';
import Button from '../components/ui/Button.js';
import Column from '../components/ui/Column.js';
import { useLocale } from '../hooks/useLocale.js';
import { showErrorToast } from '../utils/toasts.js';
import Sheet from './Sheet.js';

/** Waits for `onConfirm` and then closes. When that rejects, it shows the error and stays open. */
export default function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useLocale();
  const confirmation = useMutation({
    mutationFn: async () => onConfirm(),
    onSuccess: () => onClose(),
    onError: showErrorToast,
  });
  return (
    <Sheet title={title} onClose={onClose}>
      {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
      {children}
      <Column>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isLoading={confirmation.isPending}
          onPress={confirmation.mutate}
        />
        <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
