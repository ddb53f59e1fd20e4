import { useNavigation } from '@react-navigation/native';
import { useLocale } from '../../hooks/useLocale.js';
import { useIsSignedIn } from '../../state/storeHooks.js';
import Notice from '../ui/Notice.js';

/** Tells a guest, whose phrases and results stay on this phone, why to sign in. */
export default function GuestSyncNotice() {
  const { t } = useLocale();
  const navigation = useNavigation();
  if (useIsSignedIn()) return null;
  const reason = t('savedPhrases.guest');
  return (
    <Notice
      tone="primary"
      icon="sync-outline"
      message={reason}
      action={{
        label: t('common.signIn'),
        onPress: () => navigation.navigate('SignIn', { reason }),
      }}
    />
  );
}
