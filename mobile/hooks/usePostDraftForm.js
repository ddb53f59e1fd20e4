import { postDraftSchema } from '@majung/common/schemas/postDraftSchemas.js';
import { useEffect } from 'react';
import { useDevice } from '../contexts/AppContext.js';
import { deleteDraftFiles } from '../services/draftFileService.js';
import { useSettings } from '../state/settingsStore.js';
import { useStoreApi } from '../state/storeHooks.js';
import { uploadQueueStore } from '../state/uploadQueueStore.js';
import { useSchemaForm } from './useSchemaForm.js';

const EMPTY_DRAFT = {
  files: [],
  caption: '',
  category: 'hotspot',
  lat: null,
  lng: null,
  placeName: '',
  locationRevealAt: null,
};

const hasContent = ({ files, caption, placeName }) => files.length > 0 || caption || placeName;

/** The New Post form. Every change is saved as the draft, and submitting queues it. */
export function usePostDraftForm({ onQueued }) {
  const device = useDevice();
  const store = useStoreApi(uploadQueueStore);
  const { draft, saveDraft, enqueueDraft } = store.getState();
  const emptyDraft = { ...EMPTY_DRAFT, wifiOnly: useSettings().wifiOnlyUpload };

  const form = useSchemaForm({
    schema: postDraftSchema,
    defaultValues: draft ?? emptyDraft,
    onSubmit(values, { reset }) {
      enqueueDraft(values);
      reset(emptyDraft);
      device.haptics.playSuccess();
      onQueued();
    },
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveDraft(hasContent(values) ? { ...values } : null),
      }),
    [subscribe, saveDraft],
  );

  async function discardDraft() {
    const files = form.getValues('files');
    form.reset(emptyDraft);
    await deleteDraftFiles(device, files);
  }

  return { form, discardDraft };
}
