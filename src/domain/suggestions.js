import { monthsOf } from './book/lookups';
import { cacheByIdentity } from './caches';
import { fold, foldStored } from './search/fold';

const SHOWN = 6;
// Each month back, a use counts for this much of one in the month after.
const FADE = 0.7;

function usesOf(texts) {
  const uses = new Map();
  texts.filter(Boolean).forEach((text, index, all) => {
    // The small extra puts the later of two equally used texts first.
    uses.set(text, (uses.get(text) ?? 0) + 1 + index / all.length / 10);
  });
  return uses;
}

export const placeUses = cacheByIdentity((trips) =>
  usesOf(trips.flatMap((trip) => [trip.pickupPlace, trip.dropoffPlace])),
);
const detailKeyUses = cacheByIdentity((shifts) =>
  usesOf(shifts.flatMap((shift) => shift.details.map((detail) => detail.key))),
);

/** Most used and most recent first. `pages` are lists of records, oldest first. */
function ranked(pages, usesIn) {
  const scores = new Map();
  pages.forEach((page, index) => {
    const weight = FADE ** (pages.length - index);
    usesIn(page).forEach((uses, text) => scores.set(text, (scores.get(text) ?? 0) + uses * weight));
  });
  return [...scores].sort(([, a], [, b]) => b - a).map(([text]) => text);
}

const pagesOf = (monthly) => monthsOf(monthly).map((month) => monthly[month]);

export const knownPlaces = (trips, unsavedTrips) =>
  ranked([...pagesOf(trips), unsavedTrips], placeUses);

/** Only the latest months, which is all that the first few places depend on. */
export const recentPlaces = (trips) => ranked(pagesOf(trips).slice(-3), placeUses);

export const knownDetailKeys = (shifts) => ranked(pagesOf(shifts), detailKeyUses);

/** The first few candidates that contain what has been typed. */
export function narrowTo(candidates, typed) {
  const wanted = fold(typed).trim();
  return [...new Set(candidates)]
    .filter((text) => text && text !== typed && foldStored(text).includes(wanted))
    .slice(0, SHOWN);
}
