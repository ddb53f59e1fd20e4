import { useDevice } from '../../contexts/AppContext.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import ConfirmationSheet from '../../modals/ConfirmationSheet.js';
import { useSavedPairs } from '../../state/currencyPairStore.js';
import { formatPairLabel } from '../../utils/pairLabels.js';
import IconButton from '../ui/IconButton.js';
import ListRow from '../ui/ListRow.js';
import Row from '../ui/Row.js';
import PairFlags from './PairFlags.js';

export default function PairEditorRow({ pair }) {
  const { t } = useLocale();
  const { haptics } = useDevice();
  const { savePair, removePair } = useSavedPairs();
  const removalSheet = useDisclosure();
  const pairLabel = formatPairLabel(pair);

  function handlePinPress() {
    haptics.playTap();
    savePair(pair.code, { isPinned: !pair.isPinned });
  }

  return (
    <>
      <ListRow
        leading={<PairFlags pair={pair} size={28} />}
        title={pairLabel}
        trailing={
          <Row gap="none">
            <IconButton
              role="checkbox"
              aria-checked={pair.isPinned}
              icon={pair.isPinned ? 'star' : 'star-outline'}
              color={pair.isPinned ? 'primaryText' : 'textSecondary'}
              label={t('exchange.pinPair', { pair: pairLabel })}
              onPress={handlePinPress}
            />
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t('exchange.removePair', { pair: pairLabel })}
              onPress={removalSheet.open}
            />
          </Row>
        }
      />
      {removalSheet.isOpen && (
        <ConfirmationSheet
          title={t('exchange.removeTitle', { pair: pairLabel })}
          message={t('exchange.removeMessage')}
          confirmLabel={t('common.remove')}
          isDestructive
          onConfirm={() => removePair(pair.code)}
          onClose={removalSheet.close}
        />
      )}
    </>
  );
}
