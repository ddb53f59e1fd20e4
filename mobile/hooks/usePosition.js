import { MINUTE_MS } from '@majung/common/rules/dates.js';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDevice } from '../contexts/AppContext.js';

const POSITION_KEY = ['devicePosition'];
const POSITION_TIMEOUT_MS = 20_000;

async function readPosition(location) {
  const permission = await location.getPermission();
  if (permission !== 'granted') return { status: permission, position: null };

  let timer;
  const position = await Promise.race([
    location.getPosition().catch(() => null),
    new Promise((resolve) => {
      timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    }),
  ]);
  clearTimeout(timer);
  return { status: position ? 'available' : 'unavailable', position };
}

/**
 * Returns `{ position, status, requestPosition }`. `position` is `{ lat, lng }` or null. `status` is
 * `loading`, `available`, `unavailable` (no fix), `denied` or `undetermined` (never asked). Only
 * `requestPosition` shows the system prompt; it resolves to the new `{ position, status }`.
 */
export function usePosition() {
  const { location } = useDevice();
  const queryClient = useQueryClient();
  const { data = { status: 'loading', position: null } } = useQuery({
    queryKey: POSITION_KEY,
    queryFn: () => readPosition(location),
    networkMode: 'always',
    // Without a position the result is always stale, so a return from Settings reads it again.
    staleTime: ({ state }) => (state.data?.position ? 2 * MINUTE_MS : 0),
    meta: { isTransient: true },
  });

  const requestPosition = useCallback(async () => {
    await location.requestPermission();
    const result = await readPosition(location);
    queryClient.setQueryData(POSITION_KEY, result);
    return result;
  }, [location, queryClient]);

  return { ...data, requestPosition };
}
