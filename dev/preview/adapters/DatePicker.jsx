import dayjs from 'dayjs';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const INPUT_STYLE = {
  padding: 12,
  border: '1px solid gray',
  borderRadius: 12,
  font: '15px Roboto',
  colorScheme: 'light dark',
};

export function DatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}) {
  function formatValue(date) {
    return date && dayjs(date).format(INPUT_FORMATS[mode]);
  }

  function handleChange({ target }) {
    if (target.value && target.validity.valid) {
      const parts = {
        date: dayjs(value).format(INPUT_FORMATS.date),
        time: dayjs(value).format(INPUT_FORMATS.time),
        [mode]: target.value,
      };
      onChange(new Date(`${parts.date}T${parts.time}`));
    }
  }

  return (
    <input
      type={mode}
      aria-label={`${mode} picker`}
      autoFocus
      defaultValue={formatValue(value)}
      min={formatValue(minimumDate)}
      max={formatValue(maximumDate)}
      onChange={handleChange}
      onKeyDown={event => event.key === 'Enter' && onClose()}
      style={INPUT_STYLE}
    />
  );
}
