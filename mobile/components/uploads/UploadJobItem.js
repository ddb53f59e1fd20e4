import { useNavigation } from '@react-navigation/native';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import ActionSheet from '../../modals/ActionSheet.js';
import ConfirmationSheet from '../../modals/ConfirmationSheet.js';
import { useHasDraft, useUploadActions } from '../../services/uploadQueueService.js';
import UploadJobCard from './UploadJobCard.js';

/** A job's card with the sheets that it opens. */
export default function UploadJobItem({ job }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const hasDraft = useHasDraft();
  const { retryJob, cancelJob, reopenJob } = useUploadActions();
  const menuSheet = useDisclosure();
  const cancelSheet = useDisclosure();
  const replaceSheet = useDisclosure();

  if (job.status === 'done') {
    return (
      <UploadJobCard job={job} onPress={() => navigation.navigate('Post', { id: job.postId })} />
    );
  }

  async function editJob() {
    await reopenJob(job);
    navigation.navigate('NewPost');
  }
  const handleEdit = hasDraft ? replaceSheet.open : editJob;

  return (
    <>
      <UploadJobCard
        job={job}
        onPress={menuSheet.open}
        onEdit={handleEdit}
        onCancel={cancelSheet.open}
      />
      {menuSheet.isOpen && (
        <ActionSheet
          title={job.postDraft.placeName}
          actions={[
            job.error && {
              icon: 'refresh-outline',
              title: t('uploads.retryNow'),
              onPress: () => retryJob(job),
            },
            { icon: 'create-outline', title: t('uploads.edit'), onPress: handleEdit },
            {
              icon: 'trash-outline',
              title: t('uploads.cancel'),
              isDestructive: true,
              onPress: cancelSheet.open,
            },
          ]}
          onClose={menuSheet.close}
        />
      )}
      {cancelSheet.isOpen && (
        <ConfirmationSheet
          title={t('uploads.cancelTitle')}
          message={t('newPost.discardMessage')}
          confirmLabel={t('uploads.cancel')}
          cancelLabel={t('uploads.keep')}
          isDestructive
          onConfirm={() => cancelJob(job)}
          onClose={cancelSheet.close}
        />
      )}
      {replaceSheet.isOpen && (
        <ConfirmationSheet
          title={t('uploads.replaceDraftTitle')}
          message={t('uploads.replaceDraftMessage')}
          confirmLabel={t('uploads.replaceDraft')}
          isDestructive
          onConfirm={editJob}
          onClose={replaceSheet.close}
        />
      )}
    </>
  );
}
