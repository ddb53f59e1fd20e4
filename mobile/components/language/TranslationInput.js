import { MAX_TRANSLATION_LENGTH } from '@majung/common/schemas/languageSchemas.js';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, fontFamilies, sizes, spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import AppTextInput from '../ui/AppTextInput.js';
import Button from '../ui/Button.js';
import IconButton from '../ui/IconButton.js';
import Row from '../ui/Row.js';

export default function TranslationInput({ text, onChangeText, onSubmit, showsSubmit, isPending }) {
  const { t } = useLocale();
  const isTooLong = text.length > MAX_TRANSLATION_LENGTH;
  return (
    <>
      <Row gap="none" align="flex-start">
        <AppTextInput
          variant="heading"
          multiline
          aria-label={t('translator.inputLabel')}
          placeholder={t('translator.placeholder')}
          placeholderTextColor={colors.textSecondary}
          value={text}
          onChangeText={onChangeText}
          enterKeyHint="go"
          submitBehavior="blurAndSubmit"
          onSubmitEditing={isTooLong ? undefined : onSubmit}
          style={styles.input}
        />
        {text !== '' && (
          <IconButton
            icon="close-circle"
            size={20}
            color="iconMuted"
            label={t('common.clear')}
            onPress={() => onChangeText('')}
            style={styles.clearButton}
          />
        )}
      </Row>
      {showsSubmit && (
        <Row justify="space-between" style={styles.footer}>
          <AppText variant="caption" isNumeric color={isTooLong ? 'danger' : 'textSecondary'}>
            {`${text.length} / ${MAX_TRANSLATION_LENGTH}`}
          </AppText>
          <Button
            isSmall
            icon="language"
            label={t('translator.submit')}
            disabled={text.trim() === '' || isTooLong}
            isLoading={isPending}
            onPress={onSubmit}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 180,
    marginHorizontal: spacing.lg,
    marginTop: spacing.card,
    marginBottom: spacing.sm,
    fontFamily: fontFamilies.default.regular,
  },
  clearButton: { margin: spacing.xs },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
