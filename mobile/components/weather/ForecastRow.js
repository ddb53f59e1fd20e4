import { getTemperatureSpan, hasTemperatures } from '@majung/common/rules/forecast.js';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, gradients, radii } from '../../theme/index.js';
import {
  describeForecastDay,
  formatTemperature,
  getWeatherAppearance,
} from '../../utils/weatherAppearance.js';
import AppText from '../ui/AppText.js';
import Illustration from '../ui/Illustration.js';
import Row from '../ui/Row.js';
import PrecipitationLabel from './PrecipitationLabel.js';

function TemperatureBar({ span: { start, end } }) {
  return (
    <Row gap="none" style={styles.track}>
      <View style={{ flex: start }} />
      <LinearGradient
        colors={gradients.temperature}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={[styles.bar, { flex: end - start }]}
      />
      <View style={{ flex: 1 - end }} />
    </Row>
  );
}

/** One of `days`, whose temperatures set the scale of the bar. */
export default function ForecastRow({ day, days, isToday }) {
  const { t, formatDate } = useLocale();
  return (
    <Row
      accessible
      aria-label={describeForecastDay(t, formatDate(day.date, 'weekdayMonthDay'), day)}
      style={styles.row}
    >
      <View style={styles.weekday}>
        <AppText variant="bodyStrong">
          {isToday ? t('weather.today') : formatDate(day.date, 'weekday')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatDate(day.date, 'forecastDay')}
        </AppText>
      </View>
      <View style={styles.conditions}>
        <Illustration name={getWeatherAppearance(day.weatherCode).illustration} size={30} />
        <PrecipitationLabel precipPct={day.precipPct} />
      </View>
      <AppText color="textSecondary" align="right" isNumeric style={styles.temperature}>
        {formatTemperature(day.minC)}
      </AppText>
      <View style={styles.barColumn}>
        {hasTemperatures(day) && <TemperatureBar span={getTemperatureSpan(day, days)} />}
      </View>
      <AppText weight="bold" align="center" isNumeric style={styles.temperature}>
        {formatTemperature(day.maxC)}
      </AppText>
    </Row>
  );
}

// The minimum widths line up the bars of all rows, and leave room for enlarged text.
const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  weekday: { minWidth: '20%' },
  conditions: { minWidth: '18%', alignItems: 'center' },
  temperature: { minWidth: '11%' },
  barColumn: { flex: 1, overflow: 'hidden' },
  track: { borderRadius: radii.pill, backgroundColor: colors.divider },
  bar: { minWidth: 6, height: 6, borderRadius: radii.pill },
});
