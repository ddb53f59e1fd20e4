import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../contexts/AppContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import AppText from '../ui/AppText.js';
import Row from '../ui/Row.js';
import ScreenScrollView from '../ui/ScreenScrollView.js';
import AnswerResultPanel from './AnswerResultPanel.js';
import AnswerTile from './AnswerTile.js';
import TileText from './TileText.js';

/** Two columns, one for each text field of a phrase. A pair is correct when found at the first try. */
export default function MatchingQuestion({ heading, question: { phrases, choices }, onComplete }) {
  const { t } = useLocale();
  const { haptics } = useDevice();
  // Maps a column to its selected phrase id. Only a mismatch leaves both columns selected.
  const [selection, setSelection] = useState({});
  const [matchedIds, setMatchedIds] = useState([]);
  const [missedIds, setMissedIds] = useState([]);
  const isMismatch = Object.keys(selection).length === 2;

  function handleTilePress(column, id) {
    const newSelection = { ...(!isMismatch && selection), [column]: id };
    const [firstId, secondId] = Object.values(newSelection);
    const isMatch = firstId === secondId;
    setSelection(isMatch ? {} : newSelection);
    if (isMatch) {
      haptics.playTap();
      setMatchedIds([...matchedIds, id]);
    } else if (secondId) {
      haptics.playError();
      setMissedIds([...new Set([...missedIds, firstId])]);
    }
  }

  function getTileState(column, id) {
    if (matchedIds.includes(id)) return 'correct';
    if (selection[column] !== id) return 'idle';
    return isMismatch ? 'incorrect' : 'selected';
  }

  const getTileProps = (column, phrase) => ({
    flex: 1,
    'aria-label': phrase[column],
    state: getTileState(column, phrase.id),
    disabled: matchedIds.includes(phrase.id),
    onPress: () => handleTilePress(column, phrase.id),
  });

  return (
    <>
      <ScreenScrollView>
        {heading}
        {phrases.map((phrase, index) => (
          <Row key={phrase.id} gap="md" align="stretch" style={styles.row}>
            <AnswerTile {...getTileProps('translatedText', phrase)}>
              <TileText text={phrase.translatedText} source={phrase} />
            </AnswerTile>
            <AnswerTile {...getTileProps('sourceText', choices[index])}>
              <AppText variant="bodyStrong" align="center">
                {choices[index].sourceText}
              </AppText>
            </AnswerTile>
          </Row>
        ))}
      </ScreenScrollView>
      {matchedIds.length === phrases.length && (
        <AnswerResultPanel
          isCorrect
          title={t('quiz.matched')}
          message={t('quiz.mismatchCount', { count: missedIds.length })}
          onContinue={() =>
            onComplete(
              phrases.map((phrase) => ({ phrase, isCorrect: !missedIds.includes(phrase.id) })),
            )
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 80 },
});
