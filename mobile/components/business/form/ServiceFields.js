import { BUSINESS_SERVICES } from '@majung/common/schemas/businessSchemas.js';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useCurrencyOptions } from '../../../hooks/useCurrencyOptions.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { ICON_BY_SERVICE } from '../../../utils/storeLabels.js';
import FormField from '../../form/FormField.js';
import FormTextField from '../../form/FormTextField.js';
import OptionField from '../../form/OptionField.js';
import RowGroup from '../../ui/RowGroup.js';
import SwitchRow from '../../ui/SwitchRow.js';

const DELIVERY_FIELD_NAMES = ['deliveryFee', 'deliveryMinimum', 'deliveryRadiusKm'];

export default function ServiceFields({ control }) {
  const { t } = useLocale();
  const { field: offersField } = useController({ control, name: 'offers' });
  const currency = useWatch({ control, name: 'currency' });
  const { errors } = useFormState({ control });
  const offers = offersField.value;
  const showsDeliveryTerms = offers.delivery || DELIVERY_FIELD_NAMES.some((name) => errors[name]);

  return (
    <>
      <RowGroup>
        {BUSINESS_SERVICES.map((service) => (
          <SwitchRow
            key={service}
            icon={ICON_BY_SERVICE[service]}
            title={t(`storeServices.${service}`)}
            subtitle={t(`businessForm.serviceHints.${service}`)}
            value={offers[service]}
            onChange={(isOffered) => offersField.onChange({ ...offers, [service]: isOffered })}
          />
        ))}
      </RowGroup>
      <FormField
        component={OptionField}
        control={control}
        name="currency"
        label={t('businessForm.currency')}
        hint={t('errors.STORE_CURRENCY_LOCKED')}
        options={useCurrencyOptions()}
      />
      {showsDeliveryTerms &&
        DELIVERY_FIELD_NAMES.map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`businessForm.${name}.label`)}
            placeholder={t(`businessForm.${name}.placeholder`)}
            suffix={name === 'deliveryRadiusKm' ? 'km' : currency}
            inputMode="decimal"
          />
        ))}
    </>
  );
}
