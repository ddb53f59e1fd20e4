import { LOCAL_LANGUAGES } from '@majung/common/rules/language/languages.js';
import { useLanguageOptions } from '../../hooks/useLanguageOptions.js';
import { useStudyLanguage } from '../../state/languageSettingsStore.js';
import ChipGroup from '../ui/ChipGroup.js';

export default function StudyLanguageChips() {
  const [studyLanguage, setStudyLanguage] = useStudyLanguage();
  return (
    <ChipGroup
      isScrollable
      options={useLanguageOptions(LOCAL_LANGUAGES)}
      value={studyLanguage}
      onChange={setStudyLanguage}
    />
  );
}
