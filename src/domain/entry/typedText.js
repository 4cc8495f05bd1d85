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

const BEFORE_NOON = /^(午前|오전|上午)|(a\.? ?(m\.?)?|vorm\.?)$/;
const AFTER_NOON = /^(午後|오후|下午)|(p\.? ?(m\.?)?|nachm\.?)$/;
const CLOCK = /^(\d{1,2})(?:[:.,h ]?(\d\d))?(?: ?(?:h|uhr))?$/;
const CLOCK_IN_WORDS = /^(\d{1,2})[時시點] ?(?:(\d{1,2})[分분]?|([半반]))?$/;

// Japanese rotas count a night on past 24, into the next morning.
const LAST_HOUR = 35;

function lastHourOf(clock, halfOfDay) {
  if (halfOfDay) return halfOfDay === AFTER_NOON ? 23 : 12;
  // A bare 30 is more likely half of a time than 06:00.
  return /^\d\d$/.test(clock) ? 24 : LAST_HOUR;
}

export function readTime(typed) {
  const text = narrow(typed);
  const halfOfDay = [BEFORE_NOON, AFTER_NOON].find((marker) => marker.test(text));
  const clock = halfOfDay ? text.replace(halfOfDay, '').trim() : text;
  const match = clock.match(CLOCK) ?? clock.match(CLOCK_IN_WORDS);
  if (!match) return { error: 'notTime' };

  const [, hourText, minuteText = '0', halfPast] = match;
  const hour = Number(hourText);
  const minute = halfPast ? 30 : Number(minuteText);
  if (minute > 59 || hour > lastHourOf(clock, halfOfDay)) return { error: 'notTime' };

  const hourOfDay = halfOfDay ? (hour % 12) + (halfOfDay === AFTER_NOON ? 12 : 0) : hour;
  return { value: timeAt(hourOfDay * 60 + minute) };
}
