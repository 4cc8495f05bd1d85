// Dates are wall-clock text (YYYY-MM-DD), which sorts by date and ignores time zones.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';
import { WEEKDAYS } from '../constants/choices';
import { cacheByIdentity } from './caches';
import { countTo } from './lists';

const numbersOf = (date) => [+date.slice(0, 4), date.slice(5, 7) - 1, +date.slice(8, 10)];

/** At noon, which no clock change skips. */
export const toLocalDate = (date) => new Date(...numbersOf(date), 12);
export const dateOf = (moment) => formatISO(moment, { representation: 'date' });

const DATE_PATTERN = /^(?:19|2\d)\d\d-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;

// Every month has 28 days, so only a later day needs a Date object to be checked.
export const isRealDate = (text) =>
  DATE_PATTERN.test(text) && (dayOf(text) <= 28 || isExists(...numbersOf(text)));

export const monthOf = (date) => date.slice(0, 7);
export const dayOf = (date) => Number(date.slice(8));
export const weekdayOf = (date) => toLocalDate(date).getDay();
export const dayInMonth = (month, day) => `${month}-${String(day).padStart(2, '0')}`;

export const plusDays = (date, days) => dateOf(addDays(toLocalDate(date), days));
export const plusMonths = (date, months) => dateOf(addMonths(toLocalDate(date), months));
export const daysBetween = (from, to) =>
  differenceInCalendarDays(toLocalDate(to), toLocalDate(from));

/** Nothing can be logged or planned past this date. */
export const latestDate = (today) => plusMonths(today, 12);

export const isWithin = (date, { start, end }) => start <= date && date <= end;
export const touchesMonth = ({ start, end }, month) =>
  monthOf(start) <= month && month <= monthOf(end);
export const getDatesInRange = cacheByIdentity(({ start, end }) =>
  countTo(daysBetween(start, end) + 1).map((days) => plusDays(start, days)),
);

export const weekdaysFrom = (firstWeekday) => WEEKDAYS.map((day) => (day + firstWeekday) % 7);

export function weekOf(date, firstWeekday) {
  const start = plusDays(date, -((weekdayOf(date) - firstWeekday + 7) % 7));
  return { start, end: plusDays(start, 6) };
}

/** The whole weeks that a month's grid shows. */
export function gridOfMonth(month, firstWeekday) {
  const first = dayInMonth(month, 1);
  const last = plusDays(plusMonths(first, 1), -1);
  return { start: weekOf(first, firstWeekday).start, end: weekOf(last, firstWeekday).end };
}
