import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/index.js';
import Illustration from '../ui/Illustration.js';

/** Takes an avatar's place for something that is not a person. */
export default function IllustratedAvatar({ illustration, size, style }) {
  return (
    <View style={[styles.circle, { width: size, height: size }, style]}>
      <Illustration name={illustration} size={size * 0.62} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
});
