import { getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js/max';
import { useCountryOptions } from '../../hooks/useCountryOptions.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import OptionSheet from '../../modals/OptionSheet.js';
import Chip from '../ui/Chip.js';

const formatCallingCode = (countryCode) => `+${getCountryCallingCode(countryCode)}`;

/** Chooses the country, `value`, of a phone number that is typed without its calling code. */
export default function CallingCodeChip({ value, onChange }) {
  const { t } = useLocale();
  const sheet = useDisclosure();
  const countryOptions = useCountryOptions();
  const listOptions = () =>
    countryOptions
      .filter((option) => isSupportedCountry(option.value))
      .map((option) => ({ ...option, description: formatCallingCode(option.value) }));

  return (
    <>
      <Chip hasMenu countryCode={value} label={formatCallingCode(value)} onPress={sheet.open} />
      {sheet.isOpen && (
        <OptionSheet
          title={t('signIn.phoneCountry')}
          options={listOptions()}
          value={value}
          onSelect={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
