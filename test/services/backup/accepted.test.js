import { listsOf } from '../../support/storedBooks';
import { inFolder, plainFiles, plainFilesAs, plainZip, readBytes, zipOf } from './backupFiles';

const asNotepadSaves = (json) =>
  `\uFEFF${JSON.stringify(json, null, 2).replaceAll('\n', '\r\n')}\r\n`;

test.each([
  ['with only the required fields', () => plainZip()],
  [
    'with null in its optional fields',
    () =>
      plainZip((data, manifest) => {
        Object.assign(data, { amountScale: null, expenses: null });
        Object.assign(data.shifts[1], { startTime: null, endTime: null, tips: null });
        Object.assign(data.savedSearches[0], { lastRunAt: null, lastCount: null });
        data.trips[0].passengers = null;
        manifest.missing = null;
      }),
  ],
  [
    'with fields that this version does not know',
    () => plainZip((data) => (data.shifts[0].weather = 'rain')),
  ],
  [
    'zipped again on macOS',
    () =>
      zipOf({
        ...inFolder('バックアップ/'),
        'バックアップ/.DS_Store': '',
        '__MACOSX/バックアップ/._data.json': '\0\x05',
      }),
  ],
  ['zipped again on Windows', () => zipOf(inFolder('backup\\'))],
  [
    'with its names in capitals',
    () => zipOf(plainFilesAs((name, json) => [name.toUpperCase(), json])),
  ],
  ['saved in Notepad', () => zipOf(plainFilesAs((name, json) => [name, asNotepadSaves(json)]))],
  [
    'stored without compression, with a comment',
    () => zipOf(plainFiles(), { compression: 'STORE', comment: 'April' }),
  ],
  [
    'inside another zip',
    async () => zipOf({ 'backup.zip': await plainZip(), '__MACOSX/._backup.zip': '\0' }),
  ],
])('a backup %s restores', async (_name, zip) => {
  const { book, createdAt, missing } = await readBytes(await zip());
  expect({ createdAt, missing }).toEqual({ createdAt: '2024-04-01T09:00:00.000Z', missing: [] });
  expect(listsOf(book)).toMatchObject({ ...plainFiles()['data.json'], scale: 0, expenses: [] });
  expect(book.shifts['2024-03']).toMatchObject([{ startTime: null, endTime: null }]);
});

test("a backup that records no scale has its currency's", async () => {
  const { book } = await readBytes(await plainZip((data) => (data.settings.currency = 'USD')));
  expect(listsOf(book)).toMatchObject({ scale: 2, trips: [{ fare: 3200 }] });
});

test.each([
  [{ goalPerPeriod: undefined, commissionRate: undefined }, null],
  [{ goalPerPeriod: 0, commissionRate: 0 }, 0],
])('the terms %j are no goal and a rate of %s', async (terms, commissionRate) => {
  const { book } = await readBytes(await plainZip((data) => Object.assign(data.settings, terms)));
  expect(book.settings).toMatchObject({ goalPerPeriod: null, commissionRate });
});

test("the editors' limits on dates ahead and on text do not apply", async () => {
  const beyond = { date: '2090-01-01', notes: 'a'.repeat(5000) };
  const { book } = await readBytes(await plainZip((data) => Object.assign(data.shifts[1], beyond)));
  expect(book.shifts['2090-01']).toMatchObject([beyond]);
});
