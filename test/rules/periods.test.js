import fc from 'fast-check';
import {
  monthsOfYear,
  periodClosingIn,
  periodOf,
  periodsTouching,
  stepPeriod,
  yearOf,
} from '../../src/domain/periods';
import { forAll } from './support/forAll';
import { anyDate, anyDateFrom, daysAfter } from './support/plainCalendar';

const anyStartDay = fc.integer({ min: 1, max: 28 });

function expectNoGaps(ranges) {
  expect(ranges.slice(1).map(({ start }) => start)).toEqual(
    ranges.slice(0, -1).map(({ end }) => daysAfter(end, 1)),
  );
}

test.each([
  ['2027-03-20', 16, '2027-03-16', '2027-04-15'],
  ['2027-03-16', 16, '2027-03-16', '2027-04-15'],
  ['2027-03-15', 16, '2027-02-16', '2027-03-15'],
  ['2027-01-01', 16, '2026-12-16', '2027-01-15'],
  ['2028-02-29', 1, '2028-02-01', '2028-02-29'],
  ['2027-03-01', 28, '2027-02-28', '2027-03-27'],
])('%s with start day %i is in %s to %s', (date, startDay, start, end) =>
  expect(periodOf(date, startDay)).toEqual({ start, end }),
);

test('a period is known by its closing month', () => {
  expect(periodClosingIn('2027-04', 16)).toEqual({ start: '2027-03-16', end: '2027-04-15' });
  expect(periodClosingIn('2027-04', 1)).toEqual({ start: '2027-04-01', end: '2027-04-30' });
});

test('a period is what walking to the start day on either side finds', () => {
  forAll([anyDate, anyStartDay], (date, startDay) => {
    const walk = (day, step) =>
      Number(day.slice(8)) === startDay ? day : walk(daysAfter(day, step), step);
    expect(periodOf(date, startDay)).toEqual({
      start: walk(date, -1),
      end: daysAfter(walk(daysAfter(date, 1), 1), -1),
    });
  });
});

test('periods tile the calendar, forwards and backwards', () => {
  forAll([anyDate, fc.nat(800), anyStartDay], (start, days, startDay) => {
    const end = daysAfter(start, days);
    const periods = periodsTouching({ start, end }, startDay);
    expectNoGaps(periods);
    expect(periods.at(-1)).toEqual(periodOf(end, startDay));
    expect(stepPeriod(periods.at(-1), 1 - periods.length)).toEqual(periodOf(start, startDay));
  });
});

test('a year from 6 April has months from the 6th to the 5th', () => {
  expect(yearOf('2027-04-05', '04-06')).toEqual({ start: '2026-04-06', end: '2027-04-05' });
  const months = monthsOfYear(yearOf('2027-04-06', '04-06'));
  expect(months[0]).toEqual({ start: '2027-04-06', end: '2027-05-05' });
  expect(months[11]).toEqual({ start: '2028-03-06', end: '2028-04-05' });
});

test('twelve months tile a year from any day, even the 31st', () => {
  const anyYearStart = anyDateFrom('2001-01-01', 364).map((date) => date.slice(5));
  forAll(
    [anyDate, fc.oneof(anyYearStart, fc.constantFrom('01-31', '02-28', '03-01'))],
    (date, yearStart) => {
      const year = yearOf(date, yearStart);
      const months = monthsOfYear(year);
      expect(year.start <= date && date <= year.end).toBe(true);
      expect([months.length, months[0].start, months[11].end]).toEqual([12, year.start, year.end]);
      expectNoGaps([...months, yearOf(daysAfter(year.end, 1), yearStart)]);
    },
  );
});
