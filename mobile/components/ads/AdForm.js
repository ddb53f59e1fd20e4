import { adSchema } from '@majung/common/schemas/adSchemas.js';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { useAdDeletion, useAdSave } from '../../services/adminService.js';
import AdminScreen from '../admin/AdminScreen.js';
import EditorScreen from '../form/EditorScreen.js';
import AdFields from './AdFields.js';

/** The screen that edits `ad`, or creates it when it has no `id`. */
export default function AdForm({ ad, title }) {
  const { t } = useLocale();
  const [clientId] = useState(randomUUID);
  const [isUploading, setIsUploading] = useState(false);
  const adSave = useAdSave(ad.id);
  const adDeletion = useAdDeletion();

  return (
    <EditorScreen
      ScreenComponent={AdminScreen}
      title={title}
      schema={adSchema}
      defaultValues={{ ...ad, clientId, mediaIds: ad.image ? [ad.image.id] : [] }}
      isBusy={isUploading}
      deletion={
        ad.id && {
          title: t('admin.ads.deleteTitle'),
          message: t('admin.ads.deleteMessage'),
          onConfirm: () => adDeletion.mutateAsync(ad.id),
        }
      }
      onSave={adSave.mutateAsync}
    >
      {(control) => <AdFields control={control} onUploadingChange={setIsUploading} />}
    </EditorScreen>
  );
}
