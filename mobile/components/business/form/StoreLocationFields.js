import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useCountryOptions } from '../../../hooks/useCountryOptions.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { radii } from '../../../theme/index.js';
import FormField from '../../form/FormField.js';
import FormTextField from '../../form/FormTextField.js';
import OptionField from '../../form/OptionField.js';
import PinPicker from '../../map/PinPicker.js';
import LabeledField from '../../ui/LabeledField.js';

export default function StoreLocationFields({ control }) {
  const { t } = useLocale();
  const { field: latitudeField, fieldState } = useController({ control, name: 'lat' });
  const { field: longitudeField } = useController({ control, name: 'lng' });
  const countryCode = useWatch({ control, name: 'countryCode' });
  const countryOptions = useCountryOptions();
  const position =
    latitudeField.value === null ? null : { lat: latitudeField.value, lng: longitudeField.value };

  function handlePositionChange({ lat, lng }) {
    longitudeField.onChange(lng);
    latitudeField.onChange(lat);
  }

  return (
    <>
      <FormField
        component={OptionField}
        control={control}
        name="countryCode"
        label={t('businessForm.country')}
        options={countryOptions}
      />
      {/* Below the map, a small phone would not show the error. */}
      {fieldState.error && !position && <LabeledField error={t('businessForm.pinRequired')} />}
      <PinPicker
        value={position}
        countryCode={countryCode}
        style={styles.picker}
        onChange={handlePositionChange}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('businessForm.address')}
        placeholder={t('businessForm.addressPlaceholder')}
        autoComplete="street-address"
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('businessForm.phone')}
        hint={t('businessForm.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}

const styles = StyleSheet.create({
  picker: { height: 320, flexGrow: 0, borderRadius: radii.card },
});
