// A model of the calendar in UTC, which shares no code with the app's.
import fc from 'fast-check';

const DAY_MS = 86_400_000;

export const daysAfter = (date, days) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
export const plainWeekday = (date) => new Date(date).getUTCDay();

export const anyDateFrom = (first, days) => fc.nat(days).map((count) => daysAfter(first, count));
export const anyDate = anyDateFrom('2012-01-01', 30 * 365);
export const anyTime = fc
  .nat(1439)
  .map((minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16));
