import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useAccountId } from '../../state/storeHooks.js';
import IconButton from '../ui/IconButton.js';
import Row from '../ui/Row.js';
import ContactButtons from './ContactButtons.js';

export default function StoreContactButtons({ business, ownerId }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isOwner = useAccountId() === ownerId;
  const { id, name, lat, lng, address, phone } = business;

  return (
    <Row>
      <IconButton
        icon="map-outline"
        background="primaryTint"
        label={t('stores.map')}
        onPress={() => navigation.navigate('PlaceMap', { title: name, lat, lng, address })}
      />
      <ContactButtons
        phone={phone}
        callLabel={t('stores.call')}
        chatTarget={!isOwner && { businessId: id }}
        chatLabel={t('stores.chat')}
      />
    </Row>
  );
}
