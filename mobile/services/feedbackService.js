import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { useDevice } from '../contexts/AppContext.js';
import { useEnqueueWrite, usePendingWrites } from './writeQueueService.js';

const WRITE_KIND = 'feedback';
const PLATFORM_DESCRIPTION = Platform.select({
  ios: `iOS ${Platform.Version}`,
  android: `Android API ${Platform.Version}`,
});

/** Returns a function that queues `{ category, text }` with the app's and the system's versions. */
export function useFeedbackSubmission() {
  const { application } = useDevice();
  const enqueueWrite = useEnqueueWrite();
  return (feedback) =>
    enqueueWrite({
      kind: WRITE_KIND,
      method: 'post',
      path: '/feedback',
      body: {
        ...feedback,
        clientId: randomUUID(),
        appVersion: application.version,
        platform: PLATFORM_DESCRIPTION,
      },
      isRetainedOnRefusal: true,
    });
}

export function usePendingFeedback() {
  return usePendingWrites(WRITE_KIND);
}
