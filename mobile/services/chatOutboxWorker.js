import { subscribeToSocketEvents } from './socketEvents.js';

const RESEND_DELAY_MS = 10_000;
const TEMPORARY_ERROR_CODES = [
  'NETWORK_FAILED',
  'TIMEOUT',
  'SERVICE_UNAVAILABLE',
  'RATE_LIMITED',
  'UNAUTHENTICATED',
];

export function deleteOutboxEntry({ store, fileSystem }, { clientId, localPhoto }) {
  store.getState().removeEntry(clientId);
  if (localPhoto) fileSystem.deleteFile(localPhoto.path);
}

/**
 * Sends the outbox in `store` over one open socket. A thread's next message waits for the
 * acknowledgement of the previous one, so that a resend cannot change their order. Returns a
 * function that stops it.
 */
export function startOutboxWorker({ store, fileSystem, sendFrame, uploadPhoto, onRefusal }) {
  const resendTimerByClientId = new Map();
  let isStopped = false;

  function handleFailure({ clientId }, { code, details }) {
    if (TEMPORARY_ERROR_CODES.includes(code)) return;
    clearAttempt(clientId);
    store.getState().updateEntry(clientId, { error: { code, details } });
    onRefusal({ code, details });
  }

  function clearAttempt(clientId) {
    clearTimeout(resendTimerByClientId.get(clientId));
    resendTimerByClientId.delete(clientId);
  }

  function scheduleResend(clientId) {
    const timer = setTimeout(() => {
      clearAttempt(clientId);
      sendNextEntries();
    }, RESEND_DELAY_MS);
    resendTimerByClientId.set(clientId, timer);
  }

  async function resolveMediaId({ clientId, localPhoto, mediaId }) {
    if (mediaId || !localPhoto) return mediaId;
    const media = await uploadPhoto({ ...localPhoto, uri: fileSystem.getUri(localPhoto.path) });
    store.getState().updateEntry(clientId, { mediaId: media.id });
    return media.id;
  }

  async function sendEntry(entry) {
    const { clientId, threadId, text } = entry;
    // The attempt has no timer while its photo uploads.
    resendTimerByClientId.set(clientId, undefined);
    try {
      const mediaId = await resolveMediaId(entry);
      if (isStopped) return;
      scheduleResend(clientId);
      sendFrame('message.send', { clientId, threadId, text, mediaId });
    } catch (error) {
      if (isStopped) return;
      scheduleResend(clientId);
      handleFailure(entry, error);
    }
  }

  function sendNextEntries() {
    const busyThreadIds = new Set();
    for (const entry of store.getState().entries) {
      if (entry.error || busyThreadIds.has(entry.threadId)) continue;
      busyThreadIds.add(entry.threadId);
      if (!resendTimerByClientId.has(entry.clientId)) sendEntry(entry);
    }
  }

  function handleFrame({ type, data }) {
    const entry = store.getState().entries.find(({ clientId }) => clientId === data.clientId);
    if (!entry) return;
    if (type === 'error') handleFailure(entry, data);
    if (type === 'message.new') {
      clearAttempt(entry.clientId);
      deleteOutboxEntry({ store, fileSystem }, entry);
    }
  }

  const unsubscribeFromStore = store.subscribe(sendNextEntries);
  const unsubscribeFromSocket = subscribeToSocketEvents(handleFrame);
  sendNextEntries();
  return function stopWorker() {
    isStopped = true;
    unsubscribeFromStore();
    unsubscribeFromSocket();
    for (const timer of resendTimerByClientId.values()) clearTimeout(timer);
  };
}
