import * as v from 'valibot';
import { bookFromLists, emptyBook } from '../../src/domain/book/book';
import { COLLECTION_SHAPES } from '../../src/domain/shapes';

let serial = 0;
const nextId = (kind) => `${kind}-${(serial += 1)}`;

export const aShift = (date, revenue, fields) => ({
  id: nextId('shift'),
  date,
  startTime: null,
  endTime: null,
  revenue,
  dispatchCount: 0,
  notes: '',
  details: [],
  createdAt: `${date}T03:00:00.000Z`,
  updatedAt: `${date}T03:00:00.000Z`,
  ...fields,
});

export const aTrip = (shift, pickupTime, fare, fields) => ({
  id: nextId('trip'),
  shiftId: shift.id,
  pickupTime,
  pickupPlace: '',
  dropoffPlace: '',
  fareSource: 'hail',
  fare,
  passengers: null,
  note: '',
  ...fields,
});

export const anExpense = (date, amount, fields) => ({
  id: nextId('expense'),
  date,
  category: 'fuel',
  amount,
  note: '',
  ...fields,
});

export const aSearch = (criteria, fields) => ({
  id: nextId('search'),
  name: '',
  criteria,
  auto: false,
  ...fields,
});

export const workdays = (...dates) => dates.map((date) => ({ date, kind: 'work' }));

/** A book in English and yen, past the safety notice, with periods from the 16th. */
export function aBook({ settings, ...lists } = {}) {
  const chosen = {
    language: 'en',
    currency: 'JPY',
    periodStartDay: 16,
    safetyAcknowledged: true,
    ...settings,
  };
  const blank = emptyBook(chosen);
  const given = { ...lists, settings: { ...blank.settings, ...chosen } };
  const collections = Object.entries(COLLECTION_SHAPES).map(([name, shape]) => [
    name,
    v.parse(shape, given[name] ?? []),
  ]);
  return bookFromLists({ scale: blank.scale, ...Object.fromEntries(collections) });
}
