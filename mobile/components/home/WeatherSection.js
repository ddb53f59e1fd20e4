import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useSavedCities } from '../../services/weatherService.js';
import Column from '../ui/Column.js';
import HorizontalScroller from '../ui/HorizontalScroller.js';
import SectionHeader from '../ui/SectionHeader.js';
import WeatherCredit from '../weather/WeatherCredit.js';
import CityWeatherCard from './CityWeatherCard.js';
import StripPlaceholder from './StripPlaceholder.js';

export default function WeatherSection() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { cities } = useSavedCities();
  const openWeather = (params) => navigation.navigate('Weather', params);
  return (
    <>
      <SectionHeader
        title={t('weather.title')}
        action={{ label: t('home.weekForecast'), onPress: openWeather }}
      />
      {cities.length > 0 ? (
        <Column>
          <HorizontalScroller gap="md">
            {cities.map((city) => (
              <CityWeatherCard
                key={city.id}
                city={city}
                onPress={() => openWeather({ cityId: city.id })}
              />
            ))}
          </HorizontalScroller>
          <WeatherCredit style={styles.credit} />
        </Column>
      ) : (
        <StripPlaceholder
          illustration="sun-behind-cloud"
          title={t('weather.noCitiesTitle')}
          subtitle={t('weather.noCitiesMessage')}
          onPress={openWeather}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  credit: { alignSelf: 'flex-end' },
});
