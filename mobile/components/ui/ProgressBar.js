import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, radii } from '../../theme/index.js';

/** `progress` runs from 0 to 1. `label` is read by screen readers. */
export default function ProgressBar({ progress, label, height = 6, style }) {
  const percentage = Math.round(progress * 100);
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percentage}%`) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { height }, style]}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.divider },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
});
