import OptionChip from '../form/OptionChip.js';

/** A chip that chooses among `options`. The first one is the default, shown as `defaultLabel`. */
export default function OptionFilterChip({
  title,
  options,
  value,
  defaultLabel = options[0].label,
  onChange,
}) {
  const selectedOption = options.slice(1).find((option) => option.value === value);
  return (
    <OptionChip
      label={selectedOption?.label ?? defaultLabel}
      isSelected={Boolean(selectedOption)}
      title={title}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
