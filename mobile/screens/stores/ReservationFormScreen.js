import { matchesSubmittedValues } from '@majung/common/rules/stores/repeatedRequests.js';
import {
  CANCELLATION_NOTICE_HOURS,
  getCancellationDeadline,
  listReservationWeek,
} from '@majung/common/rules/stores/reservations.js';
import {
  MAX_PARTY_SIZE,
  reservationFormSchema,
} from '@majung/common/schemas/reservationSchemas.js';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import DiscardGuard from '../../components/form/DiscardGuard.js';
import FormField from '../../components/form/FormField.js';
import FormSkeleton from '../../components/form/FormSkeleton.js';
import FormTextField from '../../components/form/FormTextField.js';
import SubmitButton from '../../components/form/SubmitButton.js';
import ReservationDatePicker from '../../components/stores/ReservationDatePicker.js';
import ReservationSlotField from '../../components/stores/ReservationSlotField.js';
import AppText from '../../components/ui/AppText.js';
import ListRow from '../../components/ui/ListRow.js';
import QueryState from '../../components/ui/QueryState.js';
import RowGroup from '../../components/ui/RowGroup.js';
import Screen from '../../components/ui/Screen.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import Stepper from '../../components/ui/Stepper.js';
import { useDevice } from '../../contexts/AppContext.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNotificationPermission } from '../../hooks/useNotificationPermission.js';
import { useNow } from '../../hooks/useNow.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSignedInAction } from '../../hooks/useSignedInAction.js';
import { useReservationCreation } from '../../services/reservationService.js';
import { useBusiness } from '../../services/storeService.js';
import { showToast } from '../../utils/toasts.js';

function ReservationForm({ business }) {
  const { t, formatInstant } = useLocale();
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const { requestPermission } = useNotificationPermission();
  const creation = useReservationCreation();
  const now = useNow();
  const week = useMemo(() => listReservationWeek(business, now), [business, now]);
  const firstBookableDay = week.find(({ hasSlots }) => hasSlots) ?? week[0];
  const [date, setDate] = useState(firstBookableDay.date);
  const [clientId] = useState(randomUUID);

  const form = useSchemaForm({
    schema: reservationFormSchema,
    defaultValues: { at: '', partySize: 2, note: '' },
    async onSubmit(values) {
      const reservation = await creation.mutateAsync({
        ...values,
        clientId,
        businessId: business.id,
      });
      if (matchesSubmittedValues(reservation, values)) haptics.playSuccess();
      else showToast(t('stores.changesNotApplied'), 'error');
      navigation.replace('Reservation', { id: reservation.id });
      requestPermission();
    },
  });
  const submitForm = useSignedInAction(t('reservations.guestReason'), form.submitForm);
  const { control } = form;
  const at = form.watch('at');
  const isShortNotice = at !== '' && getCancellationDeadline({ at }) < now;

  function handleDateChange(nextDate) {
    setDate(nextDate);
    form.resetField('at');
  }

  return (
    <Screen
      title={business.name}
      footer={
        <>
          <AppText
            variant="caption"
            color={isShortNotice ? 'warning' : 'textSecondary'}
            align="center"
          >
            {t(isShortNotice ? 'reservations.policyShortNotice' : 'reservations.policy', {
              hours: CANCELLATION_NOTICE_HOURS,
            })}
          </AppText>
          <SubmitButton
            form={form}
            disabled={!at}
            label={
              at
                ? t('reservations.submit', {
                    time: formatInstant(at, 'dateTime', business.timeZone),
                  })
                : t('reservations.chooseTime')
            }
            onPress={submitForm}
          />
        </>
      }
    >
      <ScreenScrollView>
        <RowGroup>
          <ListRow
            icon="people-outline"
            title={t('reservations.partySize')}
            trailing={
              <FormField
                component={Stepper}
                control={control}
                name="partySize"
                label={t('reservations.partySize')}
                min={1}
                max={MAX_PARTY_SIZE}
              />
            }
          />
        </RowGroup>
        <ReservationDatePicker week={week} value={date} onChange={handleDateChange} />
        <FormField
          component={ReservationSlotField}
          control={control}
          name="at"
          business={business}
          date={date}
        />
        <FormTextField
          control={control}
          name="note"
          label={t('checkout.note')}
          placeholder={t('checkout.notePlaceholder')}
          multiline
        />
        <RowGroup>
          <ListRow
            icon="wallet-outline"
            title={t('reservations.payAtStore')}
            subtitle={t('reservations.payAtStoreHint')}
          />
        </RowGroup>
      </ScreenScrollView>
      <DiscardGuard form={form} />
    </Screen>
  );
}

export default function ReservationFormScreen({ route }) {
  const { t } = useLocale();
  const query = useBusiness(route.params.id);
  if (query.data) return <ReservationForm business={query.data} />;
  return (
    <Screen title={t('reservations.formTitle')}>
      <QueryState
        query={query}
        skeleton={<FormSkeleton />}
        errorTitle={t('stores.storeErrorTitle')}
      />
    </Screen>
  );
}
