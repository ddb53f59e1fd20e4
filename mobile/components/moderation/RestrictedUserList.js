import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import ConfirmationSheet from '../../modals/ConfirmationSheet.js';
import ReportSheet from '../../modals/ReportSheet.js';
import { spacing } from '../../theme/index.js';
import { showToast } from '../../utils/toasts.js';
import Avatar from '../ui/Avatar.js';
import Button from '../ui/Button.js';
import IconButton from '../ui/IconButton.js';
import ListRow from '../ui/ListRow.js';
import ListSkeleton from '../ui/ListSkeleton.js';
import Notice from '../ui/Notice.js';
import OfflineNotice from '../ui/OfflineNotice.js';
import PagedList from '../ui/PagedList.js';
import Row from '../ui/Row.js';

/**
 * Blocked or suspended users, each with a button that lifts the restriction after a confirmation.
 * `localeSection` holds its texts, and `dateField` names a user's restriction date.
 */
export default function RestrictedUserList({
  query,
  localeSection,
  dateField,
  allowsReports,
  onLift,
}) {
  const { t, formatInstant } = useLocale();
  const [selectedUser, setSelectedUser] = useState(null);
  const [reportedUserId, setReportedUserId] = useState(null);

  async function handleConfirm() {
    await onLift(selectedUser.id);
    showToast(t(`${localeSection}.lifted`, { name: selectedUser.displayName }));
  }

  const renderRow = ({ item: user }) => (
    <ListRow
      leading={<Avatar user={user} />}
      title={user.displayName}
      subtitle={t(`${localeSection}.since`, { date: formatInstant(user[dateField], 'date') })}
      trailing={
        <Row gap="none">
          {allowsReports && (
            <IconButton
              icon="flag-outline"
              label={`${t('reports.report')}, ${user.displayName}`}
              onPress={() => setReportedUserId(user.id)}
            />
          )}
          <Button
            isSmall
            variant="secondary"
            label={t(`${localeSection}.lift`)}
            aria-label={`${t(`${localeSection}.lift`)}, ${user.displayName}`}
            onPress={() => setSelectedUser(user)}
          />
        </Row>
      }
      style={styles.row}
    />
  );

  return (
    <>
      <PagedList
        query={query}
        layout="rows"
        skeleton={<ListSkeleton thumbnailSize={44} thumbnailRadius="pill" />}
        header={
          query.data?.length > 0 ? (
            <Notice
              tone="primary"
              message={t(`${localeSection}.explanation`)}
              style={styles.explanation}
            />
          ) : null
        }
        emptyState={{
          illustration: 'shield',
          title: t(`${localeSection}.emptyTitle`),
          message: t(`${localeSection}.emptyMessage`),
        }}
        renderItem={renderRow}
      />
      {selectedUser && (
        <ConfirmationSheet
          title={t(`${localeSection}.liftTitle`, { name: selectedUser.displayName })}
          message={t(`${localeSection}.liftMessage`)}
          confirmLabel={t(`${localeSection}.lift`)}
          onConfirm={handleConfirm}
          onClose={() => setSelectedUser(null)}
        >
          <OfflineNotice />
        </ConfirmationSheet>
      )}
      {reportedUserId && (
        <ReportSheet
          targetType="user"
          targetId={reportedUserId}
          onClose={() => setReportedUserId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  explanation: { marginTop: spacing.lg, marginBottom: spacing.xs },
  row: { paddingVertical: spacing.md },
});
