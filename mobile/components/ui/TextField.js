import { groupDigits } from '@majung/common/rules/money.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/index.js';
import AppText from './AppText.js';
import AppTextInput from './AppTextInput.js';
import { fieldStyles } from './fieldStyles.js';
import LabeledField from './LabeledField.js';

/** `characterLimit` shows a counter under multiline text. Longer text is kept, for the form to refuse. */
export default function TextField({
  label,
  hint,
  error,
  flex,
  leading,
  suffix,
  characterLimit,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = inputProps.value?.length ?? 0;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <LabeledField label={label} hint={hint} error={error} flex={flex}>
      <View
        style={[
          fieldStyles.frame,
          isFocused && fieldStyles.focused,
          error && fieldStyles.invalid,
          characterLimit && styles.frameWithCounter,
        ]}
      >
        {leading}
        <AppTextInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[fieldStyles.value, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {Boolean(suffix) && <AppText color="textSecondary">{suffix}</AppText>}
        {Boolean(characterLimit) && (
          <AppText
            variant="caption"
            color={characterCount > characterLimit ? 'danger' : 'textSecondary'}
            style={styles.counter}
          >
            {`${groupDigits(characterCount)} / ${groupDigits(characterLimit)}`}
          </AppText>
        )}
      </View>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, maxHeight: 200 },
  frameWithCounter: { paddingBottom: spacing.xl },
  counter: { position: 'absolute', right: spacing.card, bottom: spacing.sm },
});
