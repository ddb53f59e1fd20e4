import { formatMoney } from '@majung/common/rules/money.js';
import { useLinkOpener } from '../../hooks/useLinkOpener.js';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import ListRow from '../ui/ListRow.js';
import Notice from '../ui/Notice.js';
import IllustratedHeading from './IllustratedHeading.js';

function getRefundLink({ party, orderId, businessId }) {
  return party === 'customer' ? `/orders/${orderId}` : `/business/${businessId}`;
}

export default function RefundsDueCard({ refunds }) {
  const { t } = useLocale();
  const openLink = useLinkOpener();
  return (
    <Card>
      <IllustratedHeading illustration="money-bag" title={t('accountDeletion.refundsTitle')} />
      {refunds.map((refund) => (
        <ListRow
          key={refund.orderId}
          title={refund.businessName}
          subtitle={t(`accountDeletion.refundParties.${refund.party}`, { number: refund.number })}
          trailing={
            <AppText variant="subheading" isNumeric>
              {formatMoney(refund.total, refund.currency)}
            </AppText>
          }
          onPress={() => openLink(getRefundLink(refund))}
        />
      ))}
      <Notice icon="alert-circle-outline" message={t('accountDeletion.refundsMessage')} />
    </Card>
  );
}
