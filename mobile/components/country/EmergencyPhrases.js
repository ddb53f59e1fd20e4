import { EMERGENCY_PHRASE_IDS } from '@majung/common/content/phrasebook/phraseIds.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useCountryPhrases } from '../../hooks/useCountryPhrases.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useShortPronunciation } from '../../hooks/useShortPronunciation.js';
import { useSettings } from '../../state/settingsStore.js';
import { spacing } from '../../theme/index.js';
import PlayPhraseButton from '../language/PlayPhraseButton.js';
import AppText from '../ui/AppText.js';
import Row from '../ui/Row.js';
import RowGroup from '../ui/RowGroup.js';
import Touchable from '../ui/Touchable.js';

const EMBASSY_PHRASE_ID = 'contact-korean-embassy';

function EmergencyPhrase({ phrase }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const isTranslated = phrase.sourceLang !== phrase.targetLang;
  const pronunciation = useShortPronunciation(phrase);
  return (
    <Row>
      <Touchable
        accessibilityHint={t('emergency.enlargeHint')}
        onPress={() => navigation.navigate('PhraseDisplay', { phrase })}
        style={styles.phrase}
      >
        {isTranslated && <AppText variant="bodyStrong">{phrase.sourceText}</AppText>}
        <AppText variant="headline" color="primaryDark">
          {phrase.translatedText}
        </AppText>
        {isTranslated && Boolean(pronunciation) && (
          <AppText variant="caption" color="textSecondary">
            {pronunciation}
          </AppText>
        )}
      </Touchable>
      <PlayPhraseButton phrase={phrase} />
    </Row>
  );
}

/** Sentences in the language of `countryCode`, or in English where the phrasebook lacks it. */
export default function EmergencyPhrases({ countryCode }) {
  const isKoreanAbroad = useSettings().homeCountry === 'KR' && countryCode !== 'KR';
  const phraseIds = EMERGENCY_PHRASE_IDS.filter((id) => isKoreanAbroad || id !== EMBASSY_PHRASE_ID);
  const phrases = useCountryPhrases(phraseIds, countryCode);

  return (
    <RowGroup>
      {phrases.map((phrase) => (
        <EmergencyPhrase key={phrase.id} phrase={phrase} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  phrase: { flex: 1, paddingVertical: spacing.md },
});
