import { screen } from '@testing-library/react-native';
import { aBook, aShift, aTrip } from '../support/records';
import { failingReads, keyOfPart } from '../support/storedBooks';
import { heading, launch, launchOn, shown, storedBook, tap, type } from './support/driver';

const runningShift = aShift('2027-03-20', 0, { startTime: '08:00', running: true });
const runningBook = aBook({
  shifts: [runningShift],
  trips: [aTrip(runningShift, '09:00', 2400, { pickupPlace: 'Ginza' })],
});

async function relaunchWithUnreadablePart(storage, part) {
  screen.unmount();
  storage.faultAt = failingReads(keyOfPart(storage.entries, part));
  await launchOn(storage);
}

test('saving a draft does not replace a shift in a damaged month', async () => {
  const shift = aShift('2027-03-19', 55_000);
  const storage = await launch(aBook({ shifts: [shift] }));
  await tap('Fri, Mar 19', 'Add trip');
  await type('Fare', '3300');
  await relaunchWithUnreadablePart(storage, 'shifts.2027-03');
  await tap('Continue', 'Save', 'Use trip sum', 'Save');

  storage.faultAt = null;
  await tap('Try again');
  expect((await storedBook(storage)).shifts['2027-03']).toContainEqual(shift);
});

test('saving a trip draft fails visibly when its running shift is in a damaged month', async () => {
  const storage = await launch(runningBook);
  await tap(/^09:00/);
  await type('Fare', '8400');
  await relaunchWithUnreadablePart(storage, 'shifts.2027-03');
  await tap('Continue', 'Save');
  expect(heading('Not saved')).toBeOnTheScreen();
});

test('End shift warns when the trips behind its proposed revenue are damaged', async () => {
  const storage = await launch(runningBook);
  await relaunchWithUnreadablePart(storage, 'trips.2027-03');
  await tap('End shift');
  expect(shown('Incomplete. These could not be read: trips of March 2027')).toBeOnTheScreen();
});
