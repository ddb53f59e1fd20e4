import OptionRow from '../ui/OptionRow.js';
import RowGroup from '../ui/RowGroup.js';

/** One choice among `options`, which have OptionSheet's shape, shown as a card of rows. */
export default function OptionRowsField({ options, value, onChange }) {
  return (
    <RowGroup>
      {options.map((option) => (
        <OptionRow
          key={option.value}
          aria-label={option.label}
          accessibilityHint={option.description}
          icon={option.icon}
          title={option.label}
          subtitle={option.description}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </RowGroup>
  );
}
