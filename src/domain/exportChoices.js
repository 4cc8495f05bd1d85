import { endedShiftsIn } from './book/lookups';
import { expensesIn, showsEarnings } from './earnings';
import { stepPeriod, yearOf } from './periods';

export const exportRanges = (settings, period, today) => ({
  period,
  lastPeriod: stepPeriod(period, -1),
  year: yearOf(today, settings.yearStart),
});

/** The CSV tables on offer, each with whether the range has any records for it. */
export function exportTables(book, range) {
  const hasShifts = endedShiftsIn(book, range).length > 0;
  const hasExpenses = expensesIn(book, range).length > 0;
  return {
    shifts: hasShifts,
    trips: hasShifts,
    ...(book.settings.tracked.includes('expenses') && { expenses: hasShifts || hasExpenses }),
    ...(showsEarnings(book.settings) && { periods: hasShifts || hasExpenses }),
  };
}
