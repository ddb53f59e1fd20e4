import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useRole } from '../../state/storeHooks.js';
import EmptyState from '../ui/EmptyState.js';
import SignInGate from '../ui/SignInGate.js';

/** Renders `children` for an admin only. The server checks the role again on each request. */
export default function AdminGate({ children }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  if (useRole() === 'admin') return children;
  return (
    <SignInGate reason={t('admin.gate.message')} illustration="locked">
      <EmptyState
        illustration="locked"
        title={t('admin.gate.title')}
        message={t('admin.gate.message')}
        action={{ label: t('admin.gate.leave'), onPress: navigation.goBack }}
      />
    </SignInGate>
  );
}
