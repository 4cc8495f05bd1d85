import fc from 'fast-check';
import { FLAT_RULE, nextTier, payWorking } from '../../src/domain/pay';
import { forAll } from './support/forAll';

const taxed = (commissionRate, rule) => ({
  commissionRate,
  payRule: { ...FLAT_RULE, taxPercent: 10, ...rule },
});
const STEPPED = taxed(55, {
  mode: 'whole',
  tiers: [
    { from: 470_000, rate: 57.9 },
    { from: 550_000, rate: 60.8 },
  ],
});
const COUNTED = taxed(41.44, { basePercent: 95.85, tiers: [{ from: 420_000, rate: 60.49 }] });
const flat = (commissionRate) => ({ commissionRate, payRule: null });
const payOn = (terms, revenue, shifts = 12) => payWorking(terms, revenue, shifts).pay;

test.each([
  ['60% of the meter total', flat(60), 475_200],
  ['60% before tax', taxed(60), 432_000],
  [
    'base pay and a share above a threshold',
    taxed(0, { fixed: 150_000, tiers: [{ from: 400_000, rate: 60 }] }),
    342_000,
  ],
  ['tiers on the whole base', STEPPED, 437_760],
  ['two bands of a counted share', COUNTED, 337_444],
])('792,000 under %s', (_, terms, pay) => expect(payOn(terms, 792_000)).toBe(pay));

test('500,500 × 64.1% is 320,821, where floats give 320,820', () => {
  expect(payOn(flat(64.1), 500_500)).toBe(320_821);
});

test('a rate of 0 pays 0, and no rate gives no figure', () => {
  expect(payOn(flat(0), 1000)).toBe(0);
  expect(payWorking(flat(null), 1000, 1)).toBeNull();
});

test('a daily lease can leave less than nothing', () => {
  expect(payOn(taxed(100, { taxPercent: 0, perShift: -12_000 }), 20_000, 2)).toBe(-4000);
});

test('the working shows each step', () => {
  expect(payWorking(COUNTED, 792_000, 12)).toMatchObject({
    beforeTax: 720_000,
    base: 690_120,
    bands: [
      { rate: 41.44, portion: 420_000, amount: 174_048 },
      { rate: 60.49, portion: 270_120, amount: 163_396 },
    ],
  });
});

test('a tier starts exactly at its threshold', () => {
  expect(payOn(STEPPED, 604_999)).toBe(318_449);
  expect(payOn(STEPPED, 605_000)).toBe(334_400);
});

describe('the next tier', () => {
  test('at 590,000, 15,000 more reaches 60.8%', () => {
    expect(nextTier(STEPPED, 590_000, 10)).toEqual({
      rate: 60.8,
      toGo: 15_000,
      gain: 334_400 - 310_555,
    });
  });

  test('can lower pay', () => {
    const falling = taxed(60, { taxPercent: 0, mode: 'whole', tiers: [{ from: 1000, rate: 50 }] });
    expect(nextTier(falling, 900, 1)).toEqual({ rate: 50, toGo: 100, gain: -40 });
  });

  test('is absent at the top, without tiers, and where nothing is counted', () => {
    expect(nextTier(STEPPED, 605_000, 10)).toBeNull();
    expect(nextTier(flat(60), 0, 0)).toBeNull();
    expect(nextTier(taxed(55, { ...STEPPED.payRule, basePercent: 0 }), 1000, 1)).toBeNull();
  });
});

describe('against whole-number arithmetic', () => {
  const percent = fc.nat(10_000).map((hundredths) => hundredths / 100);
  const amount = fc.oneof(
    fc.nat(2000),
    fc.nat(1_000_000),
    fc.integer({ min: 0, max: 30_000_000_000 }),
  );
  const anyTerms = fc.record({
    commissionRate: percent,
    payRule: fc.record({
      taxPercent: percent,
      basePercent: percent,
      fixed: amount,
      perShift: fc.integer({ min: -20_000, max: 20_000 }),
      mode: fc.constantFrom('marginal', 'whole'),
      tiers: fc
        .uniqueArray(fc.record({ from: amount, rate: percent }), {
          selector: (tier) => tier.from,
          maxLength: 4,
        })
        .map((tiers) => tiers.sort((a, b) => a.from - b.from)),
    }),
  });

  // Each tier reached adds its change of rate, on the whole base or on the part above it.
  function model({ commissionRate, payRule: rule }, revenue, shifts) {
    const points = (rate) => BigInt(Math.round(rate * 100));
    const unit = 10_000n + points(rule.taxPercent);
    const base = BigInt(revenue) * points(rule.basePercent);
    const reached = rule.tiers.filter(({ from }) => base >= BigInt(from) * unit);
    let rate = points(commissionRate);
    let sum = base * rate;
    for (const tier of reached) {
      sum +=
        (points(tier.rate) - rate) *
        (rule.mode === 'whole' ? base : base - BigInt(tier.from) * unit);
      rate = points(tier.rate);
    }
    const commission = Number((sum + unit * 5000n) / (unit * 10_000n));
    return { pay: rule.fixed + rule.perShift * shifts + commission, tiers: reached.length };
  }

  test('pay is exact and rounded half up once', () => {
    forAll(
      [anyTerms, amount, fc.nat(31)],
      (terms, revenue, shifts) =>
        expect(payOn(terms, revenue, shifts)).toBe(model(terms, revenue, shifts).pay),
      1000,
    );
  });

  test('the way to the next tier is the least that reaches it', () => {
    forAll([anyTerms, amount], (terms, revenue) => {
      const next = nextTier(terms, revenue, 1);
      fc.pre(next !== null);
      const [now, short, there] = [0, next.toGo - 1, next.toGo].map((more) =>
        model(terms, revenue + more, 1),
      );
      expect(short.tiers).toBe(now.tiers);
      expect(there.tiers).toBeGreaterThan(now.tiers);
      expect(next.gain).toBe(there.pay - now.pay);
    });
  });
});
