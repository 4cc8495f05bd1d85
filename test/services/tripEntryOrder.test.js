import { getTripsByShiftId } from '../../src/domain/book/lookups';
import { aBook, aShift, aTrip } from '../support/records';
import { freezeDate, launchWith, restart } from '../support/storedBooks';

freezeDate();

const shift = aShift('2027-03-20', 0, { startTime: '08:00', running: true });
const trips = [700, 900, 2400].map((fare) => aTrip(shift, '09:00', fare));

async function getStoredFares(app) {
  const { logbook } = await restart(app);
  const { book } = await logbook.loadAll();
  return getTripsByShiftId(book, shift.id).map(({ fare }) => fare);
}

test.each([0, 1, 2])('undoing a deletion restores the trip at index %i', async (index) => {
  const app = await launchWith(aBook({ shifts: [shift], trips }));
  const undoDeletion = await app.logbook.removeTrip(trips[index]);
  await undoDeletion();
  expect(await getStoredFares(app)).toEqual([700, 900, 2400]);
});

test('a trip added between a deletion and its undo stays the newest', async () => {
  const app = await launchWith(aBook({ shifts: [shift], trips }));
  const undoDeletion = await app.logbook.removeTrip(trips[2]);
  await app.logbook.saveTrip(aTrip(shift, '10:00', 5000));
  await undoDeletion();
  expect(await getStoredFares(app)).toEqual([700, 900, 2400, 5000]);
});
