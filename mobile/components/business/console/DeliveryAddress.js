import { useNavigation } from '@react-navigation/native';
import { useExternalActions } from '../../../hooks/useExternalActions.js';
import { useLocale } from '../../../hooks/useLocale.js';
import Notice from '../../ui/Notice.js';

export default function DeliveryAddress({ order: { number, address, deliveryPosition } }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { copyText } = useExternalActions();
  if (!address) return null;

  const openMap = () =>
    navigation.navigate('PlaceMap', {
      title: t('orders.orderTitle', { number }),
      address,
      ...deliveryPosition,
    });
  const action = deliveryPosition
    ? { label: t('stores.map'), onPress: openMap }
    : { label: t('common.copy'), onPress: () => copyText(address) };
  return <Notice tone="primary" icon="location-outline" message={address} action={action} />;
}
