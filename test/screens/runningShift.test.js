import { aBook, aShift, aTrip } from '../support/records';
import { doubleTap, field, heading, launch, shown, storedBook, tap, type } from './support/driver';
import { leaveAndReturn } from './support/phone';

function launchRunningShift(fares, date = '2027-03-20') {
  const shift = aShift(date, 0, { startTime: '08:00', running: true });
  return launch(
    aBook({ shifts: [shift], trips: fares.map((fare) => aTrip(shift, '09:00', fare)) }),
  );
}

test('ending the shift from the calendar asks about a pending fare', async () => {
  await launchRunningShift([]);
  await tap('9', '00', 'Calendar', /^Saturday, March 20/, 'On shift');
  expect(heading('Add ¥900 first?')).toBeOnTheScreen();
});

test('a shift that has run for over 24 hours has no keypad', async () => {
  await launchRunningShift([], '2027-03-18');
  expect(shown('Enter end time')).toBeOnTheScreen();
  expect(shown('Add fare')).not.toBeOnTheScreen();
});

test('ending a forgotten shift asks about a fare that was keyed before the 24 hours', async () => {
  await launchRunningShift([]);
  await tap('9', '00');
  await leaveAndReturn(new Date(2027, 2, 22));
  await tap('Enter end time');
  expect(heading('Add ¥900 first?')).toBeOnTheScreen();
});

test('typed revenue is kept after the trip sum has passed through the same amount', async () => {
  await launchRunningShift([2400]);
  await tap('End shift');
  await type('Revenue', '3000');
  for (const fare of ['600', '500']) {
    await tap('Add trip');
    await type('Fare', fare);
    await tap('Save');
  }
  expect(field('Revenue')).toHaveDisplayValue('3000');
});

test('a fare of zero is not added', async () => {
  const storage = await launchRunningShift([]);
  await tap('00', 'Add fare');
  expect((await storedBook(storage)).trips).toEqual({});
});

test('a fare added after an undo and a deletion is confirmed', async () => {
  await launchRunningShift([100, 200, 400]);
  await tap('Undo last fare', '¥200', 'Delete', 'Delete', '5', '00', 'Add fare');
  expect(shown('¥500 added')).toBeOnTheScreen();
});

test('a changed trip sum is not unsaved input in End shift', async () => {
  await launchRunningShift([100, 200]);
  await tap('End shift', '¥200');
  await type('Fare', '900');
  await tap('Save', 'Back');
  expect(heading('Last trips')).toBeOnTheScreen();
});

test('a double tap on Start shift does not open End shift', async () => {
  await launch(aBook());
  await doubleTap('Start shift', 'End shift');
  expect(shown('Add fare')).toBeOnTheScreen();
});

test('a double tap on End shift does not save the shift', async () => {
  await launchRunningShift([900]);
  await doubleTap('End shift', 'Save');
  expect(heading('End shift')).toBeOnTheScreen();
});

test("a double tap on a trip's Save does not save its shift", async () => {
  await launchRunningShift([100, 200]);
  await tap('End shift', '¥200');
  await doubleTap('Save', 'Save');
  expect(heading('End shift')).toBeOnTheScreen();
});
