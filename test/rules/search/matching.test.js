import fc from 'fast-check';
import {
  countMatches,
  hasCriteria,
  NO_CRITERIA,
  searchBook,
} from '../../../src/domain/search/matching';
import { aBook, aShift, aTrip } from '../../support/records';
import { forAll } from '../support/forAll';
import { anyDateFrom, plainWeekday } from '../support/plainCalendar';

const idsFound = (book, criteria) =>
  searchBook(book, { ...NO_CRITERIA, ...criteria }).all.map(
    ({ shift, trip }) => (trip ?? shift).id,
  );

describe('a result meets every filter by itself', () => {
  const friday = aShift('2027-04-30', 50_000, {
    id: 'friday',
    startTime: '17:00',
    notes: 'Heavy rain',
    details: [{ key: 'Car', value: '512' }],
  });
  const running = aShift('2027-05-02', 0, { startTime: '08:00', running: true });
  const book = aBook({
    shifts: [friday, aShift('2027-05-01', 2400, { id: 'saturday' }), running],
    trips: [
      aTrip(friday, '01:30', 9000, {
        id: 'late',
        pickupPlace: 'Ginza',
        dropoffPlace: 'Central Station',
        fareSource: 'app',
      }),
      aTrip(friday, '20:00', 2400, { id: 'early', pickupPlace: 'Central Station', note: 'rain' }),
      aTrip(running, '09:00', 700, { id: 'fresh' }),
    ],
  });

  test.each([
    [{}, 'fresh saturday friday early late'],
    [{ weekdays: [5], timeFrom: '20:00', timeTo: '02:00' }, 'early late'],
    [{ weekdays: [6, 0] }, 'fresh saturday'],
    [{ dateFrom: '2027-04-30', dateTo: '2027-04-30' }, 'friday early late'],
    [{ timeFrom: '20:01', timeTo: '01:30' }, 'late'],
    [{ timeFrom: '17:00', timeTo: '17:00' }, 'friday'],
    [{ timeFrom: '17:00' }, 'friday early'],
    [{ timeTo: '09:00' }, 'fresh late'],
    [{ amountMin: 2400, amountMax: 9000 }, 'saturday early late'],
    [{ amountMax: 0 }, ''],
    [{ text: 'rain' }, 'friday early'],
    [{ text: '512\u3000heavy car' }, 'friday'],
    [{ text: 'station ginza' }, 'late'],
    [{ text: 'heavy ginza' }, ''],
    [{ pickupPlace: 'ＴＲＡＬ st' }, 'early'],
    [{ fareSource: 'app' }, 'late'],
  ])('%j finds %j', (criteria, ids) => expect(idsFound(book, criteria).join(' ')).toBe(ids));
});

describe('text', () => {
  const finds = (text, notes) =>
    idsFound(aBook({ shifts: [aShift('2027-03-19', 0, { notes })] }), { text }).length === 1;

  test.each([
    ['jr', 'ＪＲ新宿'],
    ['ﾊﾞｽ', 'バス停'],
    ['ばす', 'バス停'],
    ['ホテル', 'ほてる'],
    ['cafe', 'CAFÉ'],
    ['MÜNCHEN', 'Munchen'],
    ['strasse', 'Hauptstraße'],
    ['서울', '서울역'],
    ['𠮷', '𠮷野家'],
    ['(a+', '(a+b)'],
    ['lodz', 'Łódź'],
    ['norrebro', 'Nørrebro'],
    ['da nang', 'Đà Nẵng'],
    ['KADIKÖY', 'Kadıköy'],
    ['ΚΗΦΙΣ', 'ΚΗΦΙΣΙΑ'],
  ])('%s finds %s', (text, notes) => expect(finds(text, notes)).toBe(true));

  test.each([
    ['バス', 'ハス'],
    ['ハ', 'バス'],
    ['パス', 'バス'],
    ['.*', 'rain'],
    ['서우', '서울'],
  ])('%s does not find %s', (text, notes) => expect(finds(text, notes)).toBe(false));
});

