import { aBook, anExpense, aShift, aTrip } from '../../support/records';
import {
  aFullBook,
  entriesFor,
  entriesOf,
  failingReads,
  freezeDate,
  idle,
  keyOfPart,
  launch,
  listsOf,
  recordNamed,
  restart,
  restoreInto,
} from '../../support/storedBooks';

jest.mock('uuid', () => ({ v4: () => 'new-id' }));
freezeDate();

const onDayOff = aShift('2027-03-23', 52000);
const fare = aTrip(onDayOff, '10:00', 6100);
const toll = anExpense('2025-01-11', 800);
const otherBook = aBook({ shifts: [onDayOff, aShift('2025-01-02', 1)], trips: [fare] });
const rota = { anchor: '2027-03-20', cycle: ['work', 'rest'] };
const period = { start: '2027-03-16', end: '2027-04-15' };

const removeShift = (logbook) => logbook.removeShift('night');
const removeTrip = (logbook) => logbook.removeTrip(recordNamed('night-trip'));
const removeExpense = (logbook) => logbook.removeExpense(recordNamed('fuel'));
const removeSearch = (logbook) => logbook.removeSearch(recordNamed('large'));
const fillRota = (logbook) => logbook.fillRota(rota, period);
const toDollars = (logbook) => logbook.switchCurrency('USD');
const restore = (logbook) => restoreInto(logbook, otherBook);
const undoRestore = (logbook) => logbook.undoRestore();
const undo = (_logbook, prepared) => prepared();

async function withPartsSetAside(entries) {
  const parts = ['settings', 'shifts.2025-01', 'trips.2027-03'];
  const faultAt = failingReads(...parts.map((part) => keyOfPart(entries, part)));
  const app = await launch(entries, { faultAt });
  await app.logbook.switchCurrency('USD');
  await app.logbook.saveShift(aShift('2025-01-20', 1250));
  return entriesOf(app);
}

const garbling =
  (...keys) =>
  (entries) =>
    new Map([...entries, ...keys.map((key) => [key, '{"vers'])]);

// `stored` alters what the phone holds, `prepare` runs without faults, and `act` meets them.
const ACTIONS = {
  'the first save of all': {
    stored: () => [],
    act: (logbook) => logbook.saveShift(onDayOff, [fare]),
  },
  'saving a shift with a trip on a day off': {
    act: (logbook) => logbook.saveShift(onDayOff, [fare]),
  },
  'saving a shift that raises a badge': {
    prepare: (logbook) => logbook.loadAll(),
    act: (logbook) => logbook.saveShift(onDayOff),
  },
  'moving a shift to an unread month': {
    act: (logbook) => logbook.saveShift({ id: 'night', date: '2025-01-31' }),
  },
  'moving the last shift out of a month': {
    act: (logbook) => logbook.saveShift({ id: 'quiet-2027-02', date: '2027-04-01' }),
  },
  'deleting a shift': { act: removeShift },
  'putting a shift back': { prepare: removeShift, act: undo },
  'adding a fare': { act: (logbook) => logbook.saveTrip({ ...fare, shiftId: 'running' }) },
  'deleting a trip': { act: removeTrip },
  'putting a trip back': { prepare: removeTrip, act: undo },
  'starting a shift': {
    prepare: (logbook) => logbook.removeShift('running'),
    act: (logbook) => logbook.startShift(),
  },
  'ending a shift': { act: (logbook) => logbook.saveShift({ id: 'running', revenue: 2400 }) },
  'saving an expense': { act: (logbook) => logbook.saveExpense(toll) },
  'moving an expense': { act: (logbook) => logbook.saveExpense({ ...toll, id: 'fuel' }) },
  'deleting an expense': { act: removeExpense },
  'putting an expense back': { prepare: removeExpense, act: undo },
  'marking days': {
    act: (logbook) => logbook.markDays({ '2027-03-21': null, '2027-04-01': 'off' }),
  },
  'painting a day': { act: (logbook) => logbook.paintDay('2027-03-25', 'rest') },
  'filling a rota': { act: fillRota },
  'undoing a rota': { prepare: fillRota, act: undo },
  'changing pay terms': {
    act: (logbook) => logbook.changeTerms({ commissionRate: 60 }, 'fromNow', '2027-03-20'),
  },
  'saving a search': { act: (logbook) => logbook.saveSearch({ criteria: {}, auto: true }) },
  'deleting a search': { act: removeSearch },
  'putting a search back': { prepare: removeSearch, act: undo },
  'recording a backup': { act: (logbook) => logbook.recordBackup() },
  'switching to dollars': { act: toDollars },
  'switching back to yen': { prepare: toDollars, act: (logbook) => logbook.switchCurrency('JPY') },
  restoring: { act: restore },
  'restoring a second time': {
    prepare: restore,
    act: (logbook) => restoreInto(logbook, aFullBook()),
  },
  'undoing a restore': { prepare: restore, act: undoRestore },
  'redoing a restore': {
    prepare: (logbook) => restore(logbook).then(logbook.undoRestore),
    act: undoRestore,
  },
  'trying damaged parts again': {
    stored: withPartsSetAside,
    act: (logbook) => logbook.retryDamaged(),
  },
  'going on without a damaged part': {
    stored: withPartsSetAside,
    act: (logbook) => logbook.dismissDamage(['settings']),
  },
  'repairing the index': { stored: garbling('index'), act: (logbook) => logbook.repair() },
  'starting again': { stored: garbling('index', 'index.copy'), act: (logbook) => logbook.repair() },
};

