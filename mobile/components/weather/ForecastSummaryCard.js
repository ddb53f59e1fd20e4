import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { gradients, radii, spacing } from '../../theme/index.js';
import {
  describeConditions,
  formatTemperature,
  getWeatherAppearance,
} from '../../utils/weatherAppearance.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import Illustration from '../ui/Illustration.js';
import Row from '../ui/Row.js';

export default function ForecastSummaryCard({ title, day }) {
  const { t } = useLocale();
  const { illustration, gradient } = getWeatherAppearance(day.weatherCode);
  return (
    <LinearGradient
      colors={gradients[gradient]}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Column gap="none" flex={1}>
        <AppText variant="bodyStrong" color="onDark" role="heading">
          {title}
        </AppText>
        <Row gap="xs" align="baseline" wraps>
          <AppText variant="hero" color="onDark">
            {formatTemperature(day.maxC)}
          </AppText>
          <AppText variant="title" weight="regular" color="onDark">
            {`/ ${formatTemperature(day.minC)}`}
          </AppText>
        </Row>
        <AppText color="onDark">{describeConditions(t, day)}</AppText>
      </Column>
      <Illustration name={illustration} size={92} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sheet,
    borderRadius: radii.card,
  },
});
