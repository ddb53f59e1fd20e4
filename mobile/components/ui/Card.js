import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme/index.js';
import Touchable from './Touchable.js';

export default function Card({ gap = 'sm', style, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  return <Container style={[styles.card, { gap: spacing[gap] }, style]} {...containerProps} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
});
