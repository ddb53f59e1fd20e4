import { toAlpha2Code } from '@majung/common/rules/countryNames.js';
import { formatPassportName } from '@majung/common/rules/passport.js';
import { useLocale } from '../../hooks/useLocale.js';
import { usePassportIds } from '../../state/tripStore.js';
import { useVault } from '../../state/vaultStore.js';
import { toggleItem } from '../../utils/toggleItem.js';
import Flag from '../ui/Flag.js';
import Notice from '../ui/Notice.js';
import OptionRow from '../ui/OptionRow.js';
import RowGroup from '../ui/RowGroup.js';
import VaultAccessCard from './VaultAccessCard.js';

/** Chooses the passports that travel. `value` holds their ids. */
export default function TravelersField({ value, onChange }) {
  const { t } = useLocale();
  const { isUnlocked, passports } = useVault();
  const hasPassports = usePassportIds().length > 0;
  if (!hasPassports) return <Notice tone="primary" message={t('trip.noPassports')} />;
  if (!isUnlocked) return <VaultAccessCard />;

  const toggleTraveler = (id) => onChange(toggleItem(value, id));
  return (
    <RowGroup>
      {passports.map((passport) => (
        <OptionRow
          key={passport.id}
          role="checkbox"
          leading={<Flag countryCode={toAlpha2Code(passport.nationality)} size={28} />}
          title={formatPassportName(passport)}
          isSelected={value.includes(passport.id)}
          onPress={() => toggleTraveler(passport.id)}
        />
      ))}
    </RowGroup>
  );
}
