// The platform's date picker: inline on iOS, and dialogs on Android. `mode` is 'date' or 'datetime'.
import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

/** Resolves the confirmed Date, or null when the dialog is dismissed, fails to open or `signal` aborts. */
function openDialog(options, signal) {
  const dismissDialog = () => DateTimePickerAndroid.dismiss(options.mode);
  signal.addEventListener('abort', dismissDialog);
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  }).finally(() => signal.removeEventListener('abort', dismissDialog));
}

async function selectDate({ mode, value, maximumDate }, signal) {
  const date = await openDialog({ mode: 'date', value, maximumDate }, signal);
  if (!date || mode === 'date') return date;

  // The time dialog keeps the day of its `value`, and has no maximum.
  const dateTime = await openDialog({ mode: 'time', value: date }, signal);
  return dateTime && maximumDate && dateTime > maximumDate ? maximumDate : dateTime;
}

function AndroidDialogs({ mode, value, maximumDate, onChange, onClose }) {
  const openDialogs = useEffectEvent((signal) => selectDate({ mode, value, maximumDate }, signal));
  const handleResult = useEffectEvent((date) => {
    if (date) onChange(date);
    onClose();
  });

  useEffect(() => {
    const controller = new AbortController();
    openDialogs(controller.signal).then((date) => {
      if (!controller.signal.aborted) handleResult(date);
    });
    return () => controller.abort();
  }, []);

  return null;
}

function IosInlinePicker({ mode, value, maximumDate, isDark, accentColor, onChange }) {
  return (
    <NativeDateTimePicker
      display="inline"
      mode={mode}
      value={value}
      maximumDate={maximumDate}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.inlinePicker}
    />
  );
}

/** Mount it while the field is open. Only Android calls `onClose`, when its last dialog ends. */
export function DateTimePicker(props) {
  return Platform.OS === 'android' ? <AndroidDialogs {...props} /> : <IosInlinePicker {...props} />;
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
