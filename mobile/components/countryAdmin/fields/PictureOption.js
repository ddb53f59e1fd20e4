import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../theme/index.js';
import Touchable from '../../ui/Touchable.js';

export default function PictureOption({ isSelected, ...touchableProps }) {
  return (
    <Touchable
      aria-checked={isSelected}
      style={[styles.option, isSelected && styles.selectedOption]}
      {...touchableProps}
    />
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    gap: spacing.xxs,
    padding: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primaryText, backgroundColor: colors.primaryTint },
});
