import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsOnline } from '../hooks/useConnection.js';
import { useStoreState } from '../state/storeHooks.js';
import { writeQueueStore } from '../state/writeQueueStore.js';
import { updateCachedRecord } from './queryCache.js';
import { useEnqueueWrite } from './writeQueueService.js';

/**
 * Sets `record[field]` with a PUT or DELETE of `path` through the write queue, and changes its
 * copies under `resourceKey` with `updateRecord(record, isActive)`. Returns `setActive(isActive)`,
 * and `isPending` while the write waits for a connection.
 */
export function useQueuedToggle(
  record,
  path,
  { resourceKey, field, invalidatedKeys, updateRecord },
) {
  const queryClient = useQueryClient();
  const enqueueWrite = useEnqueueWrite();
  const isOnline = useIsOnline();
  const queuedWrite = useStoreState(writeQueueStore, ({ writes }) =>
    writes.find((write) => write.path === path),
  );

  // The cache follows the queue, also after a restart or a refetch that precedes the write.
  useEffect(() => {
    if (!queuedWrite) return;
    const isActive = queuedWrite.method === 'put';
    if (record[field] === isActive) return;
    updateCachedRecord(queryClient, resourceKey, record.id, (copy) => updateRecord(copy, isActive));
  }, [queuedWrite, record, resourceKey, field, updateRecord, queryClient]);

  function setActive(isActive) {
    enqueueWrite({
      kind: 'toggle',
      replacementKey: path,
      method: isActive ? 'put' : 'delete',
      path,
      // On reconnection, the lists can be refetched before the queue has been sent.
      invalidatedKeys: isOnline ? invalidatedKeys : [resourceKey],
    });
  }

  return { setActive, isPending: Boolean(queuedWrite) && !isOnline };
}
