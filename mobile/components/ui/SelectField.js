import AppText from './AppText.js';
import { fieldStyles } from './fieldStyles.js';
import Icon from './Icon.js';
import LabeledField from './LabeledField.js';
import Touchable from './Touchable.js';

/** A field that shows `valueText` and opens a sheet through `onPress`. */
export default function SelectField({
  label,
  hint,
  error,
  flex,
  valueText,
  placeholder,
  leading,
  icon = 'chevron-down',
  onPress,
}) {
  const text = valueText || placeholder;
  return (
    <LabeledField label={label} hint={hint} error={error} flex={flex}>
      <Touchable
        aria-label={text ? `${label}, ${text}` : label}
        onPress={onPress}
        style={[fieldStyles.frame, error && fieldStyles.invalid]}
      >
        {leading}
        <AppText
          variant="bodyLarge"
          color={valueText ? 'text' : 'textSecondary'}
          numberOfLines={1}
          style={fieldStyles.value}
        >
          {text}
        </AppText>
        <Icon name={icon} size={18} color="textSecondary" />
      </Touchable>
    </LabeledField>
  );
}
