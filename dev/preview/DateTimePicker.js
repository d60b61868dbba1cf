// The date picker as the browser's own date input.

const MS_PER_MINUTE = 60_000;

/** Formats `date` in local time as `YYYY-MM-DD`, or as `YYYY-MM-DDTHH:mm` when `mode` is `datetime`. */
function formatInputValue(date, mode) {
  const localTime = new Date(date.getTime() - date.getTimezoneOffset() * MS_PER_MINUTE).toISOString();
  return localTime.slice(0, mode === 'date' ? 10 : 16);
}

export function DateTimePicker({ mode, value, maximumDate, isDark, accentColor, onChange, onClose }) {
  function handleChange({ target }) {
    if (!target.validity.valid) return;
    // A date without a time would be parsed as UTC.
    onChange(new Date(mode === 'date' ? `${target.value}T12:00` : target.value));
  }

  return (
    <input
      aria-label={mode === 'date' ? 'Choose a date' : 'Choose a date and time'}
      type={mode === 'date' ? 'date' : 'datetime-local'}
      required
      autoFocus
      defaultValue={formatInputValue(value, mode)}
      max={maximumDate && formatInputValue(maximumDate, mode)}
      onChange={handleChange}
      onKeyDown={(event) => event.key === 'Enter' && onClose()}
      style={{
        height: 48,
        marginTop: 8,
        padding: '0 14px',
        border: `1px solid ${accentColor}`,
        borderRadius: 14,
        outlineColor: accentColor,
        background: 'transparent',
        colorScheme: isDark ? 'dark' : 'light',
        font: '15px system-ui, sans-serif',
      }}
    />
  );
}
