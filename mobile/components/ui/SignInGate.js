import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useIsSignedIn } from '../../state/storeHooks.js';
import EmptyState from './EmptyState.js';

/** Renders `children` for a signed-in user. A guest sees `reason` and a way to sign in. */
export default function SignInGate({ reason, illustration = 'waving-hand', children }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  if (useIsSignedIn()) return children;
  return (
    <EmptyState
      illustration={illustration}
      title={t('states.guestTitle')}
      message={reason}
      action={{
        label: t('common.signIn'),
        onPress: () => navigation.navigate('SignIn', { reason }),
      }}
    />
  );
}
