import { useRoute } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { useCountryOptions } from '../../hooks/useCountryOptions.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useCountries, useCountry, useCountryContentQuery } from '../../services/countryService.js';
import { useSettings } from '../../state/settingsStore.js';
import ChipGroup from '../ui/ChipGroup.js';
import EmptyState from '../ui/EmptyState.js';
import QueryState from '../ui/QueryState.js';
import Screen from '../ui/Screen.js';

/**
 * A screen that renders `children(country)` under a chip for each country. It opens on the route's
 * `id`, else on `defaultCode`, else on the user's current country.
 */
export default function CountryScreen({ title, defaultCode, children }) {
  const { t } = useLocale();
  const { currentCountry } = useSettings();
  const routeCode = useRoute().params?.id?.toUpperCase();
  const [initialCode] = useState(routeCode ?? defaultCode ?? currentCountry);
  const [code, setCode] = useState(initialCode);
  const query = useCountryContentQuery();
  const country = useCountry(code);
  const listedCodes = useCountries().map((listedCountry) => listedCountry.code);
  // The first two chips are visible without scrolling.
  const orderedCodes = [...new Set([initialCode, currentCountry, ...listedCodes])];
  const options = useCountryOptions(orderedCodes.filter((value) => listedCodes.includes(value)));

  return (
    <Screen
      title={title}
      headerContent={<ChipGroup isScrollable options={options} value={code} onChange={setCode} />}
    >
      {country ? (
        <Fragment key={code}>{children(country)}</Fragment>
      ) : (
        <QueryState query={query}>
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
    </Screen>
  );
}
