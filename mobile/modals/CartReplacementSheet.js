import { useLocale } from '../hooks/useLocale.js';
import { useCart } from '../state/cartStore.js';
import ConfirmationSheet from './ConfirmationSheet.js';

export default function CartReplacementSheet({ onConfirm, onClose }) {
  const { t } = useLocale();
  const { business } = useCart();
  return (
    <ConfirmationSheet
      title={t('cart.replaceTitle')}
      message={t('cart.replaceMessage', { name: business?.name })}
      confirmLabel={t('cart.replaceConfirm')}
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
