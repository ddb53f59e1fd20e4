import { codeRequestSchema } from '@majung/common/schemas/accountSchemas.js';
import { isSupportedCountry } from 'libphonenumber-js/max';
import { useState } from 'react';
import { z } from 'zod';
import CallingCodeChip from '../../components/account/CallingCodeChip.js';
import FormField from '../../components/form/FormField.js';
import FormTextField from '../../components/form/FormTextField.js';
import Button from '../../components/ui/Button.js';
import Notice from '../../components/ui/Notice.js';
import OfflineNotice from '../../components/ui/OfflineNotice.js';
import Screen from '../../components/ui/Screen.js';
import ScreenIntroduction from '../../components/ui/ScreenIntroduction.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useOnboardingExit } from '../../hooks/useOnboardingExit.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useCapabilities } from '../../services/capabilityService.js';
import { useSignInSteps } from '../../services/signInService.js';
import { useSettings } from '../../state/settingsStore.js';

const METHODS = {
  email: {
    illustration: 'envelope',
    inputType: 'email',
    placeholder: 'name@example.com',
    otherMethod: 'phone',
  },
  phone: {
    illustration: 'mobile-phone',
    inputType: 'tel',
    placeholder: '010 1234 5678',
    otherMethod: 'email',
  },
};

export default function SignInScreen({ navigation, route }) {
  const { t } = useLocale();
  const { homeCountry, hasOnboarded } = useSettings();
  const exitOnboarding = useOnboardingExit();
  const { hasPhoneSignIn } = useCapabilities();
  const { requestCode } = useSignInSteps();
  const [method, setMethod] = useState(route.params?.method ?? 'email');
  const { illustration, inputType, placeholder, otherMethod } = METHODS[method];
  const reason = route.params?.reason;

  const { control, submitForm, isSubmitting } = useSchemaForm({
    schema: z.preprocess((values) => ({ ...values, [otherMethod]: undefined }), codeRequestSchema),
    defaultValues: {
      email: '',
      phone: '',
      phoneCountry: isSupportedCountry(homeCountry) ? homeCountry : 'KR',
    },
    errorField: method,
    async onSubmit({ authId }) {
      const identifier = { [method]: authId };
      await requestCode(identifier);
      navigation.navigate('CodeEntry', identifier);
    },
  });

  return (
    <Screen
      title={t('common.signIn')}
      background="surface"
      footer={<Button label={t('signIn.sendCode')} isLoading={isSubmitting} onPress={submitForm} />}
    >
      <OfflineNotice isBanner />
      <ScreenScrollView>
        {Boolean(reason) && <Notice tone="primary" message={reason} />}
        <ScreenIntroduction
          illustration={illustration}
          headline={t(`signIn.${method}.headline`)}
          description={t('signIn.description')}
        />
        <FormTextField
          key={method}
          control={control}
          name={method}
          label={t(`signIn.${method}.label`)}
          leading={
            method === 'phone' && (
              <FormField component={CallingCodeChip} control={control} name="phoneCountry" />
            )
          }
          placeholder={placeholder}
          inputMode={inputType}
          autoComplete={inputType}
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={submitForm}
        />
        {hasPhoneSignIn && (
          <Button
            variant="text"
            isSmall
            label={t(`signIn.${otherMethod}.switchTo`)}
            onPress={() => setMethod(otherMethod)}
          />
        )}
        {!hasOnboarded && (
          <Button variant="text" isSmall label={t('welcome.guest')} onPress={exitOnboarding} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
