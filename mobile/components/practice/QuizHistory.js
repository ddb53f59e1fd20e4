import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { ARTWORK_BY_QUIZ_MODE } from '../../utils/quizModeArtwork.js';
import AppText from '../ui/AppText.js';
import Button from '../ui/Button.js';
import Illustration from '../ui/Illustration.js';
import ListRow from '../ui/ListRow.js';
import RowGroup from '../ui/RowGroup.js';
import SectionHeader from '../ui/SectionHeader.js';

const PAGE_SIZE = 10;

export default function QuizHistory({ results }) {
  const { t, formatAge } = useLocale();
  const now = useNow();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <>
      <SectionHeader title={t('practice.history')} />
      <RowGroup>
        {results.slice(0, rowCount).map(({ clientId, mode, score, total, at }) => (
          <ListRow
            key={clientId}
            leading={<Illustration name={ARTWORK_BY_QUIZ_MODE[mode].illustration} size={28} />}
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
          label={t('practice.olderScores')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
