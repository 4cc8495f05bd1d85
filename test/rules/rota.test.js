import fc from 'fast-check';
import { rotaAsOffered, rotaForm, rotaOf } from '../../src/domain/entry/rotaForm';
import { withMarks } from '../../src/domain/plans';
import { rotaMarks, rotaPreview, rotaRange } from '../../src/domain/rota';
import { aBook, aShift } from '../support/records';
import { forAll } from './support/forAll';
import { anyDate, daysAfter, plainWeekday } from './support/plainCalendar';
import { entered, rulesIn } from './support/typing';

const TODAY = '2027-03-20';
const PERIOD = { start: '2027-03-16', end: '2027-04-15' };
const TOKYO = 'work rest work rest off work rest work rest off off'.split(' ');
const rota = { anchor: PERIOD.start, cycle: TOKYO };
const blank = aBook();

test('the 11-day rota fills a period', () => {
  expect(Object.values(rotaMarks(blank, rota, PERIOD))).toEqual([
    ...TOKYO,
    ...TOKYO,
    ...TOKYO.slice(0, 9),
  ]);
});

test.each(['remembered', 'custom'])(
  'it continues in phase from the first unplanned day, as the %s pattern',
  (pattern) => {
    const book = withMarks(aBook({ settings: { rota } }), rotaMarks(blank, rota, PERIOD));
    const offered = rotaAsOffered(book, TODAY);
    expect(offered).toMatchObject({ pattern: 'remembered', start: '2027-04-16' });

    const marks = rotaMarks(book, rotaOf({ ...offered, pattern }, rota), {
      start: offered.start,
      end: '2027-04-28',
    });
    expect(Object.values(marks)).toEqual(['off', 'off', ...TOKYO]);
  },
);

test('it is in phase any number of cycles before or after its anchor', () => {
  forAll([fc.integer({ min: -200, max: 200 })], (cycles) => {
    const start = daysAfter(rota.anchor, 11 * cycles);
    expect(Object.values(rotaMarks(blank, rota, { start, end: daysAfter(start, 10) }))).toEqual(
      TOKYO,
    );
  });
});

test('chosen weekdays are worked, whichever day the rota starts on', () => {
  forAll([anyDate, fc.uniqueArray(fc.nat(6), { minLength: 1 })], (start, weekdays) => {
    const marks = rotaMarks(blank, rotaOf({ pattern: 'weekdays', start, weekdays }), {
      start,
      end: daysAfter(start, 13),
    });
    const worked = Object.keys(marks).filter((date) => marks[date] === 'work');
    expect(worked.map(plainWeekday).sort()).toEqual([...weekdays, ...weekdays].sort());
  });
});

test('alternate days leave a day with a shift alone and keep their beat', () => {
  const book = aBook({ shifts: [aShift('2027-03-21', 1)] });
  expect(
    rotaMarks(book, rotaOf({ pattern: 'alternate', start: TODAY }), {
      start: TODAY,
      end: '2027-03-23',
    }),
  ).toEqual({ [TODAY]: 'work', '2027-03-22': 'work', '2027-03-23': 'rest' });
});

test.each([
  ['period', TODAY, '2027-04-15'],
  ['nextPeriod', TODAY, '2027-05-15'],
  ['halfYear', TODAY, '2027-09-19'],
  ['year', TODAY, '2028-03-19'],
  ['year', '2027-06-01', '2028-03-20'],
])('the span "%s" from %s ends on %s', (span, start, end) =>
  expect(rotaRange(span, start, 16, TODAY)).toEqual({ start, end }),
);

test('the preview counts the workdays and marks only the days to be filled', () => {
  const { workdays, days } = rotaPreview(blank, rota, PERIOD, 1);
  expect(workdays).toBe(12);
  expect(days.slice(0, 2)).toMatchObject([
    { date: '2027-03-15', mark: null, isTinted: false },
    { date: '2027-03-16', mark: 'work', isTinted: true },
  ]);
});

test.each([
  { weekdays: [] },
  { pattern: 'custom', cycle: [] },
  { pattern: 'custom', cycle: ['rest', 'off'] },
])('a pattern needs a workday: %j', (fields) => {
  const values = { ...rotaAsOffered(blank, TODAY), ...fields };
  expect(entered(rotaForm(rulesIn('JPY'), null), values).errors).toEqual({ pattern: 'noWorkday' });
});
