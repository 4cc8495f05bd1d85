import { figuresOn, typicalPeriod } from '../../src/domain/figures';
import { aBook, aShift, workdays } from '../support/records';

const TODAY = '2027-03-20';
const shifts = [aShift('2027-03-16', 40_000), aShift('2027-03-18', 60_000)];
const dayPlans = workdays('2027-03-22', '2027-03-24', '2027-04-15');
const figures = (parts) => figuresOn(aBook({ shifts, dayPlans, ...parts }), TODAY);

test('two shifts done and three planned, against 600,000 at 50%', () => {
  expect(figures({ settings: { goalPerPeriod: 600_000, commissionRate: 50 } })).toMatchObject({
    revenue: 100_000,
    shiftCount: 2,
    average: 50_000,
    percent: 16,
    remainingShifts: 3,
    goalState: 'open',
    neededAverage: 166_667,
    working: { pay: 50_000 },
  });
});

test.each([
  [null, 'unset', null, null],
  [0, 'unset', null, null],
  [100_000, 'reached', 0, 100],
  [80_000, 'reached', 0, 125],
  [100_001, 'noShiftsLeft', null, 99],
])('with nothing planned, a goal of %j is %s', (goalPerPeriod, goalState, neededAverage, percent) =>
  expect(figures({ dayPlans: [], settings: { goalPerPeriod } })).toMatchObject({
    goalState,
    neededAverage,
    percent,
  }),
);

test('remaining shifts are the workdays after today, in the period, without a shift', () => {
  const plans = workdays('2027-03-19', TODAY, '2027-03-21', '2027-03-22', '2027-04-16');
  const parts = {
    shifts: [aShift('2027-03-22', 1)],
    dayPlans: [...plans, { date: '2027-03-23', kind: 'off' }],
  };
  expect(figures(parts).remainingShifts).toBe(1);
});

test('two shifts on a day and a revenue of 0 count, and a half rounds up', () => {
  expect(figures({ shifts: [aShift(TODAY, 0), aShift(TODAY, 30_001)] })).toMatchObject({
    shiftCount: 2,
    average: 15_001,
  });
});

test('a night over the cutoff belongs to its start date, and the new period is at zero', () => {
  const night = aShift('2027-03-15', 50_000, { startTime: '20:00', endTime: '05:00' });
  expect(figures({ shifts: [night] })).toMatchObject({ revenue: 0, shiftCount: 0, average: null });
});

test('a running shift does not drag the average down', () => {
  expect(figures({ shifts: [...shifts, aShift(TODAY, 0, { running: true })] })).toMatchObject({
    shiftCount: 2,
    average: 50_000,
  });
});

test('pay rules are tried on the fuller of two periods, or else on the goal', () => {
  const fullerBefore = aBook({ shifts: [...shifts, aShift('2027-03-01', 150_000)] });
  expect(typicalPeriod(fullerBefore, TODAY)).toMatchObject({ revenue: 150_000, shiftCount: 1 });
  expect(typicalPeriod(aBook({ shifts }), TODAY).revenue).toBe(100_000);
  expect(typicalPeriod(aBook({ settings: { goalPerPeriod: 700_000 } }), TODAY).revenue).toBe(
    700_000,
  );
});
