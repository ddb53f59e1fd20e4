import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import Touchable from '../ui/Touchable.js';

export default function AddMediaTile({ label, count, maxCount, isBusy, style, onPress }) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || count >= maxCount}
      style={[styles.tile, style]}
      onPress={onPress}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.primaryText} />
      ) : (
        <Icon name="images-outline" size={28} />
      )}
      <AppText variant="caption" color="textSecondary" isNumeric>
        {`${count} / ${maxCount}`}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.iconMuted,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
});
