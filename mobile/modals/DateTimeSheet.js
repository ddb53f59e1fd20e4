import dayjs from 'dayjs';
import { useState } from 'react';
import Button from '../components/ui/Button.js';
import Column from '../components/ui/Column.js';
import { useDevice } from '../contexts/AppContext.js';
import { useLocale } from '../hooks/useLocale.js';
import Sheet from './Sheet.js';

const FORMAT_BY_MODE = { date: 'YYYY-MM-DD', time: 'HH:mm' };

// The picker works on Dates in the phone's time zone. Noon exists on every day in every zone.
const toPickerDate = (date, time = '12:00') =>
  date ? dayjs(`${date}T${time}`).toDate() : undefined;

function getInitialPickerDate({ mode, value, minimumDate, maximumDate, today }) {
  if (mode === 'time') return toPickerDate(today, value || undefined);
  const date = value || today;
  if (maximumDate && maximumDate < date) return toPickerDate(maximumDate);
  return toPickerDate(minimumDate && minimumDate > date ? minimumDate : date);
}

/** The platform's picker for a `YYYY-MM-DD` date, or with `mode="time"` for an `HH:mm` time. */
export default function DateTimeSheet({
  title,
  mode = 'date',
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onClose,
}) {
  const { t, language } = useLocale();
  const { clock, dateTimePicker } = useDevice();
  const today = dayjs(clock.now()).format(FORMAT_BY_MODE.date);
  const [pickerDate, setPickerDate] = useState(() =>
    getInitialPickerDate({ mode, value, minimumDate, maximumDate, today }),
  );

  function handleConfirm(date) {
    onClose();
    onSelect(dayjs(date).format(FORMAT_BY_MODE[mode]));
  }

  const picker = (
    <dateTimePicker.Picker
      mode={mode}
      language={language}
      value={pickerDate}
      minimumDate={toPickerDate(minimumDate, '00:00')}
      maximumDate={toPickerDate(maximumDate, '23:59')}
      onChange={dateTimePicker.isDialog ? handleConfirm : setPickerDate}
      onDismiss={onClose}
    />
  );
  if (dateTimePicker.isDialog) return picker;
  return (
    <Sheet title={title} onClose={onClose}>
      <Column align="center">{picker}</Column>
      <Button label={t('common.done')} onPress={() => handleConfirm(pickerDate)} />
    </Sheet>
  );
}
