import { listDuePhrases } from '@majung/common/rules/language/study.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { usePhraseOptions } from '../../state/languageSettingsStore.js';
import { useStoreState } from '../../state/storeHooks.js';
import { studyStore } from '../../state/studyStore.js';
import GuestSyncNotice from '../language/GuestSyncNotice.js';
import StudyLanguageChips from '../language/StudyLanguageChips.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import GridCard from '../ui/GridCard.js';
import Illustration from '../ui/Illustration.js';
import ListRow from '../ui/ListRow.js';
import Row from '../ui/Row.js';
import RowGroup from '../ui/RowGroup.js';
import ScreenScrollView from '../ui/ScreenScrollView.js';
import SectionHeader from '../ui/SectionHeader.js';
import StreakCard from './StreakCard.js';

const ARTWORK_BY_MODE = {
  meaning: { illustration: 'thinking-face', gradient: 'sky' },
  listening: { illustration: 'headphone', gradient: 'peach' },
  matching: { illustration: 'puzzle-piece', gradient: 'lavender' },
  building: { illustration: 'memo', gradient: 'mint' },
};
const REVIEW_ILLUSTRATION = 'books';
const HISTORY_PAGE_SIZE = 10;

function QuizHistory({ results }) {
  const { t, formatAge } = useLocale();
  const now = useNow();
  const [rowCount, setRowCount] = useState(HISTORY_PAGE_SIZE);
  return (
    <>
      <SectionHeader title={t('practice.history')} />
      <RowGroup>
        {results.slice(0, rowCount).map(({ clientId, mode, score, total, at }) => (
          <ListRow
            key={clientId}
            leading={
              <Illustration
                name={ARTWORK_BY_MODE[mode]?.illustration ?? REVIEW_ILLUSTRATION}
                size={28}
              />
            }
            title={t(`practice.modes.${mode}.title`)}
            subtitle={formatAge(at, now)}
            trailing={
              <AppText variant="subheading" color="primaryText" isNumeric>
                {t('quiz.score', { score, total })}
              </AppText>
            }
          />
        ))}
      </RowGroup>
      {results.length > rowCount && (
        <Button
          variant="text"
          isSmall
          label={t('nearbyPhrases.showMore')}
          onPress={() => setRowCount(rowCount + HISTORY_PAGE_SIZE)}
        />
      )}
    </>
  );
}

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
          leading={<Illustration name={REVIEW_ILLUSTRATION} size={44} />}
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
        {Object.entries(ARTWORK_BY_MODE).map(([mode, artwork]) => (
          <GridCard
            key={mode}
            {...artwork}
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
