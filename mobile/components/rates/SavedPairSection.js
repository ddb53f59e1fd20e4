import { countStaleDays, deriveRateQuote } from '@majung/common/rules/rates.js';
import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { useSavedPairs } from '../../state/currencyPairStore.js';
import Card from '../ui/Card.js';
import EmptyState from '../ui/EmptyState.js';
import Notice from '../ui/Notice.js';
import RowGroup from '../ui/RowGroup.js';
import SectionHeader from '../ui/SectionHeader.js';
import PairEditorRow from './PairEditorRow.js';
import PairRow from './PairRow.js';

/** While all rates are equally old, the chart's stale tag applies to every pair. */
function hasMixedAges(observationsByCurrency, now) {
  const dayCounts = Object.values(observationsByCurrency).map((observations) =>
    countStaleDays(observations.at(-1), now),
  );
  return new Set(dayCounts).size > 1;
}

export default function SavedPairSection({ observationsByCurrency, onPairPress, onAddPress }) {
  const { t } = useLocale();
  const { pairs } = useSavedPairs();
  const [isEditing, setIsEditing] = useState(false);
  const showsAge = hasMixedAges(observationsByCurrency, useNow());

  if (pairs.length === 0) {
    return (
      <Card>
        <EmptyState
          isCompact
          illustration="currency-exchange"
          title={t('exchange.noPairsTitle')}
          message={t('exchange.noPairsMessage')}
          action={{ label: t('exchange.addPair'), onPress: onAddPress }}
        />
      </Card>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('exchange.yourPairs')}
        action={{
          label: t(isEditing ? 'common.done' : 'common.edit'),
          onPress: () => setIsEditing(!isEditing),
        }}
      />
      {isEditing && <Notice tone="primary" icon="star" message={t('exchange.editHint')} />}
      <RowGroup>
        {pairs.map((pair) =>
          isEditing ? (
            <PairEditorRow key={pair.code} pair={pair} />
          ) : (
            <PairRow
              key={pair.code}
              pair={pair}
              rateQuote={deriveRateQuote(observationsByCurrency, pair)}
              showsAge={showsAge}
              onPress={() => onPairPress(pair)}
            />
          ),
        )}
      </RowGroup>
    </>
  );
}
