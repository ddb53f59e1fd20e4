import { PHRASE_CATEGORIES } from '@majung/common/content/phrasebook/categories.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { spacing } from '../../theme/index.js';
import { ARTWORK_BY_PHRASE_CATEGORY } from '../../utils/phraseCategoryArtwork.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import IllustrationTile from '../ui/IllustrationTile.js';
import Touchable from '../ui/Touchable.js';

export default function PhraseCategoryGrid() {
  const { language } = useLocale();
  const navigation = useNavigation();
  return (
    <Card gap="none" style={styles.grid}>
      {PHRASE_CATEGORIES.map(({ id, name }) => {
        const { illustration, gradient } = ARTWORK_BY_PHRASE_CATEGORY[id];
        return (
          <Touchable
            key={id}
            aria-label={name[language]}
            onPress={() => navigation.navigate('PhraseCategory', { id })}
            style={styles.cell}
          >
            <IllustrationTile
              name={illustration}
              gradient={gradient}
              size={52}
              illustrationSize={36}
            />
            <AppText variant="captionStrong" align="center">
              {name[language]}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.none,
    paddingVertical: spacing.sm,
  },
  cell: {
    width: '33.3%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
  },
});
