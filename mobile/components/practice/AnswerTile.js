import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii, sizes, spacing } from '../../theme/index.js';
import Touchable from '../ui/Touchable.js';

const SHAKE_OFFSETS = [-8, 8, -5, 5, 0];
const PALETTES = {
  idle: { borderColor: colors.border, backgroundColor: colors.surface },
  selected: { borderColor: colors.info, backgroundColor: colors.infoTint },
  correct: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  incorrect: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
};

/** A raised tile that bounces when its `state` becomes `correct` and shakes on `incorrect`. */
export default function AnswerTile({ state = 'idle', flex, style, ...touchableProps }) {
  const scale = useSharedValue(1);
  const offset = useSharedValue(0);
  const motionStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }, { translateX: offset.get() }],
  }));

  useEffect(() => {
    if (state === 'correct') {
      scale.set(withSequence(withTiming(1.04, { duration: 110 }), withSpring(1)));
    } else if (state === 'incorrect') {
      offset.set(
        withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, { duration: 55 }))),
      );
    }
  }, [state, scale, offset]);

  return (
    <Animated.View style={[{ flex }, motionStyle]}>
      <Touchable
        aria-selected={state !== 'idle'}
        style={[styles.tile, PALETTES[state], style]}
        {...touchableProps}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: sizes.button,
    minHeight: 58,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderBottomWidth: 4,
    borderRadius: radii.card,
  },
});
