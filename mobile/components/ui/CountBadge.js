import { formatCappedCount } from '@majung/common/rules/counts.js';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/index.js';
import AppText from './AppText.js';

export default function CountBadge({ count, style }) {
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="label" color="onDark" allowFontScaling={false}>
        {formatCappedCount(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
});
