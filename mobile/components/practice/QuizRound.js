import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { COUNTRY_BY_LANGUAGE } from '../../hooks/useLanguageOptions.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useStreak } from '../../hooks/useStreak.js';
import ExitGuard from '../app/ExitGuard.js';
import FullScreenFrame from '../language/FullScreenFrame.js';
import AppText from '../ui/AppText.js';
import Flag from '../ui/Flag.js';
import Illustration from '../ui/Illustration.js';
import ProgressBar from '../ui/ProgressBar.js';
import Row from '../ui/Row.js';
import BuildingQuestion from './BuildingQuestion.js';
import ChoiceQuestion from './ChoiceQuestion.js';
import MatchingQuestion from './MatchingQuestion.js';
import RecallQuestion from './RecallQuestion.js';

const QUESTION_COMPONENT_BY_MODE = {
  meaning: ChoiceQuestion,
  listening: ChoiceQuestion,
  matching: MatchingQuestion,
  building: BuildingQuestion,
  review: RecallQuestion,
};

function RoundProgress({ progress }) {
  const { t } = useLocale();
  const { dayCount } = useStreak();
  return (
    <>
      <ProgressBar
        progress={progress}
        height={12}
        label={t('quiz.progress')}
        style={styles.progress}
      />
      <Row gap="xxs" accessible aria-label={t('practice.streak', { count: dayCount })}>
        <Illustration name="fire" size={22} />
        <AppText variant="subheading" isNumeric>
          {dayCount}
        </AppText>
      </Row>
    </>
  );
}

/** Asks `questions` in turn, then calls `onFinish` with every `{ phrase, isCorrect }`. */
export default function QuizRound({ mode, targetLang, questions, onFinish }) {
  const { t } = useLocale();
  const [answersByQuestion, setAnswersByQuestion] = useState([]);
  const index = answersByQuestion.length;
  const Question = QUESTION_COMPONENT_BY_MODE[mode];

  function handleComplete(answers) {
    if (index + 1 < questions.length) setAnswersByQuestion([...answersByQuestion, answers]);
    else onFinish([...answersByQuestion.flat(), ...answers]);
  }

  const heading = (
    <>
      <Row>
        <Flag countryCode={COUNTRY_BY_LANGUAGE[targetLang]} size={18} />
        <AppText variant="captionStrong" color="textSecondary">
          {t('quiz.position', {
            languageName: t(`languageNames.${targetLang}`),
            number: index + 1,
            total: questions.length,
          })}
        </AppText>
      </Row>
      <AppText variant="title" role="heading">
        {t(`practice.modes.${mode}.prompt`)}
      </AppText>
    </>
  );

  return (
    <FullScreenFrame headerContent={<RoundProgress progress={(index + 1) / questions.length} />}>
      <Question
        key={index}
        mode={mode}
        heading={heading}
        question={questions[index]}
        onComplete={handleComplete}
      />
      <ExitGuard
        isActive={index > 0}
        title={t('quiz.quitTitle')}
        message={t('quiz.quitMessage')}
        confirmLabel={t('quiz.quit')}
        cancelLabel={t('quiz.keepGoing')}
      />
    </FullScreenFrame>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1 },
});
