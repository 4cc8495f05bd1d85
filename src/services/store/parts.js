// A part is one stored value: a whole small collection ("settings") or a month ("trips.2027-03").
import * as v from 'valibot';
import { MAX_PART_BYTES } from '../../constants/limits';
import { MONTHLY_COLLECTIONS } from '../../domain/book/book';
import { Refusal } from '../../domain/Refusal';
import { COLLECTION_SHAPES } from '../../domain/shapes';
import { describePart, partName } from '../../domain/book/partNames';

export const slotKey = (part, slot) => `${part}.${slot}`;

/** Null for a part that is missing, unreadable, not JSON or not of its collection's shape. */
export async function readPart(storage, part, slot) {
  try {
    const json = JSON.parse(await storage.load(slotKey(part, slot)));
    return v.parse(COLLECTION_SHAPES[describePart(part).collection], json, { abortEarly: true });
  } catch {
    return null;
  }
}

// No UTF-16 unit takes more than three bytes, so an ordinary value need not be measured.
export const isTooLarge = (text) =>
  text.length * 3 > MAX_PART_BYTES && new TextEncoder().encode(text).length > MAX_PART_BYTES;

export function encodePart(part, value) {
  const text = JSON.stringify(value);
  if (isTooLarge(text)) throw new Refusal('partTooLarge', { part });
  return text;
}

export function withPart(book, part, value) {
  const { collection, month } = describePart(part);
  return { ...book, [collection]: month ? { ...book[collection], [month]: value } : value };
}

/** [part, value] for each part that differs. A month that has emptied has no value. */
export function changedParts(before, after) {
  return Object.keys(COLLECTION_SHAPES)
    .filter((collection) => before[collection] !== after[collection])
    .flatMap((collection) =>
      MONTHLY_COLLECTIONS.includes(collection)
        ? Object.keys({ ...before[collection], ...after[collection] })
            .filter((month) => before[collection]?.[month] !== after[collection][month])
            .map((month) => [partName(collection, month), after[collection][month]])
        : [[collection, after[collection]]],
    );
}
