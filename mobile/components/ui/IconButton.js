import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/index.js';
import CountBadge from './CountBadge.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** `label` is read by screen readers. `color` and `background` are color names. */
export default function IconButton({
  icon,
  label,
  color,
  background = 'transparent',
  size = 22,
  badgeCount,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={size} color={color} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  badge: { position: 'absolute', top: spacing.xs, right: spacing.xxs },
});
