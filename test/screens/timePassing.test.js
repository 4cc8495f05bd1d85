import { screen } from '@testing-library/react-native';
import { aBook, aSearch, aShift, aTrip } from '../support/records';
import {
  heading,
  launch,
  launchOn,
  shown,
  storageWith,
  storedBook,
  tap,
  type,
} from './support/driver';
import { leaveAndReturn, pass } from './support/phone';

describe('today moves on', () => {
  const CUTOFF_NIGHT = new Date(2027, 2, 15, 23, 58);

  test.each([
    ['at midnight', () => pass(2 * 60_000)],
    ['on returning to the app', () => leaveAndReturn(new Date(2027, 2, 16, 9, 0))],
  ])('%s', async (_when, reachTomorrow) => {
    await launch(aBook(), CUTOFF_NIGHT);
    expect(shown('Feb 16 – Mar 15')).toBeOnTheScreen();

    await reachTomorrow();
    expect(shown('Mar 16 – Apr 15')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Tuesday, March 16, 2027, Today/)).toBeOnTheScreen();
  });
});

test('automatic searches run on each return to the app, and their badge lasts', async () => {
  const fridays = aSearch({ weekdays: [5] }, { name: 'Fridays', auto: true, lastCount: 0 });
  const storage = await storageWith(
    aBook({ shifts: [aShift('2027-03-19', 40_000)], savedSearches: [fridays] }),
  );
  // The run at launch cannot be stored, which leaves the count for the next run to find.
  storage.faultAt = ({ method }) => method === 'save' && 'failBefore';
  await launchOn(storage);
  await pass();
  while (shown('OK')) await tap('OK');
  storage.faultAt = null;
  await pass();
  expect(shown('1 new')).not.toBeOnTheScreen();

  await leaveAndReturn();
  expect(shown('1 new')).toBeOnTheScreen();
  await leaveAndReturn();
  expect(shown('1 new')).toBeOnTheScreen();
  expect((await storedBook(storage)).savedSearches).toMatchObject([{ lastCount: 1, unseen: 1 }]);
});

describe('while months are still being read', () => {
  const LOADING = 'Reading your records…';
  const shifts = [
    aShift('2025-01-10', 99_000),
    ...[1, 2, 3, 4, 5, 6, 7, 8].map((month) => aShift(`2026-0${month}-10`, 30_000)),
    aShift('2027-03-19', 40_000),
  ];
  const trips = shifts.map((shift) => aTrip(shift, '21:15', 2400, { pickupPlace: 'Ginza' }));

  /** Launches with the read of one part held up until `finishReading`. */
  async function launchWaitingFor(part) {
    const storage = await storageWith(aBook({ shifts, trips }));
    let release;
    const released = new Promise((resolve) => (release = resolve));
    async function load(key) {
      if (key.startsWith(part)) await released;
      return storage.load(key);
    }
    await launchOn({ ...storage, load });

    function finishReading() {
      release();
      return pass();
    }
    return { storage, finishReading };
  }

  test('an editor waits for the trips of its shift', async () => {
    const { storage, finishReading } = await launchWaitingFor('trips.2027-03');
    await tap('Fri, Mar 19');
    expect(shown(LOADING)).toBeOnTheScreen();
    expect(shown('Save')).not.toBeOnTheScreen();

    await finishReading();
    expect(screen.getByLabelText('Trip sum, ¥2,400')).toBeOnTheScreen();
    await type('Revenue', '41000');
    await tap('Save');
    const book = await storedBook(storage);
    expect(book.shifts['2027-03']).toMatchObject([{ revenue: 41_000 }]);
    expect(Object.values(book.trips).flat()).toHaveLength(10);
  });

  test('Search takes typing, and gives no count until it is the whole one', async () => {
    const { finishReading } = await launchWaitingFor('shifts.2025-01');
    await tap('Search');
    await type('Notes, details, places', 'ginza');
    expect(shown(LOADING)).toBeOnTheScreen();
    expect(shown(/\d+ trips/)).not.toBeOnTheScreen();

    await finishReading();
    expect(shown('0 shifts · 10 trips')).toBeOnTheScreen();
  });

  test('Reports ranks nothing until it can rank all of them', async () => {
    const { finishReading } = await launchWaitingFor('shifts.2025-01');
    await tap('Reports');
    expect(shown(LOADING)).toBeOnTheScreen();
    expect(heading('Rankings')).not.toBeOnTheScreen();

    await finishReading();
    await tap('All time');
    expect(shown('¥99,000')).toBeOnTheScreen();
    expect(shown('10 trips · Average ¥2,400')).toBeOnTheScreen();
  });
});
