import { parseAmountInput } from '@majung/common/rules/amountInput.js';
import { getCurrencyDecimalCount, formatPrice } from '@majung/common/rules/money.js';
import { useWatch } from 'react-hook-form';
import { useCurrencyOptions } from '../../../hooks/useCurrencyOptions.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { useHomeCurrencyEquivalent } from '../../../services/rateService.js';
import FormField from '../../form/FormField.js';
import FormTextField from '../../form/FormTextField.js';
import OptionField from '../../form/OptionField.js';
import ChipGroup from '../../ui/ChipGroup.js';
import Column from '../../ui/Column.js';
import Row from '../../ui/Row.js';

/** An amount field whose hint shows how the typed text is read. The price also sets the currency. */
export default function PriceField({ form, field, label }) {
  const { t } = useLocale();
  const currencyOptions = useCurrencyOptions();
  const formatEquivalent = useHomeCurrencyEquivalent();
  const [text, currency] = useWatch({ control: form.control, name: [field.name, 'currency'] });
  const { value: amount } = parseAmountInput(text, getCurrencyDecimalCount(currency));

  function handleFreeChange(isFree) {
    if (isFree === (amount === '0')) return;
    form.setValue(field.name, isFree ? '0' : '', { shouldDirty: true, shouldValidate: isFree });
  }

  return (
    <Column gap="md">
      {field.offersFree && (
        <ChipGroup
          options={[
            { value: false, label: t('listingForm.sell') },
            { value: true, label: t('listingForm.giveAway') },
          ]}
          value={amount === '0'}
          onChange={handleFreeChange}
        />
      )}
      <Row align="flex-start">
        <FormTextField
          control={form.control}
          name={field.name}
          label={label}
          hint={
            amount && [formatPrice(amount, currency), formatEquivalent(amount, currency)].join(' ')
          }
          suffix={field.name === 'price' ? undefined : currency}
          inputMode="decimal"
          flex={4}
        />
        {field.name === 'price' && (
          <FormField
            component={OptionField}
            control={form.control}
            name="currency"
            label={t('listingForm.currency')}
            options={currencyOptions}
            valueText={currency}
            flex={3}
          />
        )}
      </Row>
    </Column>
  );
}
