import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { gradients, radii, sizes, spacing } from '../../theme/index.js';
import { joinLabels } from '../../utils/joinLabels.js';
import MediaImage from '../media/MediaImage.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import IconButton from '../ui/IconButton.js';
import Illustration from '../ui/Illustration.js';
import Touchable from '../ui/Touchable.js';

const IMAGE_SIZE = 56;

/** Draws an ad with its label. Without handlers it is a preview. */
export default function AdCard({ ad, onPress, onOptionsPress, style }) {
  const { t, language } = useLocale();
  const Container = onPress ? Touchable : View;
  return (
    <LinearGradient
      colors={gradients[ad.background]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    >
      <Container
        role={onPress && 'link'}
        onPress={onPress}
        style={[styles.content, onOptionsPress && styles.contentBesideOptions]}
      >
        <Column gap="xxs" flex={1}>
          <AppText weight="bold">{ad.title[language]}</AppText>
          <AppText variant="caption">{joinLabels([ad.subtitle[language], t('ads.label')])}</AppText>
        </Column>
        {ad.image ? (
          <MediaImage media={ad.image} style={styles.photo} aria-hidden />
        ) : (
          <Illustration name={ad.illustration} size={IMAGE_SIZE} />
        )}
      </Container>
      {onOptionsPress && (
        <IconButton
          icon="ellipsis-vertical"
          size={16}
          color="textSecondary"
          label={t('ads.options')}
          onPress={onOptionsPress}
          style={styles.options}
        />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  contentBesideOptions: { paddingRight: sizes.touchTarget - spacing.xs },
  photo: { width: IMAGE_SIZE, height: IMAGE_SIZE, borderRadius: radii.thumbnail },
  options: { position: 'absolute', top: 0, right: 0 },
});
