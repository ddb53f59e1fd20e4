import { isCorrectWordOrder } from '@majung/common/rules/language/quiz.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useDevice } from '../../contexts/AppContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useShortPronunciation } from '../../hooks/useShortPronunciation.js';
import { colors, radii, spacing } from '../../theme/index.js';
import { toggleItem } from '../../utils/toggleItem.js';
import FullScreenFooter from '../language/FullScreenFooter.js';
import Button from '../ui/Button.js';
import Row from '../ui/Row.js';
import ScreenScrollView from '../ui/ScreenScrollView.js';
import AnswerResultPanel from './AnswerResultPanel.js';
import AnswerTile from './AnswerTile.js';
import MeaningPrompt from './MeaningPrompt.js';
import SpokenPrompt from './SpokenPrompt.js';
import TileText from './TileText.js';

const PLACEMENT_ANIMATION = FadeInDown.duration(160);

export default function BuildingQuestion({ heading, question: { phrase, words }, onComplete }) {
  const { t, language } = useLocale();
  const { haptics } = useDevice();
  const pronunciation = useShortPronunciation(phrase);
  const [placedWords, setPlacedWords] = useState([]);
  const [state, setState] = useState('idle');
  const isChecked = state !== 'idle';
  const isCorrect = state === 'correct';

  function handleWordPress(word) {
    if (isChecked) return;
    haptics.playTap();
    setPlacedWords(toggleItem(placedWords, word));
  }

  return (
    <>
      <ScreenScrollView>
        {heading}
        <MeaningPrompt phrase={phrase} />
        <Row wraps style={styles.sentence}>
          {placedWords.map((word) => (
            <Animated.View key={words.indexOf(word)} entering={PLACEMENT_ANIMATION}>
              <AnswerTile
                state={state}
                aria-label={t('quiz.removeWord', { word: word.text })}
                onPress={() => handleWordPress(word)}
              >
                <TileText text={word.text} source={word} />
              </AnswerTile>
            </Animated.View>
          ))}
        </Row>
        {isChecked ? (
          <SpokenPrompt phrase={phrase} />
        ) : (
          <Row wraps justify="center" role="group" aria-label={t('phrasebook.kinds.word')}>
            {words.map((word, index) => (
              <AnswerTile
                key={index}
                aria-label={word.text}
                disabled={placedWords.includes(word)}
                onPress={() => handleWordPress(word)}
              >
                <TileText text={word.text} source={word} />
              </AnswerTile>
            ))}
          </Row>
        )}
      </ScreenScrollView>
      {isChecked ? (
        <AnswerResultPanel
          isCorrect={isCorrect}
          solution={`${phrase.translatedText} · ${pronunciation}`}
          message={phrase.examples[0].explanation[language]}
          onContinue={() => onComplete([{ phrase, isCorrect }])}
        />
      ) : (
        <FullScreenFooter>
          <Button
            label={t('quiz.check')}
            disabled={placedWords.length < words.length}
            onPress={() =>
              setState(isCorrectWordOrder(phrase, placedWords) ? 'correct' : 'incorrect')
            }
          />
        </FullScreenFooter>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sentence: {
    minHeight: 92,
    alignContent: 'center',
    marginVertical: spacing.xs,
    padding: spacing.md,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
  },
});
