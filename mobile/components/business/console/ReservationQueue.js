import { RESERVATION_GROUPS } from '@majung/common/schemas/reservationSchemas.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../../hooks/useLocale.js';
import { useReservationQueue } from '../../../services/businessConsoleService.js';
import { spacing } from '../../../theme/index.js';
import RequestSkeleton from '../../stores/RequestSkeleton.js';
import ChipGroup from '../../ui/ChipGroup.js';
import PagedList from '../../ui/PagedList.js';
import QueueReservationCard from './QueueReservationCard.js';

export default function ReservationQueue({ business }) {
  const { t } = useLocale();
  const [group, setGroup] = useState(RESERVATION_GROUPS[0]);
  const header = (
    <View style={styles.header}>
      <ChipGroup
        options={RESERVATION_GROUPS.map((value) => ({
          value,
          label: t(`reservations.groups.${value}`),
        }))}
        value={group}
        onChange={setGroup}
      />
    </View>
  );

  return (
    <PagedList
      query={useReservationQueue(business.id, group)}
      header={header}
      skeleton={<RequestSkeleton header={header} />}
      errorTitle={t('reservations.errorTitle')}
      emptyState={{
        illustration: 'spiral-calendar',
        title: t(`reservations.emptyTitles.${group}`),
        message: t(
          business.offers.reservation
            ? 'queue.reservations.emptyMessage'
            : 'queue.reservations.notOffered',
        ),
      }}
      renderItem={({ item }) => (
        <QueueReservationCard key={item.id} reservation={item} isUpcoming={group === 'upcoming'} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
});
