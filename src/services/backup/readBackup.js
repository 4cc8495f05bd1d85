import * as v from 'valibot';
import { CURRENCIES } from '../../constants/currencies';
import { MAX_BACKUP_BYTES } from '../../constants/limits';
import { bookFromLists } from '../../domain/book/book';
import { partShape } from '../../domain/book/partNames';
import { atCurrencyScale } from '../../domain/book/scale';
import { Refusal } from '../../domain/Refusal';
import { COLLECTION_SHAPES, instantShape, scaleShape } from '../../domain/shapes';
import { createPacer, stretchOf } from '../pacing';
import { SCHEMA_VERSION } from './format';
import { unpack } from './unpack';

const LISTS = ['shifts', 'trips', 'dayPlans', 'savedSearches'];
const RECORDS_A_STEP = 1000;

const manifestShape = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  createdAt: instantShape,
  counts: v.object({ ...v.entriesFromList(LISTS, v.number()), expenses: v.nullish(v.number()) }),
  missing: v.nullish(v.array(partShape), () => []),
});

// The lists' records are checked afterwards, in steps.
const dataShape = v.object({
  amountScale: v.nullish(scaleShape),
  settings: COLLECTION_SHAPES.settings,
  ...v.entriesFromList(LISTS, v.custom(Array.isArray)),
  expenses: v.nullish(v.custom(Array.isArray), () => []),
});

async function jsonOf({ name, chunks }, rest) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    const pieces = [];
    for (const [index, chunk] of chunks.entries()) {
      pieces.push(decoder.decode(chunk, { stream: true }));
      await rest(index / chunks.length);
    }
    return JSON.parse(pieces.join('') + decoder.decode());
  } catch {
    throw new Refusal('notJson', { file: name });
  }
}

/** `locate` turns the path of a wrong value into its place in the file. */
function checked(shape, input, locate = (keys) => keys) {
  const { success, output, issues } = v.safeParse(shape, input, { abortEarly: true });
  if (success) return output;
  const [{ path = [], received }] = issues;
  throw new Refusal('badValue', {
    field: locate(path.map(({ key }) => key)).join('.') || 'JSON',
    value: received.slice(0, 40),
  });
}

async function checkedList(name, records, rest) {
  const output = [];
  for (let start = 0; start < records.length; start += RECORDS_A_STEP) {
    const step = records.slice(start, start + RECORDS_A_STEP);
    const locate = ([index, ...keys]) => [name, start + index, ...keys];
    output.push(...checked(COLLECTION_SHAPES[name], step, locate));
    await rest(start / records.length);
  }

  const keys = new Set();
  for (const { id, date } of output) {
    if (keys.has(id ?? date)) throw new Refusal('duplicate', { field: name, value: id ?? date });
    keys.add(id ?? date);
  }
  return output;
}

/** Gives { book, createdAt, missing } from a picked file, or throws a Refusal naming the cause. */
export async function readBackup(file, onProgress) {
  if (file.size > MAX_BACKUP_BYTES) throw new Refusal('fileTooLarge');
  const rest = createPacer(onProgress);
  const files = await unpack(await file.readBytes(), stretchOf(rest, 0, 0.5));

  const manifestJson = await jsonOf(files.manifest, () => null);
  if (manifestJson?.schemaVersion > SCHEMA_VERSION) throw new Refusal('newerBackup');
  const { createdAt, counts, missing } = checked(manifestShape, manifestJson);

  const data = checked(dataShape, await jsonOf(files.data, stretchOf(rest, 0.5, 0.7)));
  const { amountScale, settings, ...unchecked } = data;
  const total = Object.values(unchecked).reduce((sum, records) => sum + records.length, 0);

  const lists = {};
  let done = 0;
  for (const [name, records] of Object.entries(unchecked)) {
    const restInList = stretchOf(
      stretchOf(rest, 0.8, 1),
      done / total,
      (done + records.length) / total,
    );
    lists[name] = await checkedList(name, records, restInList);
    done += records.length;
  }

  const shiftIds = new Set(lists.shifts.map((shift) => shift.id));
  if (!lists.trips.every((trip) => shiftIds.has(trip.shiftId))) throw new Refusal('orphanTrip');
  for (const [name, records] of Object.entries(lists)) {
    const listed = counts[name] ?? records.length;
    if (listed !== records.length) {
      throw new Refusal('wrongCount', { field: name, listed, found: records.length });
    }
  }

  const scale = amountScale ?? CURRENCIES[settings.currency].digits;
  return {
    book: atCurrencyScale(bookFromLists({ scale, settings, ...lists })),
    createdAt,
    missing,
  };
}
