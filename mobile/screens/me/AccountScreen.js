import SupportCard from '../../components/legal/SupportCard.js';
import AppText from '../../components/ui/AppText.js';
import ListRow from '../../components/ui/ListRow.js';
import RowGroup from '../../components/ui/RowGroup.js';
import Screen from '../../components/ui/Screen.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import { useDevice } from '../../contexts/AppContext.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import ConfirmationSheet from '../../modals/ConfirmationSheet.js';
import { useSignOut } from '../../services/signOutService.js';
import { useAccount } from '../../state/storeHooks.js';
import { formatAuthId } from '../../utils/formatAuthId.js';

export default function AccountScreen({ navigation }) {
  const { t } = useLocale();
  const { version } = useDevice().application;
  const account = useAccount();
  const signOut = useSignOut();
  const signOutSheet = useDisclosure();

  async function handleSignOut() {
    await signOut();
    navigation.popToTop();
  }

  return (
    <Screen title={t('account.title')}>
      <ScreenScrollView>
        {account && (
          <RowGroup>
            <ListRow
              icon="person-circle-outline"
              title={t('account.signedInAs')}
              subtitle={formatAuthId(account.authId)}
            />
            <ListRow
              icon="log-out-outline"
              title={t('account.signOut')}
              onPress={signOutSheet.open}
            />
          </RowGroup>
        )}
        <RowGroup>
          <ListRow
            icon="document-text-outline"
            title={t('account.terms')}
            onPress={() => navigation.navigate('LegalDocument', { id: 'terms' })}
          />
          <ListRow
            icon="shield-checkmark-outline"
            title={t('account.privacy')}
            onPress={() => navigation.navigate('LegalDocument', { id: 'privacy' })}
          />
          <ListRow
            icon="heart-outline"
            title={t('credits.title')}
            onPress={() => navigation.navigate('Credits')}
          />
        </RowGroup>
        <SupportCard />
        {account && (
          <RowGroup>
            <ListRow
              icon="trash-outline"
              title={t('accountDeletion.title')}
              isDestructive
              onPress={() => navigation.navigate('AccountDeletion')}
            />
          </RowGroup>
        )}
        <AppText variant="caption" color="textSecondary" align="center">
          {t('account.version', { version })}
        </AppText>
      </ScreenScrollView>
      {signOutSheet.isOpen && (
        <ConfirmationSheet
          title={t('account.signOutTitle')}
          message={t('account.signOutMessage')}
          confirmLabel={t('account.signOut')}
          onConfirm={handleSignOut}
          onClose={signOutSheet.close}
        />
      )}
    </Screen>
  );
}
