import { getListingTimeZone } from '@majung/common/rules/listings.js';
import { getZonedDate } from '@majung/common/rules/timeZones.js';
import { useLocale } from '../../../hooks/useLocale.js';
import { getFieldLabel, listFieldOptions } from '../../../utils/listingLabels.js';
import ChipField from '../../form/ChipField.js';
import DateTimeField from '../../form/DateTimeField.js';
import FormField from '../../form/FormField.js';
import FormTextField from '../../form/FormTextField.js';
import SwitchRow from '../../ui/SwitchRow.js';
import PriceField from './PriceField.js';

function BooleanField({ label, value, onChange }) {
  return <SwitchRow title={label} value={value} onChange={onChange} />;
}

/** Pressing the selected chip of an optional choice clears it. */
function ClearableChipField({ isRequired, value, onChange, ...chipFieldProps }) {
  const handleChange = (newValue) => onChange(newValue === value && !isRequired ? '' : newValue);
  return <ChipField value={value} onChange={handleChange} {...chipFieldProps} />;
}

/** The input for one of a section's declared fields. `values` decide its label and time zone. */
export default function ListingField({ form, field, values, now }) {
  const { t } = useLocale();
  const { name, kind, isRequired } = field;
  const fieldLabel = getFieldLabel(t, field, values);
  const label =
    isRequired || kind === 'boolean'
      ? fieldLabel
      : t('listingForm.optionalLabel', { label: fieldLabel });
  const inputProps = { control: form.control, name, label };

  switch (kind) {
    case 'amount':
      return <PriceField form={form} field={field} label={label} />;
    case 'choice':
      return (
        <FormField
          component={ClearableChipField}
          options={listFieldOptions(t, field)}
          isRequired={isRequired}
          {...inputProps}
        />
      );
    case 'boolean':
      return <FormField component={BooleanField} {...inputProps} />;
    case 'date':
      return (
        <FormField
          component={DateTimeField}
          minimumDate={getZonedDate(now, getListingTimeZone(values))}
          {...inputProps}
        />
      );
    case 'time':
      return <FormField component={DateTimeField} mode="time" {...inputProps} />;
    case 'number':
      return (
        <FormTextField
          inputMode={field.decimalCount > 0 ? 'decimal' : 'numeric'}
          placeholder={t(`listingFields.${name}.placeholder`)}
          suffix={field.unit}
          hint={field.hasHint && t(`listingFields.${name}.hint`)}
          {...inputProps}
        />
      );
    default:
      return (
        <FormTextField
          autoCapitalize="words"
          placeholder={t(`listingFields.${name}.placeholder`)}
          {...inputProps}
        />
      );
  }
}
