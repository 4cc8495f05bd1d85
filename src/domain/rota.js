// A rota is { anchor, cycle }: day marks that repeat, the first falling on the anchor date.
import { WEEKDAYS } from '../constants/choices';
import { recordsIn } from './book/lookups';
import { getDatesInRange, daysBetween, latestDate, plusDays, weekdayOf, weekOf } from './dates';
import { daysIn } from './days';
import { periodOf, spanOfMonths, stepPeriod } from './periods';

function rotaMarkOn({ anchor, cycle }, date) {
  const position = daysBetween(anchor, date) % cycle.length;
  return cycle.at(position);
}

/** The cycle as it runs from another date, so that the rota continues in phase. */
export const cycleFrom = (rota, date) =>
  rota.cycle.map((_, days) => rotaMarkOn(rota, plusDays(date, days)));

export const ALTERNATE_DAYS = ['work', 'rest'];

export const weeklyCycle = (workdays, anchor) =>
  WEEKDAYS.map((days) => (workdays.includes((weekdayOf(anchor) + days) % 7) ? 'work' : 'off'));

const SPAN_ENDS = {
  period: (start, startDay) => periodOf(start, startDay).end,
  nextPeriod: (start, startDay) => stepPeriod(periodOf(start, startDay), 1).end,
  halfYear: (start) => spanOfMonths(start, 6).end,
  year: (start) => spanOfMonths(start, 12).end,
};

export const ROTA_SPANS = Object.keys(SPAN_ENDS);

export function rotaRange(span, start, startDay, today) {
  const end = SPAN_ENDS[span](start, startDay);
  return { start, end: end < latestDate(today) ? end : latestDate(today) };
}

/** The marks that filling the range would set. Days with shifts are left alone. */
export function rotaMarks(book, rota, range) {
  const worked = new Set(recordsIn(book.shifts, range).map((shift) => shift.date));
  return Object.fromEntries(
    getDatesInRange(range)
      .filter((date) => !worked.has(date))
      .map((date) => [date, rotaMarkOn(rota, date)]),
  );
}

const PREVIEW_DAYS = 6 * 7;

/** The first weeks as they would look, and the workdays that the whole range would get. */
export function rotaPreview(book, rota, range, firstWeekday) {
  const marks = rotaMarks(book, rota, range);
  const weeks = {
    start: weekOf(range.start, firstWeekday).start,
    end: weekOf(range.end, firstWeekday).end,
  };
  return {
    range,
    workdays: Object.values(marks).filter((mark) => mark === 'work').length,
    days: daysIn(book, weeks)
      .slice(0, PREVIEW_DAYS)
      .map((day) => ({ ...day, mark: marks[day.date] ?? day.mark, isTinted: day.date in marks })),
  };
}

/** A remembered rota picks up at the first unplanned day; a first one starts today. */
export function nextRotaStart(book, today) {
  if (!book.settings.rota) return today;
  const ahead = daysIn(book, { start: today, end: latestDate(today) });
  return ahead.find(({ mark, revenue }) => !mark && revenue === null)?.date ?? today;
}
