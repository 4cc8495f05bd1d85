import Big from 'big.js';
import { EXPENSE_CATEGORIES } from '../constants/choices';
import { endedLogsIn, endedShiftsIn, recordsIn } from './book/lookups';
import { groupInto, NONE, sumOf } from './lists';
import { divideRounded } from './money';
import { payWorking } from './pay';
import { periodsTouching } from './periods';
import { termsFor } from './terms';
import { minutesOnDuty } from './times';

/** Take-home and the year view appear only once the driver has set up something for them. */
export const showsEarnings = ({ payRule, pastPay, tracked }) =>
  Boolean(payRule) || pastPay.some((terms) => terms.payRule) || tracked.length > 0;

/**
 * The part of `period`'s pay that belongs to the shifts in `range`. `perShift` is allocated by shift
 * and the rest by revenue. Cumulative totals are rounded, so adjacent ranges sum to the period's pay.
 */
function allocatePay(book, period, range) {
  const shifts = endedShiftsIn(book, period);
  const revenue = sumOf(shifts, 'revenue');
  const working = payWorking(termsFor(book.settings, period), revenue, shifts.length);
  const perShiftAmount = working?.rule.perShift ?? 0;
  const proratedAmount = working ? working.pay - working.forShifts : revenue;
  const getWeight = (subset) => (revenue ? sumOf(subset, 'revenue') : subset.length);

  function getSubsetPay(isIncluded) {
    const subset = shifts.filter(isIncluded);
    const share = divideRounded(Big(proratedAmount).times(getWeight(subset)), getWeight(shifts));
    return (share ?? 0) + perShiftAmount * subset.length;
  }

  return {
    hasRate: working !== null,
    amount:
      getSubsetPay(({ date }) => date <= range.end) -
      getSubsetPay(({ date }) => date < range.start),
  };
}

/** What a range of dates brought in. Whatever is not set or not tracked is null. */
export function earningsIn(book, range) {
  const { tracked, periodStartDay } = book.settings;
  const shifts = endedShiftsIn(book, range);
  const shares = shifts.length
    ? periodsTouching({ start: shifts[0].date, end: shifts.at(-1).date }, periodStartDay).map(
        (period) => allocatePay(book, period, range),
      )
    : NONE;

  const paid = shares.filter((share) => share.hasRate);
  const tips = tracked.includes('tips') ? sumOf(shifts, 'tips') : null;
  const expenses = tracked.includes('expenses') ? sumOf(expensesIn(book, range), 'amount') : null;
  return {
    revenue: sumOf(shifts, 'revenue'),
    shiftCount: shifts.length,
    pay: paid.length ? sumOf(paid, 'amount') : null,
    tips,
    expenses,
    takeHome: sumOf(shares, 'amount') + (tips ?? 0) - (expenses ?? 0),
  };
}

export const expensesIn = (book, range) =>
  book.settings.tracked.includes('expenses') ? recordsIn(book.expenses, range) : NONE;

export function expensesByCategory(book, range) {
  const groups = groupInto(expensesIn(book, range), (expense) => expense.category);
  return EXPENSE_CATEGORIES.filter((category) => groups.has(category)).map((category) => ({
    category,
    total: sumOf(groups.get(category), 'amount'),
  }));
}

/** The count that the driver typed, where that is tracked, or else the trips that were logged. */
export const tripCountOf = ({ shift, rides }, { tracked }) =>
  (tracked.includes('tripCount') ? shift.tripCount : null) ?? (rides.length || null);

/** Divides sums, over the shifts that have both figures. */
function ratio(rows, top, bottom, factor = 1) {
  const both = rows.filter((row) => row[top] !== null && row[bottom] !== null);
  return divideRounded(Big(sumOf(both, top)).times(factor), sumOf(both, bottom));
}

const hundredths = (distance) => (typeof distance === 'number' ? Math.round(distance * 100) : null);

/** The ratios whose switch is on. One is null while no shift has both of its figures. */
export function efficiencyIn(book, range) {
  const rows = endedLogsIn(book, range).map(({ shift, rides }) => {
    const driven = (minutesOnDuty(shift) ?? 0) - (shift.breakMinutes ?? 0);
    return {
      revenue: shift.revenue,
      minutes: driven > 0 ? driven : null,
      trips: tripCountOf({ shift, rides }, book.settings),
      distance: hundredths(shift.distance),
      occupied: hundredths(shift.occupiedDistance),
    };
  });
  const perMille = ratio(rows, 'occupied', 'distance', 1000);

  const bySwitch = {
    breaks: { perHour: ratio(rows, 'revenue', 'minutes', 60) },
    tripCount: { perTrip: ratio(rows, 'revenue', 'trips') },
    distance: {
      perDistance: ratio(rows, 'revenue', 'distance', 100),
      occupiedPercent: perMille && perMille / 10,
    },
  };
  return Object.assign(
    {},
    ...Object.keys(bySwitch)
      .filter((name) => book.settings.tracked.includes(name))
      .map((name) => bySwitch[name]),
  );
}
