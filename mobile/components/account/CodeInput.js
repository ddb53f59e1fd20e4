import { SIGN_IN_CODE_LENGTH } from '@majung/common/schemas/accountSchemas.js';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, radii } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import AppTextInput from '../ui/AppTextInput.js';
import LabeledField from '../ui/LabeledField.js';
import Row from '../ui/Row.js';

/** Six boxes under one invisible input, so that pasting and the phone's autofill fill them all. */
export default function CodeInput({ value, onChange, onComplete, error }) {
  const { t } = useLocale();

  function handleChangeText(text) {
    const digits = text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    onChange(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== value) onComplete?.();
  }

  return (
    <LabeledField error={error}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === value.length && styles.activeBox,
                error && styles.invalidBox,
              ]}
            >
              <AppText variant="title" isNumeric>
                {value[index]}
              </AppText>
            </View>
          ))}
        </Row>
        <AppTextInput
          aria-label={t('signIn.codeLabel')}
          value={value}
          onChangeText={handleChangeText}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          selectionColor={colors.transparent}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  invalidBox: { borderColor: colors.danger },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { color: colors.transparent, opacity: 0.02 },
});
