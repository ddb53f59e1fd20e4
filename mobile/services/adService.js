import { MINUTE_MS } from '@majung/common/rules/dates.js';
import { useState } from 'react';
import { useSettings } from '../state/settingsStore.js';
import { useApiQuery } from './apiHooks.js';

export const ADS_KEY = ['ads'];

/** Returns one of the ads for `placement` in the current country, chosen anew at each mount. */
export function useAd(placement) {
  const { currentCountry } = useSettings();
  const [randomFraction] = useState(Math.random);
  const { data } = useApiQuery({
    queryKey: [...ADS_KEY, placement, currentCountry],
    path: '/ads',
    query: { placement, countryCode: currentCountry },
    isPublic: true,
    staleTime: 5 * MINUTE_MS,
  });
  return data?.items[Math.floor(randomFraction * data.items.length)];
}
