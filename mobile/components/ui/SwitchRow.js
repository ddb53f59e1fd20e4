import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useDevice } from '../../contexts/AppContext.js';
import { colors, radii, shadows, spacing } from '../../theme/index.js';
import ListRow from './ListRow.js';

const THUMB_TRAVEL = 20;

/** A ListRow whose whole width toggles a switch. */
export default function SwitchRow({ value, onChange, ...rowProps }) {
  const { haptics } = useDevice();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  function handlePress() {
    haptics.playTap();
    onChange(!value);
  }

  return (
    <ListRow
      role="switch"
      aria-checked={Boolean(value)}
      onPress={handlePress}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
});
