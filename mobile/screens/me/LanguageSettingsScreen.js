import LanguagePreferences from '../../components/language/LanguagePreferences.js';
import OptionRow from '../../components/ui/OptionRow.js';
import RowGroup from '../../components/ui/RowGroup.js';
import Screen from '../../components/ui/Screen.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import SectionHeader from '../../components/ui/SectionHeader.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSettingsUpdate } from '../../services/accountService.js';
import { useSettings } from '../../state/settingsStore.js';
import { APP_LANGUAGE_OPTIONS } from '../../utils/appLanguageOptions.js';

export default function LanguageSettingsScreen() {
  const { t } = useLocale();
  const { language } = useSettings();
  const updateSettings = useSettingsUpdate();
  const options = [{ value: null, label: t('account.phoneLanguage') }, ...APP_LANGUAGE_OPTIONS];

  return (
    <Screen title={t('me.languages')}>
      <ScreenScrollView>
        <SectionHeader title={t('account.appLanguage')} />
        <RowGroup>
          {options.map(({ value, label }) => (
            <OptionRow
              key={label}
              title={label}
              isSelected={value === language}
              onPress={() => updateSettings({ language: value })}
            />
          ))}
        </RowGroup>
        <LanguagePreferences />
      </ScreenScrollView>
    </Screen>
  );
}
