import { buildAudioPath } from '@majung/common/rules/language/audioPath.js';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useDevice } from '../contexts/AppContext.js';
import { useLanguageSettings } from '../state/languageSettingsStore.js';
import {
  useAccountId,
  useGuestStoreApi,
  useIsSignedIn,
  useStoreApi,
  useStoreState,
} from '../state/storeHooks.js';
import { studyStore } from '../state/studyStore.js';
import { useApiQuery } from './apiHooks.js';
import { getAudioFilePath } from './phraseAudioService.js';
import { STUDY_WRITE_KIND, useStudyChanges } from './studyService.js';
import { usePendingWrites } from './writeQueueService.js';

/** Moves what a guest has saved and practiced to the account that signs in. */
function useGuestRecordTransfer() {
  const { fileSystem } = useDevice();
  const accountId = useAccountId();
  const guestStore = useGuestStoreApi(studyStore);
  const { addSavedPhrase, addQuizResult } = useStudyChanges();

  const transferRecord = useEffectEvent(() => {
    const { savedPhrases, quizResults, audioFilePaths } = guestStore.getState();
    for (const savedPhrase of [...savedPhrases].reverse()) addSavedPhrase(savedPhrase);
    for (const result of [...quizResults].reverse()) addQuizResult(result);
    for (const filePath of audioFilePaths) fileSystem.deleteFile(filePath);
    guestStore.setState(studyStore.createState());
  });

  useEffect(() => {
    if (accountId !== null) transferRecord();
  }, [accountId]);
}

/** Requests the account's record once every change from this phone has reached it. */
export function useStudyRecordQuery() {
  const revision = useStoreState(studyStore, (record) => record.revision);
  const hasPendingWrites = usePendingWrites(STUDY_WRITE_KIND).length > 0;
  return useApiQuery({
    // With the revision in the key, a response that predates a change is never applied.
    queryKey: ['study', revision],
    path: '/me/study',
    enabled: useIsSignedIn() && !hasPendingWrites,
    isPersisted: false,
  });
}

function useRecordDownload() {
  const store = useStoreApi(studyStore);
  const record = useStudyRecordQuery().data;
  useEffect(() => {
    if (record) store.setState(record);
  }, [record, store]);
}

/** Resolves to whether the file was stored. The audio of an expired translation is gone. */
async function downloadAudioFile({ transport, fileSystem }, { phrase, filePath, signal }) {
  const response = await transport.fetch(transport.apiUrl + buildAudioPath(phrase), { signal });
  if (response.status === 404) return false;
  if (response.headers.get('Content-Type') !== 'audio/wav') {
    throw new Error(`The HTTP ${response.status} response for phrase ${phrase.id} is not audio`);
  }
  const bytes = new Uint8Array(await response.arrayBuffer());
  // On Android, Expo's fetch resolves with a partial body when the connection drops.
  const contentLength = Number(response.headers.get('Content-Length'));
  if (bytes.length < contentLength) {
    throw new Error(
      `The audio of phrase ${phrase.id} has ${bytes.length} of ${contentLength} bytes`,
    );
  }
  await fileSystem.writeBytes(filePath, bytes);
  return true;
}

async function syncAudioFiles(device, { store, accountId, speaker, signal }) {
  const getFilePaths = () => store.getState().audioFilePaths;
  const phrases = store.getState().savedPhrases.map((savedPhrase) => ({ ...savedPhrase, speaker }));
  const phraseByFilePath = new Map(
    phrases.map((phrase) => [getAudioFilePath(accountId, phrase), phrase]),
  );

  for (const filePath of getFilePaths().filter((path) => !phraseByFilePath.has(path))) {
    store.setState({ audioFilePaths: getFilePaths().filter((path) => path !== filePath) });
    await device.fileSystem.deleteFile(filePath);
  }
  for (const [filePath, phrase] of phraseByFilePath) {
    if (getFilePaths().includes(filePath)) continue;
    const isStored = await downloadAudioFile(device, { phrase, filePath, signal });
    if (isStored) store.setState({ audioFilePaths: [...getFilePaths(), filePath] });
  }
  return getFilePaths();
}

/** Keeps one audio file per saved phrase. As a query, it resumes on reconnection and on return. */
function useAudioFileSync() {
  const device = useDevice();
  const accountId = useAccountId();
  const store = useStoreApi(studyStore);
  const savedPhrases = useStoreState(studyStore, (record) => record.savedPhrases);
  const { speaker } = useLanguageSettings();

  useQuery({
    queryKey: [
      'savedAudio',
      accountId,
      speaker,
      savedPhrases.map(({ targetLang, id }) => [targetLang, id]),
    ],
    queryFn: ({ signal }) => syncAudioFiles(device, { store, accountId, speaker, signal }),
    gcTime: 0,
    meta: { isTransient: true },
  });
}

/** Keeps saved phrases, their audio and practice results in step between phone and account. */
export function useStudySync() {
  useGuestRecordTransfer();
  useRecordDownload();
  useAudioFileSync();
}
