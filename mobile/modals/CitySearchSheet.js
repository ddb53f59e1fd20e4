import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { DESTINATION_CITIES } from '@majung/common/content/cities.js';
import { MAX_SAVED_CITY_COUNT } from '@majung/common/rules/savedCities.js';
import { StyleSheet } from 'react-native';
import Column from '../components/ui/Column.js';
import EmptyState from '../components/ui/EmptyState.js';
import Icon from '../components/ui/Icon.js';
import ListSkeleton from '../components/ui/ListSkeleton.js';
import { buildNoResultsState } from '../components/ui/noResultsState.js';
import Notice from '../components/ui/Notice.js';
import QueryState from '../components/ui/QueryState.js';
import SearchField from '../components/ui/SearchField.js';
import CityRow from '../components/weather/CityRow.js';
import { useDevice } from '../contexts/AppContext.js';
import { useLocale } from '../hooks/useLocale.js';
import { useSearchText } from '../hooks/useSearchText.js';
import { useCitySearch, useSavedCities } from '../services/weatherService.js';
import { useSettings } from '../state/settingsStore.js';
import { spacing } from '../theme/index.js';
import { showToast } from '../utils/toasts.js';
import Sheet from './Sheet.js';

/** Lists the bundled cities, those of `currentCountry` first. */
function listSuggestedCities(currentCountry) {
  const localCities = DESTINATION_CITIES[currentCountry] ?? [];
  return [...new Set([...localCities, ...Object.values(DESTINATION_CITIES).flat()])];
}

/** Adds a city to the user's list, unless that is full, and passes its id to `onSelect`. */
export default function CitySearchSheet({ onSelect, onManagePress, onClose }) {
  const { t } = useLocale();
  const { haptics } = useDevice();
  const { currentCountry } = useSettings();
  const { cities: savedCities, addCity } = useSavedCities();
  const { searchText, setSearchText, searchQuery } = useSearchText();
  const query = useCitySearch(searchQuery);
  const isFull = savedCities.length >= MAX_SAVED_CITY_COUNT;
  const isSaved = (city) => savedCities.some(({ id }) => id === city.id);

  function handleCityPress(city) {
    if (isFull && !isSaved(city)) {
      haptics.playError();
      showToast(t('weather.limitReached', { maximum: MAX_SAVED_CITY_COUNT }), 'error');
      return;
    }
    if (!isSaved(city)) addCity(city);
    haptics.playSuccess();
    onSelect(city.id);
    onClose();
  }

  function handleManagePress() {
    onClose();
    onManagePress();
  }

  const renderCity = (city) => (
    <CityRow
      key={city.id}
      city={city}
      aria-selected={isSaved(city)}
      trailing={<Icon name={isSaved(city) ? 'checkmark-circle' : 'add-circle-outline'} size={24} />}
      onPress={() => handleCityPress(city)}
    />
  );

  const renderResults = ({ items }) =>
    items.length > 0 ? (
      items.map(renderCity)
    ) : (
      <EmptyState isCompact {...buildNoResultsState(t)} message={t('weather.noResultsMessage')} />
    );

  return (
    <Sheet isTall title={t('weather.addCity')} onClose={onClose}>
      <Column style={styles.inset}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('weather.searchPlaceholder')}
        />
        {isFull && (
          <Notice
            message={t('weather.listFull')}
            action={{ label: t('common.edit'), onPress: handleManagePress }}
          />
        )}
      </Column>
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.inset}
      >
        {searchText.trim() === '' ? (
          listSuggestedCities(currentCountry).map(renderCity)
        ) : (
          <QueryState
            isCompact
            query={query}
            skeleton={<ListSkeleton rowCount={4} thumbnailSize={28} thumbnailRadius="pill" />}
          >
            {renderResults}
          </QueryState>
        )}
      </BottomSheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.sheet },
});
