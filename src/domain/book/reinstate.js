// Brings back records that were held outside the book: by an undo, or in a damaged part.
import { compareText, upsert } from '../lists';
import { emptyBook } from './book';
import { withExpense, withShift, withTrips } from './edits';
import { findById } from './lookups';
import { atCurrencyScale, atScale, rescaled } from './scale';

const missingFrom = (monthly, records) => records.filter(({ id }) => !findById(monthly, id));

function mergeSettings(book, held) {
  const untouched = emptyBook(book.settings).settings;
  const chosenSince = Object.entries(book.settings).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(untouched[name]),
  );
  const { currency } = book.settings;
  return { ...book, settings: { ...held, ...Object.fromEntries(chosenSince), currency } };
}

// Where both hold the same record, what was logged since wins.
const MERGES = {
  shifts: (book, held) => missingFrom(book.shifts, held).reduce(withShift, book),
  expenses: (book, held) => missingFrom(book.expenses, held).reduce(withExpense, book),
  trips: withTrips,
  dayPlans: (book, held) => ({
    ...book,
    dayPlans: upsert(held, book.dayPlans, 'date').sort((a, b) => compareText(a.date, b.date)),
  }),
  savedSearches: (book, held) => ({ ...book, savedSearches: upsert(held, book.savedSearches) }),
  settings: mergeSettings,
};

/**
 * `held` lists { collection, value, scale }, shifts before their trips. The currency may have
 * changed since, so the book widens to the held scale where its own would round an amount.
 */
export function reinstate(book, held) {
  const merged = held.reduce((next, { collection, value, scale }) => {
    const fitted = rescaled(collection, value, scale, next.scale);
    return MERGES[collection](fitted ? next : atScale(next, scale), fitted ?? value);
  }, book);
  return merged.scale === book.scale ? merged : atCurrencyScale(merged);
}
