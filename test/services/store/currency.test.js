import { aBook, anExpense, aSearch, aShift, aTrip } from '../../support/records';
import {
  entriesFor,
  failingReads,
  freezeDate,
  keyOfPart,
  launch,
  launchWith,
  listsOf,
  recordsOf,
  restart,
  restoreInto,
} from '../../support/storedBooks';
import { backUp, readBytes } from '../backup/backupFiles';

freezeDate();

const shift = aShift('2020-05-01', 0, { id: 'shift' });
const until = '2026-12-15';

const PAY_RULES = {
  'fixed sum': (amount) => ({ fixed: amount }),
  lease: (amount) => ({ perShift: -amount }),
  tier: (amount) => ({ tiers: [{ from: amount, rate: 60 }] }),
};

// [name, the part that holds it, records with that one amount]
const AMOUNTS = [
  ['revenue', 'shifts.2020-05', (revenue) => ({ shifts: [{ ...shift, revenue }] })],
  [
    'tips',
    'shifts.2020-05',
    (tips) => ({ shifts: [{ ...shift, tips, distance: 200, tripCount: 100 }] }),
  ],
  [
    'a fare',
    'trips.2020-05',
    (fare) => ({ shifts: [shift], trips: [aTrip(shift, '10:00', fare, { id: 'trip' })] }),
  ],
  [
    'an expense',
    'expenses.2020-05',
    (amount) => ({ expenses: [anExpense(shift.date, amount, { id: 'expense' })] }),
  ],
  ...['amountMin', 'amountMax'].map((bound) => [
    `a search's ${bound}`,
    'savedSearches',
    (amount) => ({ savedSearches: [aSearch({ [bound]: amount }, { id: 'search' })] }),
  ]),
  [
    'the goal',
    'settings',
    (goalPerPeriod) => ({ settings: { goalPerPeriod, commissionRate: 50 } }),
  ],
  [
    'a past goal',
    'settings',
    (goalPerPeriod) => ({ settings: { pastGoals: [{ until, goalPerPeriod }] } }),
  ],
  ...Object.entries(PAY_RULES).flatMap(([name, ruleOf]) => [
    [`the ${name}`, 'settings', (amount) => ({ settings: { payRule: ruleOf(amount) } })],
    [
      `a past ${name}`,
      'settings',
      (amount) => ({ settings: { pastPay: [{ until, payRule: ruleOf(amount) }] } }),
    ],
  ]),
];

const YEN = { currency: 'JPY', scale: 0, amount: 40_000 };
const DOLLARS = { currency: 'USD', scale: 2, amount: 4_000_000 };
const CENTS = { currency: 'USD', scale: 2, amount: 1250 };
const FINE_YEN = { currency: 'JPY', scale: 2, amount: 1250 };

const REMOVALS = {
  shifts: (logbook, { id }) => logbook.removeShift(id),
  trips: (logbook, trip) => logbook.removeTrip(trip),
  expenses: (logbook, expense) => logbook.removeExpense(expense),
  savedSearches: (logbook, search) => logbook.removeSearch(search),
};

describe.each([
  ['¥40,000 to $40,000.00', YEN, DOLLARS],
  ['$40,000.00 to ¥40,000', DOLLARS, YEN],
  ['$12.50 to ¥12.50', CENTS, FINE_YEN],
])('%s', (_name, from, to) => {
  describe.each(AMOUNTS)('in %s', (_field, part, recordsWith) => {
    function bookAt({ currency, scale, amount }) {
      const records = recordsWith(amount);
      return { ...aBook({ ...records, settings: { ...records.settings, currency } }), scale };
    }
    const expectStored = async (app, state) =>
      expect(await recordsOf(await restart(app))).toEqual(listsOf(bookAt(state)));

    test('keeps the visible number, also in a backup, and switches back exactly', async () => {
      const app = await launchWith(bookAt(from));
      await app.logbook.switchCurrency(to.currency);
      await expectStored(app, to);
      expect((await readBytes(await backUp(app.shown.book))).book).toEqual(bookAt(to));
      await app.logbook.switchCurrency(from.currency);
      await expectStored(app, from);
    });

    test('reaches a part that was damaged at the time', async () => {
      const entries = await entriesFor(bookAt(from));
      const damaged = await launch(entries, { faultAt: failingReads(keyOfPart(entries, part)) });
      await damaged.logbook.switchCurrency(to.currency);
      const app = await restart(damaged);
      await app.logbook.retryDamaged();
      await expectStored(app, to);
    });

    const [collection] = part.split('.');
    const remove = (app) => REMOVALS[collection](app.logbook, listsOf(bookAt(from))[collection][0]);
    if (!(collection in REMOVALS)) return;

    test('reaches a record that was waiting in an undo', async () => {
      const app = await launchWith(bookAt(from));
      await app.logbook.loadAll();
      const undo = await remove(app);
      await app.logbook.switchCurrency(to.currency);
      expect((await recordsOf(app))[collection]).toEqual([]);
      await undo();
      await expectStored(app, to);
    });

    test('reaches a record deleted through a copy from before the switch', async () => {
      const app = await launchWith(bookAt(from));
      await app.logbook.switchCurrency(to.currency);
      const undo = await remove(app);
      await undo();
      await expectStored(app, to);
    });
  });
});

test('an unsaved trip that is put back after a switch is scaled', async () => {
  const app = await launchWith(aBook({ shifts: [shift] }));
  await app.logbook.switchCurrency('USD');
  await app.logbook.putBackTrip(aTrip(shift, '10:00', 2400), 0);
  expect(await recordsOf(app)).toMatchObject({ scale: 2, trips: [{ fare: 240_000 }] });
});

test('the book that a restore replaced comes back in its own currency and scale', async () => {
  const original = aBook({ shifts: [{ ...shift, revenue: 40_000 }] });
  const app = await launchWith(original);
  await restoreInto(app.logbook, aBook());
  await app.logbook.switchCurrency('USD');
  await app.logbook.undoRestore();
  expect(await recordsOf(app)).toEqual(listsOf(original));
});
