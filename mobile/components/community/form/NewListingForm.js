import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useDevice } from '../../../contexts/AppContext.js';
import { useDisclosure } from '../../../hooks/useDisclosure.js';
import { useListingForm } from '../../../hooks/useListingForm.js';
import { useLocale } from '../../../hooks/useLocale.js';
import ConfirmationSheet from '../../../modals/ConfirmationSheet.js';
import { useListingCreation } from '../../../services/listingService.js';
import { useCommunityArea } from '../../../state/communityCityStore.js';
import { listingDraftStore } from '../../../state/listingDraftStore.js';
import { useStoreApi } from '../../../state/storeHooks.js';
import { getSectionText } from '../../../utils/listingLabels.js';
import { showToast } from '../../../utils/toasts.js';
import Notice from '../../ui/Notice.js';
import { buildFormValues, getCountryDefaults } from './formValues.js';
import ListingForm from './ListingForm.js';

/** The compose form of the section `type`. Every change is saved as that section's draft. */
export default function NewListingForm({ type }) {
  const { t } = useLocale();
  const { haptics } = useDevice();
  const navigation = useNavigation();
  const { countryCode, cityId } = useCommunityArea();
  const { draftByType, setDraft } = useStoreApi(listingDraftStore).getState();
  const [isDraftRestored, setIsDraftRestored] = useState(Boolean(draftByType[type]));
  const [clientId] = useState(randomUUID);
  const listingCreation = useListingCreation();
  const discardSheet = useDisclosure();
  const blankValues = buildFormValues({
    type,
    countryCode,
    cityId: cityId ?? getCountryDefaults(countryCode).cityId,
  });

  const form = useListingForm({
    defaultValues: { ...blankValues, ...draftByType[type] },
    async onSubmit(listing) {
      const { id } = await listingCreation.mutateAsync({ ...listing, clientId });
      setDraft(type, undefined);
      haptics.playSuccess();
      showToast(t('listingForm.published'));
      navigation.replace('Listing', { id });
    },
  });

  const { watch } = form;
  useEffect(() => {
    // Only the change of a field has a `name`.
    const subscription = watch((values, { name }) => name && setDraft(type, values));
    return subscription.unsubscribe;
  }, [watch, setDraft, type]);

  function discardDraft() {
    form.reset(blankValues);
    setDraft(type, undefined);
    setIsDraftRestored(false);
  }

  return (
    <ListingForm
      form={form}
      title={t('listingForm.sectionTitle', { section: getSectionText(t, type, 'name') })}
      submitLabel={t('listingForm.publish')}
    >
      {isDraftRestored && (
        <Notice
          tone="primary"
          icon="document-text-outline"
          message={t('listingForm.draftRestored')}
          action={{ label: t('listingForm.discardDraft'), onPress: discardSheet.open }}
        />
      )}
      {discardSheet.isOpen && (
        <ConfirmationSheet
          title={t('listingForm.discardDraftTitle')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={discardDraft}
          onClose={discardSheet.close}
        />
      )}
    </ListingForm>
  );
}
