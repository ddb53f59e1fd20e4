import TabScreen from '../../components/app/TabScreen.js';
import ActivityCounts from '../../components/me/ActivityCounts.js';
import ActivityRows from '../../components/me/ActivityRows.js';
import GuestCard from '../../components/me/GuestCard.js';
import GuestRows from '../../components/me/GuestRows.js';
import ProfileSummary from '../../components/me/ProfileSummary.js';
import RoleRows from '../../components/me/RoleRows.js';
import Card from '../../components/ui/Card.js';
import Divider from '../../components/ui/Divider.js';
import ListRow from '../../components/ui/ListRow.js';
import RowGroup from '../../components/ui/RowGroup.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import SwitchRow from '../../components/ui/SwitchRow.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSettingsUpdate } from '../../services/accountService.js';
import { useSettings } from '../../state/settingsStore.js';
import { useAccount } from '../../state/storeHooks.js';

export default function MeScreen({ navigation }) {
  const { t, language } = useLocale();
  const account = useAccount();
  const { wifiOnlyUpload } = useSettings();
  const updateSettings = useSettingsUpdate();

  return (
    <TabScreen title={t('tabs.Me')}>
      <ScreenScrollView>
        {account ? (
          <>
            <Card gap="md">
              <ProfileSummary account={account} />
              <Divider />
              <ActivityCounts accountId={account.id} />
            </Card>
            <ActivityRows />
          </>
        ) : (
          <>
            <GuestCard />
            <GuestRows />
          </>
        )}
        <RoleRows />
        <RowGroup>
          <SwitchRow
            icon="wifi-outline"
            title={t('me.wifiOnly')}
            value={wifiOnlyUpload}
            onChange={(value) => updateSettings({ wifiOnlyUpload: value })}
          />
          {account && (
            <ListRow
              icon="notifications-outline"
              title={t('me.notifications')}
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          )}
          <ListRow
            icon="globe-outline"
            title={t('me.languages')}
            value={t(`languageNames.${language}`)}
            onPress={() => navigation.navigate('LanguageSettings')}
          />
          <ListRow
            icon="megaphone-outline"
            title={t('feedback.title')}
            onPress={() => navigation.navigate('Feedback')}
          />
          {account && (
            <ListRow
              icon="ban-outline"
              title={t('blocks.title')}
              onPress={() => navigation.navigate('BlockedUsers')}
            />
          )}
          <ListRow
            icon="shield-checkmark-outline"
            title={t('account.title')}
            onPress={() => navigation.navigate('Account')}
          />
        </RowGroup>
      </ScreenScrollView>
    </TabScreen>
  );
}
