import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/index.js';

/** The frame that text fields and select fields share. */
export const fieldStyles = StyleSheet.create({
  frame: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primaryText },
  invalid: { borderColor: colors.danger },
  value: { flex: 1, paddingVertical: spacing.card },
});
