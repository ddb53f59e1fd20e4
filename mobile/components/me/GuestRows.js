import { getCountryName } from '@majung/common/rules/countryNames.js';
import { useNavigation } from '@react-navigation/native';
import { useCountryOptions } from '../../hooks/useCountryOptions.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import OptionSheet from '../../modals/OptionSheet.js';
import { useSettingsUpdate } from '../../services/accountService.js';
import { useSavedPhraseCount } from '../../services/studyService.js';
import { useSettings } from '../../state/settingsStore.js';
import ListRow from '../ui/ListRow.js';
import RowGroup from '../ui/RowGroup.js';

/** What a guest also has, and a signed-in user reaches through the profile card. */
export default function GuestRows() {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const { homeCountry } = useSettings();
  const updateSettings = useSettingsUpdate();
  const phraseCount = useSavedPhraseCount();
  const countryOptions = useCountryOptions();
  const countrySheet = useDisclosure();

  return (
    <>
      <RowGroup>
        <ListRow
          icon="home-outline"
          title={t('account.homeCountry')}
          value={getCountryName(homeCountry, language)}
          onPress={countrySheet.open}
        />
        <ListRow
          icon="bookmark-outline"
          title={t('me.savedPhrases')}
          value={phraseCount}
          onPress={() => navigation.navigate('Language', { section: 'saved' })}
        />
      </RowGroup>
      {countrySheet.isOpen && (
        <OptionSheet
          title={t('account.homeCountry')}
          options={countryOptions}
          value={homeCountry}
          onSelect={(countryCode) => updateSettings({ homeCountry: countryCode })}
          onClose={countrySheet.close}
        />
      )}
    </>
  );
}
