import Big from 'big.js';
import { endedShiftsIn, runningShiftOf } from './book/lookups';
import { getDatesInRange, plusDays, weekdayOf } from './dates';
import { dayTarget, figuresOn, periodFigures } from './figures';
import { groupInto, NONE, sumOf } from './lists';
import { roundHalfUp } from './money';
import { stepPeriod } from './periods';

const HISTORY_DAYS = 26 * 7;
const FEWEST_FOR_WEEKDAY = 3;

function sumRevenueByDate(shifts) {
  const groups = [...groupInto(shifts, (shift) => shift.date)];
  return new Map(groups.map(([date, dayShifts]) => [date, sumOf(dayShifts, 'revenue')]));
}

/** The takings expected on each open workday, or null without plans or history. */
function expectedTakings(book, { openWorkdays }, today) {
  const history = endedShiftsIn(book, { start: plusDays(today, -HISTORY_DAYS), end: today });
  if (!history.length || !openWorkdays.length) return null;

  const dayTotals = [...sumRevenueByDate(history)].map(([date, revenue]) => ({ date, revenue }));
  const byWeekday = groupInto(dayTotals, (day) => weekdayOf(day.date));
  return new Map(
    openWorkdays.map((date) => {
      const weekdayTotals = byWeekday.get(weekdayOf(date)) ?? NONE;
      const sample = weekdayTotals.length >= FEWEST_FOR_WEEKDAY ? weekdayTotals : dayTotals;
      return [date, Big(sumOf(sample, 'revenue')).div(sample.length)];
    }),
  );
}

/** A running shift keeps the working day on its start date, whatever the clock says. */
const workingDay = (book, today) => runningShiftOf(book)?.date ?? today;

/** Today's target, and where the period is heading. */
export function outlookOf(book, today) {
  const day = workingDay(book, today);
  const figures = figuresOn(book, day);
  const expected = expectedTakings(book, figures, day);
  const total =
    expected &&
    roundHalfUp([...expected.values()].reduce((sum, one) => sum.plus(one), Big(figures.revenue)));

  return {
    target: dayTarget(figures, day, Boolean(runningShiftOf(book))),
    forecast: expected && {
      total,
      end: figures.period.end,
      overGoal: figures.goal && total - figures.goal,
    },
  };
}

function getCumulativeRevenue(book, period) {
  const revenueByDate = sumRevenueByDate(endedShiftsIn(book, period));
  let total = 0;
  return getDatesInRange(period).map((date) => {
    total += revenueByDate.get(date) ?? 0;
    return total;
  });
}

/** Adds the running sum of `expectedByDate` to `totals`, which has one entry for each of `dates`. */
function addExpectedRevenue(totals, dates, expectedByDate) {
  let expectedTotal = Big(0);
  return totals.map((total, index) => {
    expectedTotal = expectedTotal.plus(expectedByDate.get(dates[index]) ?? 0);
    return total + roundHalfUp(expectedTotal);
  });
}

/** Cumulative revenue for each day of a period: so far, as forecast, and in the period before. */
export function progressOf(book, period, today) {
  const day = workingDay(book, today);
  const figures = periodFigures(book, period, day);
  const expected = expectedTakings(book, figures, day);
  const dates = getDatesInRange(period);
  const lastLogged = endedShiftsIn(book, period).at(-1)?.date ?? '';
  const isKnown = (date) =>
    expected ? date <= day && date < figures.openWorkdays[0] : date <= day || date <= lastLogged;

  const totals = getCumulativeRevenue(book, period);
  const previous = getCumulativeRevenue(book, stepPeriod(period, -1));
  return {
    dates,
    goal: figures.goal,
    actual: totals.slice(0, dates.filter(isKnown).length),
    forecast: expected ? addExpectedRevenue(totals, dates, expected) : NONE,
    // A longer period's extra days fall on the last day of this one.
    previous: previous.at(-1)
      ? [...previous.slice(0, dates.length).slice(0, -1), previous.at(-1)]
      : NONE,
  };
}
