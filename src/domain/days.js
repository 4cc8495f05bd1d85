import { recordsIn, recordsOn } from './book/lookups';
import {
  getDatesInRange,
  dayOf,
  gridOfMonth,
  isWithin,
  monthOf,
  plusDays,
  plusMonths,
} from './dates';
import { groupInto, NONE, sumOf } from './lists';
import { periodOf, stepPeriod } from './periods';
import { markOn } from './plans';

/** What the calendar and the week strip show for each day. Revenue is null without a shift. */
export function daysIn(book, range) {
  const byDate = groupInto(recordsIn(book.shifts, range), (shift) => shift.date);
  return getDatesInRange(range).map((date) => {
    const shifts = byDate.get(date) ?? NONE;
    const ended = shifts.filter((shift) => !shift.running);
    return {
      date,
      revenue: ended.length ? sumOf(ended, 'revenue') : null,
      mark: ended.length < shifts.length ? 'running' : markOn(book, date),
    };
  });
}

function periodEdge(date, startDay) {
  if (dayOf(date) === startDay) return 'start';
  return dayOf(plusDays(date, 1)) === startDay ? 'end' : undefined;
}

/** A month's grid, the period that steps along with it, and the dates that the two reach over. */
export function calendarPage(book, today, monthsAway, firstWeekday) {
  const { periodStartDay } = book.settings;
  const date = plusMonths(today, monthsAway);
  const month = monthOf(date);
  const period = stepPeriod(periodOf(today, periodStartDay), monthsAway);
  const days = daysIn(book, gridOfMonth(month, firstWeekday)).map((day) => ({
    ...day,
    edge: periodEdge(day.date, periodStartDay),
    isTinted: isWithin(day.date, period),
    isMuted: monthOf(day.date) !== month,
  }));
  return { month, period, days, reach: { start: plusMonths(date, -1), end: plusMonths(date, 1) } };
}

/** A night's work is usually written down the morning after, so yesterday may be meant. */
export function likelyShiftDate(book, today, time) {
  const yesterday = plusDays(today, -1);
  if (recordsOn(book.shifts, yesterday).length) return today;
  const mark = markOn(book, yesterday);
  const isLastNight = mark === 'work' ? time < '12:00' : mark === null && time < '06:00';
  return isLastNight ? yesterday : today;
}
