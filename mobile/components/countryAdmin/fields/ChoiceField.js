import ChipField from '../../form/ChipField.js';
import OptionField from '../../form/OptionField.js';

const MAX_CHIP_COUNT = 6;

export default function ChoiceField({ errors, ...fieldProps }) {
  const Field = fieldProps.options.length > MAX_CHIP_COUNT ? OptionField : ChipField;
  return <Field error={errors?.message} {...fieldProps} />;
}
