import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

const ICU_WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

/** Resolves with the chosen moment, or with null when the dialog is dismissed. */
function open({ mode, value, is24Hour, firstWeekday }) {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour,
      firstDayOfWeek: firstWeekday,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function Inline({ mode, value, is24Hour, firstWeekday, language, dark, label, onChange }) {
  // iOS has no props for the first weekday or the clock style: it reads both from the locale.
  const locale = `${language}@fw=${ICU_WEEKDAYS[firstWeekday]};hours=${is24Hour ? 'h23' : 'h12'}`;

  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      locale={locale}
      themeVariant={dark ? 'dark' : 'light'}
      accessibilityLabel={label}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.centred}
    />
  );
}

const styles = StyleSheet.create({
  centred: { alignSelf: 'center' },
});

/** Android's picker is a dialog of its own. The iOS one is a view, which the app puts in a sheet. */
export const picker = Platform.OS === 'android' ? { open } : { Inline };
