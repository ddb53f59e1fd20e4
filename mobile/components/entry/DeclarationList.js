import { DESTINATION_COUNTRY_CODES } from '@majung/common/rules/countryNames.js';
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useDeclarationTemplate } from '../../services/countryService.js';
import Flag from '../ui/Flag.js';
import ListRow from '../ui/ListRow.js';
import RowGroup from '../ui/RowGroup.js';
import SectionHeader from '../ui/SectionHeader.js';

function DeclarationRow({ countryCode }) {
  const { language } = useLocale();
  const navigation = useNavigation();
  const template = useDeclarationTemplate(countryCode);
  if (!template) return null;
  return (
    <ListRow
      leading={<Flag countryCode={countryCode} size={32} />}
      title={template.title[language]}
      subtitle={template.portalName}
      onPress={() => navigation.navigate('Declaration', { id: countryCode })}
    />
  );
}

/** Every country's arrival form, with that of `leadingCountryCode` first. */
export default function DeclarationList({ leadingCountryCode }) {
  const { t } = useLocale();
  const countryCodes = [...new Set([leadingCountryCode, ...DESTINATION_COUNTRY_CODES])];
  return (
    <>
      <SectionHeader title={t('entry.forms')} />
      <RowGroup>
        {countryCodes.map((countryCode) => (
          <DeclarationRow key={countryCode} countryCode={countryCode} />
        ))}
      </RowGroup>
    </>
  );
}
