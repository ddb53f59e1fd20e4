import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radii } from '../../theme/index.js';

/** A pulsing block in the shape of content that is loading. `radius` is a name from the theme. */
export default function Skeleton({ width = '100%', height = 14, radius = 'tag', style }) {
  const opacity = useSharedValue(0.85);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  const shapeStyle = {
    width,
    height,
    borderRadius: radii[radius],
    backgroundColor: colors.skeleton,
  };
  return <Animated.View style={[shapeStyle, pulseStyle, style]} />;
}
