import { AD_BACKGROUNDS, AD_ILLUSTRATIONS, adSchema } from '@majung/common/schemas/adSchemas.js';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import AdminScreen from '../../components/admin/AdminScreen.js';
import AdFields from '../../components/ads/AdFields.js';
import EditorScreen from '../../components/form/EditorScreen.js';
import QueryState from '../../components/ui/QueryState.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useAdDeletion, useAdSave, useEditableAd } from '../../services/adminService.js';

const NEW_AD = {
  placement: 'home',
  countryCode: null,
  title: { ko: '', en: '' },
  subtitle: { ko: '', en: '' },
  illustration: AD_ILLUSTRATIONS[0],
  background: AD_BACKGROUNDS[0],
  targetUrl: '',
  active: true,
};

function AdForm({ ad, title }) {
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

function StoredAdForm({ id, title }) {
  const query = useEditableAd(id);
  if (query.data) return <AdForm ad={query.data} title={title} />;
  return (
    <AdminScreen title={title}>
      <QueryState query={query} />
    </AdminScreen>
  );
}

export default function AdFormScreen({ route }) {
  const { t } = useLocale();
  const id = route.params?.id;
  return id ? (
    <StoredAdForm id={id} title={t('admin.ads.edit')} />
  ) : (
    <AdForm ad={NEW_AD} title={t('admin.ads.create')} />
  );
}
