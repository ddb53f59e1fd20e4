import { MAX_SAVED_CITY_COUNT } from '@majung/common/rules/savedCities.js';
import EmptyState from '../../components/ui/EmptyState.js';
import HeaderButton from '../../components/ui/HeaderButton.js';
import ListRow from '../../components/ui/ListRow.js';
import RowGroup from '../../components/ui/RowGroup.js';
import Screen from '../../components/ui/Screen.js';
import CityChips from '../../components/weather/CityChips.js';
import CityForecast from '../../components/weather/CityForecast.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import CitySearchSheet from '../../modals/CitySearchSheet.js';
import SavedCitiesSheet from '../../modals/SavedCitiesSheet.js';
import { useSavedCities } from '../../services/weatherService.js';

/** `route.params.cityId` selects one of the user's cities. */
export default function WeatherScreen({ navigation, route }) {
  const { t } = useLocale();
  const { cities } = useSavedCities();
  const searchSheet = useDisclosure();
  const savedCitiesSheet = useDisclosure();
  const city = cities.find(({ id }) => id === route.params?.cityId) ?? cities[0];
  const selectCity = (cityId) => navigation.setParams({ cityId });

  return (
    <Screen
      title={t('weather.title')}
      headerActions={
        <HeaderButton icon="add" label={t('weather.addCity')} onPress={searchSheet.open} />
      }
    >
      {city ? (
        <CityForecast
          city={city}
          header={<CityChips cities={cities} selectedId={city.id} onSelect={selectCity} />}
          footer={
            <RowGroup>
              <ListRow
                icon="list-outline"
                title={t('weather.yourCities')}
                value={t('weather.cityCount', {
                  cityCount: cities.length,
                  maximum: MAX_SAVED_CITY_COUNT,
                })}
                onPress={savedCitiesSheet.open}
              />
            </RowGroup>
          }
        />
      ) : (
        <EmptyState
          illustration="sun-behind-cloud"
          title={t('weather.noCitiesTitle')}
          message={t('weather.noCitiesMessage')}
          action={{ label: t('weather.addCity'), onPress: searchSheet.open }}
        />
      )}
      {searchSheet.isOpen && (
        <CitySearchSheet
          onSelect={selectCity}
          onManagePress={savedCitiesSheet.open}
          onClose={searchSheet.close}
        />
      )}
      {savedCitiesSheet.isOpen && <SavedCitiesSheet onClose={savedCitiesSheet.close} />}
    </Screen>
  );
}
