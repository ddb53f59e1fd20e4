import { DESTINATION_COUNTRY_CODES } from '@majung/common/rules/countryNames.js';
import { profileUpdateSchema } from '@majung/common/schemas/accountSchemas.js';
import DiscardGuard from '../../components/form/DiscardGuard.js';
import FormField from '../../components/form/FormField.js';
import FormTextField from '../../components/form/FormTextField.js';
import OptionField from '../../components/form/OptionField.js';
import SubmitButton from '../../components/form/SubmitButton.js';
import AvatarPicker from '../../components/media/AvatarPicker.js';
import Screen from '../../components/ui/Screen.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import SignInGate from '../../components/ui/SignInGate.js';
import { useCountryOptions } from '../../hooks/useCountryOptions.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useProfileUpdate, useSettingsUpdate } from '../../services/accountService.js';
import { useSettings } from '../../state/settingsStore.js';
import { useAccount } from '../../state/storeHooks.js';
import { showToast } from '../../utils/toasts.js';

export default function ProfileFormScreen({ navigation }) {
  const { t } = useLocale();
  const account = useAccount();
  const { homeCountry, currentCountry } = useSettings();
  const updateSettings = useSettingsUpdate();
  const profileUpdate = useProfileUpdate({ isErrorHandled: true });
  const homeOptions = useCountryOptions();
  const destinationOptions = useCountryOptions(DESTINATION_COUNTRY_CODES);

  const form = useSchemaForm({
    schema: profileUpdateSchema,
    values: { displayName: account?.displayName, homeCountry, currentCountry },
    async onSubmit({ displayName, ...countries }) {
      await profileUpdate.mutateAsync({ displayName });
      updateSettings(countries);
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  const { control } = form;

  return (
    <Screen
      title={t('account.editProfile')}
      footer={account && <SubmitButton form={form} label={t('common.save')} />}
    >
      <SignInGate reason={t('me.guestMessage')}>
        <ScreenScrollView gap="lg">
          <AvatarPicker account={account} />
          <FormTextField
            control={control}
            name="displayName"
            label={t('account.displayName')}
            hint={t('signIn.profileDescription')}
            autoComplete="nickname"
          />
          <FormField
            component={OptionField}
            control={control}
            name="homeCountry"
            label={t('account.homeCountry')}
            hint={t('countrySetup.homeHint')}
            options={homeOptions}
          />
          <FormField
            component={OptionField}
            control={control}
            name="currentCountry"
            label={t('account.currentCountry')}
            options={destinationOptions}
          />
        </ScreenScrollView>
        <DiscardGuard form={form} />
      </SignInGate>
    </Screen>
  );
}
