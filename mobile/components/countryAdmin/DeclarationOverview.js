import { useNavigation } from '@react-navigation/native';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import RecordRestorationSheet from '../../modals/RecordRestorationSheet.js';
import EmptyState from '../ui/EmptyState.js';
import RecordOverview from './RecordOverview.js';

const COLLECTION = 'declarationTemplates';

/** `record` is undefined for a country that has no form. */
export default function DeclarationOverview({ countryCode, record }) {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  const restorationSheet = useDisclosure();

  function handleCreatePress() {
    navigation.navigate('AdminRecordForm', {
      collection: COLLECTION,
      countryCode,
      id: countryCode,
      partName: 'portal',
    });
  }

  if (!record) {
    return (
      <EmptyState
        illustration="memo"
        title={t('countryAdmin.noFormTitle')}
        message={t('countryAdmin.noFormMessage')}
        action={{ label: t('countryAdmin.createForm'), icon: 'add', onPress: handleCreatePress }}
      />
    );
  }
  return (
    <>
      {record.state === 'deleted' ? (
        <EmptyState
          illustration="wastebasket"
          title={t('countryAdmin.deletedFormTitle')}
          message={t('countryAdmin.stateHints.deleted')}
          action={{
            label: t('countryAdmin.restore'),
            icon: 'refresh',
            onPress: restorationSheet.open,
          }}
        />
      ) : (
        <RecordOverview
          isDeletable
          collection={COLLECTION}
          record={record}
          name={record.data.title[language]}
        />
      )}
      {restorationSheet.isOpen && (
        <RecordRestorationSheet
          collection={COLLECTION}
          id={countryCode}
          onClose={restorationSheet.close}
        />
      )}
    </>
  );
}
