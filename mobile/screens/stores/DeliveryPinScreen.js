import { useState } from 'react';
import PinPicker from '../../components/map/PinPicker.js';
import Button from '../../components/ui/Button.js';
import HeaderButton from '../../components/ui/HeaderButton.js';
import Screen from '../../components/ui/Screen.js';
import { useLocale } from '../../hooks/useLocale.js';

export default function DeliveryPinScreen({ navigation, route }) {
  const { t } = useLocale();
  const [position, setPosition] = useState(route.params.position);
  const returnPosition = (deliveryPosition) => navigation.popTo('Checkout', { deliveryPosition });

  return (
    <Screen
      title={t('checkout.pinTitle')}
      headerActions={
        route.params.position && (
          <HeaderButton
            icon="trash-outline"
            label={t('checkout.pinRemove')}
            onPress={() => returnPosition(null)}
          />
        )
      }
      footer={
        <Button
          label={t('checkout.pinConfirm')}
          disabled={!position}
          onPress={() => returnPosition(position)}
        />
      }
    >
      <PinPicker value={position} countryCode={route.params.countryCode} onChange={setPosition} />
    </Screen>
  );
}
