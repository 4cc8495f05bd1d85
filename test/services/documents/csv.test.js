import Papa from 'papaparse';
import { TRACKABLES } from '../../../src/constants/choices';
import { csvFile } from '../../../src/services/documents/exports';
import { dollarBook, NO_SHIFTS, PERIOD, TWO_PERIODS, wordingOf } from './fixtures';

const fileOf = (book, table, range = PERIOD) => csvFile({ book, range, table }, wordingOf(book));
const textOf = (...request) => new TextDecoder().decode(fileOf(...request).bytes);
const linesOf = (...request) =>
  textOf(...request)
    .trimEnd()
    .split('\r\n');
const recordsOf = (...request) =>
  Papa.parse(textOf(...request), { header: true, delimiter: ',', newline: '\r\n' }).data;

const plain = dollarBook();
const tracking = dollarBook({ tracked: TRACKABLES, commissionRate: 50, distanceUnit: 'mi' });

test.each(['shifts', 'trips', 'expenses', 'periods'])(
  'the %s file starts with a UTF-8 BOM',
  (table) => {
    expect([...fileOf(tracking, table).bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  },
);

test('shifts have ISO dates and plain major units, and nothing that is switched off', () => {
  expect(linesOf(plain, 'shifts')).toEqual([
    'Date,Start time,End time,Revenue,Dispatched pickups,Trip count,Notes,Details',
    '2027-03-19,17:00,04:00,1234.5,3,2,Rain,Rain: 512',
    '2027-04-02,,,200.05,0,,,',
  ]);
});

test('what is tracked gets its columns', () => {
  expect(recordsOf(tracking, 'shifts')[0]).toMatchObject({
    Tips: '27',
    'Breaks (minutes)': '60',
    'Trip count': '25',
    'Distance (mi)': '200',
    'Occupied (mi)': '95.5',
  });
  expect(linesOf(tracking, 'expenses')).toEqual([
    'Date,Category,Amount,Note',
    '2027-03-21,Lease,899,Rain',
  ]);
});

test('trips come in driving order under the date of their shift', () => {
  expect(linesOf(plain, 'trips').slice(1)).toEqual([
    '2027-03-19,2027-03-19,18:05,Rain,Rain,Hail,2,12.5,Rain',
    '2027-03-19,2027-03-20,01:30,,,App,,52.05,',
  ]);
});

test('earnings have a row for each period, cut to the range, and a loss stays a number', () => {
  expect(linesOf(tracking, 'periods', TWO_PERIODS)).toEqual([
    'From,To,Shifts,Revenue,Estimated gross pay,Tips,Expenses,Take-home,Revenue per hour,Revenue per trip,Revenue per mi,Occupied ratio',
    '2027-03-01,2027-03-15,1,100,50,0,0,50,,100,,',
    '2027-03-16,2027-04-15,2,1434.55,717.28,27,899,-154.72,123.45,49.38,6.17,47.8',
  ]);
});

test('earnings have no take-home or ratios while nothing is switched on', () => {
  expect(linesOf(plain, 'periods')[0]).toBe('From,To,Shifts,Revenue');
});

test.each([
  ['ja', 'JPY', '123450'],
  ['ko', 'EUR', '1234.5'],
])('dates and numbers stay plain in %s', (language, currency, revenue) => {
  expect(linesOf(dollarBook({ language, currency }), 'shifts')[1]).toContain(
    `2027-03-19,17:00,04:00,${revenue},`,
  );
});

describe('free text', () => {
  function expectCells(text, cell) {
    const book = dollarBook({ tracked: TRACKABLES }, text);
    expect(recordsOf(book, 'shifts')[0]).toMatchObject({ Notes: cell, Details: `${cell}: 512` });
    expect(recordsOf(book, 'trips')[0]).toMatchObject({
      'Pickup place': cell,
      'Drop-off place': cell,
      Note: cell,
    });
    expect(recordsOf(book, 'expenses')[0]).toMatchObject({ Note: cell, Amount: '899' });
  }

  test.each(['<b>&', 'said "left", then right', 'rain\n=1+1', 'a\r\nb', '𠮷野家 🚕'])(
    '%j comes back as it was',
    (text) => expectCells(text, text),
  );

  test.each([
    '=1+1',
    '=1+1\nsecond line',
    '\n=1+1',
    ' =1+1',
    '+81 3',
    '- rain\n- wind',
    '@home',
    '＝1+1',
  ])('%j is kept from being a formula', (text) => expectCells(text, `'${text}`));
});

test.each(['shifts', 'trips', 'expenses', 'periods'])(
  'an empty range of %s is refused',
  (table) => {
    expect(() => fileOf(plain, table, NO_SHIFTS)).toThrow('emptyRange');
  },
);

test('a file is named for its table and range, in the language in use', () => {
  expect(fileOf(plain, 'trips').name).toBe('Rooflamp_Trips_2027-03-16_2027-04-15.csv');
  expect(fileOf(dollarBook({ language: 'ja' }), 'shifts').name).toBe(
    'Rooflamp_乗務_2027-03-16_2027-04-15.csv',
  );
});

test('where the decimal mark is a comma, cells are parted by semicolons as Excel expects there', () => {
  const german = dollarBook({ tracked: ['expenses'], commissionRate: 50, language: 'de' });
  expect(linesOf(german, 'shifts')[1]).toBe('2027-03-19;17:00;04:00;1234,5;3;2;Rain;Rain: 512');
  expect(linesOf(german, 'periods')[1]).toMatch(/;717,28;899;-181,72$/);
});
