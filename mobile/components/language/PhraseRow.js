import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useShortPronunciation } from '../../hooks/useShortPronunciation.js';
import { spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Row from '../ui/Row.js';
import Touchable from '../ui/Touchable.js';
import PlayPhraseButton from './PlayPhraseButton.js';

/** A phrase with its play button. A tap opens the phrase's screen. */
export default function PhraseRow({ phrase, note }) {
  const navigation = useNavigation();
  const pronunciation = useShortPronunciation(phrase);
  return (
    <Row>
      <Touchable
        aria-label={phrase.sourceText}
        onPress={() => navigation.navigate('Phrase', { id: phrase.id, phrase })}
        style={styles.texts}
      >
        <AppText variant="bodyStrong" numberOfLines={2}>
          {phrase.sourceText}
        </AppText>
        <View style={styles.translation}>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {phrase.translatedText}
          </AppText>
          {Boolean(pronunciation) && (
            <AppText variant="captionStrong" color="primaryText" numberOfLines={2}>
              {pronunciation}
            </AppText>
          )}
        </View>
      </Touchable>
      {Boolean(note) && (
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
      )}
      <PlayPhraseButton key={phrase.id} phrase={phrase} />
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.md },
  translation: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
