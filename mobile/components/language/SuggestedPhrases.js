import { suggestPhrases } from '@majung/common/rules/language/phraseLookup.js';
import { useMemo } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { useLanguageSettings } from '../../state/languageSettingsStore.js';
import SectionHeader from '../ui/SectionHeader.js';
import PhraseGroup from './PhraseGroup.js';

/** The phrases nearest to a failed `request`, under a heading that says they are only similar. */
export default function SuggestedPhrases({ request }) {
  const { t } = useLocale();
  const { speaker } = useLanguageSettings();
  const phrases = useMemo(() => suggestPhrases({ ...request, speaker }), [request, speaker]);
  if (phrases.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('translator.suggestions')} />
      <PhraseGroup phrases={phrases} />
    </>
  );
}
