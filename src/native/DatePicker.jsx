import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

// The component API reopens the Android dialog whenever its props change, so the imperative API is used.
function AndroidDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  startsOnYear,
  onChange,
  onClose,
}) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: true,
      startOnYearSelection: startsOnYear,
      onValueChange(event, date) {
        onClose();
        onChange(date);
      },
      onDismiss: onClose,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  isDark,
  language,
  onChange,
}) {
  // The spinner reports only changes, so the value that it opens on could otherwise not be chosen.
  const reportInitialValue = useEffectEvent(() => {
    onChange(value);
  });
  useEffect(() => reportInitialValue(), []);
  return (
    <DateTimePicker
      mode={mode}
      display="spinner"
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      locale={language}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(event, date) => onChange(date)}
      style={styles.spinner}
    />
  );
}

/** Mounted while open. `mode` is "date" or "time". Android shows a dialog and calls `onClose`; iOS shows an inline spinner. */
export const DatePicker = Platform.select({
  android: AndroidDatePicker,
  ios: IosDatePicker,
});

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
