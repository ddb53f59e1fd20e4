import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Divider from '../ui/Divider.js';
import Row from '../ui/Row.js';
import OrderLines from './OrderLines.js';
import PaymentTag from './PaymentTag.js';
import TotalRow from './TotalRow.js';

/** The lines and total of a placed `order`, or of one at checkout, which has no `paymentStatus`. */
export default function ReceiptCard({ order }) {
  const { t } = useLocale();
  return (
    <Card gap="md">
      <Row justify="space-between">
        <AppText variant="bodyStrong" role="heading">
          {t('orders.yourOrder')}
        </AppText>
        {order.paymentStatus && <PaymentTag order={order} />}
      </Row>
      <OrderLines order={order} />
      <Divider />
      <TotalRow label={t('orders.total')} amount={order.total} currency={order.currency} />
    </Card>
  );
}
