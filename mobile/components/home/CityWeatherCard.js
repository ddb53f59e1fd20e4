import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useForecast } from '../../services/weatherService.js';
import { spacing } from '../../theme/index.js';
import {
  describeForecastDay,
  formatTemperature,
  getWeatherAppearance,
} from '../../utils/weatherAppearance.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import Illustration from '../ui/Illustration.js';
import Row from '../ui/Row.js';
import Skeleton from '../ui/Skeleton.js';
import PrecipitationLabel from '../weather/PrecipitationLabel.js';
import StripCard from './StripCard.js';

export default function CityWeatherCard({ city, onPress }) {
  const { t, language } = useLocale();
  const { query, days } = useForecast(city);
  const [day] = days;
  const cityName = city.name[language];
  const heading = <AppText variant="captionStrong">{cityName}</AppText>;

  if (query.isLoading) {
    return (
      <StripCard aria-busy aria-label={t('states.loading')} onPress={onPress} style={styles.card}>
        <Skeleton width={40} height={40} radius="pill" />
        <Column gap="xs">
          {heading}
          <Skeleton width={64} height={20} />
          <Skeleton width={40} />
        </Column>
      </StripCard>
    );
  }
  if (!day) {
    return (
      <StripCard onPress={onPress} style={styles.card}>
        <Illustration name="satellite-antenna" />
        <View>
          {heading}
          <AppText variant="caption" color="textSecondary">
            {t('home.noForecast')}
          </AppText>
        </View>
      </StripCard>
    );
  }
  return (
    <StripCard
      aria-label={describeForecastDay(t, cityName, day)}
      onPress={onPress}
      style={styles.card}
    >
      <Illustration name={getWeatherAppearance(day.weatherCode).illustration} />
      <View>
        {heading}
        <Row gap="xs" align="baseline">
          <AppText variant="heading">{formatTemperature(day.maxC)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatTemperature(day.minC)}
          </AppText>
        </Row>
        <PrecipitationLabel precipPct={day.precipPct} />
      </View>
    </StripCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 88, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
