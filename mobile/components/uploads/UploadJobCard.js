import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useUploadActions } from '../../services/uploadQueueService.js';
import { spacing } from '../../theme/index.js';
import { describeError } from '../../utils/errorMessages.js';
import MediaImage from '../media/MediaImage.js';
import MediaTile from '../media/MediaTile.js';
import DraftFilePreview from '../newPost/DraftFilePreview.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Chevron from '../ui/Chevron.js';
import Column from '../ui/Column.js';
import IconButton from '../ui/IconButton.js';
import Notice from '../ui/Notice.js';
import Row from '../ui/Row.js';
import Touchable from '../ui/Touchable.js';
import UploadStatus from './UploadStatus.js';

export default function UploadJobCard({ job, onPress, onEdit, onCancel }) {
  const { t } = useLocale();
  const { sendJobNow, retryJob } = useUploadActions();
  const isDone = job.status === 'done';

  function renderAction() {
    if (job.status === 'failed') {
      return <Button isSmall label={t('common.retry')} onPress={() => retryJob(job)} />;
    }
    if (job.status === 'waitingForWifi') {
      return (
        <Button
          isSmall
          variant="secondary"
          label={t('uploads.sendNow')}
          onPress={() => sendJobNow(job)}
        />
      );
    }
    return (
      <IconButton
        icon="close"
        color="textSecondary"
        label={t('uploads.cancel')}
        style={styles.cancelButton}
        onPress={onCancel}
      />
    );
  }

  return (
    <Card gap="md">
      <Row gap="xs">
        <Touchable style={styles.summary} onPress={onPress}>
          <MediaTile style={styles.thumbnail}>
            {isDone ? (
              <MediaImage media={{ id: job.uploads[0].mediaId }} style={StyleSheet.absoluteFill} />
            ) : (
              <DraftFilePreview file={job.postDraft.files[0]} />
            )}
          </MediaTile>
          <Column gap="xs" flex={1}>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {job.postDraft.placeName}
            </AppText>
            <UploadStatus job={job} />
          </Column>
          {isDone && <Chevron />}
        </Touchable>
        {!isDone && renderAction()}
      </Row>
      {job.status === 'failed' && (
        <Notice
          tone="danger"
          message={describeError(job.error)}
          action={{ label: t('common.edit'), onPress: onEdit }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 64, height: 64 },
  cancelButton: { marginRight: -spacing.sm },
});
