import JSZip from 'jszip';
import { countsOf, MONTHLY_COLLECTIONS } from '../../domain/book/book';
import { monthsOf } from '../../domain/book/lookups';
import { createPacer, stretchOf } from '../pacing';
import { DATA_FILE, MANIFEST_FILE, SCHEMA_VERSION } from './format';
import { drain, joinBytes } from './zipStreams';

// JSZip is handed bytes because it can split an emoji or a rare kanji in a long string.
const utf8 = (text) => new TextEncoder().encode(text);

/** Written a month at a time, so that the years never stand in memory as one string. */
async function dataBytes(book, rest) {
  const { scale, settings, dayPlans, savedSearches } = book;
  const small = JSON.stringify({ amountScale: scale, settings, dayPlans, savedSearches });
  const chunks = [utf8(small.slice(0, -1))];

  for (const [position, collection] of MONTHLY_COLLECTIONS.entries()) {
    const months = monthsOf(book[collection]);
    chunks.push(utf8(`,"${collection}":[`));
    for (const [index, month] of months.entries()) {
      chunks.push(utf8((index ? ',' : '') + JSON.stringify(book[collection][month]).slice(1, -1)));
      await rest((position + index / months.length) / MONTHLY_COLLECTIONS.length);
    }
    chunks.push(utf8(']'));
  }
  return joinBytes([...chunks, utf8('}')]);
}

/** The zip's bytes. `missing` names the damaged parts that the backup lacks. */
export async function writeBackup({ book, missing, createdAt }, onProgress) {
  const rest = createPacer(onProgress);
  const { expenses, ...counts } = countsOf(book);
  const manifest = {
    schemaVersion: SCHEMA_VERSION,
    createdAt,
    counts: expenses ? { ...counts, expenses } : counts,
    ...(missing.length > 0 && { missing }),
  };

  const stream = new JSZip()
    .file(MANIFEST_FILE, utf8(JSON.stringify(manifest)))
    .file(DATA_FILE, await dataBytes(book, stretchOf(rest, 0, 0.2)))
    .generateInternalStream({
      type: 'uint8array',
      streamFiles: true,
      compression: 'DEFLATE',
      // The default level takes twice as long for a slightly smaller file.
      compressionOptions: { level: 1 },
    });

  // JSZip counts the manifest as the first half of its work.
  const restWhilePacking = (fraction) => stretchOf(rest, 0.2, 1)(Math.max(0, fraction * 2 - 1));
  return joinBytes(await drain(stream, restWhilePacking));
}
