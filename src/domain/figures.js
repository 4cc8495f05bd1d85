import { endedShiftsIn } from './book/lookups';
import { getDatesInRange } from './dates';
import { sumOf } from './lists';
import { divideRounded, getPercentOfTarget } from './money';
import { nextTier, payWorking } from './pay';
import { periodOf, stepPeriod } from './periods';
import { markOn } from './plans';
import { termsFor } from './terms';

function goalState(goal, revenue, remainingShifts) {
  if (goal === null) return 'unset';
  if (goal <= revenue) return 'reached';
  return remainingShifts ? 'open' : 'noShiftsLeft';
}

export function periodFigures(book, period, today) {
  const shifts = endedShiftsIn(book, period);
  const revenue = sumOf(shifts, 'revenue');
  const terms = termsFor(book.settings, period);
  const goal = terms.goalPerPeriod;
  const toGo = goal === null ? null : Math.max(0, goal - revenue);

  const worked = new Set(shifts.map((shift) => shift.date));
  const openWorkdays = getDatesInRange(period).filter(
    (date) => date >= today && !worked.has(date) && markOn(book, date) === 'work',
  );
  const remainingShifts = openWorkdays.filter((date) => date > today).length;

  return {
    period,
    revenue,
    shiftCount: shifts.length,
    average: divideRounded(revenue, shifts.length),
    goal,
    toGo,
    percent: getPercentOfTarget(revenue, goal),
    goalState: goalState(goal, revenue, remainingShifts),
    openWorkdays,
    remainingShifts,
    neededAverage: toGo && divideRounded(toGo, remainingShifts),
    working: payWorking(terms, revenue, shifts.length),
    nextTier: nextTier(terms, revenue, shifts.length),
  };
}

export const figuresOn = (book, date) =>
  periodFigures(book, periodOf(date, book.settings.periodStartDay), date);

/** What the shift on `date` should take, while that day is planned or being driven. */
export function dayTarget(figures, date, isDriving) {
  // With no plans for the days that are left, the whole goal would fall on this one.
  const isRestKnown = figures.remainingShifts > 0 || date === figures.period.end;
  const isOpen = (isDriving && isRestKnown) || figures.openWorkdays.includes(date);
  return figures.toGo && isOpen ? divideRounded(figures.toGo, figures.remainingShifts + 1) : null;
}

// In minor units, which makes it a believable month in yen and in dollars alike.
const EXAMPLE_PERIOD = { revenue: 600_000, shiftCount: 12 };

/** A period to try pay rules on: the fuller of this one and the last, or else an example. */
export function typicalPeriod(book, today) {
  const current = figuresOn(book, today);
  const last = periodFigures(book, stepPeriod(current.period, -1), today);
  const fuller = last.revenue > current.revenue ? last : current;
  return fuller.revenue
    ? fuller
    : { ...EXAMPLE_PERIOD, revenue: current.goal ?? EXAMPLE_PERIOD.revenue };
}
