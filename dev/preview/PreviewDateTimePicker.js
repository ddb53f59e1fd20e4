import AppText from '@majung/mobile/components/ui/AppText.js';
import IconButton from '@majung/mobile/components/ui/IconButton.js';
import Row from '@majung/mobile/components/ui/Row.js';
import Touchable from '@majung/mobile/components/ui/Touchable.js';
import { useLocale } from '@majung/mobile/hooks/useLocale.js';
import { colors, fontFamilies, radii, sizes, spacing } from '@majung/mobile/theme/index.js';
import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DATE_FORMAT = 'YYYY-MM-DD';

function Calendar({ value, minimumDate, maximumDate, onChange }) {
  const { formatDate } = useLocale();
  const [month, setMonth] = useState(dayjs(value).date(1));
  const days = Array.from({ length: 42 }, (_, index) => month.add(index - month.day(), 'day'));
  const isOutOfRange = (day) =>
    Boolean(
      (minimumDate && day.isBefore(minimumDate, 'day')) ||
      (maximumDate && day.isAfter(maximumDate, 'day')),
    );

  function renderDay(day) {
    const date = day.format(DATE_FORMAT);
    if (!day.isSame(month, 'month')) return <View key={date} style={styles.cell} />;
    const isSelected = day.isSame(value, 'day');
    return (
      <Touchable
        key={date}
        aria-label={date}
        disabled={isOutOfRange(day)}
        onPress={() => onChange(day.toDate())}
        style={[styles.cell, isSelected && styles.selectedCell]}
      >
        <AppText variant="bodyLarge" color={isSelected ? 'onDark' : 'text'}>
          {day.date()}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.calendar}>
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => setMonth(month.add(-1, 'month'))}
        />
        <AppText variant="subheading">{formatDate(month.format(DATE_FORMAT), 'monthYear')}</AppText>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          onPress={() => setMonth(month.add(1, 'month'))}
        />
      </Row>
      <Row wraps gap="none">
        {days.slice(0, 7).map((day) => (
          <AppText
            key={day.day()}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.weekday}
          >
            {formatDate(day.format(DATE_FORMAT), 'weekday')}
          </AppText>
        ))}
        {days.map(renderDay)}
      </Row>
    </View>
  );
}

function TimeInput({ value, onChange }) {
  function handleChange({ target }) {
    if (target.value)
      onChange(dayjs(`${dayjs(value).format(DATE_FORMAT)}T${target.value}`).toDate());
  }
  return (
    <input
      type="time"
      aria-label="Time picker"
      defaultValue={dayjs(value).format('HH:mm')}
      onChange={handleChange}
      style={TIME_INPUT_STYLE}
    />
  );
}

export default function PreviewDateTimePicker({ mode, ...pickerProps }) {
  return mode === 'time' ? <TimeInput {...pickerProps} /> : <Calendar {...pickerProps} />;
}

const TIME_INPUT_STYLE = {
  padding: spacing.xl,
  border: 'none',
  borderRadius: radii.card,
  color: colors.text,
  background: colors.background,
  font: `32px ${fontFamilies.default.bold}`,
};

const styles = StyleSheet.create({
  calendar: { alignSelf: 'stretch' },
  weekday: { width: '14.28%' },
  cell: {
    width: '14.28%',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selectedCell: { backgroundColor: colors.primaryText },
});
