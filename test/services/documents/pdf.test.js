import { TRACKABLES } from '../../../src/constants/choices';
import { partName } from '../../../src/domain/book/partNames';
import { LANGUAGE_CODES } from '../../../src/i18n/languages';
import { pdfJob } from '../../../src/services/documents/exports';
import { aBook, aShift } from '../../support/records';
import { dollarBook, NO_SHIFTS, PERIOD, TWO_PERIODS, wordingOf } from './fixtures';

const jobOf = (book, options) =>
  pdfJob(
    { book, damaged: [], range: PERIOD, withTrips: true, region: 'JP', ...options },
    wordingOf(book),
  );

const within = (html, tag) =>
  [...html.matchAll(new RegExp(`<${tag}(?: [^>]*)?>(.*?)</${tag}>`, 'gs'))].map(
    (match) => match[1],
  );

/** The document as a reader sees it; a table is its lines, with cells joined by a bar. */
function read(book, options) {
  const { html } = jobOf(book, options);
  const values = within(html, 'dd');
  return {
    headings: within(html, 'h2'),
    summary: Object.fromEntries(within(html, 'dt').map((label, index) => [label, values[index]])),
    tables: within(html, 'table').map((table) =>
      within(table, 'tr').map((line) => within(line, 't[dh]').join('|')),
    ),
  };
}

const plain = dollarBook();
const tracking = dollarBook({ tracked: TRACKABLES, commissionRate: 50 });

test('a period has a summary, its shifts with their remarks, its trips, and totals', () => {
  expect(read(plain)).toEqual({
    headings: ['Summary', 'Shifts', 'Trips'],
    summary: { Revenue: '$1,434.55', Shifts: '2', Average: '$717.28' },
    tables: [
      [
        'Mar 16, 2027 – Apr 15, 2027',
        'Date|Start time|End time|Revenue|Dispatched pickups|Trip count',
        'Fri, Mar 19|17:00|04:00|$1,234.50|3|2',
        'Rain\nRain: 512',
        'Fri, Apr 2|||$200.05|0|',
        'Total|||$1,434.55|3|2',
      ],
      [
        'Fri, Mar 19, 2027 · 17:00 – 04:00',
        'Pickup time|Pickup place|Drop-off place|Fare source|Passengers|Fare',
        '18:05|Rain|Rain|Hail|2|$12.50',
        'Rain',
        '01:30 +1|||App||$52.05',
        'Total||||2|$64.55',
      ],
    ],
  });
});

test('trips can be left out', () => {
  expect(read(plain, { withTrips: false }).headings).toEqual(['Summary', 'Shifts']);
});

test('with every switch on it has tips, expenses, take-home and ratios', () => {
  const { summary, tables } = read(tracking);
  expect(summary).toMatchObject({
    'Estimated gross pay': '$717.28',
    Tips: '$27.00',
    Expenses: '-$899.00',
    'Take-home': '-$154.72',
    'Revenue per hour': '$123.45',
    'Revenue per trip': '$49.38',
    'Revenue per km': '$6.17',
    'Occupied ratio': '47.8%',
  });
  expect(tables[0].at(-1)).toBe('Total|||$1,434.55|3|25|$27.00|60|200|95.5');
  expect(tables[1].slice(2)).toEqual(['Sun, Mar 21|Lease|$899.00', 'Rain', 'Total||$899.00']);
});

test.each([
  [{ commissionRate: 50 }, ['Estimated gross pay']],
  [{ tracked: ['tips'] }, ['Tips', 'Take-home']],
  [{ tracked: ['expenses'] }, ['Expenses', 'Take-home']],
  [{ tracked: ['breaks'] }, ['Take-home', 'Revenue per hour']],
])('%j adds only %j to the summary', (settings, labels) => {
  expect(Object.keys(read(dollarBook(settings)).summary).slice(3)).toEqual(labels);
});

