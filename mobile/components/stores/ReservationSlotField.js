import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import { useReservationSlots } from '../../services/reservationService.js';
import { sizes, spacing } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import Chip from '../ui/Chip.js';
import Column from '../ui/Column.js';
import EmptyState from '../ui/EmptyState.js';
import QueryState from '../ui/QueryState.js';
import SectionHeader from '../ui/SectionHeader.js';
import Skeleton from '../ui/Skeleton.js';

const DAY_PARTS = [
  { name: 'morning', startTime: '00:00', endTime: '12:00' },
  { name: 'afternoon', startTime: '12:00', endTime: '17:00' },
  { name: 'evening', startTime: '17:00', endTime: '24:00' },
];
const SKELETON_SLOT_COUNT = 12;

function SlotGridSkeleton() {
  return (
    <View style={styles.grid}>
      {Array.from({ length: SKELETON_SLOT_COUNT }, (_value, index) => (
        <View key={index} style={styles.cell}>
          <Skeleton height={sizes.chip} radius="pill" width="auto" />
        </View>
      ))}
    </View>
  );
}

function DayPartSlots({ dayPart: { name, startTime, endTime }, slots, value, onChange }) {
  const { t, formatTimeOfDay } = useLocale();
  const partSlots = slots.filter(({ time }) => time >= startTime && time < endTime);
  if (partSlots.length === 0) return null;
  return (
    <Column>
      <AppText variant="captionStrong" color="textSecondary" role="heading">
        {t(`reservations.dayParts.${name}`)}
      </AppText>
      <View style={styles.grid}>
        {partSlots.map(({ at, time }) => (
          <View key={time} style={styles.cell}>
            <Chip
              label={time}
              aria-label={formatTimeOfDay(time)}
              isSelected={at === value}
              onPress={() => onChange(at)}
              style={styles.slot}
            />
          </View>
        ))}
      </View>
    </Column>
  );
}

/** Chooses the instant of one of the server's slots on `date`. */
export default function ReservationSlotField({ business, date, value, onChange }) {
  const { t, formatInstant } = useLocale();
  const query = useReservationSlots(business.id, date);
  const storeTime = formatInstant(useNow(), 'time', business.timeZone);

  return (
    <>
      <SectionHeader
        title={t('reservations.time')}
        trailing={
          <AppText variant="caption" color="textSecondary">
            {t('reservations.storeTimeNow', { time: storeTime })}
          </AppText>
        }
      />
      <Card gap="lg">
        <QueryState isCompact query={query} skeleton={<SlotGridSkeleton />}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState
                isCompact
                illustration="crescent-moon"
                title={t('reservations.noSlotsTitle')}
                message={t('reservations.noSlotsMessage')}
              />
            ) : (
              DAY_PARTS.map((dayPart) => (
                <DayPartSlots
                  key={dayPart.name}
                  dayPart={dayPart}
                  slots={items}
                  value={value}
                  onChange={onChange}
                />
              ))
            )
          }
        </QueryState>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { minWidth: '25%', padding: spacing.xs },
  slot: { paddingHorizontal: spacing.xs },
});
