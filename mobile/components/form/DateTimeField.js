import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import DateTimeSheet from '../../modals/DateTimeSheet.js';
import SelectField from '../ui/SelectField.js';

/** A field for a `YYYY-MM-DD` date, or with `mode="time"` for an `HH:mm` time. */
export default function DateTimeField({
  mode = 'date',
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}) {
  const { t, formatDate, formatTimeOfDay } = useLocale();
  const sheet = useDisclosure();
  const formatValue = mode === 'date' ? formatDate : formatTimeOfDay;
  return (
    <>
      <SelectField
        valueText={value && formatValue(value)}
        placeholder={t('common.choose')}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        onPress={sheet.open}
        {...fieldProps}
      />
      {sheet.isOpen && (
        <DateTimeSheet
          title={fieldProps.label}
          mode={mode}
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
