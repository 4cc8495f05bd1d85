import { endOlderRunningShifts } from '../../domain/book/edits';
import { findById } from '../../domain/book/lookups';
import { describePart } from '../../domain/book/partNames';
import { reinstate } from '../../domain/book/reinstate';
import { readPart } from './parts';

/**
 * Reads the `damaged` entries again and merges the readable ones into `book`. Of those, `recovered`
 * were merged whole, and `partiallyRecovered` contain trips whose shift was not found.
 */
export async function recoverParts(storage, book, damaged, { language }) {
  const attempts = await Promise.all(
    damaged.map(async (entry) => ({
      entry,
      scale: entry.scale,
      phoneLanguage: language,
      collection: describePart(entry.part).collection,
      value: await readPart(storage, entry.part, entry.slot),
    })),
  );
  // A part can be damaged twice. Its later version goes in first, and so wins.
  const readable = attempts.filter(({ value }) => value).reverse();
  const others = readable.filter(({ collection }) => collection !== 'trips');
  const withShifts = reinstate(book, others);

  // A trip without a shift waits while any shifts are unread; otherwise its shift was deleted.
  const hasShift = (trip) => findById(withShifts.shifts, trip.shiftId);
  const shiftsAreMissing = attempts.some(
    ({ collection, value }) => collection === 'shifts' && !value,
  );
  const tripParts = readable
    .filter(
      ({ collection, value }) =>
        collection === 'trips' && (!shiftsAreMissing || value.every(hasShift)),
    )
    .map((attempt) => ({
      ...attempt,
      value: attempt.value.filter(hasShift),
      hasOrphans: !attempt.value.every(hasShift),
    }));
  const mergedParts = [...others, ...tripParts];

  return {
    book: endOlderRunningShifts(reinstate(withShifts, tripParts)),
    recovered: mergedParts.filter((part) => !part.hasOrphans).map(({ entry }) => entry),
    partiallyRecovered: mergedParts.filter((part) => part.hasOrphans).map(({ entry }) => entry),
  };
}
