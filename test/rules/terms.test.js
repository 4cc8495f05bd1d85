import { withSettings } from '../../src/domain/book/edits';
import { payAsTyped, payForm } from '../../src/domain/entry/payForm';
import { periodFigures } from '../../src/domain/figures';
import { changedTerms, reachesOfChange, termsFor } from '../../src/domain/terms';
import { aBook, aShift } from '../support/records';
import { entered, rulesIn, wordingIn } from './support/typing';

const JANUARY = { start: '2027-01-01', end: '2027-01-31' };
const FEBRUARY = { start: '2027-02-01', end: '2027-02-28' };
const MARCH = { start: '2027-03-01', end: '2027-03-31' };
const PERIODS = [JANUARY, FEBRUARY, MARCH];

const book = aBook({
  settings: { periodStartDay: 1, commissionRate: 50, goalPerPeriod: 5000 },
  shifts: PERIODS.map(({ end }) => aShift(end, 1000)),
});
const changed = (before, changes, reach, period) =>
  withSettings(before, changedTerms(before.settings, changes, reach, period.end));
const pays = (after) =>
  PERIODS.map((period) => periodFigures(after, period, MARCH.end).working?.pay);
const raised = changed(book, { commissionRate: 60 }, 'fromNow', FEBRUARY);

test('a new employer does not rewrite earlier pay', () => {
  expect(pays(raised)).toEqual([500, 600, 600]);
  expect(
    pays(changed(raised, { commissionRate: 10, payRule: { fixed: 700 } }, 'fromNow', MARCH)),
  ).toEqual([500, 600, 800]);
  expect(pays(changed(raised, { commissionRate: null }, 'fromNow', MARCH))).toEqual([
    500,
    600,
    undefined,
  ]);
});

test.each([
  ['fromNow', FEBRUARY, [500, 700, 700]],
  ['sinceLastChange', MARCH, [500, 700, 700]],
  ['all', MARCH, [700, 700, 700]],
])('a mistyped rate is put right with the reach %s', (reach, period, expected) =>
  expect(pays(changed(raised, { commissionRate: 70 }, reach, period))).toEqual(expected),
);

test.each([
  [1, 16, { start: '2027-02-16', end: '2027-03-15' }, 50],
  [1, 16, { start: '2027-03-16', end: '2027-04-15' }, 60],
  [16, 1, FEBRUARY, 50],
  [16, 1, MARCH, 60],
])(
  'after a raise on March 20 and a start day change from %i to %i, %j pays %i%%',
  (oldStartDay, newStartDay, period, expectedRate) => {
    const initialBook = withSettings(book, { periodStartDay: oldStartDay });
    const { settings } = withSettings(initialBook, {
      ...changedTerms(initialBook.settings, { commissionRate: 60 }, 'fromNow', '2027-03-20'),
      periodStartDay: newStartDay,
    });
    expect(termsFor(settings, period).commissionRate).toBe(expectedRate);
  },
);

test('goals and pay each keep their own history', () => {
  const goals = (after) => PERIODS.map((period) => termsFor(after.settings, period).goalPerPeriod);
  const aimed = changed(raised, { goalPerPeriod: 9000 }, 'fromNow', MARCH);
  expect(goals(changed(aimed, { commissionRate: 1 }, 'all', MARCH))).toEqual([5000, 5000, 9000]);
  expect(pays(changed(aimed, { goalPerPeriod: 1 }, 'all', MARCH))).toEqual([500, 600, 600]);
});

describe('the driver is asked how far back a change goes', () => {
  const change = { commissionRate: 70 };

  test('when ended periods have used the old terms', () => {
    expect(reachesOfChange(book, change, MARCH).reaches).toEqual(['fromNow', 'all']);
    expect(reachesOfChange(raised, change, FEBRUARY).reaches).toEqual(['fromNow', 'all']);
    expect(reachesOfChange(raised, change, MARCH)).toEqual({
      since: FEBRUARY.start,
      reaches: ['fromNow', 'sinceLastChange', 'all'],
    });
  });

  test('but not in the first period, without shifts, or for a first rate', () => {
    expect(reachesOfChange(book, change, JANUARY).reaches).toEqual(['all']);
    expect(reachesOfChange({ ...book, shifts: {} }, change, MARCH).reaches).toEqual(['all']);
    expect(
      reachesOfChange(withSettings(book, { commissionRate: null }), change, MARCH).reaches,
    ).toEqual(['all']);
  });

  test('nor when the pay rules are saved as they were', () => {
    const ruled = withSettings(book, {
      payRule: { taxPercent: 10, tiers: [{ from: 500, rate: 60 }] },
    });
    const typed = payAsTyped(ruled.settings, wordingIn({ currency: 'JPY' }).write);
    expect(reachesOfChange(ruled, entered(payForm(rulesIn('JPY')), typed), MARCH).reaches).toEqual([
      'sinceLastChange',
    ]);
  });
});
