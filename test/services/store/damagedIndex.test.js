import { aShift } from '../../support/records';
import {
  aFullBook,
  entriesFor,
  entriesOf,
  failingReads,
  freezeDate,
  idle,
  launch,
  listsOf,
  recordsOf,
  restart,
  restoreInto,
} from '../../support/storedBooks';

freezeDate();

const whole = listsOf(aFullBook());
let entries;
beforeEach(async () => {
  entries = await entriesFor(aFullBook());
});

test('a fresh install opens before the safety notice and writes nothing', async () => {
  const app = await launch();
  expect(app.shown.book.settings.safetyAcknowledged).toBe(false);
  expect((await entriesOf(app)).size).toBe(0);
});

test.each([
  ['cut short', (text) => text.slice(0, 200)],
  ['not an index', () => 'null'],
  ['naming an unknown part', (text) => text.replace('trips.', 'trXps.')],
  ['naming an impossible month', (text) => text.replace('2025-01', '2025-41')],
])(
  'an index that is %s is repaired from its copy, and its bytes are kept',
  async (_name, garble) => {
    const bytes = garble(entries.get('index'));
    const app = await launch(entries.set('index', bytes));
    expect(app.shown).toEqual({ type: 'openFailed', trouble: 'repairable' });
    expect(await entriesOf(app)).toEqual(entries);

    await app.logbook.repair();
    expect(await recordsOf(await restart(app))).toEqual(whole);
    expect([...app.storage.entries.values()]).toContain(bytes);
  },
);

test('an index that has vanished is no fresh install', async () => {
  entries.delete('index');
  expect((await launch(entries)).shown.trouble).toBe('repairable');
});

test('on iOS, the nulls that follow failed reads are no fresh install', async () => {
  const app = await launch(entries, { phone: 'ios', faultAt: failingReads('index', 'index.copy') });
  app.storage.faultAt = null;
  await app.logbook.open();
  expect(app.shown.trouble).toBe('unreadable');
  expect(await recordsOf(await restart(app))).toEqual(whole);
});

test('starting again opens the records instead, if the index has begun to answer', async () => {
  entries.delete('index.copy');
  const app = await launch(entries, { faultAt: failingReads('index') });
  expect(app.shown.trouble).toBe('unreadable');
  app.storage.faultAt = null;
  await app.logbook.repair();
  expect(await recordsOf(app)).toEqual(whole);
});

test('starting again overwrites nothing that was stored', async () => {
  const app = await launch(entries.set('index', '{"a').set('index.copy', '{"b'));
  await app.logbook.repair();
  await app.logbook.saveShift(aShift('2027-03-01', 1));
  await restoreInto(app.logbook, aFullBook());
  await app.logbook.switchCurrency('USD');
  expect([...(await entriesOf(app)).values()]).toEqual(
    expect.arrayContaining([...entries.values()]),
  );
});

test.each(['index', 'index.copy'])('a newer format in %s is left untouched', async (key) => {
  const app = await launch(entries.set('index', '{').set(key, '{"version":2}'));
  await app.logbook.repair();
  expect(app.shown.trouble).toBe('newer');
  expect(await entriesOf(app)).toEqual(entries);
});

test.each([false, true])(
  'a copy that missed a save never names slots at another scale (restart between: %s)',
  async (restarts) => {
    let isDone = false;
    for (let killAt = 0; !isDone; killAt += 1) {
      let app = await launch(entries);
      await app.logbook.markDays({});
      await idle();
      app.storage.faultAt = ({ key }) => key === 'index.copy' && 'failBefore';
      await app.logbook.saveShift({ id: 'night', notes: 'edited' });
      await idle();
      if (restarts) app = await restart(app);

      let writes = 0;
      app.storage.faultAt = ({ method }) => method === 'save' && writes++ === killAt && 'kill';
      isDone = await Promise.race([
        app.logbook.switchCurrency('USD').then(() => true),
        app.storage.killed,
      ]);

      const repaired = await launch((await entriesOf(app)).set('index', '{'));
      await repaired.logbook.repair();
      const { scale, shifts } = await recordsOf(repaired);
      expect(shifts.find(({ id }) => id === 'night').revenue / 10 ** scale).toBe(40000);
    }
  },
);
