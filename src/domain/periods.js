import { dayInMonth, dayOf, monthOf, plusDays, plusMonths } from './dates';
import { countTo } from './lists';

/** The last day that every month has. */
export const LAST_START_DAY = 28;

export const spanOfMonths = (start, months) => ({
  start,
  end: plusDays(plusMonths(start, months), -1),
});

export function periodOf(date, startDay) {
  const startThisMonth = dayInMonth(monthOf(date), startDay);
  return spanOfMonths(dayOf(date) >= startDay ? startThisMonth : plusMonths(startThisMonth, -1), 1);
}

export const stepPeriod = (period, steps) => spanOfMonths(plusMonths(period.start, steps), 1);

/** A period is known by the month in which it closes. */
export const periodClosingIn = (month, startDay) => periodOf(dayInMonth(month, 1), startDay);

export function periodsTouching(range, startDay) {
  const periods = [periodOf(range.start, startDay)];
  while (periods.at(-1).end < range.end) periods.push(stepPeriod(periods.at(-1), 1));
  return periods;
}

/** The days of a period that lie in a range. */
export const cutTo = (range, { start, end }) => ({
  start: start > range.start ? start : range.start,
  end: end < range.end ? end : range.end,
});

/** The driver's year around a date; `yearStart` is MM-DD. */
export function yearOf(date, yearStart) {
  const startThisYear = `${date.slice(0, 4)}-${yearStart}`;
  return spanOfMonths(date >= startThisYear ? startThisYear : plusMonths(startThisYear, -12), 12);
}

/** Each is counted from the year's start, so a start on the 31st survives February. */
export const monthsOfYear = (year) =>
  countTo(12).map((index) => ({
    start: plusMonths(year.start, index),
    end: spanOfMonths(year.start, index + 1).end,
  }));
