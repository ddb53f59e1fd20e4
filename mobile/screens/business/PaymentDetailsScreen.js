import { BANK_QR_SCHEME_BY_CURRENCY } from '@majung/common/rules/stores/payments.js';
import { isEmailAuthId } from '@majung/common/schemas/accountSchemas.js';
import { paymentDetailsSchema } from '@majung/common/schemas/paymentSchemas.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import BankQrFields, { buildEmptyBankQr } from '../../components/business/form/BankQrFields.js';
import ManagedBusinessGate from '../../components/business/ManagedBusinessGate.js';
import DiscardGuard from '../../components/form/DiscardGuard.js';
import SubmitButton from '../../components/form/SubmitButton.js';
import Button from '../../components/ui/Button.js';
import EmptyState from '../../components/ui/EmptyState.js';
import Notice from '../../components/ui/Notice.js';
import Screen from '../../components/ui/Screen.js';
import ScreenIntroduction from '../../components/ui/ScreenIntroduction.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import { useIsOnline } from '../../hooks/useConnection.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import PaymentCodeSheet from '../../modals/PaymentCodeSheet.js';
import { usePaymentDetailsUpdate } from '../../services/businessService.js';
import { useSignInSteps } from '../../services/signInService.js';
import { useAccount } from '../../state/storeHooks.js';
import { describeError } from '../../utils/errorMessages.js';
import { formatAuthId } from '../../utils/formatAuthId.js';
import { showErrorToast, showToast } from '../../utils/toasts.js';

function PaymentDetailsForm({ business, scheme, title }) {
  const { t } = useLocale();
  const { authId } = useAccount();
  const { requestCode } = useSignInSteps();
  const isOnline = useIsOnline();
  const update = usePaymentDetailsUpdate(business.id);
  // `{ bankQr }` while its code is awaited. A null `bankQr` removes the details.
  const [pendingChange, setPendingChange] = useState(null);

  const isEmailAccount = isEmailAuthId(authId);
  const sendCode = () => requestCode(isEmailAccount ? { email: authId } : { phone: authId });

  async function startChange(change) {
    await sendCode();
    setPendingChange(change);
  }

  const buildValues = ({ bankQr }) => ({ bankQr: bankQr ?? buildEmptyBankQr(scheme) });
  const form = useSchemaForm({
    schema: paymentDetailsSchema.pick({ bankQr: true }),
    defaultValues: buildValues(business),
    onSubmit: startChange,
  });
  const removal = useMutation({
    mutationFn: () => startChange({ bankQr: null }),
    onError: showErrorToast,
  });

  async function handleCodeSubmit(code) {
    try {
      form.reset(buildValues(await update.mutateAsync({ ...pendingChange, code })));
      showToast(t('common.saved'));
    } catch (error) {
      const field = error.details?.issues?.[0]?.field;
      if (!field?.startsWith('bankQr.')) throw error;
      form.setError(field, { message: describeError(error) });
    }
    setPendingChange(null);
  }

  return (
    <Screen
      title={title}
      footer={
        <SubmitButton form={form} label={t('paymentDetails.submit')} disabled={!form.isDirty} />
      }
    >
      <ScreenScrollView gap="lg">
        <ScreenIntroduction
          illustration="money-bag"
          headline={t('paymentDetails.headline', { scheme: t(`payments.schemes.${scheme}`) })}
          description={t('paymentDetails.description')}
        />
        {business.bankQr && (
          <Notice tone="primary" icon="checkmark-circle" message={t('paymentDetails.active')} />
        )}
        <BankQrFields control={form.control} scheme={scheme} />
        <Notice
          tone="info"
          icon="shield-checkmark-outline"
          message={t('paymentDetails.codeNotice')}
        />
        {business.bankQr && (
          <Button
            isSmall
            variant="dangerTint"
            label={t('paymentDetails.remove')}
            disabled={!isOnline}
            isLoading={removal.isPending}
            onPress={removal.mutate}
          />
        )}
      </ScreenScrollView>
      {pendingChange && (
        <PaymentCodeSheet
          recipient={formatAuthId(authId)}
          onSubmit={handleCodeSubmit}
          onResend={sendCode}
          onClose={() => setPendingChange(null)}
        />
      )}
      <DiscardGuard form={form} />
    </Screen>
  );
}

export default function PaymentDetailsScreen({ route }) {
  const { t } = useLocale();
  const title = t('paymentDetails.title');

  function renderContent(business) {
    const scheme = BANK_QR_SCHEME_BY_CURRENCY[business.currency];
    if (scheme) return <PaymentDetailsForm business={business} scheme={scheme} title={title} />;
    return (
      <Screen title={title}>
        <EmptyState
          illustration="dollar-banknote"
          title={t('paymentDetails.cashOnlyTitle')}
          message={t('paymentDetails.cashOnlyMessage')}
        />
      </Screen>
    );
  }

  return (
    <ManagedBusinessGate id={route.params.id} title={title}>
      {renderContent}
    </ManagedBusinessGate>
  );
}
