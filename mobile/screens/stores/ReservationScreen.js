import {
  CANCELLATION_NOTICE_HOURS,
  canCustomerCancel,
  getCancellationDeadline,
  isReservationUpcoming,
} from '@majung/common/rules/stores/reservations.js';
import { useNavigation } from '@react-navigation/native';
import ArrivalPhraseCard from '../../components/stores/ArrivalPhraseCard.js';
import CancellationButton from '../../components/stores/CancellationButton.js';
import ReservationSkeleton from '../../components/stores/ReservationSkeleton.js';
import ReservationSummary from '../../components/stores/ReservationSummary.js';
import StatusCard from '../../components/stores/StatusCard.js';
import StoreContactCard from '../../components/stores/StoreContactCard.js';
import Button from '../../components/ui/Button.js';
import ListRow from '../../components/ui/ListRow.js';
import QueryState from '../../components/ui/QueryState.js';
import RowGroup from '../../components/ui/RowGroup.js';
import Screen from '../../components/ui/Screen.js';
import ScreenScrollView from '../../components/ui/ScreenScrollView.js';
import SignInGate from '../../components/ui/SignInGate.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { useReservation, useReservationCancellation } from '../../services/reservationService.js';
import { APPEARANCE_BY_RESERVATION_STATUS } from '../../utils/reservationAppearance.js';

function ReservationDetails({ reservation }) {
  const { t, formatInstant } = useLocale();
  const navigation = useNavigation();
  const cancellation = useReservationCancellation(reservation.id);
  const now = useNow();
  const canCancel = canCustomerCancel(reservation, now);
  const { status, note, business, timeZone } = reservation;
  const isUpcoming = isReservationUpcoming(reservation, now);
  const awaitsArrival = isUpcoming && status === 'confirmed';

  function describeCancellation() {
    if (status === 'requested')
      return t('reservations.policy', { hours: CANCELLATION_NOTICE_HOURS });
    if (!canCancel) return t('reservations.cancelClosed');
    return t('reservations.cancelUntil', {
      time: formatInstant(getCancellationDeadline(reservation), 'dateTime', timeZone),
    });
  }

  return (
    <>
      <StatusCard
        record={reservation}
        title={t(`reservations.statuses.${status}`)}
        hint={t(`reservations.hints.${isUpcoming ? status : 'past'}`)}
        illustration={APPEARANCE_BY_RESERVATION_STATUS[status].illustration}
      >
        <ReservationSummary reservation={reservation} isActive={awaitsArrival} />
      </StatusCard>
      {business && <StoreContactCard business={business} ownerId={reservation.ownerId} />}
      {business && awaitsArrival && (
        <ArrivalPhraseCard purpose="reservation" countryCode={business.countryCode} />
      )}
      {isUpcoming && (
        <RowGroup>
          {Boolean(note) && (
            <ListRow icon="chatbox-ellipses-outline" title={t('checkout.note')} subtitle={note} />
          )}
          <ListRow icon="wallet-outline" title={t('reservations.payAtStore')} />
          <ListRow
            icon="close-circle-outline"
            title={t('reservations.cancellation')}
            subtitle={describeCancellation()}
          />
        </RowGroup>
      )}
      {business && !isUpcoming && (
        <Button
          icon="repeat"
          label={t('reservations.reserveAgain')}
          onPress={() => navigation.navigate('ReservationForm', { id: business.id })}
        />
      )}
      {canCancel && (
        <CancellationButton localeSection="reservations" onConfirm={cancellation.mutateAsync} />
      )}
    </>
  );
}

function ReservationContent({ id }) {
  const { t } = useLocale();
  const query = useReservation(id);
  return (
    <QueryState
      query={query}
      skeleton={<ReservationSkeleton />}
      errorTitle={t('reservations.errorTitle')}
    >
      {(reservation) => (
        <ScreenScrollView onRefresh={query.refetch}>
          <ReservationDetails reservation={reservation} />
        </ScreenScrollView>
      )}
    </QueryState>
  );
}

export default function ReservationScreen({ route }) {
  const { t } = useLocale();
  return (
    <Screen title={t('reservations.reservationTitle')}>
      <SignInGate reason={t('reservations.guestReason')} illustration="spiral-calendar">
        <ReservationContent id={route.params.id} />
      </SignInGate>
    </Screen>
  );
}
