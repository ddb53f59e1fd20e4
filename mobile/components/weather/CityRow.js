import { getCountryName } from '@majung/common/rules/countryNames.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import Flag from '../ui/Flag.js';
import ListRow from '../ui/ListRow.js';

/** The local time tells apart cities of one name in one country. */
export default function CityRow({ city, ...rowProps }) {
  const { language, formatInstant } = useLocale();
  const localTime = formatInstant(useNow(), 'time', city.timeZone);
  return (
    <ListRow
      leading={<Flag countryCode={city.countryCode} size={28} />}
      title={city.name[language]}
      subtitle={`${getCountryName(city.countryCode, language)} · ${localTime}`}
      {...rowProps}
    />
  );
}
