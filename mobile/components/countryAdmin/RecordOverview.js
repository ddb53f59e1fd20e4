import { useNavigation } from '@react-navigation/native';
import { useIsOnline } from '../../hooks/useConnection.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import RecordDeletionSheet from '../../modals/RecordDeletionSheet.js';
import RecordRestorationSheet from '../../modals/RecordRestorationSheet.js';
import Button from '../ui/Button.js';
import Flag from '../ui/Flag.js';
import Illustration from '../ui/Illustration.js';
import ListRow from '../ui/ListRow.js';
import RowGroup from '../ui/RowGroup.js';
import { PARTS_BY_COLLECTION } from './parts/index.js';
import RecordStateTag from './RecordStateTag.js';

/** A country or its declaration form: a row for each part, and the actions on the whole record. */
export default function RecordOverview({
  collection,
  record: { id, state, data },
  name,
  isDeletable,
  onDeleted,
}) {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const deletionSheet = useDisclosure();
  const restorationSheet = useDisclosure();
  const partEntries = Object.entries(PARTS_BY_COLLECTION[collection]).filter(
    ([, part]) => part.illustration,
  );

  function summarizePart({ listKey, summarizeData }) {
    if (listKey) return t('countryAdmin.itemCount', { count: data[listKey].length });
    return summarizeData(data, locale);
  }

  function openPart(partName, { listKey }) {
    navigation.navigate(listKey ? 'AdminRecordItems' : 'AdminRecordForm', {
      collection,
      countryCode: id,
      id,
      partName,
    });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Flag countryCode={id} size={44} />}
          title={name}
          subtitle={t(`countryAdmin.stateHints.${state}`)}
          trailing={<RecordStateTag state={state} />}
        />
      </RowGroup>
      <RowGroup>
        {partEntries.map(([partName, part]) => (
          <ListRow
            key={partName}
            leading={<Illustration name={part.illustration} size={32} />}
            title={t(`countryAdmin.parts.${partName}`)}
            subtitle={summarizePart(part)}
            onPress={() => openPart(partName, part)}
          />
        ))}
      </RowGroup>
      {state === 'edited' && (
        <Button
          isSmall
          variant="secondary"
          icon="refresh"
          label={t('countryAdmin.restore')}
          disabled={!isOnline}
          onPress={restorationSheet.open}
        />
      )}
      {isDeletable && (
        <Button
          isSmall
          variant="dangerTint"
          icon="trash-outline"
          label={t('common.delete')}
          disabled={!isOnline}
          onPress={deletionSheet.open}
        />
      )}
      {restorationSheet.isOpen && (
        <RecordRestorationSheet collection={collection} id={id} onClose={restorationSheet.close} />
      )}
      {deletionSheet.isOpen && (
        <RecordDeletionSheet
          collection={collection}
          id={id}
          name={name}
          onDeleted={onDeleted}
          onClose={deletionSheet.close}
        />
      )}
    </>
  );
}
