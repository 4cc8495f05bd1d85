// The index names the slots in use. Saving it is the one point at which a change takes effect.
import * as v from 'valibot';
import { partShape } from '../../domain/book/partNames';
import { instantShape, scaleShape, settingsShape } from '../../domain/shapes';
import { slotKey } from './parts';

export const INDEX_KEY = 'index';
export const INDEX_COPY_KEY = 'index.copy';
const FORMAT_VERSION = 1;

const slotShape = v.pipe(v.number(), v.safeInteger());

// An edition is one whole book: the current one, or the one that a restore replaced.
const editionShape = v.object({
  scale: scaleShape,
  currency: settingsShape.entries.currency,
  live: v.record(partShape, slotShape),
  damaged: v.array(
    v.object({ part: partShape, slot: slotShape, scale: scaleShape, dismissed: v.boolean() }),
  ),
});

const indexShape = v.object({
  version: v.literal(FORMAT_VERSION),
  firstSlot: slotShape,
  current: editionShape,
  replaced: v.nullable(v.object({ edition: editionShape, at: instantShape, undone: v.boolean() })),
  kept: v.array(v.string()),
});

export const emptyEdition = ({ scale, settings }) => ({
  scale,
  currency: settings.currency,
  live: {},
  damaged: [],
});

export const emptyIndex = (book, firstSlot = 0) => ({
  version: FORMAT_VERSION,
  firstSlot,
  current: emptyEdition(book),
  replaced: null,
  kept: [],
});

/** Gives { index }, or { isNewer } for a later format, or neither for damaged text. */
export function parseIndex(text) {
  try {
    const json = JSON.parse(text);
    return json.version > FORMAT_VERSION ? { isNewer: true } : { index: v.parse(indexShape, json) };
  } catch {
    return {};
  }
}

export const liveKeys = ({ live }) =>
  Object.entries(live).map(([part, slot]) => slotKey(part, slot));
export const damagedKeys = ({ damaged }) => damaged.map(({ part, slot }) => slotKey(part, slot));

/** The lowest slot of a part that the index does not name. */
export function spareSlot(index, part) {
  const editions = [index.current, index.replaced?.edition].filter(Boolean);
  const kept = [...index.kept, ...editions.flatMap(damagedKeys)];
  const isNamed = (slot) =>
    editions.some(({ live }) => live[part] === slot) || kept.includes(slotKey(part, slot));

  let slot = index.firstSlot;
  while (isNamed(slot)) slot += 1;
  return slot;
}

export const withEdition = (index, changes) => ({
  ...index,
  current: { ...index.current, ...changes },
});

/** Takes a part out of use, and keeps its slot and scale so that it can be tried again. */
export function withPartDamaged(index, part) {
  const { scale, damaged } = index.current;
  const { [part]: slot, ...live } = index.current.live;
  return withEdition(index, {
    live,
    damaged: [...damaged, { part, slot, scale, dismissed: false }],
  });
}