/** All that the driver could see, as text. */
async function stateOf(app) {
  if (app.shown.trouble) return app.shown.trouble;
  await app.logbook.loadAll();
  return JSON.stringify({ ...app.shown, book: listsOf(app.shown.book) }, (_key, value) =>
    value?.constructor?.name === 'Object'
      ? Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1))
      : value,
  );
}

/** The state after a restart, with the book that undoing a restore would bring back. */
async function storedStateOf(app) {
  const reopened = await restart(app);
  const state = await stateOf(reopened);
  if (!reopened.shown.lastRestore) return state;
  await reopened.logbook.undoRestore();
  return state + (await stateOf(reopened));
}

/** The records once every part has been read again. Badges follow what could be read meanwhile. */
async function recoveredRecordsOf(app) {
  const { logbook, shown } = await restart(app);
  const editions = [];
  for (const swaps of shown.lastRestore ? [false, true] : [false]) {
    if (swaps) await logbook.undoRestore();
    expect(await logbook.retryDamaged()).toBe(true);
    const { savedSearches, ...records } = listsOf((await logbook.loadAll()).book);
    editions.push({ ...records, criteria: savedSearches.map(({ criteria }) => criteria) });
  }
  return editions;
}

describe.each(Object.entries(ACTIONS))('%s', (_name, { stored, prepare, act }) => {
  let entries, calls, before, after;

  async function prepared(phone) {
    const app = await launch(entries, { phone });
    const preparation = await prepare?.(app.logbook);
    await idle();
    app.storage.calls.length = 0;
    return { app, run: () => act(app.logbook, preparation) };
  }

  async function meeting(faultAt, phone) {
    const { app, run } = await prepared(phone);
    app.storage.faultAt = faultAt;
    const ended = run().then(
      () => 'done',
      () => 'failed',
    );
    const outcome = await Promise.race([ended, idle()]);
    await idle();
    app.storage.faultAt = null;
    return { app, outcome };
  }

  beforeAll(async () => {
    const whole = await entriesFor(aFullBook());
    entries = stored ? await stored(whole) : whole;
    const statesOf = async (app) => ({
      app,
      stored: await storedStateOf(app),
      shown: await stateOf(app),
    });
    before = await statesOf((await prepared()).app);
    const { app, outcome } = await meeting(null);
    calls = [...app.storage.calls];
    after = await statesOf(app);
    expect(outcome).toBe('done');
    expect(after.stored).not.toBe(before.stored);
  });

  describe.each(['android', 'ios'])('on %s', (phone) => {
    const writes = () => calls.filter(({ method }) => method !== 'load');

    test('a kill at any call leaves the old state or the new', async () => {
      for (const { number } of calls) {
        const { app, outcome } = await meeting((call) => call.number === number && 'kill', phone);
        const allowed = outcome === 'done' ? [after.stored] : [before.stored, after.stored];
        expect(allowed).toContain(await storedStateOf(app));
      }
    });

    test.each(['failBefore', 'failAfter'])(
      'a write that meets %s is reported truly',
      async (fault) => {
        for (const { number } of writes()) {
          const { app, outcome } = await meeting((call) => call.number === number && fault, phone);
          const expected = { done: after, failed: before }[outcome];
          expect(await stateOf(app)).toBe(expected.shown);
          // A damaged index cannot be put back, so a failed repair may have worked after all.
          const allowed = app.shown.trouble ? [before.stored, after.stored] : [expected.stored];
          expect(allowed).toContain(await storedStateOf(app));
        }
      },
    );

    test('saves that go on failing leave the old state or the new', async () => {
      for (const { number } of writes().filter(({ method }) => method === 'save')) {
        const { app } = await meeting((call) => {
          if (call.method !== 'save' || call.number < number) return null;
          return call.number === number ? 'failAfter' : 'failBefore';
        }, phone);
        expect([before.stored, after.stored]).toContain(await storedStateOf(app));
      }
    });

    test('a failed read loses nothing', async () => {
      const expected = await recoveredRecordsOf(after.app);
      for (const { number } of calls.filter(({ method }) => method === 'load')) {
        const { app } = await meeting((call) => call.number === number && 'failBefore', phone);
        expect(await recoveredRecordsOf(app)).toEqual(expected);
      }
    });
  });
});
