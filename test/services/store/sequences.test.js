import fc from 'fast-check';
import { aBook, anExpense, aShift, aTrip } from '../../support/records';
import {
  freezeDate,
  idle,
  launchWith,
  listsOf,
  recordsOf,
  restart,
  restoreInto,
} from '../../support/storedBooks';
import { emptyModel, logShift, modelOf, sizeOfModel, takeShift } from './plainModel';

freezeDate();

const DATES = [
  '2024-02-29',
  '2025-06-01',
  '2026-05-31',
  '2026-06-01',
  '2026-09-15',
  '2026-10-15',
  '2026-12-31',
  '2027-01-01',
  '2027-02-28',
  '2027-03-01',
  '2027-03-20',
];

const anyOf = (records, pick) => records[pick % records.length];

// Each gives the call, and what it does to the model if it succeeds. As on the screens, only a
// record that is shown can be chosen, and amounts are typed at the scale shown.
const STEPS = {
  log: ({ id, date, stored, amount }) => [
    (logbook) => logbook.saveShift(aShift(date, stored, { id })),
    ({ now }) => logShift(now, id, date, amount),
  ],
  move: ({ shift, date, stored, amount }) =>
    shift && [
      (logbook) => logbook.saveShift({ id: shift.id, date, revenue: stored }),
      ({ now }) => logShift(now, shift.id, date, amount),
    ],
  remove: ({ shift }) =>
    shift && [(logbook) => logbook.removeShift(shift.id), ({ now }) => takeShift(now, shift.id)],
  undo: ({ undo }) => undo && [undo.real, ({ now }) => undo.modelled(now)],
  fare: ({ id, shift, stored, amount }) =>
    shift && [
      (logbook) => logbook.saveTrip(aTrip(shift, '10:00', stored, { id })),
      ({ now }) => (now.trips[id] = { shiftId: shift.id, amount }),
    ],
  removeTrip: ({ trip }) =>
    trip && [(logbook) => logbook.removeTrip(trip), ({ now }) => delete now.trips[trip.id]],
  expense({ id: newId, expense, pick, date, stored, amount }) {
    const id = expense && pick % 2 ? expense.id : newId;
    return [
      (logbook) => logbook.saveExpense(anExpense(date, stored, { id })),
      ({ now }) => (now.expenses[id] = { date, amount }),
    ];
  },
  dayOff: ({ date }) => [
    (logbook) => logbook.markDays({ [date]: 'off' }),
    ({ now }) => (now.plans[date] = 'off'),
  ],
  goal: ({ stored, amount }) => [
    (logbook) => logbook.changeSettings({ goalPerPeriod: stored }),
    ({ now }) => (now.goal = amount),
  ],
  currency: ({ currency }) => [
    (logbook) => logbook.switchCurrency(currency),
    ({ now }) => (now.currency = currency),
  ],
  restore: ({ id, date }) => [
    (logbook) => restoreInto(logbook, aBook({ shifts: [aShift(date, 77, { id })] })),
    (world) =>
      Object.assign(world, {
        other: world.now,
        now: { ...emptyModel(), shifts: { [id]: { date, amount: 7700 } } },
      }),
  ],
  undoRestore: ({ lastRestore }) =>
    lastRestore && [
      (logbook) => logbook.undoRestore(),
      (world) => Object.assign(world, { now: world.other, other: world.now }),
    ],
};

const aStep = fc.record({
  kind: fc.constantFrom(...Object.keys(STEPS)),
  date: fc.constantFrom(...DATES),
  stored: fc.constantFrom(100, 2400, 40000, 1250),
  pick: fc.nat(50),
  faults: fc.array(fc.tuple(fc.nat(9), fc.constantFrom('kill', 'failBefore', 'failAfter')), {
    maxLength: 2,
  }),
  restarts: fc.constantFrom(false, false, false, true),
});

function choicesOf({ book, lastRestore }, step) {
  const { scale, settings, shifts, trips, expenses } = listsOf(book);
  return {
    ...step,
    lastRestore,
    amount: step.stored * (scale === 0 ? 100 : 1),
    currency: settings.currency === 'JPY' ? 'USD' : 'JPY',
    shift: anyOf(shifts, step.pick),
    trip: anyOf(trips, step.pick),
    expense: anyOf(expenses, step.pick),
  };
}

async function runWithFaults({ logbook, storage }, call, faults) {
  const faultOfWrite = new Map(faults);
  let writes = 0;
  storage.faultAt = ({ method }) => method !== 'load' && faultOfWrite.get(writes++);
  const outcome = {};
  storage.killed.then(() => (outcome.isKilled = true));
  call(logbook).then(
    (result) => Object.assign(outcome, { isDone: true, result }),
    (error) => Object.assign(outcome, { error }),
  );
  await idle();
  storage.faultAt = null;
  if (outcome.error) expect(outcome.error.message).toMatch(/^Could not/);
  return outcome;
}

async function modelHeldBy(app) {
  const records = await recordsOf(app);
  expect(sizeOfModel(modelOf(records))).toBe(sizeOfModel(records));
  return modelOf(records);
}

test.each(['android', 'ios'])(
  'random actions with faults agree with a plain model on %s',
  async (phone) => {
    const seen = { done: 0, failed: 0, killed: 0 };

    async function play(steps) {
      let app = await launchWith(
        aBook({ shifts: DATES.map((date) => aShift(date, 5, { id: date })) }),
        { phone },
      );
      let world = { now: emptyModel(), other: null };
      for (const date of DATES) logShift(world.now, date, date, 500);
      let undo = null;
      // What a failed action would have stored. If its rollback failed too, a restart may show it.
      let inDoubt = [];

      for (const [number, step] of steps.entries()) {
        const [call, effect] =
          STEPS[step.kind]({ ...choicesOf(app.shown, step), id: `id-${number}`, undo }) ?? [];
        if (!call) continue;
        const next = JSON.parse(JSON.stringify(world));
        const modelled = effect(next);

        const { isDone, isKilled, result } = await runWithFaults(app, call, step.faults);
        if (isDone) {
          if (JSON.stringify(next) !== JSON.stringify(world)) inDoubt = [];
          world = next;
          if (step.kind === 'remove') undo = { real: result, modelled };
        } else if (isKilled || step.faults.length > 1) inDoubt.push(next);
        seen[(isDone && 'done') || (isKilled && 'killed') || 'failed'] += 1;

        const probe = await restart(app);
        const stored = { now: await modelHeldBy(probe), other: null };
        if (probe.shown.lastRestore) {
          await probe.logbook.undoRestore();
          stored.other = await modelHeldBy(probe);
        }
        expect([world, ...inDoubt]).toContainEqual(stored);

        if (isKilled || step.restarts) {
          app = await restart(app, { phone });
          [world, inDoubt, undo] = [stored, [], null];
        }
      }
      expect(await modelHeldBy(app)).toEqual(world.now);
    }

    const sequences = fc.array(aStep, { minLength: 25, maxLength: 25 });
    await fc.assert(fc.asyncProperty(sequences, play), { seed: phone.length, numRuns: 25 });
    expect(Math.min(...Object.values(seen))).toBeGreaterThan(30);
  },
);
