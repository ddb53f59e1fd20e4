import { StyleSheet } from 'react-native';
import { useNearbyPhrasesRefresh } from '../../services/translationService.js';
import Card from '../ui/Card.js';
import Divider from '../ui/Divider.js';
import ScreenScrollView from '../ui/ScreenScrollView.js';
import LanguagePairBar from './LanguagePairBar.js';
import NearbyPhrases from './NearbyPhrases.js';
import PhraseNotes from './PhraseNotes.js';
import SuggestedPhrases from './SuggestedPhrases.js';
import TranslationFailure from './TranslationFailure.js';
import TranslationInput from './TranslationInput.js';
import TranslationPanel from './TranslationPanel.js';

/** `translateBox` is a result of `useTranslateBox`. */
export default function TranslateSection({ translateBox }) {
  const { text, pair, phrase, translation, changeText, changePair, swapLanguages, submitText } =
    translateBox;
  return (
    <ScreenScrollView onRefresh={useNearbyPhrasesRefresh()}>
      <Card gap="none" style={styles.card}>
        <LanguagePairBar pair={pair} onChange={changePair} onSwap={swapLanguages} />
        <Divider />
        <TranslationInput
          text={text}
          onChangeText={changeText}
          onSubmit={submitText}
          showsSubmit={!phrase && !translation.error}
          isPending={translation.isPending}
        />
        {phrase && <TranslationPanel key={translation.submittedAt} phrase={phrase} />}
        {translation.error && <TranslationFailure error={translation.error} onRetry={submitText} />}
      </Card>
      {phrase && <PhraseNotes phrase={phrase} />}
      {translation.error && <SuggestedPhrases request={translation.variables} />}
      <NearbyPhrases />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
