import { aBook, aShift } from '../support/records';
import { field, heading, launch, shown, storedBook, tap, type } from './support/driver';
import { native } from './support/phone';

/** Makes the taps fail to be stored, sees the driver told, and lets the storage work again. */
async function failToStore(storage, ...taps) {
  const before = await storedBook(storage);
  storage.faultAt = ({ method }) => method === 'save' && 'failBefore';
  await tap(...taps);

  expect(heading('Not saved')).toBeOnTheScreen();
  expect(shown(/Check its free space and try again/)).toBeOnTheScreen();
  expect(native.announce).toHaveBeenCalledWith('Not saved');
  expect(await storedBook(storage)).toEqual(before);

  storage.faultAt = null;
  await tap('OK');
}

test('a totals-only shift takes "New shift", the digits and "Save"', async () => {
  const storage = await launch(aBook());
  await tap('New shift');
  expect(field('Revenue').props).toMatchObject({ autoFocus: true, inputMode: 'numeric' });
  await type('Revenue', '48200');
  await tap('Save');

  expect(heading('Recent shifts')).toBeOnTheScreen();
  expect(shown('¥48,200')).toBeOnTheScreen();
  expect((await storedBook(storage)).shifts).toMatchObject({
    '2027-03': [{ date: '2027-03-20', revenue: 48_200, dispatchCount: 0, startTime: null }],
  });
});

test('a field error is shown and announced, and nothing is stored', async () => {
  const storage = await launch(aBook());
  await tap('New shift');
  await type('Revenue', '-5');
  await tap('Save');

  expect(shown('Enter 0 or more.')).toBeOnTheScreen();
  expect(native.announce).toHaveBeenCalledWith('Enter 0 or more.');
  expect((await storedBook(storage)).shifts).toEqual({});
});

test('an expense stays listed, with its date, when the date of its shift changes', async () => {
  await launch(aBook({ settings: { tracked: ['expenses'] } }));
  await tap('New shift', 'Add expense');
  await type('Amount', '4000');
  await tap('Save', 'Yesterday');
  expect(shown('¥4,000')).toBeOnTheScreen();
  expect(shown('Sat, Mar 20, 2027')).toBeOnTheScreen();
});

describe('after a failed write', () => {
  test('the shift editor keeps its fields and unsaved trips', async () => {
    const storage = await launch(aBook());
    await tap('New shift');
    await type('Revenue', '48200');
    await tap('Add trip');
    await type('Pickup time', '2115');
    await type('Fare', '2400');
    await tap('Save');
    await failToStore(storage, 'Save');
    expect(field('Revenue')).toHaveDisplayValue('48200');

    await tap('Save');
    expect(await storedBook(storage)).toMatchObject({
      shifts: { '2027-03': [{ revenue: 48_200 }] },
      trips: { '2027-03': [{ pickupTime: '21:15', fare: 2400 }] },
    });
  });

  test('the keypad keeps its digits, time and fare source', async () => {
    const running = aShift('2027-03-20', 0, { startTime: '08:00', running: true });
    const storage = await launch(aBook({ shifts: [running] }));
    await tap('2', '4', '00', 'Stand', '5 minutes earlier');
    await failToStore(storage, 'Add fare');
    expect(shown('¥2,400')).toBeOnTheScreen();
    expect(heading('Last trips')).not.toBeOnTheScreen();

    await tap('Add fare');
    expect((await storedBook(storage)).trips).toMatchObject({
      '2027-03': [{ fare: 2400, fareSource: 'stand', pickupTime: '14:55' }],
    });
  });

  test("a day's sheet stays open for its plan", async () => {
    const storage = await launch(aBook());
    await tap(/^Friday, March 19/);
    await failToStore(storage, 'Day off');
    expect(heading('Fri, Mar 19, 2027')).toBeOnTheScreen();

    await tap('Day off');
    expect((await storedBook(storage)).dayPlans).toEqual([{ date: '2027-03-19', kind: 'off' }]);
  });

  test('a typed setting stays in its sheet', async () => {
    const storage = await launch(aBook());
    await tap('Settings', 'Monthly goal');
    await type('Revenue goal for each period', '600000');
    await failToStore(storage, 'Save');
    expect(field('Revenue goal for each period')).toHaveDisplayValue('600000');

    await tap('Save');
    expect((await storedBook(storage)).settings.goalPerPeriod).toBe(600_000);
  });

  test('a chosen setting shows the value that is stored', async () => {
    const storage = await launch(aBook());
    await tap('Settings', 'Theme');
    await failToStore(storage, 'Dark');
    expect(shown('System')).toBeOnTheScreen();
  });
});
