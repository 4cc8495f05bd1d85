import { calendarPage, daysIn, likelyShiftDate } from '../../src/domain/days';
import { withDayPainted } from '../../src/domain/plans';
import { aBook, aShift, workdays } from '../support/records';

const TODAY = '2027-03-20';
const YESTERDAY = '2027-03-19';

describe("a new shift's date", () => {
  test.each([
    ['work', '11:59', YESTERDAY],
    ['work', '12:00', TODAY],
    [null, '05:59', YESTERDAY],
    [null, '06:00', TODAY],
    ['off', '01:00', TODAY],
  ])('after a day planned %s, at %s, is %s', (kind, time, date) => {
    const book = aBook({ dayPlans: kind ? [{ date: YESTERDAY, kind }] : [] });
    expect(likelyShiftDate(book, TODAY, time)).toBe(date);
  });

  test('is today once yesterday has its shift', () => {
    const book = aBook({ dayPlans: workdays(YESTERDAY), shifts: [aShift(YESTERDAY, 0)] });
    expect(likelyShiftDate(book, TODAY, '03:00')).toBe(TODAY);
  });
});

describe('the calendar', () => {
  test('sums a day, and tells a revenue of 0 from no shift and from a running one', () => {
    const book = aBook({
      shifts: [
        aShift('2027-03-17', 100),
        aShift('2027-03-17', 50),
        aShift('2027-03-18', 0),
        aShift(TODAY, 0, { running: true }),
      ],
      dayPlans: workdays(YESTERDAY),
    });
    const days = daysIn(book, { start: '2027-03-17', end: TODAY });
    expect(days.map(({ revenue }) => revenue)).toEqual([150, 0, null, null]);
    expect(days.map(({ mark }) => mark)).toEqual([null, null, 'work', 'running']);
  });

  test.each([
    [0, '2027-02-28', '2027-04-03'],
    [1, '2027-03-01', '2027-04-04'],
  ])(
    'shows whole weeks from weekday %i, with the borders of the period',
    (firstWeekday, first, last) => {
      const { days } = calendarPage(aBook(), TODAY, 0, firstWeekday);
      expect([days[0].date, days.at(-1).date]).toEqual([first, last]);
      expect(days.filter(({ edge }) => edge)).toMatchObject([
        { date: '2027-03-15', edge: 'end', isTinted: false },
        { date: '2027-03-16', edge: 'start', isTinted: true },
      ]);
    },
  );

  test('does not step over February from the 31st', () => {
    expect(calendarPage(aBook(), '2027-01-31', 1, 0)).toMatchObject({
      month: '2027-02',
      period: { start: '2027-02-16' },
    });
  });
});

describe('painting a day', () => {
  const paint = (book, mark, date = TODAY) => withDayPainted(book, date, mark, TODAY);
  const resting = paint(aBook(), 'rest');

  test('stores a rest day as a day off with a flag', () => {
    expect(resting.dayPlans).toEqual([{ date: TODAY, kind: 'off', rest: true }]);
  });

  test('replaces another mark, and clears the same one', () => {
    expect(paint(resting, 'off').dayPlans).toEqual([{ date: TODAY, kind: 'off' }]);
    expect(paint(resting, 'rest').dayPlans).toEqual([]);
  });

  test('does not change the plan of a day with a shift', () => {
    const book = aBook({
      shifts: [aShift(TODAY, 0, { running: true })],
      dayPlans: workdays(TODAY),
    });
    expect(paint(book, 'work').dayPlans).toEqual(workdays(TODAY));
  });

  test('reaches one year ahead', () => {
    expect(paint(aBook(), 'work', '2028-03-20').dayPlans).toEqual(workdays('2028-03-20'));
    expect(() => paint(aBook(), 'work', '2028-03-21')).toThrow('tooFarAhead');
  });
});
