import { Buffer } from 'node:buffer';
import { countsOf } from '../../../src/domain/book/book';
import { countTo } from '../../../src/domain/lists';
import { aBook, aShift, aTrip } from '../../support/records';
import {
  aFullBook,
  entriesOf,
  freezeDate,
  keyOfPart,
  launchWith,
  restoreInto,
} from '../../support/storedBooks';

freezeDate();

const MEGABYTE = 1024 * 1024;

test('thirty years of 24 shifts of 20 trips a month, every day planned, survive a restart', async () => {
  const book = { ...aBook(), shifts: {}, trips: {}, dayPlans: [] };
  const dayText = (...parts) => new Date(Date.UTC(1997, ...parts)).toISOString().slice(0, 10);
  const places = { pickupPlace: '新宿駅西口', dropoffPlace: '羽田空港第2ターミナル' };
  for (const months of countTo(360)) {
    const shifts = countTo(24).map((day) => aShift(dayText(months, day + 1), 50_000 + months));
    const month = shifts[0].date.slice(0, 7);
    book.shifts[month] = shifts;
    book.trips[month] = shifts.flatMap((shift) =>
      countTo(20).map((fare) => aTrip(shift, '21:15', fare, places)),
    );
  }
  book.dayPlans = countTo(10_957).map((days) => ({
    date: dayText(0, days + 1),
    kind: 'off',
    rest: true,
  }));

  const app = await launchWith(book);
  expect(app.storage.calls.length).toBeLessThan(15);
  const loaded = await app.logbook.loadAll();
  expect(loaded.damaged).toEqual([]);
  expect(countsOf(loaded.book)).toMatchObject({ shifts: 8640, trips: 172_800, dayPlans: 10_957 });
  const textOf = ({ shifts, trips }, month) => JSON.stringify([shifts[month], trips[month]]);
  expect(
    Object.keys(book.shifts).filter((month) => textOf(loaded.book, month) !== textOf(book, month)),
  ).toEqual([]);
});

describe('the limit of 1 MB a part', () => {
  const refusal = { reason: 'partTooLarge', values: { part: 'shifts.2027-03' } };

  test('counts bytes, includes the limit itself, and changes nothing when it refuses', async () => {
    const app = await launchWith(aBook());
    const shift = aShift('2027-03-01', 1, { notes: '雨'.repeat(340_000) });
    await app.logbook.saveShift(shift);
    const entries = await entriesOf(app);
    const room = MEGABYTE - Buffer.byteLength(entries.get(keyOfPart(entries, 'shifts.2027-03')));

    const notes = shift.notes + 'a'.repeat(room);
    await app.logbook.saveShift({ ...shift, notes });
    const full = await entriesOf(app);
    await expect(app.logbook.saveShift({ ...shift, notes: `${notes}a` })).rejects.toMatchObject(
      refusal,
    );
    expect(await entriesOf(app)).toEqual(full);
    expect(app.shown.book.shifts['2027-03'][0].notes).toHaveLength(notes.length);
  });

  test('holds for a restore, which leaves nothing behind', async () => {
    const app = await launchWith(aFullBook());
    const before = await entriesOf(app);
    const book = aBook({ shifts: [aShift('2027-03-01', 1, { notes: 'a'.repeat(MEGABYTE) })] });
    await expect(restoreInto(app.logbook, book)).rejects.toMatchObject(refusal);
    expect(await entriesOf(app)).toEqual(before);
  });
});

test('slots that are no longer named are removed', async () => {
  const app = await launchWith(aFullBook());
  await app.logbook.switchCurrency('USD');
  await restoreInto(app.logbook, aBook());
  await restoreInto(app.logbook, aBook());
  expect([...(await entriesOf(app)).keys()].filter((key) => /\d{4}-/.test(key))).toEqual([]);
});

test('no key is saved over with a value short enough for iOS to lose it', async () => {
  const app = await launchWith(aBook());
  const { entries, save } = app.storage;
  entries.set('dayPlans.1', 'left by a kill'.padEnd(2000));
  const atRisk = [];
  app.storage.save = (key, text) => {
    if (entries.has(key) && text.length <= 1024) atRisk.push(key);
    return save(key, text);
  };
  await app.logbook.markDays({ '2027-03-21': 'work' });
  expect(keyOfPart(await entriesOf(app), 'dayPlans')).toBe('dayPlans.1');
  expect(atRisk).toEqual([]);
});
