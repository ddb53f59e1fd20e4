import { getDistanceKm } from '@majung/common/rules/geo.js';
import { useLocale } from './useLocale.js';
import { usePosition } from './usePosition.js';

/** Returns how far `location` is from the phone, or null without the phone's position. */
export function useDistanceLabel(location) {
  const { formatDistance } = useLocale();
  const { position } = usePosition();
  return position && formatDistance(getDistanceKm(position, location));
}
