// Brings back records that were held outside the book: by an undo, or in a damaged part.
import { compareText, upsert } from '../lists';
import { emptyBook } from './book';
import { insertTrip, withExpense, withSettings, withShift, withTrips } from './edits';
import { findById, findStoredTrip } from './lookups';
import { atCurrencyScale, atScale, rescaled } from './scale';

const missingFrom = (monthly, records) => records.filter(({ id }) => !findById(monthly, id));

function mergeSettings(book, held, { phoneLanguage }) {
  const { currency, pastGoals, pastPay } = book.settings;
  const untouched = emptyBook({ language: phoneLanguage, currency }).settings;
  const chosenSince = Object.entries(book.settings).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(untouched[name]),
  );
  return withSettings(book, {
    ...held,
    ...Object.fromEntries(chosenSince),
    // A rate set since, without a rule, must not be combined with the recovered `payRule`.
    ...(held.payRule && !book.settings.payRule && { commissionRate: held.commissionRate }),
    currency,
    pastGoals: upsert(pastGoals, held.pastGoals, 'until'),
    pastPay: upsert(pastPay, held.pastPay, 'until'),
  });
}

// `savedSearches` is ordered by age, so `index` decides when a search is evicted.
function mergeSearches(book, held, { index = 0 }) {
  const earlier = book.savedSearches.slice(0, index);
  return { ...book, savedSearches: upsert([...earlier, ...held], book.savedSearches) };
}

// `index` is set for a single deleted trip. Appending that would make it the target of "Undo last fare".
function mergeTrips(book, trips, { index }) {
  const missingTrips = trips.filter((trip) => !findStoredTrip(book, trip));
  if (index === undefined || missingTrips.length === 0) return withTrips(book, missingTrips);
  return insertTrip(book, missingTrips[0], index);
}

// Where both hold the same record, what was logged since wins.
const MERGES = {
  shifts: (book, held) => missingFrom(book.shifts, held).reduce(withShift, book),
  expenses: (book, held) => missingFrom(book.expenses, held).reduce(withExpense, book),
  trips: mergeTrips,
  dayPlans: (book, held) => ({
    ...book,
    dayPlans: upsert(held, book.dayPlans, 'date').sort((a, b) => compareText(a.date, b.date)),
  }),
  savedSearches: mergeSearches,
  settings: mergeSettings,
};

/**
 * `held` lists { collection, value, scale }, shifts before their trips. The currency may have
 * changed since, so the book widens to the held scale where its own would round an amount.
 */
export function reinstate(book, held) {
  const merged = held.reduce((next, { collection, value, scale, ...context }) => {
    const fitted = rescaled(collection, value, scale, next.scale);
    return MERGES[collection](fitted ? next : atScale(next, scale), fitted ?? value, context);
  }, book);
  return merged.scale === book.scale ? merged : atCurrencyScale(merged);
}
