import { messageTextSchema } from '@majung/common/schemas/chatSchemas.js';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useMediaPicker } from '../../hooks/useMediaPicker.js';
import { useNotificationPermission } from '../../hooks/useNotificationPermission.js';
import { useOutboxActions } from '../../services/chatOutboxService.js';
import { spacing } from '../../theme/index.js';
import { showErrorToast } from '../../utils/toasts.js';
import TextComposer from '../form/TextComposer.js';
import Column from '../ui/Column.js';
import IconButton from '../ui/IconButton.js';
import PermissionNotice from '../ui/PermissionNotice.js';

const MAX_PHOTOS_PER_SELECTION = 10;

export default function MessageComposer({ threadId, onQueued }) {
  const { t } = useLocale();
  const { enqueueText, enqueuePhoto } = useOutboxActions();
  const { pickMedia, isPermissionDenied } = useMediaPicker();
  const { requestPermission } = useNotificationPermission();

  function handleQueued() {
    onQueued();
    // A user who has just written expects a reply, so the reason for the prompt is evident.
    requestPermission();
  }

  function handleSendText(text) {
    enqueueText(threadId, text);
    handleQueued();
  }

  async function handleSendPhotos() {
    const assets = await pickMedia({ selectionLimit: MAX_PHOTOS_PER_SELECTION });
    for (const asset of assets) await enqueuePhoto(threadId, asset).catch(showErrorToast);
    if (assets.length > 0) handleQueued();
  }

  return (
    <Column>
      {isPermissionDenied && <PermissionNotice message={t('media.permissionDenied')} />}
      <TextComposer
        targetId={threadId}
        schema={messageTextSchema}
        label={t('chat.message')}
        sendLabel={t('chat.send')}
        leading={
          <IconButton
            icon="image-outline"
            label={t('chat.sendPhotos')}
            color="textSecondary"
            size={26}
            onPress={handleSendPhotos}
            style={styles.photoButton}
          />
        }
        onSend={handleSendText}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  photoButton: { marginHorizontal: -spacing.sm },
});
