import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { colors } from '../theme/index.js';

const IOS_DISPLAY_BY_MODE = { date: 'inline', time: 'spinner' };

function IosPicker({ mode, language, value, minimumDate, maximumDate, onChange }) {
  return (
    <NativeDateTimePicker
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      display={IOS_DISPLAY_BY_MODE[mode]}
      locale={language}
      accentColor={colors.primaryText}
      themeVariant="light"
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

/** The library's component would reset the user's selection whenever a callback prop changes. */
function AndroidDialog({ mode, value, minimumDate, maximumDate, onChange, onDismiss }) {
  const handleChange = useEffectEvent(onChange);
  const handleDismiss = useEffectEvent(onDismiss);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => handleChange(date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);
  return null;
}

const isDialog = Platform.OS === 'android';

/**
 * Android's picker is a dialog with its own buttons. iOS's is a view that needs a sheet. `mode` is
 * `date` or `time`, and values are Dates in the phone's time zone.
 */
export const dateTimePicker = { isDialog, Picker: isDialog ? AndroidDialog : IosPicker };