test.each([
  [{}, false],
  [{ text: '  ' }, false],
  [{ amountMin: 0 }, true],
  [{ weekdays: [0] }, true],
])('%j is a search: %s', (criteria, is) =>
  expect(hasCriteria({ ...NO_CRITERIA, ...criteria })).toBe(is),
);

test('any search agrees with a naive filter', () => {
  const date = anyDateFrom('2027-02-24', 12);
  const time = fc.constantFrom('00:00', '02:00', '09:30', '20:00', '23:59');
  const amount = fc.nat(5);
  const text = fc.constantFrom('', 'Rain', 'port', 'Airport rain', 'rain east');
  const fareSource = fc.constantFrom('hail', 'app');
  const rarely = (arbitrary, otherwise = null) =>
    fc.oneof({ arbitrary: fc.constant(otherwise), weight: 3 }, arbitrary);
  const anyNight = fc.tuple(
    fc.record({
      date,
      revenue: amount,
      startTime: fc.option(time),
      notes: text,
      details: fc.array(fc.record({ key: text, value: text }), { maxLength: 1 }),
    }),
    fc.array(
      fc.record({
        pickupTime: time,
        fare: amount,
        pickupPlace: text,
        dropoffPlace: text,
        note: text,
        fareSource,
      }),
      { maxLength: 4 },
    ),
  );
  const anyCriteria = fc.record({
    text: rarely(text),
    amountMin: rarely(amount),
    amountMax: rarely(amount),
    weekdays: rarely(fc.uniqueArray(fc.nat(6)), []),
    timeFrom: fc.option(time, { freq: 2 }),
    timeTo: fc.option(time, { freq: 2 }),
    pickupPlace: rarely(text),
    fareSource: rarely(fareSource),
    dateFrom: rarely(date),
    dateTo: rarely(date),
  });

  function passes(wanted, shift, trip) {
    const money = trip ? trip.fare : shift.revenue;
    const clock = trip ? trip.pickupTime : shift.startTime;
    const texts = trip
      ? [trip.pickupPlace, trip.dropoffPlace, trip.note]
      : [shift.notes, ...shift.details.flatMap(Object.values)];
    const has = (whole, part) => whole.toLowerCase().includes(part.toLowerCase());
    const [from, to] = [wanted.timeFrom ?? '00:00', wanted.timeTo ?? '23:59'];
    const isOutOfHours =
      !clock || (from <= to ? clock < from || clock > to : clock < from && clock > to);

    if ((wanted.timeFrom || wanted.timeTo) && isOutOfHours) return false;
    if (money < (wanted.amountMin ?? 0) || money > (wanted.amountMax ?? Infinity)) return false;
    if (shift.date < (wanted.dateFrom ?? '0') || shift.date > (wanted.dateTo ?? '9')) return false;
    if (wanted.weekdays.length && !wanted.weekdays.includes(plainWeekday(shift.date))) return false;
    if (wanted.fareSource && trip?.fareSource !== wanted.fareSource) return false;
    if (wanted.pickupPlace && !has(trip?.pickupPlace ?? '', wanted.pickupPlace)) return false;
    return (wanted.text ?? '').split(' ').every((word) => has(texts.join(' '), word));
  }

  forAll(
    [fc.array(anyNight, { minLength: 3 }), anyCriteria],
    (nights, criteria) => {
      const records = nights.flatMap(([fields, rides]) => {
        const shift = aShift(fields.date, 0, fields);
        return [{ shift }, ...rides.map((ride) => ({ shift, trip: aTrip(shift, '', 0, ride) }))];
      });
      const book = aBook({
        shifts: records.filter(({ trip }) => !trip).map(({ shift }) => shift),
        trips: records.flatMap(({ trip }) => trip ?? []),
      });
      const expected = records
        .filter(({ shift, trip }) => passes(criteria, shift, trip))
        .map(({ shift, trip }) => (trip ?? shift).id);
      expect(idsFound(book, criteria).sort()).toEqual(expected.sort());
      expect(countMatches(book, criteria)).toBe(expected.length);
    },
    500,
  );
});
