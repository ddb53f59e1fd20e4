import { useEffect, useEffectEvent } from 'react';
import { subscribeToSocketEvents } from '../services/socketEvents.js';

/**
 * Calls `handleEvent(data)` for each socket frame of `type`. The type `sync.required` occurs
 * whenever frames may have been missed, as on each connection: refetch then.
 */
export function useSocketEvent(type, handleEvent) {
  const handleFrame = useEffectEvent((frame) => {
    if (frame.type === type) handleEvent(frame.data);
  });
  useEffect(() => subscribeToSocketEvents((frame) => handleFrame(frame)), []);
}
