import { useRole } from '../../state/storeHooks.js';
import Screen from '../ui/Screen.js';
import AdminGate from './AdminGate.js';

/** A Screen whose content is mounted only for an admin. */
export default function AdminScreen({ children, headerActions, footer, ...screenProps }) {
  const isAdmin = useRole() === 'admin';
  return (
    <Screen headerActions={isAdmin && headerActions} footer={isAdmin && footer} {...screenProps}>
      <AdminGate>{children}</AdminGate>
    </Screen>
  );
}
