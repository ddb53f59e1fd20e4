import { RESERVATION_GROUPS } from '@majung/common/schemas/reservationSchemas.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import HistoryCard from '../../components/stores/HistoryCard.js';
import CardListSkeleton from '../../components/ui/CardListSkeleton.js';
import PagedList from '../../components/ui/PagedList.js';
import Screen from '../../components/ui/Screen.js';
import SignInGate from '../../components/ui/SignInGate.js';
import Tag from '../../components/ui/Tag.js';
import UnderlineTabs from '../../components/ui/UnderlineTabs.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useReservations } from '../../services/reservationService.js';
import { APPEARANCE_BY_RESERVATION_STATUS } from '../../utils/reservationAppearance.js';

function ReservationList() {
  const { t, formatInstant } = useLocale();
  const navigation = useNavigation();
  const [group, setGroup] = useState(RESERVATION_GROUPS[0]);

  const renderReservation = ({ item }) => (
    <HistoryCard
      record={item}
      tags={
        <Tag
          tone={APPEARANCE_BY_RESERVATION_STATUS[item.status].tone}
          label={t(`reservations.statuses.${item.status}`)}
        />
      }
      summary={formatInstant(item.at, 'weekdayDateTime', item.timeZone)}
      details={[t('reservations.party', { count: item.partySize }), t('reservations.storeTime')]}
      onPress={() => navigation.navigate('Reservation', { id: item.id })}
    />
  );

  return (
    <>
      <UnderlineTabs
        tabs={RESERVATION_GROUPS.map((value) => ({
          value,
          label: t(`reservations.groups.${value}`),
        }))}
        value={group}
        onChange={setGroup}
      />
      <PagedList
        query={useReservations(group)}
        skeleton={<CardListSkeleton />}
        errorTitle={t('reservations.errorTitle')}
        emptyState={{
          illustration: 'spiral-calendar',
          title: t(`reservations.emptyTitles.${group}`),
          message: t('reservations.emptyMessage'),
          action: { label: t('stores.browse'), onPress: () => navigation.navigate('Stores') },
        }}
        renderItem={renderReservation}
      />
    </>
  );
}

export default function ReservationListScreen() {
  const { t } = useLocale();
  return (
    <Screen title={t('reservations.title')}>
      <SignInGate reason={t('reservations.guestReason')} illustration="spiral-calendar">
        <ReservationList />
      </SignInGate>
    </Screen>
  );
}
