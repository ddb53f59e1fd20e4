import { getCountryName } from '@majung/common/rules/countryNames.js';
import { useState } from 'react';
import AdminScreen from '../../components/admin/AdminScreen.js';
import AppLinkRecords from '../../components/countryAdmin/AppLinkRecords.js';
import RecordScrollView from '../../components/countryAdmin/RecordScrollView.js';
import UnderlineTabs from '../../components/ui/UnderlineTabs.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useCountries } from '../../services/countryService.js';
import { useSettings } from '../../state/settingsStore.js';

export default function AdminAppLinksScreen() {
  const { t, language } = useLocale();
  const [countryCode, setCountryCode] = useState(useSettings().currentCountry);
  const tabs = useCountries().map(({ code }) => ({
    value: code,
    label: getCountryName(code, language),
  }));
  return (
    <AdminScreen title={t('countryAdmin.collections.appLinks')}>
      <UnderlineTabs tabs={tabs} value={countryCode} onChange={setCountryCode} />
      <RecordScrollView key={countryCode} collection="appLinks" countryCode={countryCode}>
        {(records) => <AppLinkRecords countryCode={countryCode} records={records} />}
      </RecordScrollView>
    </AdminScreen>
  );
}
