import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useTextDraft } from '../../state/textDraftStore.js';
import { spacing } from '../../theme/index.js';
import ChipGroup from '../ui/ChipGroup.js';
import Column from '../ui/Column.js';
import EmptyState from '../ui/EmptyState.js';

/** Keys of `chat.suggestions`, by a listing's type or else the thread's `subjectType`. */
const SUGGESTION_KEYS_BY_TYPE = {
  secondHand: ['forSale', 'price', 'viewing'],
  usedCar: ['forSale', 'price', 'viewing'],
  realEstate: ['vacant', 'viewing'],
  job: ['stillLooking', 'details'],
  business: ['openToday', 'parking'],
};

/** A thread without messages. Choosing a suggested first message puts it in the composer. */
export default function EmptyConversation({ thread: { id, subjectType, subject, canSend } }) {
  const { t } = useLocale();
  const [draft, setDraft] = useTextDraft(id);
  if (!canSend) return <EmptyState illustration="speech-balloon" title={t('chat.noMessages')} />;

  const suggestions = (SUGGESTION_KEYS_BY_TYPE[subject?.type ?? subjectType] ?? [])
    .map((key) => t(`chat.suggestions.${key}`))
    .map((text) => ({ value: text, label: text }));
  return (
    <>
      <EmptyState
        illustration="waving-hand"
        title={t('chat.firstMessageTitle')}
        message={t(subjectType === 'business' ? 'chat.storeHint' : 'chat.safetyHint')}
      />
      {suggestions.length > 0 && (
        <Column style={styles.suggestions}>
          <ChipGroup isScrollable options={suggestions} value={draft} onChange={setDraft} />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
