import Icon from './Icon.js';
import ListRow from './ListRow.js';

/** A ListRow with a check mark. `role` is `radio`, or `checkbox` where several can be chosen. */
export default function OptionRow({ isSelected, role = 'radio', ...rowProps }) {
  const mark = isSelected ? (
    <Icon name="checkmark-circle" size={24} />
  ) : (
    <Icon name="ellipse-outline" size={24} color="iconMuted" />
  );
  return <ListRow role={role} aria-checked={isSelected} trailing={mark} {...rowProps} />;
}
