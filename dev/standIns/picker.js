import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// A year passes through 0002 and 0020 as it is typed, and takes six digits if nothing bounds it.
const DATE_BOUNDS = { min: '1900-01-01', max: '2999-12-31' };

function Inline({ mode, value, language, dark, label, onChange }) {
  const shown = {
    date: lightFormat(value, PATTERNS.date),
    time: lightFormat(value, PATTERNS.time),
  };

  // Like a phone's picker, it reports no half-typed value.
  const handleChange = ({ target }) => {
    if (!target.validity.valid) return;
    const { date, time } = { ...shown, [mode]: target.value };
    onChange(parseISO(`${date}T${time}`));
  };

  return (
    <input
      required
      type={mode}
      aria-label={label}
      lang={language}
      defaultValue={shown[mode]}
      {...(mode === 'date' && DATE_BOUNDS)}
      onChange={handleChange}
      style={{ ...styles.input, ...(dark ? styles.dark : styles.light) }}
    />
  );
}

const styles = {
  input: {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: 72,
    padding: '0 16px',
    borderWidth: 2,
    borderStyle: 'solid',
    borderRadius: 12,
    background: 'transparent',
    font: '600 28px system-ui, sans-serif',
  },
  light: {
    colorScheme: 'light',
    color: '#1A1A1A',
    borderColor: '#1565C0',
    outlineColor: '#1565C0',
  },
  dark: { colorScheme: 'dark', color: '#E8E8E8', borderColor: '#90CAF9', outlineColor: '#90CAF9' },
};

export const picker = { Inline };
