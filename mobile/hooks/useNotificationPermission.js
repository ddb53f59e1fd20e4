import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../contexts/AppContext.js';
import { DEVICE_QUERY_OPTIONS } from '../services/deviceQueryOptions.js';

/**
 * `permission` is undefined until it is read, and is read again on return to the app.
 * `requestPermission` asks only an undecided user.
 */
export function useNotificationPermission() {
  const { notifications } = useDevice();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.getPermission(),
    ...DEVICE_QUERY_OPTIONS,
  });

  async function requestPermission() {
    if (permission !== 'undetermined') return;
    await notifications.requestPermission();
    await refetch();
  }
  return { permission, requestPermission };
}
