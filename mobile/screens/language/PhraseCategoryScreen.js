import { PHRASE_CATEGORIES } from '@majung/common/content/phrasebook/categories.js';
import { listPhraseSets } from '@majung/common/rules/language/phraseSets.js';
import { useMemo, useState } from 'react';
import PhraseGroup from '../../components/language/PhraseGroup.js';
import StudyLanguageChips from '../../components/language/StudyLanguageChips.js';
import ErrorState from '../../components/ui/ErrorState.js';
import Screen from '../../components/ui/Screen.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import UnderlineTabs from '../../components/ui/UnderlineTabs.js';
import { useLocale } from '../../hooks/useLocale.js';
import { usePhraseOptions } from '../../state/languageSettingsStore.js';

function CategoryPhrases({ category }) {
  const { t } = useLocale();
  const options = usePhraseOptions();
  const phraseSets = useMemo(() => listPhraseSets(category, options), [category, options]);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const tabs = phraseSets.map(({ kind, patternText }, value) => ({
    value,
    label: patternText ?? t(`phrasebook.kinds.${kind}`),
  }));

  return (
    <>
      {tabs.length > 1 && (
        <UnderlineTabs tabs={tabs} value={selectedIndex} onChange={setSelectedIndex} />
      )}
      <ScreenScrollView key={selectedIndex}>
        <StudyLanguageChips />
        <PhraseGroup phrases={phraseSets[selectedIndex].phrases} />
      </ScreenScrollView>
    </>
  );
}

export default function PhraseCategoryScreen({ route }) {
  const { t, language } = useLocale();
  const category = PHRASE_CATEGORIES.find(({ id }) => id === route.params.id);
  return (
    <Screen title={category?.name[language] ?? t('languageSections.phrases')}>
      {category ? (
        <CategoryPhrases category={category.id} />
      ) : (
        <ErrorState error={{ code: 'NOT_FOUND' }} />
      )}
    </Screen>
  );
}
