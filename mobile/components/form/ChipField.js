import ChipGroup from '../ui/ChipGroup.js';
import LabeledField from '../ui/LabeledField.js';

export default function ChipField({ label, hint, error, ...chipGroupProps }) {
  return (
    <LabeledField label={label} hint={hint} error={error}>
      <ChipGroup {...chipGroupProps} />
    </LabeledField>
  );
}
