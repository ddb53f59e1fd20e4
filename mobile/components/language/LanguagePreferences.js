import { SPEAKERS } from '@majung/common/rules/language/languages.js';
import { getPhrase } from '@majung/common/rules/language/phrases.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useShortPronunciation } from '../../hooks/useShortPronunciation.js';
import {
  useLanguageSettings,
  useLanguageSettingsUpdate,
} from '../../state/languageSettingsStore.js';
import OptionRow from '../ui/OptionRow.js';
import RowGroup from '../ui/RowGroup.js';
import SectionHeader from '../ui/SectionHeader.js';
import SwitchRow from '../ui/SwitchRow.js';

function SpeakerRow({ speaker, ...rowProps }) {
  const { t, language } = useLocale();
  const sample = getPhrase('thank-you', { sourceLang: language, targetLang: 'th', speaker });
  return (
    <OptionRow
      title={t(`languagePreferences.${speaker}`)}
      subtitle={`${sample.sourceText} → ${useShortPronunciation(sample)}`}
      {...rowProps}
    />
  );
}

export default function LanguagePreferences() {
  const { t } = useLocale();
  const settings = useLanguageSettings();
  const updateSettings = useLanguageSettingsUpdate();
  return (
    <>
      <SectionHeader title={t('languagePreferences.speakerTitle')} />
      <RowGroup>
        {SPEAKERS.map((speaker) => (
          <SpeakerRow
            key={speaker}
            speaker={speaker}
            isSelected={speaker === settings.speaker}
            onPress={() => updateSettings({ speaker })}
          />
        ))}
      </RowGroup>
      <SectionHeader title={t('languagePreferences.audioTitle')} />
      <RowGroup>
        <SwitchRow
          icon="play-circle-outline"
          title={t('languagePreferences.autoPlay')}
          subtitle={t('languagePreferences.autoPlayHint')}
          value={settings.isAutoPlayEnabled}
          onChange={(isAutoPlayEnabled) => updateSettings({ isAutoPlayEnabled })}
        />
        <SwitchRow
          icon="phone-portrait-outline"
          title={t('languagePreferences.phoneVoice')}
          subtitle={t('languagePreferences.phoneVoiceHint')}
          value={settings.prefersPhoneVoice}
          onChange={(prefersPhoneVoice) => updateSettings({ prefersPhoneVoice })}
        />
      </RowGroup>
    </>
  );
}
