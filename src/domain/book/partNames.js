import * as v from 'valibot';
import { isRealDate, touchesMonth } from '../dates';
import { COLLECTION_SHAPES } from '../shapes';
import { MONTHLY_COLLECTIONS } from './book';

// The book is stored, and can be damaged, a part at a time: "settings", or "trips.2027-03".
export const partName = (collection, month) => `${collection}.${month}`;

export function describePart(part) {
  const [collection, month] = part.split('.');
  return { collection, month };
}

function isPartName(part) {
  const { collection, month } = describePart(part);
  return MONTHLY_COLLECTIONS.includes(collection)
    ? isRealDate(`${month}-01`)
    : Object.keys(COLLECTION_SHAPES).includes(part);
}

export const partShape = v.pipe(v.string(), v.check(isPartName));

/** The damaged months that an export of this range would lack. */
export function damagedPartsIn(damaged, range) {
  return damaged
    .map(({ part }) => part)
    .filter((part) => touchesMonth(range, describePart(part).month));
}
