import { useIsOnline } from '../../hooks/useConnection.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import ConfirmationSheet from '../../modals/ConfirmationSheet.js';
import Button from '../ui/Button.js';

/** Cancels after a confirmation. `localeSection` is `orders` or `reservations`. */
export default function CancellationButton({ localeSection, onConfirm }) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const sheet = useDisclosure();
  return (
    <>
      <Button
        variant="dangerTint"
        label={t(`${localeSection}.cancel`)}
        disabled={!isOnline}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ConfirmationSheet
          isDestructive
          title={t(`${localeSection}.cancelTitle`)}
          message={t(`${localeSection}.cancelMessage`)}
          confirmLabel={t('orders.cancelConfirm')}
          cancelLabel={t('orders.keep')}
          onConfirm={onConfirm}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
