import { createQuestions } from '@majung/common/rules/language/quiz.js';
import { listDuePhrases } from '@majung/common/rules/language/study.js';
import { useState } from 'react';
import QuizRound from '../../components/practice/QuizRound.js';
import QuizScore from '../../components/practice/QuizScore.js';
import { useNow } from '../../hooks/useNow.js';
import { useQuizRecorder } from '../../services/studyService.js';
import { usePhraseOptions } from '../../state/languageSettingsStore.js';
import { useStoreState } from '../../state/storeHooks.js';
import { studyStore } from '../../state/studyStore.js';

const MAX_REVIEW_LENGTH = 20;

export default function QuizScreen({ route }) {
  const { mode } = route.params;
  const options = usePhraseOptions();
  const record = useStoreState(studyStore);
  const now = useNow();
  const recordQuiz = useQuizRecorder();

  function createRound() {
    if (mode !== 'review') return createQuestions(mode, options, Math.random);
    return listDuePhrases(record, options, now)
      .slice(0, MAX_REVIEW_LENGTH)
      .map((phrase) => ({ phrase }));
  }

  const [questions, setQuestions] = useState(createRound);
  const [outcome, setOutcome] = useState(null);

  function handleFinish(answers) {
    const { score, total } = recordQuiz(mode, answers);
    const missedPhrases = answers.filter(({ isCorrect }) => !isCorrect).map(({ phrase }) => phrase);
    setOutcome({ score, total, missedPhrases });
  }

  function handleRestart() {
    setQuestions(createRound());
    setOutcome(null);
  }

  if (outcome)
    return <QuizScore {...outcome} onRestart={mode === 'review' ? null : handleRestart} />;
  return (
    <QuizRound
      mode={mode}
      targetLang={options.targetLang}
      questions={questions}
      onFinish={handleFinish}
    />
  );
}
