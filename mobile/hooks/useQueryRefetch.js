import { useQueryClient } from '@tanstack/react-query';

/** Returns `refetchQueries(...queryKeys)`, for data that a socket event has made outdated. */
export function useQueryRefetch() {
  const queryClient = useQueryClient();
  // Invalidation alone would reuse a query's first request, which may predate the event.
  return async function refetchQueries(...queryKeys) {
    for (const queryKey of queryKeys) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.invalidateQueries({ queryKey });
    }
  };
}
