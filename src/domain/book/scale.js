// Switching currency keeps every visible number, so stored amounts move between scales.
import { CURRENCIES } from '../../constants/currencies';
import { MONTHLY_COLLECTIONS } from './book';
import { withSettings } from './edits';

function convertFields(record, fields, convert) {
  const converted = { ...record };
  for (const field of fields) {
    if (typeof record[field] === 'number') converted[field] = convert(record[field]);
  }
  return converted;
}

const eachWith =
  (...fields) =>
  (records, convert) =>
    records.map((record) => convertFields(record, fields, convert));

function convertTerms(terms, convert) {
  const converted = convertFields(terms, ['goalPerPeriod'], convert);
  if (terms.payRule) {
    converted.payRule = {
      ...convertFields(terms.payRule, ['fixed', 'perShift'], convert),
      tiers: eachWith('from')(terms.payRule.tiers, convert),
    };
  }
  return converted;
}

/** Where each collection holds amounts. A new amount field must be named here. */
const AMOUNTS = {
  shifts: eachWith('revenue', 'tips'),
  trips: eachWith('fare'),
  expenses: eachWith('amount'),
  dayPlans: (plans) => plans,
  savedSearches: (searches, convert) =>
    searches.map((search) => ({
      ...search,
      criteria: convertFields(search.criteria, ['amountMin', 'amountMax'], convert),
    })),
  settings: (settings, convert) => ({
    ...convertTerms(settings, convert),
    pastGoals: settings.pastGoals.map((terms) => convertTerms(terms, convert)),
    pastPay: settings.pastPay.map((terms) => convertTerms(terms, convert)),
  }),
};

/** One collection's value at another scale, or null where that would round an amount. */
export function rescaled(collection, value, from, to) {
  if (from === to) return value;
  let isExact = true;
  const converted = AMOUNTS[collection](value, (amount) => {
    const result = (amount * 10 ** to) / 10 ** from;
    isExact &&= Number.isSafeInteger(result);
    return result;
  });
  return isExact ? converted : null;
}

/** The book at another scale, or as it is where that would round an amount. */
export function atScale(book, scale) {
  if (scale === book.scale) return book;
  let isExact = true;
  const move = (collection, value) => {
    const moved = isExact && rescaled(collection, value, book.scale, scale);
    isExact = Boolean(moved);
    return moved;
  };

  const next = { scale };
  for (const collection of Object.keys(AMOUNTS)) {
    next[collection] = MONTHLY_COLLECTIONS.includes(collection)
      ? Object.fromEntries(
          Object.entries(book[collection]).map(([month, list]) => [month, move(collection, list)]),
        )
      : move(collection, book[collection]);
  }
  return isExact ? next : book;
}

export const atCurrencyScale = (book) => atScale(book, CURRENCIES[book.settings.currency].digits);

export const withCurrency = (book, currency) => atCurrencyScale(withSettings(book, { currency }));
