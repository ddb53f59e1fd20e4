import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@majung/common/schemas/accountSchemas.js';
import { paymentDetailsSchema } from '@majung/common/schemas/paymentSchemas.js';
import CodeInput from '../components/account/CodeInput.js';
import ResendCodeButton from '../components/account/ResendCodeButton.js';
import FormField from '../components/form/FormField.js';
import SubmitButton from '../components/form/SubmitButton.js';
import AppText from '../components/ui/AppText.js';
import Column from '../components/ui/Column.js';
import { useLocale } from '../hooks/useLocale.js';
import { useSchemaForm } from '../hooks/useSchemaForm.js';
import Sheet from './Sheet.js';

const codeFormSchema = paymentDetailsSchema.pick({ code: true });

/** Asks for the sign-in code that was sent to `recipient`, and passes it to `onSubmit`. */
export default function PaymentCodeSheet({ recipient, onSubmit, onResend, onClose }) {
  const { t } = useLocale();
  const form = useSchemaForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    errorField: 'code',
    reValidateMode: 'onSubmit',
    onSubmit: ({ code }) => onSubmit(code),
  });

  async function handleResend() {
    await onResend();
    form.reset();
  }

  return (
    <Sheet title={t('paymentDetails.codeTitle')} onClose={onClose}>
      <AppText color="textSecondary">
        {t('signIn.codeDescription', { recipient, minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
      </AppText>
      <FormField
        component={CodeInput}
        control={form.control}
        name="code"
        onComplete={form.submitForm}
      />
      <Column>
        <SubmitButton form={form} label={t('common.save')} />
        <ResendCodeButton onResend={handleResend} />
      </Column>
    </Sheet>
  );
}
