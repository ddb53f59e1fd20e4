import { getTemperatureSpan, hasTemperatures } from '@majung/common/rules/forecast.js';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, gradients, MAX_FONT_SCALE, radii, spacing } from '../../theme/index.js';
import {
  describeForecastDay,
  formatTemperature,
  getWeatherAppearance,
} from '../../utils/weatherAppearance.js';
import AppText from '../ui/AppText.js';
import Illustration from '../ui/Illustration.js';
import Row from '../ui/Row.js';
import PrecipitationLabel from './PrecipitationLabel.js';

const COLUMN_WIDTHS = { weekday: 44, precipitation: 48, temperature: 34 };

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
  // The columns have fixed widths, so that the bars line up, and these grow with the text.
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const getColumnStyle = (column) => ({ minWidth: COLUMN_WIDTHS[column] * fontScale });
  return (
    <Row
      accessible
      aria-label={describeForecastDay(t, formatDate(day.date, 'weekdayMonthDay'), day)}
      gap="none"
      style={styles.row}
    >
      <View style={getColumnStyle('weekday')}>
        <AppText variant="bodyStrong">
          {isToday ? t('weather.today') : formatDate(day.date, 'weekday')}
        </AppText>
        <AppText variant="label" weight="regular" color="textSecondary">
          {formatDate(day.date, 'forecastDay')}
        </AppText>
      </View>
      <View style={styles.illustration}>
        <Illustration name={getWeatherAppearance(day.weatherCode).illustration} size={30} />
      </View>
      <PrecipitationLabel precipPct={day.precipPct} style={getColumnStyle('precipitation')} />
      <AppText color="textSecondary" align="right" style={getColumnStyle('temperature')}>
        {formatTemperature(day.minC)}
      </AppText>
      <View style={styles.barColumn}>
        {hasTemperatures(day) && <TemperatureBar span={getTemperatureSpan(day, days)} />}
      </View>
      <AppText weight="bold" align="right" style={getColumnStyle('temperature')}>
        {formatTemperature(day.maxC)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  illustration: { width: 50, minWidth: 30, flexShrink: 1, alignItems: 'center' },
  barColumn: { flex: 1, overflow: 'hidden' },
  track: { marginLeft: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.divider },
  bar: { minWidth: 6, height: 6, borderRadius: radii.pill },
});
