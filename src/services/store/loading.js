// `held` is what the store has in memory: { index, book, pending }, the last being unread parts.
import { emptyBook } from '../../domain/book/book';
import { withSettings } from '../../domain/book/edits';
import { runningShiftOf } from '../../domain/book/lookups';
import { describePart, partName } from '../../domain/book/partNames';
import { monthOf } from '../../domain/dates';
import { readPart, withPart } from './parts';
import { withPartDamaged } from './storeIndex';

// Home needs the shifts of the forecast's 26 weeks, which touch seven months.
const MONTHS_AT_START = 7;

export const monthOfPart = (part) => describePart(part).month;

/** Damage can leave well-formed records that no screen would find and no restore would accept. */
function isInPlace(book, part, records) {
  const { collection, month } = describePart(part);
  if (!month) return true;
  if (!records.length) return false;
  if (collection !== 'trips') return records.every(({ date }) => monthOf(date) === month);
  const shiftIds = new Set(book.shifts[month]?.map(({ id }) => id));
  return records.every(({ shiftId }) => shiftIds.has(shiftId));
}

/** Reads the pending parts that pass `wanted`. One that cannot be read is set aside as damaged. */
export async function loadParts(storage, held, wanted) {
  // Sorted, so that a month's shifts come before its trips.
  const parts = held.pending.filter(wanted).sort();
  if (!parts.length) return held;
  const values = await Promise.all(
    parts.map((part) => readPart(storage, part, held.index.current.live[part])),
  );

  let { index, book } = held;
  parts.forEach((part, position) => {
    if (!(part in index.current.live)) return;
    if (values[position] && isInPlace(book, part, values[position])) {
      book = withPart(book, part, values[position]);
      return;
    }
    index = withPartDamaged(index, part);

    // Trips cannot be shown or backed up without their shifts, so they wait with them.
    const { collection, month } = describePart(part);
    if (collection === 'shifts' && partName('trips', month) in index.current.live) {
      index = withPartDamaged(index, partName('trips', month));
    }
  });

  const pending = held.pending.filter((part) => !wanted(part) && part in index.current.live);
  return { index, book, pending };
}

/** Reads just what Home needs, so that start-up takes as long with ten years as with one. */
export async function loadForHome(storage, index, { language, today }) {
  const { scale, currency, live } = index.current;
  const pending = Object.keys(live).sort();
  const shiftParts = pending.filter((part) => describePart(part).collection === 'shifts');
  const past = shiftParts.filter((part) => monthOfPart(part) <= monthOf(today));
  const recent = shiftParts.slice(Math.max(0, past.length - MONTHS_AT_START));

  // These settings stand in if the stored ones are damaged; that is no first launch.
  const standIn = withSettings(emptyBook({ language, currency }), {
    safetyAcknowledged: pending.length + index.current.damaged.length > 0,
  });
  const held = await loadParts(
    storage,
    { index, book: { ...standIn, scale }, pending },
    (part) => !monthOfPart(part) || recent.includes(part),
  );

  // A restore at first launch replaces a book from before the notice, which undoing must not repeat.
  const book = index.replaced?.undone
    ? withSettings(held.book, { safetyAcknowledged: true })
    : held.book;
  const running = runningShiftOf(book);
  return loadParts(
    storage,
    { ...held, book },
    (part) => running && monthOfPart(part) === monthOf(running.date),
  );
}
