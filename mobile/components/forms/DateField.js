// A date or date-and-time field, bound to the enclosing form by `name`.
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, Platform, View } from 'react-native';
import { useAdapters } from '../../contexts/AppContext.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { formatCalendarDate, formatDateTime, toCalendarDate } from '../../utils/formatting.js';
import { ChoiceField } from './Field.js';

const CONVERTERS_BY_MODE = {
  // Local noon falls on the same calendar day whatever daylight saving does.
  date: { toDate: (value) => new Date(`${value}T12:00:00`), toValue: toCalendarDate, format: formatCalendarDate },
  datetime: { toDate: (value) => new Date(value), toValue: (date) => date.toISOString(), format: formatDateTime },
};

/** The form value is YYYY-MM-DD in `mode` 'date', an ISO 8601 time in 'datetime', and null when empty. */
export function DateField({ name, mode = 'date', isPastOnly, ...fieldProps }) {
  const { DateTimePicker } = useAdapters();
  const { isDark, tones } = useTheme();
  const { field, fieldState } = useController({ name });
  const [openedAt, setOpenedAt] = useState(null);
  const { toDate, toValue, format } = CONVERTERS_BY_MODE[mode];

  function togglePicker() {
    Keyboard.dismiss();
    // The iOS picker reports only changes, so the day that it opens on could not otherwise be chosen.
    if (Platform.OS === 'ios' && !openedAt && !field.value) field.onChange(toValue(new Date()));
    setOpenedAt(openedAt ? null : new Date());
  }

  return (
    <View>
      <ChoiceField
        {...fieldProps}
        icon="calendar-outline"
        text={field.value && format(field.value)}
        error={fieldState.error}
        onPress={togglePicker}
        onClear={fieldProps.isOptional && (() => field.onChange(null))}
      />
      {openedAt && (
        <DateTimePicker
          mode={mode}
          value={field.value ? toDate(field.value) : openedAt}
          maximumDate={isPastOnly ? openedAt : undefined}
          isDark={isDark}
          accentColor={tones.accent.text}
          onChange={(date) => field.onChange(toValue(date))}
          onClose={() => setOpenedAt(null)}
        />
      )}
    </View>
  );
}
