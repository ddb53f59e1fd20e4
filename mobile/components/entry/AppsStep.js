import { getCountryName } from '@majung/common/rules/countryNames.js';
import { APP_LINK_KINDS } from '@majung/common/schemas/appLinkSchemas.js';
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useAppLinks } from '../../services/countryService.js';
import AppLinkRow from '../country/AppLinkRow.js';
import ListRow from '../ui/ListRow.js';
import ChecklistStep from './ChecklistStep.js';

/** A country's first link of each kind, and the way to the rest. */
export default function AppsStep({ countryCode }) {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const links = useAppLinks(countryCode);
  const shownLinks = APP_LINK_KINDS.flatMap(
    (kind) => links.find((link) => link.kind === kind) ?? [],
  );
  return (
    <ChecklistStep illustration="mobile-phone" title={t('checklist.apps')}>
      {shownLinks.map((link) => (
        <AppLinkRow key={link.id} link={link} />
      ))}
      <ListRow
        title={t('checklist.allApps', { country: getCountryName(countryCode, language) })}
        onPress={() => navigation.navigate('AppLinks', { id: countryCode })}
      />
    </ChecklistStep>
  );
}
