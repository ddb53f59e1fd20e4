import AdminScreen from '../../components/admin/AdminScreen.js';
import RestrictedUserList from '../../components/moderation/RestrictedUserList.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSuspendedUsers, useSuspensionRemoval } from '../../services/adminService.js';

function SuspendedUserList() {
  const query = useSuspendedUsers();
  const suspensionRemoval = useSuspensionRemoval();
  return (
    <RestrictedUserList
      query={query}
      localeSection="admin.suspensions"
      dateField="suspendedAt"
      onLift={suspensionRemoval.mutateAsync}
    />
  );
}

export default function SuspendedUsersScreen() {
  const { t } = useLocale();
  return (
    <AdminScreen title={t('admin.suspensions.title')} background="surface">
      <SuspendedUserList />
    </AdminScreen>
  );
}
