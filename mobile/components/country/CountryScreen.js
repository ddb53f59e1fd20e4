import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useCountryOptions } from '../../hooks/useCountryOptions.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useCountries, useCountry, useCountryContentQuery } from '../../services/countryService.js';
import { useSettings } from '../../state/settingsStore.js';
import ChipGroup from '../ui/ChipGroup.js';
import EmptyState from '../ui/EmptyState.js';
import QueryState from '../ui/QueryState.js';
import Screen from '../ui/Screen.js';
import ScreenScrollView from '../ui/ScreenScrollView.js';

/**
 * A screen that renders `children(country)` under a chip for each country. It opens on the route's
 * `id`, else on the user's current country.
 */
export default function CountryScreen({ title, children }) {
  const { t } = useLocale();
  const { currentCountry } = useSettings();
  const [code, setCode] = useState(useRoute().params?.id?.toUpperCase() ?? currentCountry);
  const query = useCountryContentQuery();
  const country = useCountry(code);
  const [initialCode] = useState(code);
  // The first chip is the initial country, which is then visible without scrolling.
  const countryCodes = useCountries()
    .map((listedCountry) => listedCountry.code)
    .sort((a, b) => Number(b === initialCode) - Number(a === initialCode));
  const options = useCountryOptions(countryCodes);

  return (
    <Screen title={title}>
      <ScreenScrollView onRefresh={query.refetch}>
        <ChipGroup isScrollable options={options} value={code} onChange={setCode} />
        {country ? (
          children(country)
        ) : (
          <QueryState query={query} isCompact>
            {() => (
              <EmptyState
                illustration="compass"
                title={t('countryInfo.missingTitle')}
                message={t('countryInfo.missingMessage')}
                action={{
                  label: t('countryInfo.showCurrent'),
                  onPress: () => setCode(currentCountry),
                }}
              />
            )}
          </QueryState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
