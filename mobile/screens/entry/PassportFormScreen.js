import { toAlpha3Code } from '@majung/common/rules/countryNames.js';
import { PASSPORT_KEYS, passportSchema } from '@majung/common/schemas/passportSchemas.js';
import { useState } from 'react';
import PassportFields from '../../components/entry/PassportFields.js';
import PassportPreview from '../../components/entry/PassportPreview.js';
import VaultAccessCard from '../../components/entry/VaultAccessCard.js';
import VaultScreen from '../../components/entry/VaultScreen.js';
import DiscardGuard from '../../components/form/DiscardGuard.js';
import Button from '../../components/ui/Button.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import { useDevice } from '../../contexts/AppContext.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import ConfirmationSheet from '../../modals/ConfirmationSheet.js';
import { usePassportCreation } from '../../services/vaultService.js';
import { useSettings } from '../../state/settingsStore.js';
import { useVault } from '../../state/vaultStore.js';

const BLANK_PASSPORT = Object.fromEntries(PASSPORT_KEYS.map((key) => [key, '']));

/** Adds a passport, or edits the one with the id `route.params.id`. A relock keeps the draft. */
export default function PassportFormScreen({ navigation, route }) {
  const { t } = useLocale();
  const { haptics } = useDevice();
  const { homeCountry } = useSettings();
  const { isUnlocked, passports, savePassport, deletePassport } = useVault();
  const addPassport = usePassportCreation();
  const deletionSheet = useDisclosure();
  const passportId = route.params?.id;
  const [defaultValues] = useState(
    passports.find(({ id }) => id === passportId) ?? {
      ...BLANK_PASSPORT,
      nationality: toAlpha3Code(homeCountry),
    },
  );

  const form = useSchemaForm({
    schema: passportSchema,
    defaultValues,
    async onSubmit(values, { setError }) {
      if (passports.some(({ id, number }) => id !== passportId && number === values.number)) {
        setError('number', { message: t('passport.duplicate') }, { shouldFocus: true });
        return;
      }
      await (passportId ? savePassport({ ...values, id: passportId }) : addPassport(values));
      haptics.playSuccess();
      navigation.goBack();
    },
  });

  async function handleDelete() {
    await deletePassport(passportId);
    navigation.goBack();
  }

  return (
    <VaultScreen
      unlocksOnOpen
      title={t(passportId ? 'passport.editTitle' : 'passport.newTitle')}
      footer={
        isUnlocked && (
          <Button
            label={t('passport.save')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        )
      }
    >
      <ScreenScrollView>
        {isUnlocked && <PassportPreview control={form.control} />}
        {isUnlocked ? <PassportFields form={form} /> : <VaultAccessCard />}
        {isUnlocked && passportId && (
          <Button variant="dangerTint" label={t('passport.delete')} onPress={deletionSheet.open} />
        )}
      </ScreenScrollView>
      {deletionSheet.isOpen ? (
        <ConfirmationSheet
          isDestructive
          title={t('passport.deleteTitle')}
          message={t('passport.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={handleDelete}
          onClose={deletionSheet.close}
        />
      ) : (
        <DiscardGuard form={form} />
      )}
    </VaultScreen>
  );
}
