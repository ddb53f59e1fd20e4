import { useNotificationSetup } from '../../hooks/useNotificationSetup.js';
import { useSocketTasks } from '../../hooks/useSocketTasks.js';
import { useSessionRenewal } from '../../services/signInService.js';
import { useTokenRevocation } from '../../services/signOutService.js';
import { useStudySync } from '../../services/studySyncService.js';
import { useUploadWorker } from '../../services/uploadQueueService.js';
import { useWriteQueueWorkers } from '../../services/writeQueueService.js';
import EntryTasks from '../entry/EntryTasks.js';

/** Runs the work that belongs to no screen, for as long as the app is open. */
export default function BackgroundTasks() {
  useNotificationSetup();
  useSessionRenewal();
  useSocketTasks();
  useStudySync();
  useTokenRevocation();
  useUploadWorker();
  useWriteQueueWorkers();
  return <EntryTasks />;
}
