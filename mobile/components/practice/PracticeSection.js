import { listDuePhrases } from '@majung/common/rules/language/study.js';
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { usePhraseOptions } from '../../state/languageSettingsStore.js';
import { useStoreState } from '../../state/storeHooks.js';
import { studyStore } from '../../state/studyStore.js';
import { ARTWORK_BY_QUIZ_MODE } from '../../utils/quizModeArtwork.js';
import GuestSyncNotice from '../language/GuestSyncNotice.js';
import StudyLanguageChips from '../language/StudyLanguageChips.js';
import Button from '../ui/Button.js';
import GridCard from '../ui/GridCard.js';
import Illustration from '../ui/Illustration.js';
import ListRow from '../ui/ListRow.js';
import Row from '../ui/Row.js';
import RowGroup from '../ui/RowGroup.js';
import ScreenScrollView from '../ui/ScreenScrollView.js';
import QuizHistory from './QuizHistory.js';
import StreakCard from './StreakCard.js';

const GAME_MODES = ['meaning', 'listening', 'matching', 'building'];

export default function PracticeSection() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const options = usePhraseOptions();
  const record = useStoreState(studyStore);
  const dueCount = listDuePhrases(record, options, useNow()).length;
  const results = record.quizResults.filter(({ lang }) => lang === options.targetLang);
  const startQuiz = (mode) => navigation.navigate('Quiz', { mode });

  return (
    <ScreenScrollView>
      <StreakCard />
      <StudyLanguageChips />
      <RowGroup>
        <ListRow
          leading={<Illustration name={ARTWORK_BY_QUIZ_MODE.review.illustration} size={44} />}
          title={t('practice.modes.review.title')}
          subtitle={t('practice.dueCount', { count: dueCount })}
          trailing={
            dueCount > 0 && (
              <Button
                isSmall
                label={t('practice.startReview')}
                onPress={() => startQuiz('review')}
              />
            )
          }
        />
      </RowGroup>
      <Row wraps gap="md" align="stretch">
        {GAME_MODES.map((mode) => (
          <GridCard
            key={mode}
            {...ARTWORK_BY_QUIZ_MODE[mode]}
            title={t(`practice.modes.${mode}.title`)}
            subtitle={t(`practice.modes.${mode}.description`)}
            onPress={() => startQuiz(mode)}
          />
        ))}
      </Row>
      {results.length > 0 && <QuizHistory results={results} />}
      <GuestSyncNotice />
    </ScreenScrollView>
  );
}
