import { formatPairCode, isPairSaved, suggestNewPair } from '@majung/common/rules/currencyPairs.js';
import { useState } from 'react';
import Button from '../components/ui/Button.js';
import Flag from '../components/ui/Flag.js';
import Notice from '../components/ui/Notice.js';
import SelectField from '../components/ui/SelectField.js';
import SwitchRow from '../components/ui/SwitchRow.js';
import { useDevice } from '../contexts/AppContext.js';
import { useCurrencyOptions } from '../hooks/useCurrencyOptions.js';
import { useLocale } from '../hooks/useLocale.js';
import { useSavedPairs } from '../state/currencyPairStore.js';
import { formatPairLabel } from '../utils/pairLabels.js';
import { showToast } from '../utils/toasts.js';
import CurrencySheet from './CurrencySheet.js';
import Sheet from './Sheet.js';

export default function NewPairSheet({ calculatorPair, onClose }) {
  const { t } = useLocale();
  const { haptics } = useDevice();
  const { pairs, savePair } = useSavedPairs();
  const currencyOptions = useCurrencyOptions();
  const [pair, setPair] = useState(() => suggestNewPair(calculatorPair, pairs));
  const [isPinned, setIsPinned] = useState(true);
  const [editedSide, setEditedSide] = useState(null);
  const isAlreadySaved = isPairSaved(pair, pairs);

  function handleAddPress() {
    savePair(formatPairCode(pair), { isPinned });
    haptics.playSuccess();
    showToast(t('exchange.pairAdded', { pair: formatPairLabel(pair) }));
    onClose();
  }

  function renderCurrencyField(side) {
    const { label, countryCode } = currencyOptions.find(({ value }) => value === pair[side]);
    return (
      <SelectField
        key={side}
        label={t(`exchange.${side}`)}
        valueText={label}
        leading={<Flag countryCode={countryCode} />}
        onPress={() => setEditedSide(side)}
      />
    );
  }

  if (editedSide) {
    return (
      <CurrencySheet
        pair={pair}
        side={editedSide}
        onPairChange={setPair}
        onClose={() => setEditedSide(null)}
      />
    );
  }
  return (
    <Sheet title={t('exchange.addPair')} onClose={onClose}>
      {['base', 'quote'].map(renderCurrencyField)}
      <SwitchRow
        icon="star-outline"
        title={t('exchange.showOnHome')}
        value={isPinned}
        onChange={setIsPinned}
      />
      {isAlreadySaved && <Notice tone="neutral" message={t('exchange.pairExists')} />}
      <Button label={t('common.add')} disabled={isAlreadySaved} onPress={handleAddPress} />
    </Sheet>
  );
}
