import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useOrders } from '../../services/orderService.js';
import { joinLabels } from '../../utils/joinLabels.js';
import { getOrderStage } from '../../utils/storeLabels.js';
import Notice from '../ui/Notice.js';

/** Leads a signed-in customer back to their latest order in progress. */
export default function ActiveOrderBanner() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const order = useOrders('active').data?.[0];
  if (!order) return null;
  return (
    <Notice
      isBanner
      tone="strong"
      icon="receipt-outline"
      message={joinLabels([t(`orders.stages.${getOrderStage(order)}`), order.businessName])}
      action={{
        label: t('orders.track'),
        onPress: () => navigation.navigate('Order', { id: order.id }),
      }}
    />
  );
}
