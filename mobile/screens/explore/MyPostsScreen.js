import UserPostGrid from '../../components/explore/UserPostGrid.js';
import HeaderButton from '../../components/ui/HeaderButton.js';
import Screen from '../../components/ui/Screen.js';
import SignInGate from '../../components/ui/SignInGate.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useAccountId } from '../../state/storeHooks.js';

export default function MyPostsScreen({ navigation }) {
  const { t } = useLocale();
  const accountId = useAccountId();
  return (
    <Screen
      title={t('myPosts.title')}
      headerActions={
        <HeaderButton
          icon="add-circle-outline"
          label={t('createMenu.NewPost.title')}
          onPress={() => navigation.navigate('NewPost')}
        />
      }
    >
      <SignInGate reason={t('myPosts.guestReason')} illustration="camera-with-flash">
        <UserPostGrid userId={accountId} />
      </SignInGate>
    </Screen>
  );
}
