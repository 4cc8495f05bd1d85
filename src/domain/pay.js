import Big from 'big.js';
import { roundHalfUp } from './money';

/** The rule that gives the plain figure: revenue × commission rate. */
export const FLAT_RULE = {
  taxPercent: 0,
  basePercent: 100,
  fixed: 0,
  perShift: 0,
  mode: 'marginal',
  tiers: [],
};

// The base is revenue × share ÷ (100 + tax). Sums stay multiplied by that divisor until they are
// rounded, so that a threshold is met exactly and the result is rounded once.
const divisorOf = (rule) => Big(rule.taxPercent).plus(100);
const reaches = (rule, revenue, tier) =>
  Big(revenue).times(rule.basePercent).gte(divisorOf(rule).times(tier.from));

function commissionBands(rule, commissionRate, revenue) {
  const divisor = divisorOf(rule);
  const base = Big(revenue).times(rule.basePercent);
  const reached = [{ from: 0, rate: commissionRate }, ...rule.tiers].filter((tier) =>
    reaches(rule, revenue, tier),
  );
  const bands = rule.mode === 'whole' ? [{ from: 0, rate: reached.at(-1).rate }] : reached;

  // Rounding the running total keeps the lines adding up to the commission.
  const rounded = (total) => roundHalfUp(total.div(divisor.times(100)));
  let total = Big(0);
  return bands.map(({ from, rate }, index) => {
    const top = bands[index + 1] ? divisor.times(bands[index + 1].from) : base;
    const portion = top.minus(divisor.times(from));
    const before = total;
    total = total.plus(portion.times(rate));
    return {
      rate,
      portion: roundHalfUp(portion.div(divisor)),
      amount: rounded(total) - rounded(before),
    };
  });
}

/** A period's pay with each step of the working, or null where no rate is set. */
export function payWorking({ commissionRate, payRule }, revenue, shiftCount) {
  if (commissionRate === null) return null;
  const rule = payRule ?? FLAT_RULE;
  const bands = commissionBands(rule, commissionRate, revenue);
  const forShifts = shiftCount && rule.perShift * shiftCount;
  const shareOfRevenue = (percent) => roundHalfUp(Big(revenue).times(percent).div(divisorOf(rule)));
  return {
    rule,
    revenue,
    shiftCount,
    beforeTax: shareOfRevenue(100),
    base: shareOfRevenue(rule.basePercent),
    bands,
    forShifts,
    pay: bands.reduce((sum, band) => sum + band.amount, rule.fixed + forShifts),
  };
}

/** The meter money still needed for the next tier, and what reaching it does to pay. */
export function nextTier(terms, revenue, shiftCount) {
  const rule = terms.payRule;
  if (terms.commissionRate === null || !rule?.basePercent) return null;
  const tier = rule.tiers.find((candidate) => !reaches(rule, revenue, candidate));
  if (!tier) return null;

  const onMeter = divisorOf(rule)
    .times(tier.from)
    .div(rule.basePercent)
    .round(0, Big.roundUp)
    .toNumber();
  const payAt = (amount) => payWorking(terms, amount, shiftCount).pay;
  return { rate: tier.rate, toGo: onMeter - revenue, gain: payAt(onMeter) - payAt(revenue) };
}
