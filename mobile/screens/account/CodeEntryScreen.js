import { formatPhoneNumber } from '@majung/common/rules/phoneNumbers.js';
import {
  SIGN_IN_CODE_LIFETIME_MINUTES,
  signInCodeSchema,
} from '@majung/common/schemas/accountSchemas.js';
import { z } from 'zod';
import CodeInput from '../../components/account/CodeInput.js';
import ResendCodeButton from '../../components/account/ResendCodeButton.js';
import FormField from '../../components/form/FormField.js';
import Button from '../../components/ui/Button.js';
import Screen from '../../components/ui/Screen.js';
import ScreenIntroduction from '../../components/ui/ScreenIntroduction.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useOnboardingExit } from '../../hooks/useOnboardingExit.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { isRefusal } from '../../services/apiClient.js';
import { useSignInSteps } from '../../services/signInService.js';

const codeFormSchema = z.object({ code: signInCodeSchema });

export default function CodeEntryScreen({ navigation, route }) {
  const { t } = useLocale();
  const identifier = route.params;
  const recipient = identifier.email ?? formatPhoneNumber(identifier.phone);
  const { requestCode, verifyCode } = useSignInSteps();
  const exitOnboarding = useOnboardingExit();

  const form = useSchemaForm({
    schema: codeFormSchema,
    defaultValues: { code: '' },
    errorField: 'code',
    reValidateMode: 'onSubmit',
    async onSubmit({ code }, { setValue }) {
      try {
        const { isSignedIn } = await verifyCode(identifier, code);
        if (isSignedIn) exitOnboarding();
        else navigation.replace('ProfileSetup');
      } catch (error) {
        if (isRefusal(error)) setValue('code', '');
        throw error;
      }
    },
  });

  async function handleResend() {
    await requestCode(identifier);
    form.reset();
  }

  return (
    <Screen
      title={t('common.signIn')}
      background="surface"
      footer={
        <Button
          label={t('common.continue')}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <ScreenScrollView>
        <ScreenIntroduction
          illustration="key"
          headline={t('signIn.codeHeadline')}
          description={t('signIn.codeDescription', {
            recipient,
            minutes: SIGN_IN_CODE_LIFETIME_MINUTES,
          })}
        />
        <FormField
          component={CodeInput}
          control={form.control}
          name="code"
          onComplete={form.submitForm}
        />
        <ResendCodeButton onResend={handleResend} />
      </ScreenScrollView>
    </Screen>
  );
}