test('a totals-only record has no empty columns, figures or sections', () => {
  const book = aBook({ settings: { tracked: ['distance'] }, shifts: [aShift('2027-03-19', 0)] });
  const { headings, summary, tables } = read(book);
  expect(headings).toEqual(['Summary', 'Shifts']);
  expect(summary).not.toHaveProperty('Occupied ratio');
  expect(tables[0].slice(1)).toEqual(['Date|Revenue', 'Fri, Mar 19|¥0', 'Total|¥0']);
});

describe('a range over several periods', () => {
  const options = { range: TWO_PERIODS };

  test('opens with a line for each period', () => {
    expect(read(tracking, options).tables[0].slice(2)).toEqual([
      'Mar 1 – Mar 15|1|$100.00|$50.00|$0.00|$0.00|$50.00',
      'Mar 16 – Apr 15|2|$1,434.55|$717.28|$27.00|$899.00|-$154.72',
      'Total|3|$1,534.55|$767.28|$27.00|$899.00|-$104.72',
    ]);
  });

  test('names the years once it is longer than one', () => {
    const [overview] = read(plain, { range: { ...PERIOD, start: '2026-04-15' } }).tables;
    expect(overview[2]).toBe('Feb 16, 2027 – Mar 15, 2027|1|$100.00');
  });

  test('closes its shifts and its trips with grand totals', () => {
    const closing = read(plain, options).tables.filter((lines) => lines.length === 3);
    expect(closing.map(([caption, , totals]) => [caption, totals])).toEqual([
      ['Shifts · Mar 1, 2027 – Apr 15, 2027', 'Total|||$1,534.55|3|3'],
      ['Trips · Mar 1, 2027 – Apr 15, 2027', 'Total||||2|$71.55'],
    ]);
  });

  test("gives all of a section's tables the same column widths", () => {
    const [, ...widths] = within(jobOf(plain, { ...options, withTrips: false }).html, 'colgroup');
    expect([widths.length, new Set(widths).size]).toEqual([3, 1]);
  });
});

test('markup and formulas stay text in all six free-text fields, with their line breaks', () => {
  const { html } = jobOf(dollarBook({ tracked: TRACKABLES }, '<b>&\n=1+1'));
  expect(html).not.toContain('<b>');
  expect(html.match(/&lt;b&gt;&amp;\n=1\+1/g)).toHaveLength(6);
});

test('a range with no ended shift is refused, whatever else it holds', () => {
  expect(() => jobOf(tracking, { range: NO_SHIFTS })).toThrow('emptyRange');
});

test('it says so when a month in its range could not be read', () => {
  const htmlWithout = (month) =>
    jobOf(plain, { damaged: [{ part: partName('trips', month) }] }).html;
  expect(htmlWithout('2027-04')).toContain('could not be read: trips of April 2027');
  expect(htmlWithout('2027-02')).not.toContain('could not be read');
});

test.each([
  ['JP', 595, 842],
  ['GB', 595, 842],
  [null, 595, 842],
  ['US', 612, 792],
  ['MX', 612, 792],
])('the page in %s is %i by %i points', (region, width, height) => {
  const { page, html } = jobOf(plain, { region });
  expect(page).toEqual({ width, height });
  expect(html).toContain(`size: ${width}pt ${height}pt`);
});

test.each([
  ['en', 'Work-record'],
  ['ja', '乗務記録'],
])('the file has a readable name in %s', (language, title) => {
  expect(jobOf(dollarBook({ language })).name).toBe(`Rooflamp_${title}_2027-03-16_2027-04-15.pdf`);
});

test.each(LANGUAGE_CODES)('in %s it names its language and has no text missing', (language) => {
  const { html } = jobOf(dollarBook({ language, tracked: TRACKABLES }), { range: TWO_PERIODS });
  expect(html).toContain(`<html lang="${language}">`);
  expect(html).not.toMatch(/undefined|null|NaN|\{\{|>[a-z]+\.[a-z]/);
});
