import { NO_CRITERIA, searchBook } from '../../../src/domain/search/matching';
import { aShift, aTrip } from '../../support/records';
import {
  aFullBook,
  freezeDate,
  launchWith,
  listsOf,
  recordNamed,
  recordsOf,
  restart,
  restoreInto,
} from '../../support/storedBooks';
import { backUp, readBytes } from '../backup/backupFiles';

freezeDate();

let app;
beforeEach(async () => {
  app = await launchWith(aFullBook());
});

test('a launch reads the recent shifts and the running trips, and leaves the rest', () => {
  expect(new Set(app.shown.pendingMonths)).toEqual(new Set(['2025-01', '2026-08']));
  expect(app.shown.book.trips['2027-03']).toContainEqual(recordNamed('running-trip'));
});

test('a month that a screen asks for is read out of turn', async () => {
  await app.logbook.loadMonths({ start: '2025-01', end: '2025-01' });
  expect(app.shown.book.trips['2025-01']).toEqual([recordNamed('old-trip')]);
  expect(app.shown.pendingMonths).toEqual(['2026-08']);
});

test('a save into an unread month joins what that month holds', async () => {
  const shift = aShift('2025-01-20', 100);
  const trip = aTrip(shift, '10:00', 100);
  await app.logbook.saveShift(shift, [trip]);

  const { book } = await (await restart(app)).logbook.loadAll();
  expect(book.shifts['2025-01'].map(({ id }) => id)).toEqual(['old', shift.id]);
  expect(book.trips['2025-01']).toEqual([recordNamed('old-trip'), trip]);
});

test('a save does not wait for the rest to be read', async () => {
  const loading = app.logbook.loadAll();
  await app.logbook.saveShift(aShift('2027-03-19', 100));
  expect(app.shown.pendingMonths).toContain('2025-01');
  expect(listsOf((await loading).book).shifts).toHaveLength(11);
});

test('a search, an export and a backup begun during the loading each get the whole book', async () => {
  const { loadAll, saveShift } = app.logbook;
  const [searched, exported, , backedUp] = await Promise.all([
    loadAll(),
    loadAll(),
    saveShift(aShift('2025-01-20', 70_000)),
    loadAll(),
  ]);

  const found = searchBook(searched.book, { ...NO_CRITERIA, amountMin: 30_000 });
  expect(found.shifts.map(({ shift }) => shift.revenue)).toEqual([40_000, 70_000, 31_000]);
  const stored = await recordsOf(await restart(app));
  expect(stored.shifts).toHaveLength(11);
  expect(listsOf(exported.book)).toEqual(stored);
  expect(listsOf((await readBytes(await backUp(backedUp.book))).book)).toEqual(stored);
  expect(app.shown.pendingMonths).toEqual([]);
});

test('the screens hear that all is read, also when the last month is read for a save that fails', async () => {
  await app.logbook.loadMonths({ start: '2026-08', end: '2026-08' });
  app.storage.faultAt = ({ method }) => method === 'save' && 'failBefore';
  await expect(app.logbook.saveShift(aShift('2025-01-20', 1))).rejects.toThrow('Could not save');
  await app.logbook.loadAll();
  expect(app.shown.pendingMonths).toEqual([]);
});

test('a currency switch scales every month, also if a restore is undone as it begins', async () => {
  await restoreInto(app.logbook, aFullBook());
  await Promise.all([app.logbook.switchCurrency('USD'), app.logbook.undoRestore()]);
  const { book } = await (await restart(app)).logbook.loadAll();
  expect(book).toMatchObject({ scale: 2, shifts: { '2025-01': [{ revenue: 3_100_000 }] } });
});
