import { PHRASE_CATEGORIES } from '@majung/common/content/phrasebook/categories.js';
import { getEntries } from '@majung/common/rules/language/entries.js';
import { searchPhrases } from '@majung/common/rules/language/phraseSearch.js';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { usePhraseOptions } from '../../state/languageSettingsStore.js';
import { ARTWORK_BY_PHRASE_CATEGORY } from '../../utils/phraseCategoryArtwork.js';
import EmptyState from '../ui/EmptyState.js';
import GridCard from '../ui/GridCard.js';
import { buildNoResultsState } from '../ui/noResultsState.js';
import Row from '../ui/Row.js';
import ScreenScrollView from '../ui/ScreenScrollView.js';
import SearchField from '../ui/SearchField.js';
import PhraseGroup from './PhraseGroup.js';
import StudyLanguageChips from './StudyLanguageChips.js';

const countPhrases = (category) =>
  getEntries().filter((entry) => entry.category === category).length;

function CategoryGrid() {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  return (
    <Row wraps gap="md" align="stretch">
      {PHRASE_CATEGORIES.map(({ id, name }) => (
        <GridCard
          key={id}
          {...ARTWORK_BY_PHRASE_CATEGORY[id]}
          title={name[language]}
          subtitle={t('phrasebook.phraseCount', { count: countPhrases(id) })}
          onPress={() => navigation.navigate('PhraseCategory', { id })}
        />
      ))}
    </Row>
  );
}

function SearchResults({ query }) {
  const { t } = useLocale();
  const options = usePhraseOptions();
  const phrases = useMemo(() => searchPhrases(query, options), [query, options]);
  if (phrases.length > 0) return <PhraseGroup phrases={phrases} />;
  return <EmptyState {...buildNoResultsState(t)} />;
}

export default function PhrasebookSection() {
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
      {query ? <SearchResults query={query} /> : <CategoryGrid />}
    </ScreenScrollView>
  );
}
