import { useLocale } from '../../hooks/useLocale.js';
import Tag from '../ui/Tag.js';

const TAG_PROPS_BY_STATUS = {
  unpaid: { tone: 'neutral' },
  pending: { tone: 'warning' },
  processing: { tone: 'info', icon: 'time-outline' },
  declined: { tone: 'danger' },
  paid: { tone: 'primary', icon: 'checkmark-circle' },
  refundDue: { tone: 'danger', icon: 'return-down-back' },
  refunded: { tone: 'info', icon: 'return-down-back' },
};

export default function PaymentTag({ order: { paymentStatus } }) {
  const { t } = useLocale();
  return (
    <Tag label={t(`payments.statuses.${paymentStatus}`)} {...TAG_PROPS_BY_STATUS[paymentStatus]} />
  );
}
