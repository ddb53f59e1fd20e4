import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { gradients, radii } from '../../theme/index.js';
import Illustration from './Illustration.js';

/** An illustration on a square of a `gradient` from the theme. */
export default function IllustrationTile({
  name,
  gradient = 'sky',
  size = 48,
  illustrationSize = size * 0.66,
  style,
}) {
  return (
    <LinearGradient
      colors={gradients[gradient]}
      style={[styles.tile, { width: size, height: size }, style]}
    >
      <Illustration name={name} size={illustrationSize} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.card },
});
