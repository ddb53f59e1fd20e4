import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, radii, spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Illustration from '../ui/Illustration.js';
import Touchable from '../ui/Touchable.js';

const ILLUSTRATION_SIZE = 48;

/** The full-width button that adds a draft's first files. */
export default function MediaPrompt({ isBusy, onPress }) {
  const { t } = useLocale();
  const label = t('media.addPhotosOrVideo');
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={t('newPost.mediaLimits')}
      aria-busy={isBusy}
      disabled={isBusy}
      style={styles.prompt}
      onPress={onPress}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.primaryText} style={styles.spinner} />
      ) : (
        <Illustration name="camera-with-flash" size={ILLUSTRATION_SIZE} />
      )}
      <AppText variant="subheading" color="primaryDark" align="center">
        {label}
      </AppText>
      <AppText variant="caption" color="primaryText" align="center">
        {t('newPost.mediaLimits')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  prompt: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sheet,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primaryText,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  spinner: { height: ILLUSTRATION_SIZE },
});
