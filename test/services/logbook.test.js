import { aBook, aShift, aTrip } from '../support/records';
import {
  aFullBook,
  BACKED_UP_AT,
  freezeDate,
  launch,
  launchWith,
  listsOf,
  recordNamed,
  recordsOf,
  restart,
  restoreInto,
} from '../support/storedBooks';

freezeDate();

const whole = listsOf(aFullBook());
let app, logbook;
beforeEach(async () => {
  app = await launchWith(aFullBook());
  ({ logbook } = app);
});
const stored = async () => recordsOf(await restart(app));

describe('undo', () => {
  test.each([
    ['a shift with its trips', () => logbook.removeShift('night')],
    ['a running shift', () => logbook.removeShift('running')],
    ['a trip', () => logbook.removeTrip(recordNamed('night-trip'))],
    ['an expense', () => logbook.removeExpense(recordNamed('fuel'))],
    ['a search, in its place in the history', () => logbook.removeSearch(recordNamed('large'))],
    [
      'the plans and the rota from before a fill',
      () =>
        logbook.fillRota(
          { anchor: '2027-03-21', cycle: ['off'] },
          { start: '2027-03-21', end: '2027-03-31' },
        ),
    ],
  ])('brings back %s', async (_name, act) => {
    const undo = await act();
    expect(await stored()).not.toEqual(whole);
    await undo();
    expect(await stored()).toEqual(whole);
  });

  test('a second time does not overwrite what was edited since', async () => {
    const undo = await logbook.removeShift('night');
    await undo();
    await logbook.saveShift({ id: 'night', revenue: 1 });
    await logbook.saveTrip({ ...recordNamed('night-trip'), fare: 2 });
    const edited = await stored();
    await undo();
    expect(await stored()).toEqual(edited);
  });
});

test('deleting a shift twice is no error', async () => {
  await Promise.all([logbook.removeShift('night'), logbook.removeShift('night')]);
  expect((await stored()).trips.map(({ id }) => id)).toEqual(['old-trip', 'running-trip']);
});

test('a shift that moves to another month takes its trips', async () => {
  await logbook.saveShift({ id: 'night', date: '2027-04-01' });
  const { book } = await (await restart(app)).logbook.loadAll();
  expect(book.trips['2027-04']).toEqual([recordNamed('night-trip')]);
  expect(book.trips['2027-03']).toEqual([recordNamed('running-trip')]);
});

test('two taps on Start shift start one', async () => {
  await logbook.removeShift('running');
  await Promise.all([logbook.startShift(), logbook.startShift()]);
  expect((await stored()).shifts.filter(({ running }) => running)).toMatchObject([
    { date: '2027-03-20', startTime: '12:00' },
  ]);
});

test('what could not be read back is never stored', async () => {
  await expect(logbook.saveShift(aShift('2027-03-01', 12.5))).rejects.toThrow();
  await expect(logbook.changeSettings({ periodStartDay: 31 })).rejects.toThrow();
  await expect(logbook.saveTrip(aTrip({ id: 'gone' }, '10:00', 1))).rejects.toThrow('shiftGone');
  expect(await stored()).toEqual(whole);
});

describe('a restore', () => {
  const backup = aBook({
    settings: { safetyAcknowledged: false },
    shifts: [aShift('2027-03-01', 1)],
  });

  test('replaces everything but the safety notice, and is undone and redone across restarts', async () => {
    await restoreInto(logbook, backup);
    const restored = listsOf({
      ...backup,
      settings: { ...backup.settings, safetyAcknowledged: true, lastBackupAt: BACKED_UP_AT },
    });
    expect(await stored()).toEqual(restored);

    for (const [expected, undone] of [
      [whole, true],
      [restored, false],
    ]) {
      app = await restart(app);
      await app.logbook.undoRestore();
      expect(await stored()).toEqual(expected);
      expect(app.shown.lastRestore.undone).toBe(undone);
    }
  });

  test('on a new phone skips no safety notice, and offers no undo', async () => {
    app = await launch();
    await restoreInto(app.logbook, aFullBook());
    expect(app.shown).toMatchObject({
      book: { settings: { safetyAcknowledged: false } },
      lastRestore: null,
    });
  });

  test('made before the safety notice does not bring the notice back when undone', async () => {
    app = await launch();
    await app.logbook.changeSettings({ language: 'ja' });
    await restoreInto(app.logbook, backup);
    await app.logbook.changeSettings({ safetyAcknowledged: true });
    await app.logbook.undoRestore();
    expect((await stored()).settings).toMatchObject({ language: 'ja', safetyAcknowledged: true });
  });
});

test('two switches flipped before the first is stored both take effect', async () => {
  app = await launchWith(aBook());
  await Promise.all(['expenses', 'tips'].map(app.logbook.toggleTracked));
  expect((await stored()).settings.tracked).toEqual(['expenses', 'tips']);
});
