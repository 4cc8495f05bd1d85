import { ALL_TIME } from '../../src/domain/book/lookups';
import { patternsIn } from '../../src/domain/statistics';
import { aBook, aShift, aTrip } from '../support/records';

const patterns = (lists, range = ALL_TIME) => patternsIn(aBook(lists), range, 1);
const friday = aShift('2027-03-19', 50_001);
const ofTrips = (trips) => patterns({ shifts: [friday], trips });

describe('rankings', () => {
  const ranked = (...revenues) =>
    patterns({
      shifts: revenues.map((revenue, index) => aShift(`2027-03-${10 + index}`, revenue)),
    }).ranking.map(({ rank, shift }) => `${rank}: ${shift.revenue} on ${shift.date.slice(8)}`);

  test('run from the highest revenue', () => {
    expect(ranked(30_000, 70_000, 50_000)).toEqual([
      '1: 70000 on 11',
      '2: 50000 on 12',
      '3: 30000 on 10',
    ]);
  });

  test('let ties share a rank, newer first', () => {
    expect(ranked(900, 500, 900)).toEqual(['1: 900 on 12', '1: 900 on 10', '3: 500 on 11']);
  });
});

test('weekdays have their mean and count, and no data is a gap rather than zero', () => {
  const { byWeekday } = patterns({
    shifts: [friday, aShift('2027-02-19', 60_000), aShift('2027-03-21', 0)],
  });
  expect(byWeekday.map(({ key }) => key)).toEqual([1, 2, 3, 4, 5, 6, 0]);
  expect(byWeekday.map(({ average }) => average)).toEqual([
    null,
    null,
    null,
    null,
    55_001,
    null,
    0,
  ]);
  expect(byWeekday[4].count).toBe(2);
});

test("a night's hours run on across midnight, each with its mean fare", () => {
  const { byHour } = ofTrips([
    aTrip(friday, '01:30', 4000),
    aTrip(friday, '23:00', 1000),
    aTrip(friday, '23:59', 2001),
  ]);
  expect(byHour).toMatchObject([
    { key: 23, count: 2, average: 1501 },
    { key: 0, count: 0, average: null },
    { key: 1, count: 1, average: 4000 },
  ]);
});

test('hours worked right round the clock begin after the quietest', () => {
  const times = Array.from({ length: 24 }, (_, hour) => `${hour}:00`.padStart(5, '0'));
  const { byHour } = ofTrips(
    [...times, ...times.filter((time) => time !== '05:00')].map((time) => aTrip(friday, time, 500)),
  );
  expect([byHour.length, byHour[0].key, byHour[23].key]).toEqual([24, 6, 5]);
});

test('places and fare sources go by their total, and a blank is no place', () => {
  const { topPlaces, bySource } = ofTrips([
    aTrip(friday, '20:00', 3000, { pickupPlace: 'Haneda' }),
    aTrip(friday, '21:00', 2000, { pickupPlace: 'Ginza' }),
    aTrip(friday, '22:00', 2000, { pickupPlace: 'Ginza' }),
    aTrip(friday, '23:00', 9000, { fareSource: 'app' }),
  ]);
  expect(topPlaces).toEqual([
    { key: 'Ginza', total: 4000, count: 2, average: 2000 },
    { key: 'Haneda', total: 3000, count: 1, average: 3000 },
  ]);
  expect(bySource).toMatchObject([
    { key: 'app', total: 9000 },
    { key: 'hail', total: 7000 },
  ]);
});

test('a period takes only its own ended shifts from the months that it shares', () => {
  const shifts = ['2027-03-15', '2027-03-16', '2027-04-15', '2027-04-16'].map((date) =>
    aShift(date, 1),
  );
  shifts.push(aShift('2027-04-01', 0, { running: true }));
  const book = aBook({
    shifts,
    trips: shifts.map((shift, index) => aTrip(shift, '20:00', 10 ** index)),
  });
  const fares = (range) => patternsIn(book, range, 0).bySource[0].total;
  expect([ALL_TIME, { start: '2027-03-16', end: '2027-04-15' }, ALL_TIME].map(fares)).toEqual([
    1111, 110, 1111,
  ]);
});

test('an empty book has nothing to show', () => {
  expect(patterns({})).toMatchObject({ ranking: [], byHour: [], topPlaces: [], bySource: [] });
});
