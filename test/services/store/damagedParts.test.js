import { aBook, aShift, aTrip } from '../../support/records';
import {
  aFullBook,
  entriesFor,
  entriesOf,
  failingReads,
  freezeDate,
  keyOfPart,
  launch,
  listsOf,
  recordNamed,
  recordsOf,
  restart,
  restoreInto,
} from '../../support/storedBooks';
import { backUp, readBytes } from '../backup/backupFiles';

freezeDate();

const damagedParts = (app) => app.shown.damaged.map(({ part }) => part);
const idsOf = (records) => records.map(({ id }) => id);

/** A launch in which these parts could not be read, though their bytes are sound. */
async function launchLacking(parts, stored) {
  const entries = stored ?? (await entriesFor(aFullBook()));
  const app = await launch(entries, {
    faultAt: failingReads(...parts.map((part) => keyOfPart(entries, part))),
  });
  await app.logbook.loadAll();
  app.storage.faultAt = null;
  return app;
}

describe.each([
  ['is cut short', 'shifts', (text) => text.slice(0, -9)],
  ['is empty', 'shifts', () => ''],
  ['is no list', 'shifts', () => '{"a":1}'],
  ['has lost its records', 'expenses', () => '[]'],
  ['has text for an amount', 'shifts', (text) => text.replace('31000', '"31000"')],
  ['has a date in another month', 'shifts', (text) => text.replace('2025-01', '2025-02')],
  ['names a shift that is not there', 'trips', (text) => text.replace('"old"', '"olf"')],
  ['is over the 2 MB that Android reads', 'trips', (text) => text.padEnd(2_200_000)],
])('a month that %s', (_name, collection, garble) => {
  const part = `${collection}.2025-01`;
  const setAside = collection === 'shifts' ? [part, 'trips.2025-01'] : [part];
  let app, key, bytes;

  beforeEach(async () => {
    const entries = await entriesFor(aFullBook());
    key = keyOfPart(entries, part);
    bytes = garble(entries.get(key));
    app = await launch(entries.set(key, bytes));
  });

  test('is named and starts empty, and the rest is whole', async () => {
    const expected = aFullBook();
    for (const name of setAside) delete expected[name.split('.')[0]]['2025-01'];
    expect(await recordsOf(app)).toEqual(listsOf(expected));
    expect(damagedParts(app)).toEqual(setAside);
  });

  test('keeps its bytes through all that follows', async () => {
    async function keepLogging() {
      for (const day of [11, 12, 13]) {
        const shift = aShift(`2025-01-${day}`, 100);
        await app.logbook.saveShift(shift, [aTrip(shift, '10:00', 100)]);
        await app.logbook.saveExpense({ ...recordNamed('old-toll'), id: shift.id });
      }
    }
    await keepLogging();
    await app.logbook.switchCurrency('USD');
    await app.logbook.dismissDamage(setAside);
    for (let restores = 0; restores < 3; restores += 1) {
      app = await restart(app);
      await restoreInto(app.logbook, aFullBook());
      await keepLogging();
    }
    expect((await entriesOf(app)).get(key) === bytes).toBe(true);
  });

  test('is named in a backup, which restores', async () => {
    const { book } = await app.logbook.loadAll();
    const backup = await readBytes(await backUp(book, { missing: damagedParts(app) }));
    expect(backup).toMatchObject({ book, missing: setAside });
  });
});

test('a month that has vanished stays named across restarts, also once dismissed', async () => {
  const entries = await entriesFor(aFullBook());
  entries.delete(keyOfPart(entries, 'trips.2025-01'));
  const app = await launch(entries);
  expect(await app.logbook.retryDamaged()).toBe(false);
  expect((await restart(app)).shown.damaged).toMatchObject([
    { part: 'trips.2025-01', dismissed: false },
  ]);

  await app.logbook.dismissDamage(['trips.2025-01']);
  expect((await restart(app)).shown.damaged).toMatchObject([
    { part: 'trips.2025-01', dismissed: true },
  ]);
});

