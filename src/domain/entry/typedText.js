// Reads what people type. Each reader gives { value } or { error }.
import { timeAt } from '../times';

// Only full-width forms: NFKC on everything would read 5² as 52.
const narrow = (text) =>
  text
    .replace(/[\uff01-\uff5e\uffe0-\uffe6]/g, (character) => character.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

function withoutSign(text, signs) {
  const [, before, number, after] = text.match(/^(\D*?)([.,]?\d.*?)([^\d.,]\D*)?$/) ?? [];
  if (!number) return text;
  const isSign = (word) => signs.some((sign) => sign.toLowerCase() === word.trim());
  if (after === undefined) {
    // The dot of "Fr.50" belongs to the sign.
    if (number[0] === '.' && isSign(`${before}.`)) return number.slice(1);
    return isSign(before) ? number : text;
  }
  return !before && isSign(after) ? number : text;
}

// Threes, or the Indian twos before a final three.
const GROUPED = /^[1-9]\d{0,2}([., '’])\d{3}(\1\d{3})*$|^[1-9]\d?(,\d\d)+,\d{3}$/;

function splitNumber(text, decimalMark) {
  const hasOneDecimalMark = text.split(decimalMark).length === 2;
  if (/^\d+$/.test(text) || (GROUPED.test(text) && !hasOneDecimalMark)) return { whole: text };

  const [, whole, mark, fraction] = text.match(/^(.*)([.,])(\d*)$/) ?? [];
  if (!mark || !(whole || fraction) || whole.includes(mark)) return null;
  return /^\d*$/.test(whole) || GROUPED.test(whole) ? { whole, fraction } : null;
}

const LONGEST_NUMBER = 40;

/** Gives an integer of 10^-digits units, without passing through a float. */
export function readNumber(typed, { digits, decimalMark, signs = [] }) {
  if (typed.length > LONGEST_NUMBER) return { error: 'notNumber' };
  const text = narrow(typed);
  if (/^\D*[-−–ー]\D*\d/.test(text)) return { error: 'negative' };

  const number = splitNumber(withoutSign(text, signs), decimalMark);
  if (!number) return { error: 'notNumber' };

  const { whole, fraction } = number;
  if (fraction !== undefined && digits === 0) return { error: 'noDecimals' };
  if (fraction?.length > digits) return { error: 'tooManyDecimals' };
  return { value: Number(whole.replace(/\D/g, '') + (fraction ?? '').padEnd(digits, '0')) };
}

const BEFORE_NOON = /^(午前|오전|上午)|a\.? ?(m\.?)?$/;
const AFTER_NOON = /^(午後|오후|下午)|p\.? ?(m\.?)?$/;
const CLOCK = /^(\d{1,2})(?:[:.,h ]?(\d\d)|[時시點] ?(?:(\d{1,2})[分분]?)?)?$/;

// Japanese rotas count a night on past 24, into the next morning.
const LAST_HOUR = 35;

export function readTime(typed) {
  const text = narrow(typed);
  const clock = text.replace(BEFORE_NOON, '').replace(AFTER_NOON, '').trim();
  const match = clock.match(CLOCK);
  if (!match) return { error: 'notTime' };

  const hour = Number(match[1]);
  const minuteText = match[2] ?? match[3];
  const minute = Number(minuteText ?? 0);
  const isTwelveHour = clock !== text;
  const lastHour = minuteText ? LAST_HOUR : 24;
  if (minute > 59 || hour > (isTwelveHour ? 12 : lastHour)) return { error: 'notTime' };

  const hourOfDay = isTwelveHour ? (hour % 12) + (AFTER_NOON.test(text) ? 12 : 0) : hour;
  return { value: timeAt(hourOfDay * 60 + minute) };
}
