import { getCountryName } from '@majung/common/rules/countryNames.js';
import { useState } from 'react';
import AdminScreen from '../../components/admin/AdminScreen.js';
import AppLinkRecords from '../../components/countryAdmin/AppLinkRecords.js';
import DeclarationOverview from '../../components/countryAdmin/DeclarationOverview.js';
import { PARTS_BY_COLLECTION } from '../../components/countryAdmin/parts/index.js';
import RecordOverview from '../../components/countryAdmin/RecordOverview.js';
import RecordScrollView from '../../components/countryAdmin/RecordScrollView.js';
import ErrorState from '../../components/ui/ErrorState.js';
import UnderlineTabs from '../../components/ui/UnderlineTabs.js';
import { useLocale } from '../../hooks/useLocale.js';

export default function AdminCountryScreen({ navigation, route }) {
  const countryCode = route.params.id.toUpperCase();
  const { t, language } = useLocale();
  const [collection, setCollection] = useState('countries');
  const name = getCountryName(countryCode, language);
  const tabs = Object.keys(PARTS_BY_COLLECTION).map((value) => ({
    value,
    label: t(`countryAdmin.collections.${value}`),
  }));

  function renderRecords(records) {
    const [record] = records;
    if (collection === 'appLinks')
      return <AppLinkRecords countryCode={countryCode} records={records} />;
    if (collection === 'declarationTemplates')
      return <DeclarationOverview countryCode={countryCode} record={record} />;
    if (!record) return <ErrorState error={{ code: 'NOT_FOUND' }} />;
    return (
      <RecordOverview
        collection={collection}
        record={record}
        name={name}
        isDeletable={record.state === 'added'}
        onDeleted={navigation.goBack}
      />
    );
  }

  return (
    <AdminScreen title={name}>
      <UnderlineTabs tabs={tabs} value={collection} onChange={setCollection} />
      <RecordScrollView key={collection} collection={collection} countryCode={countryCode}>
        {renderRecords}
      </RecordScrollView>
    </AdminScreen>
  );
}
