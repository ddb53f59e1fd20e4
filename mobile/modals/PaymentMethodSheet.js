import { useLocale } from '../hooks/useLocale.js';
import { useOrderPayment } from '../services/orderService.js';
import { useBusiness } from '../services/storeService.js';
import { listPaymentOptions } from '../utils/storeLabels.js';
import OptionSheet from './OptionSheet.js';

// Cash stays possible when the store's page cannot be read, as after a suspension.
const FALLBACK_PAYMENT_METHODS = ['cash'];

export default function PaymentMethodSheet({ order, onClose }) {
  const { t } = useLocale();
  const { data: business } = useBusiness(order.businessId);
  const payment = useOrderPayment();
  return (
    <OptionSheet
      title={t('payments.title')}
      options={listPaymentOptions(t, business?.paymentMethods ?? FALLBACK_PAYMENT_METHODS)}
      value={order.paymentStatus === 'pending' ? order.paymentMethod : null}
      onSelect={(paymentMethod) => payment.mutate({ id: order.id, paymentMethod })}
      onClose={onClose}
    />
  );
}
