import PartForm from '../../components/countryAdmin/PartForm.js';
import { createDraftData } from '../../components/countryAdmin/parts/createDraftData.js';
import { PARTS_BY_COLLECTION } from '../../components/countryAdmin/parts/index.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useCountryRecords } from '../../services/countryAdminService.js';

/** Opened only from a screen that has loaded the same records. An unknown `id` starts a new one. */
export default function AdminRecordFormScreen({ navigation, route }) {
  const { collection, countryCode, id, partName, itemIndex } = route.params;
  const { t } = useLocale();
  const storedRecord = useCountryRecords(collection, countryCode).data?.find(
    (record) => record.id === id,
  );

  function handleSaved() {
    if (partName === 'newCountry') navigation.replace('AdminCountry', { id });
    else navigation.goBack();
  }

  return (
    <PartForm
      title={t(`countryAdmin.parts.${partName}`)}
      collection={collection}
      countryCode={countryCode}
      record={storedRecord ?? { id, version: 0, data: createDraftData(collection, countryCode) }}
      part={PARTS_BY_COLLECTION[collection][partName]}
      itemIndex={itemIndex}
      onSaved={handleSaved}
    />
  );
}
