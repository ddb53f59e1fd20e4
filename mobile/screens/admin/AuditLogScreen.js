import AdminScreen from '../../components/admin/AdminScreen.js';
import AuditEntryRow from '../../components/admin/AuditEntryRow.js';
import ListSkeleton from '../../components/ui/ListSkeleton.js';
import PagedList from '../../components/ui/PagedList.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useAuditEntries } from '../../services/adminService.js';

function AuditEntryList({ navigation }) {
  const { t } = useLocale();
  const query = useAuditEntries();

  function renderEntry({ item: entry }) {
    const openCase = () => navigation.navigate('AdminReport', { id: entry.targetId });
    return (
      <AuditEntryRow
        entry={entry}
        onPress={entry.targetType === 'reportCase' ? openCase : undefined}
      />
    );
  }

  return (
    <PagedList
      query={query}
      layout="rows"
      skeleton={<ListSkeleton thumbnailSize={44} thumbnailRadius="pill" />}
      emptyState={{
        illustration: 'memo',
        title: t('admin.auditLog.emptyTitle'),
        message: t('admin.auditLog.emptyMessage'),
      }}
      renderItem={renderEntry}
    />
  );
}

export default function AuditLogScreen({ navigation }) {
  const { t } = useLocale();
  return (
    <AdminScreen title={t('admin.auditLog.title')} background="surface">
      <AuditEntryList navigation={navigation} />
    </AdminScreen>
  );
}
