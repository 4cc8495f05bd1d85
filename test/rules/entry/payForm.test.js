import {
  goalForm,
  PAY_TEMPLATES,
  payAsTyped,
  payForm,
  previewOf,
  createRateSchema,
  templateOf,
} from '../../../src/domain/entry/payForm';
import { entered, rulesIn, wordingIn } from '../support/typing';

const rules = rulesIn('JPY');
const { write } = wordingIn({ currency: 'JPY' });
const typed = payAsTyped({ commissionRate: 60, payRule: null }, write);
const saved = (fields) => entered(payForm(rules), { ...typed, ...fields });
const tiersFrom = (...amounts) => amounts.map((from) => ({ from, rate: '60' }));

test.each([
  ['', null],
  ['0', null],
  ['25,000,000', 25_000_000],
])('a goal of %j is %j', (text, goalPerPeriod) =>
  expect(entered(goalForm(rules), { goalPerPeriod: text })).toEqual({ goalPerPeriod }),
);

test.each([
  ['', null],
  ['0', 0],
])('a rate of %j is %j', (text, commissionRate) =>
  expect(entered(createRateSchema(rules), { commissionRate: text })).toEqual({ commissionRate }),
);

test('a lease is stored as a negative sum per shift', () => {
  expect(saved({ ...PAY_TEMPLATES.lease.values, perShift: '9,000' })).toMatchObject({
    commissionRate: 100,
    payRule: { perShift: -9000 },
  });
  expect(saved(PAY_TEMPLATES.lease.values).payRule.perShift).toBe(0);
});

test('tiers may be typed in any order', () => {
  const { tiers } = saved({ tiers: tiersFrom('550000', '90000') }).payRule;
  expect(tiers.map((tier) => tier.from)).toEqual([90_000, 550_000]);
});

test('each tier needs its own threshold above zero', () => {
  expect(saved({ tiers: tiersFrom('1000', '1,000') }).errors).toEqual({ tiers: 'sameThreshold' });
  expect(saved({ tiers: tiersFrom('0') }).errors).toEqual({ tiers: 'sameThreshold' });
  expect(saved({ tiers: tiersFrom('') }).errors).toEqual({ 'tiers.0.from': 'required' });
});

test('a rule opened and saved is unchanged', () => {
  const terms = {
    commissionRate: 41.44,
    payRule: {
      taxPercent: 10,
      basePercent: 95.85,
      fixed: 150_000,
      perShift: -500,
      mode: 'whole',
      tiers: [{ from: 420_000, rate: 60.49 }],
    },
  };
  expect(saved(payAsTyped(terms, write))).toEqual(terms);
});

test('the preview follows the fields once they make sense', () => {
  const values = { ...typed, taxPercent: '10', previewRevenue: '792,000', previewShifts: '' };
  expect(previewOf(rules, values).pay).toBe(432_000);
  expect(previewOf(rules, { ...values, commissionRate: '' })).toBeNull();
  expect(previewOf(rules, { ...values, previewRevenue: 'lots' })).toBeNull();
});

test.each([
  ['flat', ''],
  ['basePlusShare', '150000'],
  ['tiers', ''],
  ['lease', ''],
])('a %s rule reopens on its template', (name, fixed) =>
  expect(templateOf({ ...PAY_TEMPLATES[name].values, fixed })).toBe(name),
);
