import { runningShiftOf } from '../../src/domain/book/lookups';
import { aBook, aShift, aTrip } from '../support/records';
import {
  entriesFor,
  failingReads,
  freezeDate,
  keyOfPart,
  launch,
  launchWith,
} from '../support/storedBooks';

freezeDate();

const olderShift = aShift('2027-02-27', 0, { startTime: '18:00', running: true });
const initialBook = aBook({ shifts: [olderShift], trips: [aTrip(olderShift, '19:00', 2400)] });

async function startShiftWithFare(app, fare) {
  await app.logbook.startShift();
  await app.logbook.saveTrip(aTrip(runningShiftOf(app.shown.book), '12:00', fare));
}

const getShiftStates = ({ shifts }) =>
  Object.fromEntries(
    Object.values(shifts)
      .flat()
      .map(({ date, running, revenue }) => [date, running ? 'running' : revenue]),
  );

test('undoing a discard while a newer shift has fares restores the older one as ended', async () => {
  const app = await launchWith(initialBook);
  const undoDiscard = await app.logbook.removeShift(olderShift.id);
  await startShiftWithFare(app, 900);
  await undoDiscard();
  expect(getShiftStates(app.shown.book)).toEqual({ '2027-02-27': 2400, '2027-03-20': 'running' });
});

test('recovering a damaged month while a newer shift runs ends the recovered one', async () => {
  const entries = await entriesFor(initialBook);
  const app = await launch(entries, {
    faultAt: failingReads(keyOfPart(entries, 'shifts.2027-02')),
  });
  await startShiftWithFare(app, 900);
  app.storage.faultAt = null;
  await app.logbook.retryDamaged();
  expect(getShiftStates(app.shown.book)).toEqual({ '2027-02-27': 2400, '2027-03-20': 'running' });
});
