import { adSchema, isAppPath } from '@majung/common/schemas/adSchemas.js';
import { getStateFromPath, LinkingContext } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useContext, useState } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { useAdDeletion, useAdSave } from '../../services/adminService.js';
import AdminScreen from '../admin/AdminScreen.js';
import EditorScreen from '../form/EditorScreen.js';
import AdFields from './AdFields.js';

/** Only the app knows its screens, so the server cannot refuse a path that matches none. */
function createAdFormSchema(linkingConfig) {
  return adSchema.refine(
    ({ targetUrl }) => !isAppPath(targetUrl) || Boolean(getStateFromPath(targetUrl, linkingConfig)),
    { path: ['targetUrl'], params: { reason: 'adTargetUnknown' } },
  );
}

/** The screen that edits `ad`, or creates it when it has no `id`. */
export default function AdForm({ ad, title }) {
  const { t } = useLocale();
  const { options: linkingOptions } = useContext(LinkingContext);
  const [clientId] = useState(randomUUID);
  const [isUploading, setIsUploading] = useState(false);
  const adSave = useAdSave(ad.id);
  const adDeletion = useAdDeletion();

  return (
    <EditorScreen
      ScreenComponent={AdminScreen}
      title={title}
      schema={createAdFormSchema(linkingOptions.config)}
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
