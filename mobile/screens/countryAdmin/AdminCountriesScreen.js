import { getCountryName } from '@majung/common/rules/countryNames.js';
import { useNavigation } from '@react-navigation/native';
import AdminScreen from '../../components/admin/AdminScreen.js';
import RecordScrollView from '../../components/countryAdmin/RecordScrollView.js';
import RecordStateTag from '../../components/countryAdmin/RecordStateTag.js';
import Button from '../../components/ui/Button.js';
import Flag from '../../components/ui/Flag.js';
import ListRow from '../../components/ui/ListRow.js';
import Notice from '../../components/ui/Notice.js';
import RowGroup from '../../components/ui/RowGroup.js';
import { useCountryOptions } from '../../hooks/useCountryOptions.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import OptionSheet from '../../modals/OptionSheet.js';

function CountryRecords({ records }) {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const countrySheet = useDisclosure();
  const unlistedOptions = useCountryOptions().filter(
    ({ value }) => !records.some(({ id }) => id === value),
  );

  function handleCountrySelect(code) {
    navigation.navigate('AdminRecordForm', {
      collection: 'countries',
      countryCode: code,
      id: code,
      partName: 'newCountry',
    });
  }

  return (
    <>
      <Notice tone="primary" icon="sync-outline" message={t('countryAdmin.introduction')} />
      <RowGroup>
        {records.map(({ id, state, data }) => (
          <ListRow
            key={id}
            leading={<Flag countryCode={id} size={44} />}
            title={getCountryName(id, language)}
            subtitle={t('countryAdmin.countrySummary', {
              ruleCount: data.visaRules.length,
              numberCount: data.emergency.length,
              attractionCount: data.attractions.length,
            })}
            trailing={state === 'bundled' ? undefined : <RecordStateTag state={state} />}
            onPress={() => navigation.navigate('AdminCountry', { id })}
          />
        ))}
      </RowGroup>
      <Button icon="add" label={t('countryAdmin.addCountry')} onPress={countrySheet.open} />
      {countrySheet.isOpen && (
        <OptionSheet
          title={t('countryAdmin.addCountry')}
          options={unlistedOptions}
          onSelect={handleCountrySelect}
          onClose={countrySheet.close}
        />
      )}
    </>
  );
}

export default function AdminCountriesScreen() {
  const { t } = useLocale();
  return (
    <AdminScreen title={t('countryAdmin.title')}>
      <RecordScrollView collection="countries">
        {(records) => <CountryRecords records={records} />}
      </RecordScrollView>
    </AdminScreen>
  );
}
