import { groupReservationsByDate } from '@majung/common/rules/stores/reservations.js';
import { getZonedDate } from '@majung/common/rules/timeZones.js';
import { RESERVATION_GROUPS } from '@majung/common/schemas/reservationSchemas.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../../hooks/useLocale.js';
import { useNow } from '../../../hooks/useNow.js';
import { useReservationQueue } from '../../../services/businessConsoleService.js';
import { spacing } from '../../../theme/index.js';
import { findRelativeDayName } from '../../../utils/storeLabels.js';
import AppText from '../../ui/AppText.js';
import ChipGroup from '../../ui/ChipGroup.js';
import Column from '../../ui/Column.js';
import PagedList from '../../ui/PagedList.js';
import SectionHeader from '../../ui/SectionHeader.js';
import QueueSkeleton from './QueueSkeleton.js';
import ReservationEntry from './ReservationEntry.js';
import ReservationRequests from './ReservationRequests.js';

function DayHeading({ day: { date, guestCount }, timeZone, showsGuestCount }) {
  const { t, formatDate } = useLocale();
  const today = getZonedDate(useNow(), timeZone);
  return (
    <SectionHeader
      title={findRelativeDayName(t, date, today) ?? formatDate(date, 'weekdayMonthDay')}
      trailing={
        showsGuestCount && (
          <AppText variant="captionStrong" color="textSecondary">
            {t('queue.reservations.guestCount', { count: guestCount })}
          </AppText>
        )
      }
    />
  );
}

/** A store's unanswered requests, then its other reservations by date. */
export default function ReservationQueue({ business: { id, timeZone, offers } }) {
  const { t } = useLocale();
  const [group, setGroup] = useState('upcoming');
  const isUpcoming = group === 'upcoming';
  const query = useReservationQueue(id, { group, ...(isUpcoming && { status: 'confirmed' }) });
  const requestQuery = useReservationQueue(id, { group: 'upcoming', status: 'requested' });
  const days = groupReservationsByDate(query.data ?? []);
  const partlyLoadedDay = query.hasNextPage ? days.at(-1) : null;

  const renderHeader = (children) => (
    <Column gap="md" style={styles.header}>
      <ChipGroup
        options={RESERVATION_GROUPS.map((value) => ({
          value,
          label: t(`reservations.groups.${value}`),
        }))}
        value={group}
        onChange={setGroup}
      />
      {children}
    </Column>
  );

  function renderReservation({ item }) {
    const startingDay = days.find(({ reservations }) => reservations[0] === item);
    return (
      <Column>
        {startingDay && (
          <DayHeading
            day={startingDay}
            timeZone={timeZone}
            showsGuestCount={isUpcoming && startingDay !== partlyLoadedDay}
          />
        )}
        <ReservationEntry
          key={item.id}
          reservation={item}
          canCancel={isUpcoming && item.status === 'confirmed'}
        />
      </Column>
    );
  }

  return (
    <PagedList
      query={query}
      onRefresh={() => Promise.all([query.refetch(), requestQuery.refetch()])}
      header={renderHeader(isUpcoming && <ReservationRequests query={requestQuery} />)}
      skeleton={<QueueSkeleton header={renderHeader()} />}
      errorTitle={t('reservations.errorTitle')}
      emptyState={{
        illustration: 'spiral-calendar',
        title: t(`queue.reservations.empty.${group}.title`),
        message: t(
          offers.reservation
            ? `queue.reservations.empty.${group}.message`
            : 'queue.reservations.notOffered',
        ),
      }}
      renderItem={renderReservation}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
});
