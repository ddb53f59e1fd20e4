import { addDays } from '@majung/common/rules/dates.js';
import { MAX_RESERVATION_LEAD_DAYS } from '@majung/common/rules/stores/reservations.js';
import { StyleSheet } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import DateTimeSheet from '../../modals/DateTimeSheet.js';
import { colors, radii, shadows, spacing } from '../../theme/index.js';
import { findRelativeDayName } from '../../utils/storeLabels.js';
import AppText from '../ui/AppText.js';
import HorizontalScroller from '../ui/HorizontalScroller.js';
import SectionHeader from '../ui/SectionHeader.js';
import Touchable from '../ui/Touchable.js';

function DateOption({ date, relativeName, isSelected, disabled, onPress }) {
  const { formatDate } = useLocale();
  const captionColor = isSelected ? 'onDarkSecondary' : 'textSecondary';
  return (
    <Touchable
      aria-label={relativeName ?? formatDate(date, 'weekdayMonthDay')}
      aria-selected={isSelected}
      disabled={disabled}
      style={[styles.tile, isSelected && styles.selectedTile]}
      onPress={onPress}
    >
      <AppText variant="subheading" color={isSelected ? 'onDark' : 'text'}>
        {relativeName ?? formatDate(date, 'weekday')}
      </AppText>
      <AppText variant="caption" color={captionColor}>
        {formatDate(date, 'monthDay')}
      </AppText>
    </Touchable>
  );
}

/** Chooses a date: one of `week`, from `listReservationWeek`, by tile, and any other in a sheet. */
export default function ReservationDatePicker({ week, value, onChange }) {
  const { t } = useLocale();
  const dateSheet = useDisclosure();
  const today = week[0].date;
  const days = week.some(({ date }) => date === value) ? week : [{ date: value }, ...week];

  return (
    <>
      <SectionHeader
        title={t('reservations.date')}
        action={{ label: t('reservations.otherDate'), onPress: dateSheet.open }}
      />
      <HorizontalScroller key={days[0].date}>
        {days.map(({ date, hasSlots }) => (
          <DateOption
            key={date}
            date={date}
            relativeName={findRelativeDayName(t, date, today)}
            isSelected={date === value}
            disabled={!hasSlots && date !== value}
            onPress={() => onChange(date)}
          />
        ))}
      </HorizontalScroller>
      {dateSheet.isOpen && (
        <DateTimeSheet
          title={t('reservations.date')}
          value={value}
          minimumDate={today}
          maximumDate={addDays(today, MAX_RESERVATION_LEAD_DAYS)}
          onSelect={onChange}
          onClose={dateSheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 72,
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  selectedTile: { backgroundColor: colors.primaryDark },
});
