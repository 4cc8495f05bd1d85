// Each edit takes a book and gives the next one.
import * as v from 'valibot';
import { monthOf } from '../dates';
import { groupInto, NONE, upsert } from '../lists';
import { markOn, withMarks } from '../plans';
import { Refusal } from '../Refusal';
import { getTripTotals } from '../runningShift';
import { COLLECTION_SHAPES, settingsShape } from '../shapes';
import { findById, getTripsByShiftId, latestOf, runningShiftOf, tripsOf } from './lookups';

function changeMonth(book, collection, month, change) {
  const { [month]: before = NONE, ...others } = book[collection];
  const after = change(before);
  return { ...book, [collection]: after.length ? { ...others, [month]: after } : others };
}

// Checked on the way in, so that nothing is stored that could not be read back.
function put(book, collection, records, dateOfRecord) {
  const checked = v.parse(COLLECTION_SHAPES[collection], records);
  return [...groupInto(checked, (record) => monthOf(dateOfRecord(record)))].reduce(
    (next, [month, incoming]) =>
      changeMonth(next, collection, month, (stored) => upsert(stored, incoming)),
    book,
  );
}

function drop(book, collection, records, date) {
  if (!records.length) return book;
  const ids = new Set(records.map((record) => record.id));
  return changeMonth(book, collection, monthOf(date), (stored) =>
    stored.filter((record) => !ids.has(record.id)),
  );
}

function dateOfTrip(book, trip) {
  const shift = findById(book.shifts, trip.shiftId);
  if (!shift) throw new Refusal('shiftGone');
  return shift.date;
}

export const withTrips = (book, trips) =>
  put(book, 'trips', trips, (trip) => dateOfTrip(book, trip));

/** Inserts `trip` at `index` in the entry order of its shift's trips. */
export function insertTrip(book, trip, index) {
  const laterTrips = getTripsByShiftId(book, trip.shiftId).slice(index);
  const truncatedBook = drop(book, 'trips', laterTrips, dateOfTrip(book, trip));
  return withTrips(truncatedBook, [trip, ...laterTrips]);
}

export const withoutTrip = (book, trip) => drop(book, 'trips', [trip], dateOfTrip(book, trip));

export function withoutShift(book, id) {
  const shift = findById(book.shifts, id);
  if (!shift) return book;
  return drop(drop(book, 'trips', tripsOf(book, shift), shift.date), 'shifts', [shift], shift.date);
}

/** A shift that moves to another month takes its trips along. */
export function withShift(book, shift) {
  const stored = findById(book.shifts, shift.id);
  const moves = stored && monthOf(stored.date) !== monthOf(shift.date);
  const next = put(
    moves ? withoutShift(book, shift.id) : book,
    'shifts',
    [shift],
    () => shift.date,
  );
  return moves ? withTrips(next, tripsOf(book, stored)) : next;
}

/** Whether saving this shift would newly put work on a day planned off. */
export function takesDayOff(book, { id, date }) {
  const stored = findById(book.shifts, id);
  const isNewThere = !stored || stored.running || stored.date !== date;
  return isNewThere && ['off', 'rest'].includes(markOn(book, date));
}

/** What the editor's Save does: the shift, the trips entered with it, and its day off to work. */
export function withLoggedShift(book, shift, newTrips) {
  const planned = takesDayOff(book, shift) ? withMarks(book, { [shift.date]: 'work' }) : book;
  return withTrips(withShift(planned, shift), newTrips);
}

export function withoutExpense(book, id) {
  const expense = findById(book.expenses, id);
  return expense ? drop(book, 'expenses', [expense], expense.date) : book;
}

export const withExpense = (book, expense) =>
  put(withoutExpense(book, expense.id), 'expenses', [expense], () => expense.date);

export const withSettings = (book, changes) => ({
  ...book,
  settings: v.parse(settingsShape, { ...book.settings, ...changes }),
});

/** A running shift with no trips holds nothing, so it gives way to one that is being put back. */
export function withoutIdleShift(book) {
  const running = runningShiftOf(book);
  return running && !tripsOf(book, running).length ? withoutShift(book, running.id) : book;
}

/** Only the newest shift may run. Older running shifts are ended with their trips' totals. */
export function endOlderRunningShifts(book) {
  const olderShifts = latestOf(book.shifts, (shift) => shift.running, Infinity).slice(1);
  const endedShifts = olderShifts.map(({ running: _running, ...shift }) => ({
    ...shift,
    ...getTripTotals(tripsOf(book, shift)),
  }));
  return endedShifts.reduce(withShift, book);
}
