import JSZip from 'jszip';
import { field, heading, launch, shown, takeComplaints, tap, type } from './support/driver';
import { pass } from './support/phone';
import { Legend } from '../../src/components/calendar/Legend';
import { PayWorking } from '../../src/components/PayWorking';
import { PassengerStepper } from '../../src/components/trip/PassengerStepper';
import { aBook, aShift, aTrip } from '../support/records';
import { lastSharedFile } from '../support/sharedFiles';

jest.mock('../../src/components/calendar/Legend', () => ({ Legend: jest.fn() }));
jest.mock('../../src/components/PayWorking', () => ({ PayWorking: jest.fn() }));
jest.mock('../../src/components/trip/PassengerStepper', () => ({ PassengerStepper: jest.fn() }));

const shifts = [aShift('2025-01-10', 31_000), aShift('2027-03-19', 40_000)];
const trips = [aTrip(shifts[0], '21:15', 2400, { pickupPlace: '銀座' })];

async function crash(Component, ...taps) {
  Component.mockImplementation(() => {
    throw new Error('Broken on purpose');
  });
  await tap(...taps);
  Component.mockReset();

  expect(heading('Something went wrong')).toBeOnTheScreen();
  expect(takeComplaints()).toEqual([expect.stringContaining('Broken on purpose')]);
}

async function sharedRecords() {
  const unzipping = JSZip.loadAsync(lastSharedFile().bytes).then((zip) =>
    zip.file('data.json').async('string'),
  );
  await pass();
  return JSON.parse(await unzipping);
}

beforeEach(() => launch(aBook({ shifts, trips, settings: { commissionRate: 50 } })));

test.each([
  ['a screen', Legend, 'Calendar'],
  ['a sheet', PayWorking, 'Estimated gross pay'],
])('after a crash in %s, the records can be backed up', async (_place, Component, opener) => {
  await crash(Component, opener);
  await tap('Backup');
  expect(heading('Backup file created')).toBeOnTheScreen();

  await tap('Yes, it is stored', 'Try again');
  expect(shown('¥40,000')).toBeOnTheScreen();

  expect(await sharedRecords()).toMatchObject({ shifts, trips });
});

test('what was being typed is offered back after a crash', async () => {
  await tap('New shift');
  await type('Revenue', '48200');
  await crash(PassengerStepper, 'Add trip');

  await tap('Try again', 'Continue');
  expect(field('Revenue')).toHaveDisplayValue('48200');
});
