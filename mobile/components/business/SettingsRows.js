import { formatPhoneNumber } from '@majung/common/rules/phoneNumbers.js';
import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { formatCoordinates } from '../../utils/formatCoordinates.js';
import { joinLabels } from '../../utils/joinLabels.js';
import { listServiceLabels } from '../../utils/storeLabels.js';
import IllustrationTile from '../ui/IllustrationTile.js';
import ListRow from '../ui/ListRow.js';
import RowGroup from '../ui/RowGroup.js';
import { BUSINESS_FORM_PARTS } from './form/formParts.js';

function describeParts(t, business) {
  const { specialty, category, address, phone, offers } = business;
  return {
    details: joinLabels([t(`storeCategories.${category}`), specialty]),
    location: joinLabels([
      address ?? formatCoordinates(business),
      phone && formatPhoneNumber(phone),
    ]),
    services: joinLabels(listServiceLabels(t, offers)),
    hours: business.hours
      ? t('businessForm.openDays', {
          count: new Set(business.hours.map(({ weekday }) => weekday)).size,
        })
      : t('businessForm.alwaysOpen'),
  };
}

/** A row for each part of the store's form, which opens on `formRoute`, followed by `children`. */
export default function SettingsRows({ business, formRoute, children }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const subtitleByPart = describeParts(t, business);
  return (
    <RowGroup>
      {BUSINESS_FORM_PARTS.map(({ name, illustration, gradient }) => (
        <ListRow
          key={name}
          leading={<IllustrationTile name={illustration} gradient={gradient} size={40} />}
          title={t(`businessForm.parts.${name}.title`)}
          subtitle={subtitleByPart[name]}
          onPress={() => navigation.navigate(formRoute, { id: business.id, part: name })}
        />
      ))}
      {children}
    </RowGroup>
  );
}
