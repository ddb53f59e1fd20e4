import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { gradients, radii, spacing } from '../../theme/index.js';
import { ARTWORK_BY_PHRASE_CATEGORY } from '../../utils/phraseCategoryArtwork.js';
import AppText from '../ui/AppText.js';
import Illustration from '../ui/Illustration.js';

/** The meaning to put into the local language, with its category's artwork. */
export default function MeaningPrompt({ phrase, isLarge }) {
  // A model's translation has no category.
  const { illustration, gradient } = ARTWORK_BY_PHRASE_CATEGORY[phrase.category ?? 'conversation'];
  return (
    <LinearGradient colors={gradients[gradient]} style={[styles.card, isLarge && styles.largeCard]}>
      <Illustration name={illustration} size={isLarge ? 80 : 48} />
      <AppText
        variant={isLarge ? 'title' : 'heading'}
        align={isLarge ? 'center' : 'left'}
        style={styles.text}
      >
        {phrase.sourceText}
      </AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.sheet,
  },
  largeCard: { flexGrow: 1, flexDirection: 'column', justifyContent: 'center' },
  text: { flexShrink: 1 },
});
