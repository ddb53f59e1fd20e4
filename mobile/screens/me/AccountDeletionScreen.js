import accountDeletion from '@majung/common/content/legal/accountDeletion.js';
import { useState } from 'react';
import LegalContent from '../../components/legal/LegalContent.js';
import LegalContentSkeleton from '../../components/legal/LegalContentSkeleton.js';
import RefundsDueCard from '../../components/legal/RefundsDueCard.js';
import Button from '../../components/ui/Button.js';
import EmptyState from '../../components/ui/EmptyState.js';
import OfflineNotice from '../../components/ui/OfflineNotice.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import SignInGate from '../../components/ui/SignInGate.js';
import SwitchRow from '../../components/ui/SwitchRow.js';
import { useIsOnline } from '../../hooks/useConnection.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import ConfirmationSheet from '../../modals/ConfirmationSheet.js';
import { useAccountDeletion, useRefundsDue } from '../../services/accountDeletionService.js';

export default function AccountDeletionScreen({ navigation }) {
  const { t } = useLocale();
  const isOnline = useIsOnline();
  const refundsQuery = useRefundsDue();
  const deleteAccount = useAccountDeletion();
  const confirmationSheet = useDisclosure();
  const [erasesVault, setErasesVault] = useState(false);
  const [isDeleted, setIsDeleted] = useState(false);

  async function handleConfirm() {
    await deleteAccount({ erasesVault });
    setIsDeleted(true);
  }

  if (isDeleted) {
    return (
      <Screen
        title={t('accountDeletion.title')}
        background="surface"
        footer={<Button label={t('common.done')} onPress={() => navigation.popToTop()} />}
      >
        <EmptyState
          illustration="airplane-departure"
          title={t('accountDeletion.doneTitle')}
          message={t('accountDeletion.doneMessage')}
        />
      </Screen>
    );
  }

  const footer = refundsQuery.data && (
    <>
      <OfflineNotice />
      <Button
        variant="danger"
        label={t('accountDeletion.submit')}
        disabled={!isOnline}
        onPress={confirmationSheet.open}
      />
    </>
  );
  return (
    <Screen title={t('accountDeletion.title')} footer={footer}>
      <SignInGate reason={t('accountDeletion.guestReason')} illustration="key">
        <QueryState query={refundsQuery} skeleton={<LegalContentSkeleton />} showsCacheAge={false}>
          {({ items: refunds }) => (
            <ScreenScrollView onRefresh={refundsQuery.refetch}>
              <LegalContent content={accountDeletion}>
                {refunds.length > 0 && <RefundsDueCard refunds={refunds} />}
              </LegalContent>
            </ScreenScrollView>
          )}
        </QueryState>
      </SignInGate>
      {confirmationSheet.isOpen && (
        <ConfirmationSheet
          title={t('accountDeletion.confirmTitle')}
          message={t('accountDeletion.confirmMessage')}
          confirmLabel={t('accountDeletion.confirm')}
          isDestructive
          onConfirm={handleConfirm}
          onClose={confirmationSheet.close}
        >
          <SwitchRow
            icon="id-card-outline"
            title={t('accountDeletion.eraseVault')}
            subtitle={t('accountDeletion.eraseVaultHint')}
            value={erasesVault}
            onChange={setErasesVault}
          />
        </ConfirmationSheet>
      )}
    </Screen>
  );
}
