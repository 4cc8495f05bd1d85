import * as v from 'valibot';
import { TIER_MODES } from '../../constants/choices';
import { ENTRY_LIMITS } from '../../constants/limits';
import { FLAT_RULE, payWorking } from '../pay';
import { valueSoFar } from './fieldRules';

export const periodAmount = (rules, blank) =>
  rules.amount({ limit: ENTRY_LIMITS.periodAmount, blank });

export const goalForm = (rules) =>
  v.object({
    goalPerPeriod: v.pipe(
      periodAmount(rules, null),
      v.transform((goal) => goal || null),
    ),
  });

/** `commissionRate` is required with a `payRule`, because null would disable the whole rule. */
export const createRateSchema = (rules, payRule) =>
  v.object({ commissionRate: rules.percent(payRule ? {} : { blank: null }) });

// Number pads have no minus key, so a lease is a choice beside the sum per shift.
export const PER_SHIFT_KINDS = ['allowance', 'lease'];

export const payForm = (rules) =>
  v.pipe(
    v.object({
      commissionRate: rules.percent(),
      taxPercent: rules.percent({ blank: 0 }),
      basePercent: rules.percent({ blank: 100 }),
      fixed: periodAmount(rules, 0),
      perShift: rules.amount({ blank: 0 }),
      perShiftKind: v.picklist(PER_SHIFT_KINDS),
      mode: v.picklist(TIER_MODES),
      tiers: v.array(v.object({ from: periodAmount(rules), rate: rules.percent() })),
    }),
    rules.across(
      ['tiers'],
      ({ tiers }) => new Set([0, ...tiers.map((tier) => tier.from)]).size > tiers.length,
      'sameThreshold',
    ),
    v.transform(({ commissionRate, perShift, perShiftKind, tiers, ...rest }) => ({
      commissionRate,
      payRule: {
        ...rest,
        perShift: perShiftKind === 'lease' ? 0 - perShift : perShift,
        tiers: [...tiers].sort((a, b) => a.from - b.from),
      },
    })),
  );

/** The working for the form's example period, or null until the fields make sense. */
export function previewOf(rules, values) {
  const terms = valueSoFar(payForm(rules), values);
  const revenue = valueSoFar(periodAmount(rules), values.previewRevenue);
  const shifts = valueSoFar(rules.count({ limit: Infinity, blank: 0 }), values.previewShifts);
  return terms && revenue !== null && shifts !== null ? payWorking(terms, revenue, shifts) : null;
}

export function payAsTyped({ commissionRate, payRule }, write) {
  const rule = payRule ?? FLAT_RULE;
  return {
    commissionRate: write.number(commissionRate),
    taxPercent: write.number(rule.taxPercent || null),
    basePercent: write.number(rule.basePercent),
    fixed: write.amount(rule.fixed || null),
    perShift: write.amount(Math.abs(rule.perShift) || null),
    perShiftKind: rule.perShift < 0 ? 'lease' : 'allowance',
    mode: rule.mode,
    tiers: rule.tiers.map(({ from, rate }) => ({
      from: write.amount(from),
      rate: write.number(rate),
    })),
  };
}

export const BLANK_TIER = { from: '', rate: '' };
const PLAIN = { fixed: '', perShift: '', perShiftKind: 'allowance', mode: 'marginal', tiers: [] };

/** A template shapes the form and leaves the sums to the driver. */
export const PAY_TEMPLATES = {
  flat: { visibleSections: [], values: PLAIN },
  basePlusShare: {
    visibleSections: ['fixed', 'tiers'],
    values: { ...PLAIN, commissionRate: '0', tiers: [BLANK_TIER] },
  },
  tiers: { visibleSections: ['tiers'], values: { ...PLAIN, mode: 'whole', tiers: [BLANK_TIER] } },
  lease: {
    visibleSections: ['perShift'],
    values: { ...PLAIN, commissionRate: '100', perShiftKind: 'lease' },
  },
};

const TEMPLATE_FIELDS = ['commissionRate', ...Object.keys(PLAIN)];

/** Omits the fields that all templates share, such as `taxPercent`. */
export const copyTemplateValues = (values) =>
  Object.fromEntries(TEMPLATE_FIELDS.map((name) => [name, structuredClone(values[name])]));

export function templateOf({ perShiftKind, fixed, tiers }) {
  if (perShiftKind === 'lease') return 'lease';
  if (fixed) return 'basePlusShare';
  return tiers.length ? 'tiers' : 'flat';
}
