import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, textVariants } from '../../theme/index.js';
import AppTextInput from '../ui/AppTextInput.js';
import { PRIVATE_INPUT_PROPS } from './privateInputProps.js';

const KEYBOARD_TYPES = {
  text: 'ascii-capable',
  date: 'numbers-and-punctuation',
  phone: 'phone-pad',
  email: 'email-address',
};

/** Shows the text as typed while it is edited, and in the portal's format afterwards. */
export default function AnswerTextInput({ ref, field, label, draft, onDraftChange, onChange }) {
  const { t } = useLocale();

  function handleChangeText(text) {
    onDraftChange(text);
    onChange(text);
  }

  return (
    <AppTextInput
      {...PRIVATE_INPUT_PROPS}
      ref={ref}
      aria-label={label}
      variant={field.answer.text ? 'subheading' : 'bodyLarge'}
      value={draft ?? field.answer.text}
      placeholder={t('declaration.tapToType')}
      placeholderTextColor={colors.textSecondary}
      keyboardType={KEYBOARD_TYPES[field.inputType]}
      autoCapitalize={field.inputType === 'email' ? 'none' : 'characters'}
      multiline={field.inputType === 'text'}
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      onChangeText={handleChangeText}
      onBlur={() => onDraftChange(null)}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: textVariants.bodyLarge.lineHeight },
});
