import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, radii } from '../../theme/index.js';
import { getOrderStage } from '../../utils/storeLabels.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import Icon from '../ui/Icon.js';
import ProgressBar from '../ui/ProgressBar.js';
import Row from '../ui/Row.js';

const STEPS = [
  { status: 'placed', timeField: 'createdAt' },
  { status: 'accepted', timeField: 'acceptedAt' },
  { status: 'ready', timeField: 'readyAt' },
  { status: 'delivered', timeField: 'closedAt' },
];
const MARKER_SIZE = 28;
const TRACK_HEIGHT = 3;
// The bar reaches past the current step, to show that the next one is under way.
const STEP_OVERSHOOT = 0.4;

function StepMarker({ isReached }) {
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isReached ? 1 : 0) }],
  }));
  return (
    <View style={styles.marker}>
      <Animated.View style={[styles.marker, styles.markerFill, fillStyle]}>
        <Icon name="checkmark" size={16} color="onPrimary" />
      </Animated.View>
    </View>
  );
}

export default function OrderTimeline({ order }) {
  const { t, formatInstant } = useLocale();
  const currentIndex = STEPS.findIndex(({ status }) => status === order.status);
  return (
    <Row gap="none" align="flex-start">
      <ProgressBar
        label={t(`orders.stages.${getOrderStage(order)}`)}
        progress={Math.min((currentIndex + STEP_OVERSHOOT) / (STEPS.length - 1), 1)}
        height={TRACK_HEIGHT}
        style={styles.track}
      />
      {STEPS.map(({ status, timeField }, index) => (
        <Column key={status} gap="xxs" align="center" flex={1}>
          <StepMarker isReached={index <= currentIndex} />
          <AppText
            variant="captionStrong"
            color={index <= currentIndex ? 'text' : 'textSecondary'}
            align="center"
          >
            {t(`orders.steps.${getOrderStage({ mode: order.mode, status })}`)}
          </AppText>
          {index <= currentIndex && (
            <AppText variant="caption" color="textSecondary" isNumeric>
              {formatInstant(order[timeField], 'clock', order.timeZone)}
            </AppText>
          )}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    top: (MARKER_SIZE - TRACK_HEIGHT) / 2,
    left: '12.5%',
    width: '75%',
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.skeleton,
  },
  markerFill: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primary },
});
