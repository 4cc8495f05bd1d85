import { bestPlacesAround } from '../../src/domain/aroundNow';
import {
  afterKey,
  getShiftProgress,
  isForgotten,
  minutesRunning,
  proposedEnding,
  timeBefore,
} from '../../src/domain/runningShift';
import { aBook, aShift, aTrip } from '../support/records';

test.each([
  ['2 4 00', '2400'],
  ['00 00 5', '5'],
  ['0 0', '0'],
  ['2 4 00 erase', '240'],
  ['erase', ''],
  ['1 2 . 5', '12.5'],
  ['. 0 5', '0.05'],
  ['1 . . 2 5 9', '1.25'],
  ['1 0 00 00 00', '10000000'],
  ['1 0 00 00 0 1', '1000000'],
  ['2 0 00 00 00', '200000'],
])('the keys %s show %j', (keys, text) =>
  expect(keys.split(' ').reduce((shown, key) => afterKey(shown, key), '')).toBe(text),
);

test('the pickup time steps back over midnight', () => {
  expect(timeBefore(new Date(2027, 2, 16, 0, 2), 5)).toBe('23:57');
});

test.each([
  [10_000, { targetPercent: 33, remainingAmount: 6700 }],
  [3301, { targetPercent: 99, remainingAmount: 1 }],
  [3000, { targetPercent: 110, remainingAmount: 0 }],
  [null, { targetPercent: null, remainingAmount: null }],
])('fares of 3,300 against a target of %p give %j', (target, expected) => {
  const trips = [{ fare: 2400 }, { fare: 900 }];
  expect(getShiftProgress(trips, target)).toEqual({ fareTotal: 3300, ...expected });
});

describe('ending a shift', () => {
  const shift = aShift('2027-03-15', 0, { startTime: '17:00', running: true });

  test('proposes now, the trip sum and the dispatch count, and keeps the start date', () => {
    const trips = [
      aTrip(shift, '18:00', 2400),
      aTrip(shift, '01:00', 5100, { fareSource: 'dispatch' }),
    ];
    expect(proposedEnding(shift, trips, new Date(2027, 2, 16, 4, 5))).toMatchObject({
      date: '2027-03-15',
      endTime: '04:05',
      revenue: 7500,
      dispatchCount: 1,
    });
  });

  test('within its first minute proposes neither a 24-hour shift nor a revenue', () => {
    expect(proposedEnding(shift, [], new Date(2027, 2, 15, 17, 0, 40))).toMatchObject({
      endTime: null,
      revenue: null,
    });
  });

  test('after more than 24 hours asks for the end time', () => {
    const late = new Date(2027, 2, 16, 17, 1);
    expect(isForgotten(shift, new Date(2027, 2, 16, 17, 0))).toBe(false);
    expect(isForgotten(shift, late)).toBe(true);
    expect(proposedEnding(shift, [], late).endTime).toBeNull();
  });

  test('shows no negative time on duty when the clock is set back', () => {
    expect(minutesRunning(shift, new Date(2027, 2, 15, 16, 0))).toBe(0);
  });
});

describe('around now', () => {
  const FRIDAY = 5;
  const friday = aShift('2027-03-12', 0);
  const earlierFriday = aShift('2027-01-08', 0);
  const saturday = aShift('2027-03-13', 0);
  const tonight = aShift('2027-03-19', 0, { running: true });
  const pickups = (pickupPlace, fare, times = ['23:30', '23:30', '23:30'], shift = friday) =>
    times.map((time) => aTrip(shift, time, fare, { pickupPlace }));
  const best = (...trips) =>
    bestPlacesAround(
      aBook({ shifts: [friday, earlierFriday, saturday, tonight], trips: trips.flat() }),
      FRIDAY,
      '23:30',
    );

  test('names the three places that have paid best', () => {
    expect(
      best(
        pickups('Ueno', 900),
        pickups('Ginza', 5000),
        pickups('Ebisu', 2000),
        pickups('Akasaka', 3000),
      ),
    ).toMatchObject([
      { key: 'Ginza', average: 5000, count: 3 },
      { key: 'Akasaka' },
      { key: 'Ebisu' },
    ]);
  });

  test('looks an hour each way, across midnight and across months', () => {
    expect(
      best(
        pickups('Ginza', 1000, ['22:29', '22:30', '00:30', '00:31']),
        pickups('Ginza', 4000, ['23:00'], earlierFriday),
      ),
    ).toEqual([{ key: 'Ginza', count: 3, total: 6000, average: 2000 }]);
  });

  test.each([
    ['two lucky fares', pickups('Haneda', 20_000, ['23:00', '23:40'])],
    ['trips without a place', pickups('', 1000)],
    ['another weekday', pickups('Ginza', 1000, undefined, saturday)],
    ['the running shift', pickups('Ginza', 1000, undefined, tonight)],
  ])('recommends nothing from %s', (_, trips) => expect(best(trips)).toEqual([]));
});
