import { summarizeIssue } from '@majung/common/schemas/issues.js';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../contexts/AppContext.js';
import { useTextDraft } from '../../state/textDraftStore.js';
import { colors, sizes, spacing } from '../../theme/index.js';
import { describeIssue } from '../../utils/errorMessages.js';
import AppTextInput from '../ui/AppTextInput.js';
import IconButton from '../ui/IconButton.js';
import LabeledField from '../ui/LabeledField.js';
import Row from '../ui/Row.js';

/**
 * A pill input with a send button. Its text is the stored draft for `targetId`, and `onSend`
 * receives it as parsed by `schema`.
 */
export default function TextComposer({ targetId, schema, label, sendLabel, leading, onSend }) {
  const { haptics } = useDevice();
  const [draft, setDraft] = useTextDraft(targetId);
  const { data: text, error } = draft.trim() === '' ? {} : schema.safeParse(draft);

  function handleSendPress() {
    haptics.playTap();
    onSend(text);
    setDraft('');
  }

  return (
    <LabeledField error={error && describeIssue(summarizeIssue(error.issues[0]))}>
      <Row align="flex-end">
        {leading}
        <View style={styles.field}>
          <AppTextInput
            multiline
            aria-label={label}
            placeholder={label}
            placeholderTextColor={colors.textSecondary}
            value={draft}
            onChangeText={setDraft}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label={sendLabel}
          color="onPrimary"
          background={text ? 'primary' : 'primaryTint'}
          disabled={!text}
          onPress={handleSendPress}
        />
      </Row>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.background,
  },
  input: { maxHeight: 120, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
