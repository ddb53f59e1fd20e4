import { getDistanceKm } from '@majung/common/rules/geo.js';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import FormField from '../form/FormField.js';
import FormTextField from '../form/FormTextField.js';
import Card from '../ui/Card.js';
import SelectField from '../ui/SelectField.js';

function PinField({ business, value, error, onChange }) {
  const { t, formatDistance } = useLocale();
  const navigation = useNavigation();
  const pickedPosition = useRoute().params?.deliveryPosition;

  useEffect(() => {
    if (pickedPosition !== undefined) onChange(pickedPosition);
  }, [pickedPosition, onChange]);

  return (
    <SelectField
      icon="location-outline"
      label={t('checkout.pin')}
      placeholder={t(
        business.deliveryRadiusKm ? 'checkout.pinRequiredPlaceholder' : 'checkout.pinPlaceholder',
      )}
      error={error}
      valueText={
        value &&
        t('checkout.pinDistance', { distance: formatDistance(getDistanceKm(business, value)) })
      }
      onPress={() =>
        navigation.navigate('DeliveryPin', { position: value, countryCode: business.countryCode })
      }
    />
  );
}

export default function DeliveryFields({ business, control }) {
  const { t } = useLocale();
  return (
    <Card gap="md">
      <FormTextField
        control={control}
        name="address"
        label={t('checkout.address')}
        placeholder={t('checkout.addressPlaceholder')}
        autoComplete="street-address"
      />
      <FormField
        component={PinField}
        control={control}
        name="deliveryPosition"
        business={business}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('checkout.phone')}
        hint={t('checkout.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
    </Card>
  );
}
