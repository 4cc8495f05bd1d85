// Amounts are integers: major units × 10^scale.
import Big from 'big.js';

export const roundHalfUp = (amount) => Big(amount).round(0, Big.roundHalfUp).toNumber();

// Its division stops at whole units, rounding half up.
const Whole = Object.assign(Big(), { DP: 0, RM: Big.roundHalfUp });

/** Null where there is nothing to divide by. */
export const divideRounded = (amount, divisor) =>
  divisor ? Whole(String(amount)).div(divisor).toNumber() : null;

/** Rounded down, so that the result reaches 100 only once `amount` reaches `target`. */
export const getPercentOfTarget = (amount, target) => target && Math.floor((amount * 100) / target);

/** 1250 at scale 2 is "12.50". */
export const toMajorText = (amount, scale) => Big(`${amount}e-${scale}`).toFixed(scale);
export const fromMajorText = (text, scale) => Big(`${text}e${scale}`).toNumber();
