import { commentFormSchema } from '@majung/common/schemas/commentSchemas.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../contexts/AppContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useAccount } from '../../state/storeHooks.js';
import { useTextDraft } from '../../state/textDraftStore.js';
import { colors, radii, sizes, spacing } from '../../theme/index.js';
import AppTextInput from '../ui/AppTextInput.js';
import Avatar from '../ui/Avatar.js';
import Button from '../ui/Button.js';
import IconButton from '../ui/IconButton.js';
import LabeledField from '../ui/LabeledField.js';
import Row from '../ui/Row.js';

export default function CommentComposer({ targetId, onSubmit }) {
  const { t } = useLocale();
  const { haptics } = useDevice();
  const navigation = useNavigation();
  const account = useAccount();
  const [draft, setDraft] = useTextDraft(targetId);
  const form = useSchemaForm({
    schema: commentFormSchema,
    values: { text: draft },
    onSubmit({ text }) {
      haptics.playTap();
      onSubmit(text);
      setDraft('');
    },
  });

  if (!account) {
    return (
      <Button
        isSmall
        label={t('comments.signIn')}
        onPress={() => navigation.navigate('SignIn', { reason: t('comments.guestReason') })}
      />
    );
  }
  return (
    <LabeledField error={form.formState.errors.text?.message}>
      <Row>
        <Avatar user={account} size={38} />
        <AppTextInput
          multiline
          variant="body"
          aria-label={t('comments.placeholder')}
          placeholder={t('comments.placeholder')}
          placeholderTextColor={colors.textSecondary}
          value={draft}
          onChangeText={setDraft}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          color="onPrimary"
          background="primary"
          label={t('comments.send')}
          disabled={draft.trim() === ''}
          onPress={form.submitForm}
        />
      </Row>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 2.5 * sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
});
