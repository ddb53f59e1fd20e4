import { STORE_ARRIVAL_PHRASE_IDS } from '@majung/common/content/phrasebook/phraseIds.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useCountryPhrases } from '../../hooks/useCountryPhrases.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useShortPronunciation } from '../../hooks/useShortPronunciation.js';
import { colors, radii, spacing } from '../../theme/index.js';
import { joinLabels } from '../../utils/joinLabels.js';
import PlayPhraseButton from '../language/PlayPhraseButton.js';
import AppText from '../ui/AppText.js';
import Row from '../ui/Row.js';
import Touchable from '../ui/Touchable.js';

/** What to say on arrival for `purpose`, `pickup` or `reservation`. A tap shows it full screen. */
export default function ArrivalPhraseCard({ purpose, countryCode }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [phrase] = useCountryPhrases([STORE_ARRIVAL_PHRASE_IDS[purpose]], countryCode);
  const pronunciation = useShortPronunciation(phrase);
  if (phrase.sourceLang === phrase.targetLang) return null;

  return (
    <Row style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('PhraseDisplay', { phrase })}
        style={styles.texts}
      >
        <AppText variant="captionStrong" color="primaryText">
          {t('orders.sayAtCounter')}
        </AppText>
        <AppText variant="heading">{phrase.translatedText}</AppText>
        <AppText variant="caption" color="textSecondary">
          {joinLabels([pronunciation, phrase.sourceText])}
        </AppText>
      </Touchable>
      <View style={styles.playButton}>
        <PlayPhraseButton phrase={phrase} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.card, borderRadius: radii.card, backgroundColor: colors.primaryTint },
  texts: { flex: 1, gap: spacing.xxs },
  playButton: { padding: spacing.xxs, borderRadius: radii.pill, backgroundColor: colors.surface },
});
