import { searchPhrases } from '@majung/common/rules/language/phraseSearch.js';
import { useDeferredValue, useMemo, useState } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { usePhraseOptions } from '../../state/languageSettingsStore.js';
import EmptyState from '../ui/EmptyState.js';
import { buildNoResultsState } from '../ui/noResultsState.js';
import ScreenScrollView from '../ui/ScreenScrollView.js';
import SearchField from '../ui/SearchField.js';
import PhraseCategoryGrid from './PhraseCategoryGrid.js';
import PhraseGroup from './PhraseGroup.js';
import StudyLanguageChips from './StudyLanguageChips.js';

function SearchResults({ query, onTranslate }) {
  const { t } = useLocale();
  const options = usePhraseOptions();
  const phrases = useMemo(() => searchPhrases(query, options), [query, options]);
  if (phrases.length > 0) return <PhraseGroup phrases={phrases} />;
  return (
    <EmptyState
      {...buildNoResultsState(t)}
      action={{
        label: t('phrasebook.translateQuery'),
        icon: 'language',
        onPress: () => onTranslate(query),
      }}
    />
  );
}

export default function PhrasebookSection({ onTranslate }) {
  const { t } = useLocale();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  return (
    <ScreenScrollView keyboardDismissMode="on-drag">
      <SearchField
        background="surface"
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('phrasebook.search')}
      />
      <StudyLanguageChips />
      {query ? <SearchResults query={query} onTranslate={onTranslate} /> : <PhraseCategoryGrid />}
    </ScreenScrollView>
  );
}
