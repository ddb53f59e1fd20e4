import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { usePosition } from './usePosition.js';

const needsPosition = ({ sort, radiusKm }) => sort === 'distance' || Boolean(radiusKm);

/**
 * Holds the `filters` that the user chose, and derives the `feedOptions` for `usePostFeed`. When they
 * need a position and there is none, the feed is the popular one and `isFallbackFeed` is true.
 */
export function useFeedFilters() {
  const [filters, setFilters] = useState({ sort: 'latest', category: null, radiusKm: null });
  const { position, status, requestPosition } = usePosition();
  const positionRequest = useMutation({ mutationFn: requestPosition });
  const isLocating = status === 'loading' || positionRequest.isPending;
  const isPositionMissing = needsPosition(filters) && !position;

  function updateFilters(changes) {
    setFilters((currentFilters) => ({ ...currentFilters, ...changes }));
    if (needsPosition(changes)) positionRequest.mutate();
  }

  return {
    filters,
    feedOptions: isPositionMissing
      ? { ...filters, sort: 'popular', radiusKm: null, enabled: !isLocating }
      : { ...filters, position: needsPosition(filters) ? position : null },
    position,
    isFallbackFeed: isPositionMissing && !isLocating,
    updateFilters,
  };
}
