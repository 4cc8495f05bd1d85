import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { ENTRY_LIMITS } from '../constants/limits';
import { plusDays } from './dates';
import { sumOf } from './lists';
import { getPercentOfTarget } from './money';
import { timeOf, toMoment } from './times';

export const minutesRunning = (shift, now) =>
  Math.max(0, differenceInMinutes(now, toMoment(shift.date, shift.startTime ?? '00:00')));

/** Over 24 hours by the wall clock, past which an end time would read as a short shift. */
export const isForgotten = (shift, now) =>
  minutesRunning({ ...shift, date: plusDays(shift.date, 1) }, now) > 0;

/** `targetPercent` and `remainingAmount` are null when `target` is null. */
export function getShiftProgress(trips, target) {
  const fareTotal = sumOf(trips, 'fare');
  return {
    fareTotal,
    targetPercent: getPercentOfTarget(fareTotal, target),
    remainingAmount: target && Math.max(0, target - fareTotal),
  };
}

export const getTripTotals = (trips) => ({
  revenue: sumOf(trips, 'fare'),
  dispatchCount: trips.filter((trip) => trip.fareSource === 'dispatch').length,
});

/** What "End shift" proposes. A forgotten shift gets no end time, since now would be wrong. */
export const proposedEnding = (shift, trips, now) => ({
  ...shift,
  endTime: isForgotten(shift, now) || minutesRunning(shift, now) === 0 ? null : timeOf(now),
  ...getTripTotals(trips),
  ...(trips.length === 0 && { revenue: null }),
});

export const timeBefore = (now, minutes) => timeOf(subMinutes(now, minutes));

/** The keypad's text after a key: digits, '00', '.' or 'erase'. A key that cannot fit is ignored. */
export function afterKey(text, key) {
  if (key === 'erase') return text.slice(0, -1);
  const next = `${text}${key}`.replace(/^0+(?=\d)/, '').replace(/^\./, '0.');
  return /^\d+(\.\d{0,2})?$/.test(next) && Number(next) <= ENTRY_LIMITS.amount ? next : text;
}
