import { APP_LINK_KINDS } from '@majung/common/schemas/appLinkSchemas.js';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { Fragment } from 'react';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import RecordDeletionSheet from '../../modals/RecordDeletionSheet.js';
import RecordRestorationSheet from '../../modals/RecordRestorationSheet.js';
import { joinLabels } from '../../utils/joinLabels.js';
import Avatar from '../ui/Avatar.js';
import Button from '../ui/Button.js';
import EmptyState from '../ui/EmptyState.js';
import RowGroup from '../ui/RowGroup.js';
import SectionHeader from '../ui/SectionHeader.js';
import MenuRow from './MenuRow.js';
import RecordStateTag from './RecordStateTag.js';

const COLLECTION = 'appLinks';
const TARGET_BY_URL_KEY = { iosUrl: 'ios', androidUrl: 'android', webUrl: 'website' };

function AppLinkRecordRow({ record: { id, state, data }, onEdit }) {
  const { t, language } = useLocale();
  const deletionSheet = useDisclosure();
  const restorationSheet = useDisclosure();
  const name = data.name[language];
  const isDeleted = state === 'deleted';
  const targetNames = Object.entries(TARGET_BY_URL_KEY)
    .filter(([urlKey]) => data[urlKey])
    .map(([, target]) => t(`appLinks.targets.${target}`));
  const actions = [
    (isDeleted || state === 'edited') && {
      icon: 'refresh',
      title: t('countryAdmin.restore'),
      onPress: restorationSheet.open,
    },
    !isDeleted && {
      icon: 'trash-outline',
      title: t('common.delete'),
      isDestructive: true,
      onPress: deletionSheet.open,
    },
  ];

  return (
    <>
      <MenuRow
        leading={<Avatar user={{ displayName: data.name.en }} size={38} />}
        title={name}
        subtitle={joinLabels(targetNames)}
        trailing={<RecordStateTag state={state} />}
        actions={actions}
        onPress={isDeleted ? restorationSheet.open : onEdit}
      />
      {restorationSheet.isOpen && (
        <RecordRestorationSheet collection={COLLECTION} id={id} onClose={restorationSheet.close} />
      )}
      {deletionSheet.isOpen && (
        <RecordDeletionSheet
          collection={COLLECTION}
          id={id}
          name={name}
          onClose={deletionSheet.close}
        />
      )}
    </>
  );
}

export default function AppLinkRecords({ countryCode, records }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const openForm = (id) =>
    navigation.navigate('AdminRecordForm', {
      collection: COLLECTION,
      countryCode,
      id,
      partName: 'appLink',
    });
  const addAction = {
    label: t('countryAdmin.addLink'),
    icon: 'add',
    onPress: () => openForm(randomUUID()),
  };
  const listRecordsOfKind = (kind) => records.filter(({ data }) => data.kind === kind);

  if (records.length === 0) {
    return (
      <EmptyState
        illustration="mobile-phone"
        title={t('countryAdmin.emptyTitle')}
        message={t('countryAdmin.emptyMessage')}
        action={addAction}
      />
    );
  }
  return (
    <>
      <Button isSmall {...addAction} />
      {APP_LINK_KINDS.filter((kind) => listRecordsOfKind(kind).length > 0).map((kind) => (
        <Fragment key={kind}>
          <SectionHeader title={t(`appLinks.kinds.${kind}`)} />
          <RowGroup>
            {listRecordsOfKind(kind).map((record) => (
              <AppLinkRecordRow
                key={record.id}
                record={record}
                onEdit={() => openForm(record.id)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </>
  );
}
