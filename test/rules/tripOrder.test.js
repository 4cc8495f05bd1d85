import { minutesOnDuty } from '../../src/domain/times';
import { likelyPickupTime, orderTrips } from '../../src/domain/tripOrder';
import { aShift, aTrip } from '../support/records';

test.each([
  ['10:30', '01:15', 14 * 60 + 45],
  ['08:00', '08:00', 24 * 60],
  ['00:00', '09:00', 9 * 60],
  ['08:00', null, null],
  [null, '08:00', null],
])('%s to %s lasts %s minutes', (startTime, endTime, minutes) =>
  expect(minutesOnDuty({ startTime, endTime })).toBe(minutes),
);

test.each([
  ['round the clock', '17:00', '04:00', '17:00 23:59 00:00+1 03:10+1'],
  ['with one just before the start first', '07:00', '02:00', '06:55 07:10 01:00+1'],
  ['with "just before" meaning up to an hour', '07:00', null, '06:00 12:00 05:59+1'],
  ['with the last hour of a 24-hour shift last', '07:00', '07:00', '07:10 06:55+1'],
  ['with one after the end last', '17:00', '04:00', '18:00 04:20+1'],
  ['with one from the evening before a midnight start first', '00:10', '08:00', '23:55 00:30'],
  ['from the longest gap without a start time', null, null, '21:00 23:30 00:15+1 02:00+1'],
  ['within a day without a start time', null, null, '08:00 12:00 19:00'],
])('trips run %s', (_, startTime, endTime, expected) => {
  const shift = aShift('2027-03-19', 0, { startTime, endTime });
  const trips = expected
    .split(' ')
    .reverse()
    .map((time) => aTrip(shift, time.slice(0, 5), 500));
  const shown = orderTrips(shift, trips).map(
    ({ trip, isNextDay }) => trip.pickupTime + (isNextDay ? '+1' : ''),
  );
  expect(shown.join(' ')).toBe(expected);
});

test("a new trip's time is now in today's open shift, and follows the sheet being copied otherwise", () => {
  const now = new Date(2027, 2, 20, 21, 15);
  const last = { pickupTime: '18:40' };
  const copied = { date: '2027-03-18', startTime: '17:00', endTime: '04:00' };
  expect(likelyPickupTime({ date: '2027-03-20', startTime: '17:00' }, last, now)).toBe('21:15');
  expect(likelyPickupTime(copied, last, now)).toBe('18:40');
  expect(likelyPickupTime(copied, undefined, now)).toBe('17:00');
});
