import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';
import ScreenScrollView from '../ui/ScreenScrollView.js';
import AnswerResultPanel from './AnswerResultPanel.js';
import AnswerTile from './AnswerTile.js';
import SpokenPrompt from './SpokenPrompt.js';

export default function ChoiceQuestion({
  mode,
  heading,
  question: { phrase, choices },
  onComplete,
}) {
  const { language } = useLocale();
  const [chosenId, setChosenId] = useState(null);
  const isAnswered = chosenId !== null;
  const isCorrect = chosenId === phrase.id;

  function getChoiceState(id) {
    if (isAnswered && id === phrase.id) return 'correct';
    return id === chosenId ? 'incorrect' : 'idle';
  }

  function renderChoice({ id, sourceText }) {
    const state = getChoiceState(id);
    return (
      <AnswerTile
        key={id}
        role="radio"
        aria-checked={id === chosenId}
        aria-label={sourceText}
        state={state}
        onPress={() => setChosenId(chosenId ?? id)}
      >
        <Row style={styles.choice}>
          <AppText variant="subheading" weight="semibold" style={styles.label}>
            {sourceText}
          </AppText>
          {state === 'correct' && <Icon name="checkmark-circle" size={24} />}
          {state === 'incorrect' && <Icon name="close-circle" size={24} color="danger" />}
        </Row>
      </AnswerTile>
    );
  }

  return (
    <>
      <ScreenScrollView>
        {heading}
        <SpokenPrompt phrase={phrase} hidesText={mode === 'listening' && !isAnswered} />
        {choices.map(renderChoice)}
      </ScreenScrollView>
      {isAnswered && (
        <AnswerResultPanel
          isCorrect={isCorrect}
          solution={phrase.sourceText}
          message={phrase.examples[0].explanation[language]}
          onContinue={() => onComplete([{ phrase, isCorrect }])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choice: { paddingHorizontal: spacing.xs },
  label: { flex: 1 },
});
