import fc from 'fast-check';
import { TRACKABLES } from '../../src/constants/choices';
import {
  earningsIn,
  efficiencyIn,
  expensesByCategory,
  showsEarnings,
} from '../../src/domain/earnings';
import { monthsOfYear } from '../../src/domain/periods';
import { aBook, anExpense, aShift, aTrip } from '../support/records';
import { forAll } from './support/forAll';
import { anyDateFrom } from './support/plainCalendar';

const PERIOD = { start: '2027-03-16', end: '2027-04-15' };

describe('take-home', () => {
  const week = (settings) =>
    aBook({
      settings: { currency: 'USD', tracked: TRACKABLES, ...settings },
      shifts: [aShift('2027-03-16', 100_000, { tips: 27_000 }), aShift('2027-03-17', 82_460)],
      expenses: [
        anExpense('2027-03-21', 70_000, { category: 'lease' }),
        anExpense('2027-03-16', 10_000),
        anExpense('2027-04-15', 9900),
        anExpense('2027-04-16', 5),
      ],
    });

  test('without a rate is $1,824.60 + $270 − $899 = $1,195.60', () => {
    expect(earningsIn(week(), PERIOD)).toEqual({
      revenue: 182_460,
      shiftCount: 2,
      pay: null,
      tips: 27_000,
      expenses: 89_900,
      takeHome: 119_560,
    });
  });

  test('with a rate starts from pay, takes no commission on tips, and may be negative', () => {
    expect(earningsIn(week({ commissionRate: 25 }), PERIOD)).toMatchObject({
      pay: 45_615,
      takeHome: -17_285,
    });
    expect(earningsIn(week({ commissionRate: 0 }), PERIOD)).toMatchObject({
      pay: 0,
      takeHome: -62_900,
    });
  });

  test('leaves out what is switched off', () => {
    expect(earningsIn(week({ tracked: [] }), PERIOD)).toMatchObject({
      tips: null,
      expenses: null,
      takeHome: 182_460,
    });
    expect(expensesByCategory(week({ tracked: [] }), PERIOD)).toEqual([]);
  });

  test('lists expenses by category', () => {
    expect(expensesByCategory(week(), PERIOD)).toEqual([
      { category: 'fuel', total: 19_900 },
      { category: 'lease', total: 70_000 },
    ]);
  });

  test.each([
    [{ commissionRate: 60 }, false],
    [{ tracked: ['tips'] }, true],
    [{ payRule: {} }, true],
  ])('with %j shows: %s', (settings, shows) =>
    expect(showsEarnings(aBook({ settings }).settings)).toBe(shows),
  );
});

describe('a ratio', () => {
  const full = aShift('2027-03-16', 60_000, {
    startTime: '17:00',
    endTime: '04:00',
    breakMinutes: 60,
    tripCount: 28,
    distance: 250.5,
    occupiedDistance: 120.2,
  });
  const short = aShift('2027-03-17', 6000, {
    startTime: '09:00',
    endTime: '11:00',
    distance: 49.5,
    occupiedDistance: 10,
  });
  const partial = aShift('2027-03-18', 34_000, { distance: 100, breakMinutes: 30 });
  const trips = [
    aTrip(full, '18:00', 900),
    aTrip(short, '09:10', 1000),
    aTrip(short, '10:00', 5000),
  ];
  const ratios = (tracked, lists = { shifts: [full, short, partial], trips }) =>
    efficiencyIn(aBook({ settings: { tracked }, ...lists }), PERIOD);

  test('divides sums, over the shifts that have both figures', () => {
    expect(ratios(TRACKABLES)).toEqual({
      perHour: 66_000 / 12,
      perTrip: 66_000 / 30,
      perDistance: 100_000 / 400,
      occupiedPercent: 43.4,
    });
  });

  test('appears only with its switch', () => {
    expect(ratios([])).toEqual({});
    expect(ratios(['tripCount'])).toEqual({ perTrip: 2200 });
  });

  test('has no value with nothing to divide by', () => {
    const shifts = [aShift('2027-03-16', 500, { tripCount: 0, distance: 0, occupiedDistance: 0 })];
    expect(Object.values(ratios(TRACKABLES, { shifts }))).toEqual([null, null, null, null]);
  });

  test('ignores a shift whose hours were cut below its breaks while those were hidden', () => {
    expect(ratios(['breaks'], { shifts: [full, { ...short, breakMinutes: 180 }] })).toEqual({
      perHour: 6000,
    });
  });
});

describe('a year from 6 April', () => {
  const YEAR = { start: '2026-04-06', end: '2027-04-05' };

  test("gets its shifts' share of a period that it cuts, at the tier of the whole period", () => {
    const book = aBook({
      settings: {
        commissionRate: 50,
        payRule: { mode: 'whole', tiers: [{ from: 4000, rate: 60 }] },
      },
      shifts: [aShift('2027-04-05', 1000), aShift('2027-04-06', 3000)],
    });
    expect(earningsIn(book, YEAR).pay).toBe(600);
    expect(earningsIn(book, { start: '2027-04-06', end: '2028-04-05' }).pay).toBe(1800);
  });

  test('pays a daily lease for its own shifts only', () => {
    const book = aBook({
      settings: { commissionRate: 100, payRule: { perShift: -10_000 } },
      shifts: [
        aShift('2027-04-03', 15_000),
        aShift('2027-04-05', 15_000),
        aShift('2027-04-06', 70_000),
      ],
    });
    expect(earningsIn(book, YEAR).pay).toBe(10_000);
    expect(earningsIn(book, { start: '2027-04-06', end: '2028-04-05' }).pay).toBe(60_000);
  });

  test('is the sum of its months in every figure, also when the terms changed on the way', () => {
    const date = anyDateFrom('2026-03-01', 430);
    const amount = fc.oneof(fc.constant(0), fc.nat(90_000));
    const terms = {
      commissionRate: fc.constantFrom(null, 0, 57.9, 100),
      payRule: fc.option(
        fc.record({
          taxPercent: fc.nat(20),
          fixed: amount,
          perShift: fc.integer({ min: -9000, max: 900 }),
        }),
      ),
    };
    const anyLists = fc.record({
      settings: fc.record({
        ...terms,
        periodStartDay: fc.integer({ min: 1, max: 28 }),
        tracked: fc.constant(TRACKABLES),
        pastPay: fc.array(fc.record({ until: date, ...terms }), { maxLength: 2 }),
      }),
      shifts: fc.array(
        fc
          .tuple(date, amount, amount)
          .map(([day, revenue, tips]) => aShift(day, revenue, { tips })),
        { maxLength: 40, size: 'max' },
      ),
      expenses: fc.array(fc.tuple(date, amount).map((fields) => anExpense(...fields))),
    });

    forAll(
      [anyLists],
      (lists) => {
        const book = aBook(lists);
        const months = monthsOfYear(YEAR).map((month) => earningsIn(book, month));
        for (const [name, total] of Object.entries(earningsIn(book, YEAR))) {
          expect([name, months.reduce((sum, month) => sum + (month[name] ?? 0), 0)]).toEqual([
            name,
            total ?? 0,
          ]);
        }
      },
      100,
    );
  });
});
