import { DESTINATION_CITIES } from '@majung/common/content/cities.js';
import { suggestPlaces } from '@majung/common/rules/placeSuggestions.js';
import { useCountries } from '../services/countryService.js';
import { useStoreList } from '../services/storeService.js';
import { useLocale } from './useLocale.js';

// Promoted stores lead the list, so the page must be long enough to reach the nearest others.
const STORE_FILTERS = { limit: 50 };

/** Returns `{ kind, name }` for our own places near `position`, which may be null. */
export function usePlaceSuggestions(position) {
  const { language } = useLocale();
  const countries = useCountries();
  const storeQuery = useStoreList({
    position,
    filters: STORE_FILTERS,
    enabled: Boolean(position),
    isPersisted: false,
  });
  if (!position) return [];

  const localizePlace = (place) => ({ ...place, name: place.name[language] });
  return suggestPlaces(position, {
    store: storeQuery.data,
    attraction: countries.flatMap(({ attractions }) => attractions).map(localizePlace),
    city: Object.values(DESTINATION_CITIES).flat().map(localizePlace),
  });
}
