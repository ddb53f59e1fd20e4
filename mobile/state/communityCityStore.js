import { useSettings } from './settingsStore.js';
import { useStoreState } from './storeHooks.js';

const communityCityStore = {
  name: 'communityCity',
  scope: 'device',
  createState: (set) => ({
    cityIdByCountry: {},
    setCityId(countryCode, cityId) {
      set(({ cityIdByCountry }) => ({
        cityIdByCountry: { ...cityIdByCountry, [countryCode]: cityId },
      }));
    },
  }),
};

/** Returns where the user browses Community. A null `cityId` stands for the whole country. */
export function useCommunityArea() {
  const { currentCountry: countryCode } = useSettings();
  const { cityIdByCountry, setCityId } = useStoreState(communityCityStore);
  return {
    countryCode,
    cityId: cityIdByCountry[countryCode] ?? null,
    setCityId: (cityId) => setCityId(countryCode, cityId),
  };
}
