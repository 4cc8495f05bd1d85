import { Buffer } from 'node:buffer';
import { deflateRawSync } from 'node:zlib';
import fc from 'fast-check';
import { Refusal } from '../../../src/domain/Refusal';
import { readBackup } from '../../../src/services/backup/readBackup';
import { aFullBook, freezeDate } from '../../support/storedBooks';
import { backUp, inFolder, plainFiles, plainZip, readBytes, zipOf } from './backupFiles';

freezeDate();

const MEGABYTE = 1024 * 1024;
const withData = (content) => zipOf({ ...plainFiles(), 'data.json': content });
const uncompressed = () => zipOf(plainFiles(), { compression: 'STORE' });

async function withOneDigitChanged() {
  const bytes = await uncompressed();
  bytes[Buffer.from(bytes).indexOf('41000')] ^= 1;
  return bytes;
}

test.each([
  ['is empty', () => new Uint8Array(), 'notZip'],
  ['is a PDF', () => Uint8Array.from(Buffer.from('%PDF-1.7')), 'notZip'],
  ['is cut short', async () => (await plainZip()).slice(0, -60), 'notZip'],
  ['has one digit changed', withOneDigitChanged, 'damagedZip'],
  ['is some other zip', () => zipOf({ 'photo.txt': 'hello' }), 'fileMissing'],
  ['holds two backups', () => zipOf({ ...inFolder('a/'), ...inFolder('b/') }), 'severalBackups'],
  [
    'holds two zipped backups',
    async () => zipOf({ 'a.zip': await plainZip(), 'b.zip': await plainZip() }),
    'severalBackups',
  ],
  ['has half of its JSON', () => withData('{"shifts":['), 'notJson'],
  ['is not in UTF-8', () => withData(Buffer.from('{"notes":"café"}', 'latin1')), 'notJson'],
  ['has null for its data', () => withData('null'), 'badValue'],
])('a file that %s is refused', async (_name, bytes, reason) => {
  await expect(readBytes(await bytes())).rejects.toMatchObject({ reason });
});

test.each([
  [
    'newerBackup',
    {},
    (data, manifest) => Object.assign(manifest, { schemaVersion: 2, counts: null }),
  ],
  ['orphanTrip', {}, (data) => (data.trips[0].shiftId = 'gone')],
  ['duplicate', { field: 'shifts', value: 'a' }, (data) => (data.shifts[1].id = 'a')],
  [
    'duplicate',
    { field: 'dayPlans' },
    (data) => data.dayPlans.push({ date: '2024-04-02', kind: 'off' }),
  ],
  ['wrongCount', { field: 'shifts', listed: 2, found: 1 }, (data) => data.shifts.pop()],
  ['badValue', { field: 'schemaVersion' }, (data, manifest) => (manifest.schemaVersion = 0)],
  ['badValue', { field: 'missing.0' }, (data, manifest) => (manifest.missing = ['trips.2024-99'])],
])('%s is given as the cause, with %j', async (reason, values, edit) => {
  await expect(readBytes(await plainZip(edit))).rejects.toMatchObject({ reason, values });
});

test.each([
  ['shifts.1.date', '2024-02-30'],
  ['shifts.1.date', '2023-02-29'],
  ['shifts.1.date', '2024/03/02'],
  ['shifts.0.startTime', '24:00'],
  ['shifts.0.createdAt', '2024-02-30T00:00:00Z'],
  ['shifts.0.revenue', '41000'],
  ['shifts.0.revenue', -5],
  ['shifts.0.revenue', undefined],
  ['shifts.0.id', ''],
  ['trips.0.fare', 12.5],
  ['trips.0.fareSource', 'radio'],
  ['trips.0', null],
  ['trips', undefined],
  ['dayPlans.0.date', '2024-04-31'],
  ['savedSearches.0.criteria.weekdays.0', 7],
  ['settings.periodStartDay', 29],
  ['settings.commissionRate', 101],
  ['settings.currency', 'XXX'],
  ['amountScale', 1],
])('%s cannot be %j', async (field, value) => {
  const keys = field.split('.');
  const zip = await plainZip((data) => {
    keys.slice(0, -1).reduce((parent, key) => parent[key], data)[keys.at(-1)] = value;
  });
  await expect(readBytes(zip)).rejects.toMatchObject({ reason: 'badValue', values: { field } });
});

describe.each([
  ['our own backup', () => backUp(aFullBook())],
  ['an uncompressed backup', uncompressed],
])('%s', (_name, zip) => {
  const flipped = (bytes, at, bit) =>
    bytes.map((byte, index) => (index === at ? byte ^ (1 << bit) : byte));

  test.each([
    ['a flipped bit', flipped, 500],
    ['a cut', (bytes, at) => bytes.slice(0, at), 100],
  ])('never restores different data after %s', async (_damage, damage, numRuns) => {
    const bytes = await zip();
    const intact = await readBytes(bytes);
    await fc.assert(
      fc.asyncProperty(fc.noBias(fc.nat(bytes.length - 1)), fc.nat(7), async (at, bit) => {
        const outcome = await readBytes(damage(bytes, at, bit)).catch((error) => error);
        if (!(outcome instanceof Refusal)) expect(outcome).toEqual(intact);
      }),
      { seed: 4, numRuns },
    );
  });
});

test('a file over 64 MB is refused unread, and one of 64 MB is read', async () => {
  const read = jest.fn(() => plainZip());
  await expect(readBackup({ size: 64 * MEGABYTE + 1, readBytes: read }, jest.fn())).rejects.toThrow(
    'fileTooLarge',
  );
  expect(read).not.toHaveBeenCalled();
  await expect(
    readBackup({ size: 64 * MEGABYTE, readBytes: read }, jest.fn()),
  ).resolves.toHaveProperty('book');
});

test('unpacking stops at 128 MB, whatever size the zip declares', async () => {
  // Packed by zlib, stored as it is, then marked as deflated: so the declared size is far too small.
  const packed = deflateRawSync(Buffer.alloc(256 * MEGABYTE, ' '), { level: 1 });
  const zip = Buffer.from(await zipOf({ 'data.json': packed }, { compression: 'STORE' }));
  zip[8] = zip[zip.lastIndexOf('PK\x01\x02') + 10] = 8;

  let furthest = 0;
  const reading = readBytes(Uint8Array.from(zip), (fraction) => (furthest = fraction));
  await expect(reading).rejects.toThrow('unpacksTooLarge');
  // Unpacking is the first half of the progress, and half of the file is within the limit.
  expect(furthest).toBeLessThan(0.3);
});
