import { getZonedDate } from '@majung/common/rules/timeZones.js';
import { StyleSheet } from 'react-native';
import AdminScreen from '../../components/admin/AdminScreen.js';
import AuditEntryRow from '../../components/admin/AuditEntryRow.js';
import AppText from '../../components/ui/AppText.js';
import ListSkeleton from '../../components/ui/ListSkeleton.js';
import PagedList from '../../components/ui/PagedList.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useAuditEntries } from '../../services/adminService.js';
import { spacing } from '../../theme/index.js';

const ROUTE_BY_TARGET_TYPE = { reportCase: 'AdminReport', business: 'AdminBusiness' };

function AuditEntryList({ navigation }) {
  const { t, formatDate } = useLocale();
  const query = useAuditEntries();

  function renderEntry({ item: entry, index }) {
    const previousEntry = query.data[index - 1];
    const date = getZonedDate(entry.createdAt);
    const isFirstOfDay = !previousEntry || getZonedDate(previousEntry.createdAt) !== date;
    const route = ROUTE_BY_TARGET_TYPE[entry.targetType];
    return (
      <>
        {isFirstOfDay && (
          <AppText variant="captionStrong" color="textSecondary" role="heading" style={styles.day}>
            {formatDate(date)}
          </AppText>
        )}
        <AuditEntryRow
          entry={entry}
          onPress={route && (() => navigation.navigate(route, { id: entry.targetId }))}
        />
      </>
    );
  }

  return (
    <PagedList
      query={query}
      layout="rows"
      ItemSeparatorComponent={null}
      skeleton={<ListSkeleton thumbnailSize={44} />}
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

const styles = StyleSheet.create({ day: { marginTop: spacing.lg } });
