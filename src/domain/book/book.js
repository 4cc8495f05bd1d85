// The book is everything the driver has recorded. It is never changed in place, and the
// collections that grow are kept by month, so a change leaves every other month as it was.
import * as v from 'valibot';
import { CURRENCIES } from '../../constants/currencies';
import { monthOf } from '../dates';
import { groupInto, NONE } from '../lists';
import { settingsShape } from '../shapes';

export const MONTHLY_COLLECTIONS = ['shifts', 'trips', 'expenses'];

export const emptyBook = ({ language, currency }) => ({
  scale: CURRENCIES[currency].digits,
  settings: v.parse(settingsShape, {
    periodStartDay: 1,
    currency,
    language,
    theme: 'system',
    safetyAcknowledged: false,
  }),
  dayPlans: NONE,
  savedSearches: NONE,
  shifts: {},
  trips: {},
  expenses: {},
});

const byMonth = (records, dateOfRecord) =>
  Object.fromEntries(groupInto(records, (record) => monthOf(dateOfRecord(record))));

/** From flat lists, as a backup holds them. */
export function bookFromLists({ shifts, trips, expenses, ...rest }) {
  const dates = new Map(shifts.map((shift) => [shift.id, shift.date]));
  return {
    ...rest,
    shifts: byMonth(shifts, (shift) => shift.date),
    trips: byMonth(trips, (trip) => dates.get(trip.shiftId)),
    expenses: byMonth(expenses, (expense) => expense.date),
  };
}

const sizeOf = (monthly) => Object.values(monthly).reduce((sum, list) => sum + list.length, 0);

export const countsOf = (book) => ({
  shifts: sizeOf(book.shifts),
  trips: sizeOf(book.trips),
  dayPlans: book.dayPlans.length,
  savedSearches: book.savedSearches.length,
  expenses: sizeOf(book.expenses),
});
