import { getCountryCurrency } from '@majung/common/content/currencies.js';
import { businessCreationSchema } from '@majung/common/schemas/businessSchemas.js';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { BUSINESS_FORM_PARTS } from '../../components/business/form/formParts.js';
import { DEFAULT_HOURS } from '../../components/business/form/HoursFields.js';
import DiscardGuard from '../../components/form/DiscardGuard.js';
import SubmitButton from '../../components/form/SubmitButton.js';
import Button from '../../components/ui/Button.js';
import Column from '../../components/ui/Column.js';
import ProgressBar from '../../components/ui/ProgressBar.js';
import Row from '../../components/ui/Row.js';
import Screen from '../../components/ui/Screen.js';
import ScreenIntroduction from '../../components/ui/ScreenIntroduction.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import SignInGate from '../../components/ui/SignInGate.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNotificationPermission } from '../../hooks/useNotificationPermission.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useBusinessRegistration } from '../../services/businessService.js';
import { useSettings } from '../../state/settingsStore.js';
import { useIsSignedIn } from '../../state/storeHooks.js';
import { showToast } from '../../utils/toasts.js';

const NEW_BUSINESS = {
  name: '',
  category: 'restaurant',
  photoId: null,
  specialty: '',
  description: '',
  lat: null,
  lng: null,
  address: '',
  phone: '',
  offers: { delivery: false, takeout: true, reservation: false },
  deliveryFee: '',
  deliveryMinimum: '',
  deliveryRadiusKm: '',
  hours: DEFAULT_HOURS,
};
const STEP_COUNT = BUSINESS_FORM_PARTS.length;

function RegistrationForm({ title }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { currentCountry } = useSettings();
  const [clientId] = useState(randomUUID);
  const [stepIndex, setStepIndex] = useState(0);
  const [isUploading, setIsUploading] = useState(false);
  const { requestPermission } = useNotificationPermission();
  const registration = useBusinessRegistration();

  // The server reads the phone number and amounts, so it can refuse a field of an earlier step.
  function showRefusedStep(error) {
    const field = error.details?.issues?.[0]?.field;
    const refusedIndex = BUSINESS_FORM_PARTS.findIndex(({ fieldNames }) =>
      fieldNames.includes(field),
    );
    if (refusedIndex !== -1) setStepIndex(refusedIndex);
  }

  const form = useSchemaForm({
    schema: businessCreationSchema,
    mode: 'onChange',
    defaultValues: {
      ...NEW_BUSINESS,
      clientId,
      countryCode: currentCountry,
      currency: getCountryCurrency(currentCountry),
    },
    async onSubmit(values) {
      await registration.mutateAsync(values, { onError: showRefusedStep });
      showToast(t('businessForm.submitted'));
      navigation.popTo('MyBusinesses');
      requestPermission();
    },
  });

  const { setValue } = form;
  const countryCode = form.watch('countryCode');
  useEffect(() => {
    setValue('currency', getCountryCurrency(countryCode));
  }, [setValue, countryCode]);

  const { name, illustration, Fields, fieldNames } = BUSINESS_FORM_PARTS[stepIndex];
  const stepNumber = stepIndex + 1;

  async function handleContinuePress() {
    if (await form.trigger(fieldNames, { shouldFocus: true })) setStepIndex(stepIndex + 1);
  }

  const footer = (
    <Row align="flex-end">
      {stepIndex > 0 && (
        <Button
          variant="secondary"
          label={t('businessForm.previous')}
          onPress={() => setStepIndex(stepIndex - 1)}
        />
      )}
      <Column flex={1}>
        {stepNumber === STEP_COUNT ? (
          <SubmitButton form={form} label={t('businessForm.submit')} />
        ) : (
          <Button
            label={t('common.continue')}
            disabled={isUploading}
            onPress={handleContinuePress}
          />
        )}
      </Column>
    </Row>
  );

  return (
    <Screen title={title} footer={footer}>
      <ScreenScrollView key={name} gap="lg">
        <ProgressBar
          progress={stepNumber / STEP_COUNT}
          label={t('businessForm.step', { stepNumber, stepCount: STEP_COUNT })}
        />
        <ScreenIntroduction
          illustration={illustration}
          headline={t(`businessForm.parts.${name}.headline`)}
          description={t(`businessForm.parts.${name}.description`)}
        />
        <Fields control={form.control} onUploadingChange={setIsUploading} />
      </ScreenScrollView>
      <DiscardGuard form={form} />
    </Screen>
  );
}

export default function BusinessRegistrationScreen() {
  const { t } = useLocale();
  const title = t('businessForm.title');
  if (useIsSignedIn()) return <RegistrationForm title={title} />;
  return (
    <Screen title={title}>
      <SignInGate reason={t('business.guestReason')} illustration="convenience-store" />
    </Screen>
  );
}
