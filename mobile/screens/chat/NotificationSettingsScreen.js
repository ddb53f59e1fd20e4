import { isEmailAuthId } from '@majung/common/schemas/accountSchemas.js';
import IllustratedAvatar from '../../components/chat/IllustratedAvatar.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import ListRow from '../../components/ui/ListRow.js';
import OfflineNotice from '../../components/ui/OfflineNotice.js';
import PermissionNotice from '../../components/ui/PermissionNotice.js';
import Screen from '../../components/ui/Screen.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import SectionHeader from '../../components/ui/SectionHeader.js';
import SignInGate from '../../components/ui/SignInGate.js';
import SwitchRow from '../../components/ui/SwitchRow.js';
import Tag from '../../components/ui/Tag.js';
import { useDevice } from '../../contexts/AppContext.js';
import { useIsOnline } from '../../hooks/useConnection.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNotificationPermission } from '../../hooks/useNotificationPermission.js';
import { useProfileUpdate } from '../../services/accountService.js';
import { useAccount } from '../../state/storeHooks.js';

function PhoneSection() {
  const { t } = useLocale();
  const { links } = useDevice();
  const { permission, requestPermission } = useNotificationPermission();
  const isGranted = permission === 'granted';

  return (
    <>
      <SectionHeader title={t('notificationSettings.phoneHeading')} />
      <Card>
        <ListRow
          leading={<IllustratedAvatar illustration="bell" size={44} />}
          title={t('notificationSettings.alertsTitle')}
          subtitle={t('notificationSettings.alertsDescription')}
          trailing={isGranted && <Tag icon="checkmark" label={t('notificationSettings.on')} />}
        />
        {permission === 'undetermined' && (
          <Button isSmall label={t('notificationSettings.turnOn')} onPress={requestPermission} />
        )}
        {permission === 'denied' && (
          <PermissionNotice message={t('notificationSettings.permissionDenied')} />
        )}
        {isGranted && (
          <Button
            isSmall
            variant="secondary"
            label={t('common.openSettings')}
            onPress={links.openSettings}
          />
        )}
      </Card>
    </>
  );
}

function EmailSection() {
  const { t } = useLocale();
  const account = useAccount();
  const isOnline = useIsOnline();
  const update = useProfileUpdate();
  const { chatEmailEnabled } = update.isPending ? update.variables : account;

  if (!isEmailAuthId(account.authId)) return null;
  return (
    <>
      <SectionHeader title={t('notificationSettings.emailHeading')} />
      <Card>
        <SwitchRow
          leading={<IllustratedAvatar illustration="closed-mailbox-with-raised-flag" size={44} />}
          title={t('notificationSettings.unreadChatsTitle')}
          subtitle={t('notificationSettings.unreadChatsDescription')}
          value={chatEmailEnabled}
          disabled={!isOnline || update.isPending}
          onChange={(isEnabled) => update.mutate({ chatEmailEnabled: isEnabled })}
        />
        <OfflineNotice />
      </Card>
    </>
  );
}

export default function NotificationSettingsScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('notificationSettings.title')}>
      <SignInGate reason={t('inbox.signInReason')} illustration="bell">
        <ScreenScrollView>
          <PhoneSection />
          <EmailSection />
        </ScreenScrollView>
      </SignInGate>
    </Screen>
  );
}
