import { knownDetailKeys, knownPlaces, narrowTo, recentPlaces } from '../../src/domain/suggestions';
import { aBook, aShift, aTrip } from '../support/records';

/** The stored trips of a book with these pickup places on these dates. */
function tripsAt(placesByDate) {
  const shifts = Object.keys(placesByDate).map((date) => aShift(date, 0));
  const trips = shifts.flatMap((shift) =>
    placesByDate[shift.date].map((pickupPlace) => aTrip(shift, '20:00', 500, { pickupPlace })),
  );
  return aBook({ shifts, trips }).trips;
}

test('places come from both fields and from unsaved trips, the last drop-off first', () => {
  const unsaved = [{ pickupPlace: 'Central Station', dropoffPlace: 'Airport' }];
  expect(knownPlaces(tripsAt({ '2027-03-01': ['Docks', ''] }), unsaved)).toEqual([
    'Airport',
    'Central Station',
    'Docks',
  ]);
});

test('the more used place goes first, and of equals the more recent', () => {
  const trips = tripsAt({
    '2027-02-01': ['Old'],
    '2027-03-01': ['Often', 'Often', 'Early', 'Late'],
  });
  expect(knownPlaces(trips, [])).toEqual(['Often', 'Late', 'Early', 'Old']);
});

test('old habits fade, and the keypad offers only the last three months', () => {
  const trips = tripsAt({
    '2026-12-01': ['Dec', 'Dec'],
    '2027-01-01': ['Jan'],
    '2027-02-01': ['Feb'],
    '2027-03-01': ['Mar'],
  });
  expect(knownPlaces(trips, [])[0]).toBe('Mar');
  expect(recentPlaces(trips)).toEqual(['Mar', 'Feb', 'Jan']);
});

test('earlier detail keys are suggested', () => {
  const withKeys = (date, ...keys) =>
    aShift(date, 0, { details: keys.map((key) => ({ key, value: 'x' })) });
  const { shifts } = aBook({
    shifts: [withKeys('2027-03-01', 'Car', ''), withKeys('2027-03-02', 'Car', 'Weather')],
  });
  expect(knownDetailKeys(shifts)).toEqual(['Car', 'Weather']);
});

test.each([
  ['', ['Central Station', 'Café Sol', 'バスタ新宿']],
  ['STAT', ['Central Station']],
  ['cafe ', ['Café Sol']],
  ['ばす', ['バスタ新宿']],
  ['central station', ['Central Station']],
  ['Central Station', []],
  ['.*', []],
])('typing %j leaves %j', (typed, left) =>
  expect(
    narrowTo(['Central Station', '', 'Café Sol', 'Central Station', 'バスタ新宿'], typed),
  ).toEqual(left),
);

test('only the first six show', () => expect(narrowTo([...'abcdefgh'], '')).toEqual([...'abcdef']));
