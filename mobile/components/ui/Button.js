import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/index.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryTint', foreground: 'primaryDark' },
  dark: { background: 'primaryDark', foreground: 'onDark' },
  light: { background: 'surface', foreground: 'onPrimary' },
  danger: { background: 'danger', foreground: 'onDark' },
  dangerTint: { background: 'dangerTint', foreground: 'danger' },
  text: { background: 'transparent', foreground: 'primaryDark' },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isSmall,
  isLoading,
  disabled,
  flex,
  style,
  ...touchableProps
}) {
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isSmall && styles.small,
        { backgroundColor: colors[background], flex },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={isSmall ? 18 : 20} color={foreground} />}
      <AppText
        variant={isSmall ? 'body' : 'subheading'}
        weight="bold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  small: { minHeight: sizes.touchTarget, gap: spacing.xs, paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
