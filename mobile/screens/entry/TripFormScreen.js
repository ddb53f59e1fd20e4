import { tripFormSchema } from '@majung/common/schemas/tripSchemas.js';
import { useState } from 'react';
import TripFields from '../../components/entry/TripFields.js';
import VaultScreen from '../../components/entry/VaultScreen.js';
import DiscardGuard from '../../components/form/DiscardGuard.js';
import Button from '../../components/ui/Button.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import { useDevice } from '../../contexts/AppContext.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNotificationPermission } from '../../hooks/useNotificationPermission.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import ConfirmationSheet from '../../modals/ConfirmationSheet.js';
import { useTripActions } from '../../services/tripService.js';
import { useSettings } from '../../state/settingsStore.js';
import { useStoreState } from '../../state/storeHooks.js';
import { tripStore } from '../../state/tripStore.js';

const BLANK_TRIP = {
  arrivalDate: '',
  departureDate: '',
  arrivalFlight: '',
  departureFlight: '',
  accommodationName: '',
  accommodationAddress: '',
};

/** Edits the trip. With `route.params.destination`, it starts a new trip there instead. */
export default function TripFormScreen({ navigation, route }) {
  const { t } = useLocale();
  const { haptics } = useDevice();
  const { currentCountry } = useSettings();
  const { trip, passportIds, isReminderEnabled } = useStoreState(tripStore);
  const { saveTrip, clearTrip } = useTripActions();
  const { requestPermission } = useNotificationPermission();
  const deletionSheet = useDisclosure();
  const newDestination = route.params?.destination;
  const [editedTrip] = useState(newDestination ? null : trip);

  const form = useSchemaForm({
    schema: tripFormSchema,
    defaultValues: editedTrip ?? {
      ...BLANK_TRIP,
      destination: newDestination ?? currentCountry,
      travelerIds: passportIds,
    },
    async onSubmit(values) {
      saveTrip(values);
      haptics.playSuccess();
      if (isReminderEnabled && !editedTrip) await requestPermission();
      navigation.goBack();
    },
  });

  function handleDelete() {
    clearTrip();
    navigation.goBack();
  }

  return (
    <VaultScreen
      title={t(editedTrip ? 'trip.editTitle' : 'trip.newTitle')}
      footer={
        <Button label={t('trip.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      <ScreenScrollView>
        <TripFields form={form} />
        {editedTrip && (
          <Button variant="dangerTint" label={t('trip.delete')} onPress={deletionSheet.open} />
        )}
      </ScreenScrollView>
      {deletionSheet.isOpen ? (
        <ConfirmationSheet
          isDestructive
          title={t('trip.deleteTitle')}
          message={t('trip.deleteMessage')}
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
