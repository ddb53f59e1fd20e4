import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme/index.js';
import Column from '../ui/Column.js';

/** The tinted lower part of a Card that has no padding. `background` is a color name. */
export default function ResultPanel({ background = 'primaryTint', ...columnProps }) {
  return (
    <Column style={[styles.panel, { backgroundColor: colors[background] }]} {...columnProps} />
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: spacing.lg,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
