import { flaggedWordSchema } from '@majung/common/schemas/moderationSchemas.js';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useConnection.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useFlaggedWordCreation } from '../../services/adminService.js';
import { colors, spacing } from '../../theme/index.js';
import { showToast } from '../../utils/toasts.js';
import FormTextField from '../form/FormTextField.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';

/** Adds to the word list. The keyboard stays open for the next word. */
export default function FlaggedWordForm() {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const wordCreation = useFlaggedWordCreation();
  const form = useSchemaForm({
    schema: flaggedWordSchema,
    defaultValues: { word: '' },
    // A reset during a submission still counts as submitted, so typing would show errors at once.
    reValidateMode: 'onSubmit',
    async onSubmit(values, { reset }) {
      const { word } = await wordCreation.mutateAsync(values);
      showToast(t('admin.words.added', { word }));
      reset();
    },
  });

  return (
    <Column style={styles.form}>
      <AppText variant="caption" color="textSecondary">
        {t('admin.words.hint')}
      </AppText>
      <Row align="flex-start">
        <FormTextField
          control={form.control}
          name="word"
          aria-label={t('admin.words.label')}
          placeholder={t('admin.words.label')}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          submitBehavior="submit"
          onSubmitEditing={form.submitForm}
          flex={1}
        />
        <Button
          label={t('common.add')}
          disabled={!isOnline}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  form: { padding: spacing.lg, backgroundColor: colors.background },
});
