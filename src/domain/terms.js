// Terms are the goal and the pay. Ended periods keep the terms they were worked under.
import * as v from 'valibot';
import { monthsOf, recordsIn } from './book/lookups';
import { dayInMonth, plusDays } from './dates';
import { periodOf } from './periods';
import { settingsShape } from './shapes';

const KINDS = {
  goal: { history: 'pastGoals', fields: ['goalPerPeriod'] },
  pay: { history: 'pastPay', fields: ['commissionRate', 'payRule'] },
};

const kindOf = (changes) => ('goalPerPeriod' in changes ? KINDS.goal : KINDS.pay);
const pick = (source, fields) => Object.fromEntries(fields.map((name) => [name, source[name]]));

/** A history entry applies to the periods that end on or before its `until`. */
export function termsFor(settings, period) {
  const inForce = ({ history, fields }) =>
    pick(settings[history].find(({ until }) => period.end <= until) ?? settings, fields);
  return { ...inForce(KINDS.goal), ...inForce(KINDS.pay) };
}

/**
 * How far back a change could reach: `fromNow`, `sinceLastChange` (which began on `since`) or
 * `all`. With only one, there is nothing to ask.
 */
export function reachesOfChange({ settings, shifts }, changes, period) {
  const { history, fields } = kindOf(changes);
  // The shape puts a rule's keys in the stored order, so that equal terms give equal text.
  const next = v.parse(settingsShape, { ...settings, ...changes });
  const isSame = JSON.stringify(pick(next, fields)) === JSON.stringify(pick(settings, fields));
  if (isSame) return { reaches: ['sinceLastChange'] };

  const last = settings[history].at(-1);
  if (last) {
    const since = periodOf(plusDays(last.until, 1), settings.periodStartDay).start;
    return {
      since,
      reaches: ['fromNow', ...(since < period.start ? ['sinceLastChange'] : []), 'all'],
    };
  }

  const [firstMonth] = monthsOf(shifts);
  const ended = { start: dayInMonth(firstMonth, 1), end: plusDays(period.start, -1) };
  const wasUsed = settings[fields[0]] !== null && firstMonth && recordsIn(shifts, ended).length;
  return { reaches: wasUsed ? ['fromNow', 'all'] : ['all'] };
}

/**
 * The settings to store for `changes` made on `today` with that `reach`. `until` is the day before
 * `today`, not a period end, so that it stays correct when `periodStartDay` changes.
 */
export function changedTerms(settings, changes, reach, today) {
  const { history, fields } = kindOf(changes);
  if (reach === 'all') return { ...changes, [history]: [] };

  const until = plusDays(today, -1);
  const previousPeriodEnd = plusDays(periodOf(today, settings.periodStartDay).start, -1);
  const isHistoryUnchanged =
    reach === 'sinceLastChange' || settings[history].at(-1)?.until >= previousPeriodEnd;
  return isHistoryUnchanged
    ? changes
    : { ...changes, [history]: [...settings[history], { until, ...pick(settings, fields) }] };
}
