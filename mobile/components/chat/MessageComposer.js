import { messageTextSchema } from '@majung/common/schemas/chatSchemas.js';
import { summarizeIssue } from '@majung/common/schemas/issues.js';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../contexts/AppContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useMediaPicker } from '../../hooks/useMediaPicker.js';
import { useNotificationPermission } from '../../hooks/useNotificationPermission.js';
import { useOutboxActions } from '../../services/chatOutboxService.js';
import { useTextDraft } from '../../state/textDraftStore.js';
import { colors, sizes, spacing } from '../../theme/index.js';
import { describeIssue } from '../../utils/errorMessages.js';
import { showErrorToast } from '../../utils/toasts.js';
import AppTextInput from '../ui/AppTextInput.js';
import Column from '../ui/Column.js';
import IconButton from '../ui/IconButton.js';
import Notice from '../ui/Notice.js';
import PermissionNotice from '../ui/PermissionNotice.js';
import Row from '../ui/Row.js';

const MAX_PHOTOS_PER_SELECTION = 10;

export default function MessageComposer({ threadId, onSend }) {
  const { t } = useLocale();
  const { haptics } = useDevice();
  const [draft, setDraft] = useTextDraft(threadId);
  const { enqueueText, enqueuePhoto } = useOutboxActions();
  const { pickMedia, isPermissionDenied } = useMediaPicker();
  const { requestPermission } = useNotificationPermission();
  const { data: text, error } = messageTextSchema.safeParse(draft);

  function finishSending() {
    haptics.playTap();
    onSend();
    // A user who has just written expects a reply, so the reason for the prompt is evident.
    requestPermission();
  }

  function handleSendText() {
    enqueueText(threadId, text);
    setDraft('');
    finishSending();
  }

  async function handleSendPhotos() {
    const assets = await pickMedia({ selectionLimit: MAX_PHOTOS_PER_SELECTION });
    for (const asset of assets) await enqueuePhoto(threadId, asset).catch(showErrorToast);
    if (assets.length > 0) finishSending();
  }

  return (
    <Column>
      {isPermissionDenied && <PermissionNotice message={t('media.permissionDenied')} />}
      {error && <Notice tone="danger" message={describeIssue(summarizeIssue(error.issues[0]))} />}
      <Row align="flex-end">
        <IconButton
          icon="image-outline"
          label={t('chat.sendPhotos')}
          color="textSecondary"
          size={26}
          onPress={handleSendPhotos}
          style={styles.photoButton}
        />
        <View style={styles.field}>
          <AppTextInput
            multiline
            aria-label={t('chat.message')}
            placeholder={t('chat.message')}
            value={draft}
            onChangeText={setDraft}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="arrow-up"
          label={t('chat.send')}
          color="onPrimary"
          background={text ? 'primary' : 'primaryTint'}
          disabled={!text}
          onPress={handleSendText}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  photoButton: { marginHorizontal: -spacing.sm },
  field: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.background,
  },
  input: { maxHeight: 120, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
