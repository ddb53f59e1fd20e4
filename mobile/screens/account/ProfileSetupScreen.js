import { profileSetupSchema } from '@majung/common/schemas/accountSchemas.js';
import TermsField from '../../components/account/TermsField.js';
import FormField from '../../components/form/FormField.js';
import FormTextField from '../../components/form/FormTextField.js';
import Button from '../../components/ui/Button.js';
import Screen from '../../components/ui/Screen.js';
import ScreenIntroduction from '../../components/ui/ScreenIntroduction.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useOnboardingExit } from '../../hooks/useOnboardingExit.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSignInSteps } from '../../services/signInService.js';

export default function ProfileSetupScreen() {
  const { t } = useLocale();
  const { completeProfile } = useSignInSteps();
  const exitOnboarding = useOnboardingExit();

  const { control, submitForm, isSubmitting } = useSchemaForm({
    schema: profileSetupSchema,
    defaultValues: { displayName: '', acceptsTerms: false },
    async onSubmit(profile) {
      await completeProfile(profile);
      exitOnboarding();
    },
  });

  return (
    <Screen
      title={t('common.signIn')}
      background="surface"
      footer={<Button label={t('signIn.start')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <ScreenScrollView gap="lg">
        <ScreenIntroduction
          illustration="waving-hand"
          headline={t('signIn.profileHeadline')}
          description={t('signIn.profileDescription')}
        />
        <FormTextField
          control={control}
          name="displayName"
          label={t('account.displayName')}
          autoComplete="nickname"
          autoFocus
          enterKeyHint="done"
        />
        <FormField component={TermsField} control={control} name="acceptsTerms" />
      </ScreenScrollView>
    </Screen>
  );
}
