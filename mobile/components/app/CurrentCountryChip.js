import { DESTINATION_COUNTRY_CODES, getCountryName } from '@majung/common/rules/countryNames.js';
import { useCountryOptions } from '../../hooks/useCountryOptions.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSettingsUpdate } from '../../services/accountService.js';
import { useSettings } from '../../state/settingsStore.js';
import OptionChip from '../form/OptionChip.js';

/** Shows and switches the country that the user is in. */
export default function CurrentCountryChip({ hidesName, style }) {
  const { t, language } = useLocale();
  const { currentCountry } = useSettings();
  const updateSettings = useSettingsUpdate();
  const options = useCountryOptions(DESTINATION_COUNTRY_CODES);
  const countryName = getCountryName(currentCountry, language);
  return (
    <OptionChip
      countryCode={currentCountry}
      label={hidesName ? null : countryName}
      aria-label={countryName}
      title={t('account.currentCountry')}
      options={options}
      value={currentCountry}
      onChange={(code) => updateSettings({ currentCountry: code })}
      style={style}
    />
  );
}
