import { SPEAKERS } from '@majung/common/rules/language/languages.js';
import { useLocale } from '../../hooks/useLocale.js';
import {
  useLanguageSettings,
  useLanguageSettingsUpdate,
} from '../../state/languageSettingsStore.js';
import OptionChip from '../form/OptionChip.js';

/** Shows beside a Thai phrase whose polite ending it has, so that nobody uses the wrong one. */
export default function SpeakerChip() {
  const { t } = useLocale();
  const settings = useLanguageSettings();
  const updateSettings = useLanguageSettingsUpdate();
  return (
    <OptionChip
      icon="person-outline"
      label={t(`phrase.speakers.${settings.speaker}`)}
      title={t('languagePreferences.speakerTitle')}
      options={SPEAKERS.map((value) => ({ value, label: t(`languagePreferences.${value}`) }))}
      value={settings.speaker}
      onChange={(speaker) => updateSettings({ speaker })}
    />
  );
}