describe('trying again', () => {
  test('merges a month with what was logged since', async () => {
    const app = await launchLacking(['shifts.2025-01']);
    await app.logbook.saveShift(aShift('2025-01-20', 100, { id: 'since' }));
    expect(await app.logbook.retryDamaged()).toBe(true);

    const { book } = await (await restart(app)).logbook.loadAll();
    expect(idsOf(book.shifts['2025-01']).sort()).toEqual(['old', 'since']);
    expect(book.trips['2025-01']).toEqual([recordNamed('old-trip')]);
  });

  test('takes trips to where their shift has moved', async () => {
    const app = await launchLacking(['trips.2025-01']);
    await app.logbook.saveShift({ id: 'old', date: '2025-06-01' });
    await app.logbook.retryDamaged();
    expect(app.shown.book.trips['2025-06']).toEqual([recordNamed('old-trip')]);
  });

  test('leaves out the trips of a shift that was deleted since', async () => {
    const app = await launchLacking(['trips.2027-03']);
    await app.logbook.removeShift('night');
    expect(await app.logbook.retryDamaged()).toBe(true);
    expect(idsOf(app.shown.book.trips['2027-03'])).toEqual(['running-trip']);
  });

  test('keeps the stored value of a part with trips whose shift is not found', async () => {
    const entries = await entriesFor(aFullBook());
    const key = keyOfPart(entries, 'trips.2025-01');
    const corruptedValue = entries.get(key).replace('"old"', '"olf"');
    const app = await launch(entries.set(key, corruptedValue));
    await app.logbook.retryDamaged();
    await app.logbook.saveTrip(recordNamed('old-trip'));
    expect((await entriesOf(app)).get(key)).toBe(corruptedValue);
  });

  test('restores a pay rule together with its own commission rate', async () => {
    const settings = { commissionRate: 0, payRule: { fixed: 200_000 } };
    const app = await launchLacking(['settings'], await entriesFor(aBook({ settings })));
    await app.logbook.changeSettings({ commissionRate: 50 });
    await app.logbook.retryDamaged();
    expect(app.shown.book.settings).toMatchObject(settings);
  });

  test('keeps trips for as long as their shifts cannot be read', async () => {
    const entries = await entriesFor(aFullBook());
    const app = await launch(entries, {
      faultAt: failingReads(keyOfPart(entries, 'shifts.2027-03')),
    });
    expect(damagedParts(app)).toEqual(['shifts.2027-03', 'trips.2027-03']);
    expect(await app.logbook.retryDamaged()).toBe(false);
    app.storage.faultAt = null;
    expect(await app.logbook.retryDamaged()).toBe(true);
    expect(idsOf(app.shown.book.trips['2027-03'])).toEqual(['night-trip', 'running-trip']);
  });

  test('lets the latest plan for a day win, also when plans were damaged twice', async () => {
    const first = await launchLacking(['dayPlans']);
    await first.logbook.markDays({ '2027-03-21': 'off', '2027-03-22': 'off' });
    const second = await launchLacking(['dayPlans'], await entriesOf(first));
    await second.logbook.markDays({ '2027-03-22': 'work' });
    await second.logbook.retryDamaged();
    expect(second.shown.book.dayPlans).toEqual([
      { date: '2027-03-21', kind: 'off' },
      { date: '2027-03-22', kind: 'work' },
      { date: '2027-03-23', kind: 'off' },
    ]);
  });

  test('merges settings with what was chosen since, and keeps past terms', async () => {
    const app = await launchLacking(['settings']);
    const changeDate = '2027-03-01';
    await app.logbook.changeSettings({ language: 'de', goalPerPeriod: 1000, commissionRate: 40 });
    await app.logbook.changeTerms({ goalPerPeriod: 2000 }, 'fromNow', changeDate);
    await app.logbook.changeTerms({ commissionRate: 45 }, 'fromNow', changeDate);
    await app.logbook.retryDamaged();

    const { settings } = aFullBook();
    expect(app.shown.book.settings).toEqual({
      ...settings,
      language: 'de',
      goalPerPeriod: 2000,
      pastGoals: [...settings.pastGoals, { until: '2027-02-28', goalPerPeriod: 1000 }],
      pastPay: [...settings.pastPay, { until: '2027-02-28', commissionRate: 40, payRule: null }],
    });
  });

  test('brings the counts of automatic searches up to date', async () => {
    const app = await launchLacking(['shifts.2025-01']);
    await app.logbook.runAutoSearches();
    expect(app.shown.book.savedSearches[1].lastCount).toBe(2);
    await app.logbook.retryDamaged();
    expect(app.shown.book.savedSearches[1].lastCount).toBe(3);
  });
});

test('damaged settings keep the currency and the scale, and are no first launch', async () => {
  const entries = await entriesFor(
    aBook({ settings: { currency: 'USD' }, shifts: [aShift('2027-03-01', 1250)] }),
  );
  const app = await launch(entries.set(keyOfPart(entries, 'settings'), '{'));
  expect(damagedParts(app)).toEqual(['settings']);
  expect(await recordsOf(app)).toMatchObject({
    scale: 2,
    settings: { currency: 'USD', safetyAcknowledged: true },
    shifts: [{ revenue: 1250 }],
  });
});
