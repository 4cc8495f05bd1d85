import { outlookOf, progressOf } from '../../src/domain/forecast';
import { aBook, aShift, workdays } from '../support/records';

// A Saturday.
const TODAY = '2027-03-20';
const settings = { goalPerPeriod: 213_000 };

describe("today's target", () => {
  const done = aShift('2027-03-17', 100_000);
  const target = (parts, today = TODAY) =>
    outlookOf(
      aBook({ settings, shifts: [done], dayPlans: workdays(TODAY, '2027-03-25'), ...parts }),
      today,
    ).target;

  test('shares 113,000 between today and one later shift', () => expect(target()).toBe(56_500));

  test.each([
    ['without a goal', { settings: {} }],
    ['once the goal is met', { settings: { goalPerPeriod: 100_000 } }],
    ['on an unplanned day', { dayPlans: workdays('2027-03-25') }],
    ['once today has a shift', { shifts: [done, aShift(TODAY, 1)] }],
  ])('is absent %s', (_, parts) => expect(target(parts)).toBeNull());

  test('is absent on an unplanned running shift with nothing planned after it', () => {
    const shifts = [done, aShift(TODAY, 0, { running: true })];
    expect(target({ shifts, dayPlans: [] })).toBeNull();
  });

  test('goes by the start date of a running shift, even past the cutoff', () => {
    const shifts = [done, aShift('2027-04-15', 0, { running: true })];
    expect(target({ shifts }, '2027-04-16')).toBe(113_000);
  });
});

describe('the forecast', () => {
  // Three Fridays with a mean of 70,000, and two Mondays. The mean of all five is 54,000.
  const shifts = [
    aShift('2027-03-05', 60_000),
    aShift('2027-03-12', 70_000),
    aShift('2027-03-19', 80_000),
    aShift('2027-03-01', 20_000),
    aShift('2027-03-08', 40_000),
  ];
  const dayPlans = workdays('2027-03-18', '2027-03-22', '2027-03-26', '2027-04-16');
  const bookWith = (parts) => aBook({ settings, shifts, dayPlans, ...parts });
  const forecast = (parts, today = TODAY) => outlookOf(bookWith(parts), today).forecast;

  test('adds the weekday mean for each day to come, or the overall mean with fewer than three', () => {
    expect(forecast()).toEqual({
      total: 80_000 + 54_000 + 70_000,
      end: '2027-04-15',
      overGoal: -9000,
    });
  });

  test('counts today until it is logged', () => {
    expect(forecast({}, '2027-03-22').total).toBe(204_000);
    expect(forecast({ shifts: [...shifts, aShift('2027-03-22', 1000)] }, '2027-03-22').total).toBe(
      151_000,
    );
  });

  test('looks back 26 weeks and no further', () => {
    const withFriday = (date) => forecast({ shifts: [...shifts, aShift(date, 30_000)] }).total;
    expect(withFriday('2026-09-18')).toBe(204_000);
    expect(withFriday('2026-09-25')).toBe(80_000 + 50_000 + 60_000);
  });

  test('averages day totals when a day has several shifts', () => {
    const history = [aShift('2027-03-02', 20_000), aShift('2027-03-02', 20_000)];
    expect(forecast({ shifts: history, dayPlans: workdays('2027-03-22') }).total).toBe(40_000);
  });

  test('is rounded once', () => {
    const history = [aShift('2027-03-02', 100), aShift('2027-03-03', 101)];
    expect(forecast({ shifts: history }).total).toBe(201);
  });

  test('is absent without plans or history', () => {
    expect(forecast({ dayPlans: [] })).toBeNull();
    expect(forecast({ shifts: [] })).toBeNull();
  });

  test('stays with the period of a shift that runs past the cutoff', () => {
    const parts = {
      shifts: [aShift('2027-04-01', 50_000), aShift('2027-04-15', 0, { running: true })],
      dayPlans: workdays('2027-04-15'),
    };
    expect(forecast(parts, '2027-04-16')).toMatchObject({ total: 100_000, end: '2027-04-15' });
  });

  test('is drawn on from the revenue so far, beside the previous period', () => {
    const lines = progressOf(bookWith(), { start: '2027-03-16', end: '2027-04-15' }, TODAY);
    expect(lines.actual).toEqual([0, 0, 0, 80_000, 80_000]);
    expect([5, 6, 10, 30].map((day) => lines.forecast[day])).toEqual([
      80_000, 134_000, 204_000, 204_000,
    ]);
    expect([lines.previous.length, lines.previous.at(-1)]).toEqual([28, 190_000]);
  });

  test('is not drawn for an ended period, and a longer period before keeps its total', () => {
    const book = bookWith({ shifts: [...shifts, aShift('2027-02-15', 5000)] });
    const {
      actual,
      forecast: dashed,
      previous,
    } = progressOf(book, { start: '2027-02-16', end: '2027-03-15' }, TODAY);
    expect([actual.length, actual.at(-1), dashed]).toEqual([28, 190_000, []]);
    expect([previous.length, previous.at(-1)]).toEqual([28, 5000]);
  });
});
