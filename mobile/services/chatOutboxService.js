import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useDevice } from '../contexts/AppContext.js';
import { chatOutboxStore } from '../state/chatOutboxStore.js';
import { getAccountDirectory } from '../state/sessionStore.js';
import { useAccountId, useStoreApi, useStoreState } from '../state/storeHooks.js';
import { showErrorToast } from '../utils/toasts.js';
import { deleteOutboxEntry, startOutboxWorker } from './chatOutboxWorker.js';
import { convertPickedPhoto, usePhotoUpload } from './mediaService.js';
import { useFrameSender } from './socketService.js';

export function useOutboxWorker() {
  const { fileSystem } = useDevice();
  const store = useStoreApi(chatOutboxStore);
  const sendFrame = useFrameSender();
  const uploadPhoto = usePhotoUpload();

  useEffect(() => {
    if (!sendFrame) return undefined;
    return startOutboxWorker({
      store,
      fileSystem,
      sendFrame,
      uploadPhoto,
      onRefusal: showErrorToast,
    });
  }, [store, fileSystem, sendFrame, uploadPhoto]);
}

export function useOutboxEntries(threadId) {
  const selectEntries = useShallow(({ entries }) =>
    entries.filter((entry) => entry.threadId === threadId),
  );
  return useStoreState(chatOutboxStore, selectEntries);
}

export function useOutboxActions() {
  const device = useDevice();
  const accountId = useAccountId();
  const store = useStoreApi(chatOutboxStore);
  const { addEntry, updateEntry } = store.getState();

  return {
    enqueueText: (threadId, text) => addEntry({ clientId: randomUUID(), threadId, text }),

    /** Copies the photo, because the system may delete the picker's file before it is sent. */
    async enqueuePhoto(threadId, asset) {
      const clientId = randomUUID();
      const path = `${getAccountDirectory(accountId)}/chat/${clientId}.jpg`;
      await device.fileSystem.importFile(await convertPickedPhoto(device, asset), path);
      const localPhoto = { path, width: asset.width, height: asset.height };
      addEntry({ clientId, threadId, text: '', localPhoto });
    },

    /** A photo is uploaded again, because the server deletes unused uploads. */
    retryEntry: ({ clientId }) => updateEntry(clientId, { error: undefined, mediaId: undefined }),

    deleteEntry: (entry) => deleteOutboxEntry({ store, fileSystem: device.fileSystem }, entry),
  };
}
