import { DESTINATION_COUNTRY_CODES } from '@majung/common/rules/countryNames.js';
import { useCityOptions } from '../../../hooks/useCityOptions.js';
import { useCountryOptions } from '../../../hooks/useCountryOptions.js';
import { useLocale } from '../../../hooks/useLocale.js';
import FormField from '../../form/FormField.js';
import FormTextField from '../../form/FormTextField.js';
import OptionField from '../../form/OptionField.js';
import Row from '../../ui/Row.js';
import SectionHeader from '../../ui/SectionHeader.js';
import { getCountryDefaults } from './formValues.js';

export default function ListingLocationFields({ form, countryCode }) {
  const { t } = useLocale();
  const countryOptions = useCountryOptions(DESTINATION_COUNTRY_CODES);
  const cityOptions = useCityOptions(countryCode);

  function handleCountryChange(newCountryCode) {
    if (newCountryCode === countryCode) return;
    const { cityId, currency } = getCountryDefaults(newCountryCode);
    form.setValue('countryCode', newCountryCode, { shouldDirty: true });
    form.setValue('cityId', cityId);
    // A typed amount keeps its currency.
    const { price, deposit } = form.getValues();
    if (!price && !deposit) form.setValue('currency', currency);
  }

  return (
    <>
      <SectionHeader title={t('listingForm.location')} />
      <Row align="flex-start">
        <OptionField
          label={t('listingForm.country')}
          options={countryOptions}
          value={countryCode}
          onChange={handleCountryChange}
          flex={1}
        />
        <FormField
          component={OptionField}
          control={form.control}
          name="cityId"
          label={t('listingForm.city')}
          options={[...cityOptions, { value: '', label: t('listingForm.otherCity') }]}
          flex={1}
        />
      </Row>
      <FormTextField
        control={form.control}
        name="neighborhood"
        label={t('listingForm.optionalLabel', { label: t('listingForm.neighborhood') })}
        autoCapitalize="words"
      />
    </>
  );
}
