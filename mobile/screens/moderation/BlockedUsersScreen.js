import RestrictedUserList from '../../components/moderation/RestrictedUserList.js';
import Screen from '../../components/ui/Screen.js';
import SignInGate from '../../components/ui/SignInGate.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useBlockedUsers, useBlockRemoval } from '../../services/blockService.js';

function BlockedUserList() {
  const query = useBlockedUsers();
  const blockRemoval = useBlockRemoval();
  return (
    <RestrictedUserList
      query={query}
      localeSection="blocks"
      dateField="createdAt"
      allowsReports
      onLift={blockRemoval.mutateAsync}
    />
  );
}

export default function BlockedUsersScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('blocks.title')} background="surface">
      <SignInGate reason={t('blocks.guestReason')} illustration="shield">
        <BlockedUserList />
      </SignInGate>
    </Screen>
  );
}
