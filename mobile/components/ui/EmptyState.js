import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, spacing } from '../../theme/index.js';
import AppText from './AppText.js';
import Button from './Button.js';
import Illustration from './Illustration.js';

const SHORT_WINDOW_HEIGHT = 640;

/** An illustration, a sentence and the next `action`, as Button props. `isCompact` fits a card. */
export default function EmptyState({
  illustration,
  title,
  message,
  action,
  isCompact,
  isOnDark,
  children,
}) {
  const isSmall = useWindowDimensions().height < SHORT_WINDOW_HEIGHT || isCompact;
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View style={[styles.circle, isSmall && styles.smallCircle, isOnDark && styles.darkCircle]}>
        <Illustration name={illustration} size={isSmall ? 44 : 72} />
      </View>
      <AppText
        variant={isCompact ? 'subheading' : 'heading'}
        color={isOnDark ? 'onDark' : 'text'}
        align="center"
        role="heading"
      >
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color={isOnDark ? 'onDarkSecondary' : 'textSecondary'} align="center">
          {message}
        </AppText>
      )}
      {action && <Button isSmall={isCompact} style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  compactContainer: { padding: spacing.lg },
  circle: {
    marginBottom: spacing.md,
    padding: 28,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  smallCircle: { marginBottom: spacing.xs, padding: spacing.lg },
  darkCircle: { backgroundColor: colors.translucentFaint },
  action: { marginTop: spacing.md },
});
