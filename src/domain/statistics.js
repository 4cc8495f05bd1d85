import { endedLogsIn, logsOfMonth, monthsIn } from './book/lookups';
import { isWithin, weekdaysFrom } from './dates';
import { cacheByIdentity } from './caches';
import { compareText, countTo } from './lists';
import { divideRounded } from './money';
import { afterLongestGap, hourOf } from './times';

/** A tally maps a key to { count, total }. */
export function addToTally(tally, key, total, count = 1) {
  const entry = tally.get(key);
  if (entry) {
    entry.count += count;
    entry.total += total;
  } else {
    tally.set(key, { count, total });
  }
}

/** The average is null where there is no data, which a chart shows as a gap. */
export function rowOf(tally, key) {
  const { count = 0, total = 0 } = tally.get(key) ?? {};
  return { key, count, total, average: divideRounded(total, count) };
}

const largestOf = (tally, count) =>
  [...tally]
    .sort(([keyA, a], [keyB, b]) => b.total - a.total || compareText(keyA, keyB))
    .slice(0, count)
    .map(([key]) => rowOf(tally, key));

const newTallies = () => ({ hours: new Map(), places: new Map(), sources: new Map() });

const tallyTrips = cacheByIdentity((logs) => {
  const tallies = newTallies();
  for (const { trip } of logs.flatMap((log) => (log.shift.running ? [] : log.rides))) {
    addToTally(tallies.hours, hourOf(trip.pickupTime), trip.fare);
    addToTally(tallies.sources, trip.fareSource, trip.fare);
    if (trip.pickupPlace) addToTally(tallies.places, trip.pickupPlace, trip.fare);
  }
  return tallies;
});

export const talliesOfMonth = (book, month) => tallyTrips(logsOfMonth(book, month));

// Whole months come from the cache, so all time costs little more than one period.
function talliesIn(book, range) {
  const merged = newTallies();
  for (const month of monthsIn(book.shifts, range)) {
    const logs = logsOfMonth(book, month);
    const within = logs.filter(({ shift }) => isWithin(shift.date, range));
    const tallies = tallyTrips(within.length === logs.length ? logs : within);
    for (const [name, tally] of Object.entries(tallies)) {
      tally.forEach(({ total, count }, key) => addToTally(merged[name], key, total, count));
    }
  }
  return merged;
}

/** The hours from the first worked to the last, running on across midnight. */
function hourRows(tally) {
  const hours = [...tally.keys()];
  if (!hours.length) return [];
  const quietest = hours.reduce((a, b) => (tally.get(b).count < tally.get(a).count ? b : a));
  const first = hours.length === 24 ? (quietest + 1) % 24 : afterLongestGap(hours, 24);
  const span = Math.max(...hours.map((hour) => (hour - first + 24) % 24)) + 1;
  return countTo(span).map((offset) => rowOf(tally, (first + offset) % 24));
}

const RANKED_SHIFTS = 10;
const TOP_PLACES = 5;

/** Ties share a rank, newer first. */
function rank(oldestFirst) {
  // Sorting bare numbers first spares sorting years of shifts.
  const lowest =
    new Float64Array(oldestFirst.map((shift) => shift.revenue)).sort().at(-RANKED_SHIFTS) ?? 0;
  const top = oldestFirst
    .filter((shift) => shift.revenue >= lowest)
    .reverse()
    .sort((a, b) => b.revenue - a.revenue)
    .slice(0, RANKED_SHIFTS);
  return top.map((shift) => ({
    shift,
    rank: top.findIndex((other) => other.revenue === shift.revenue) + 1,
  }));
}

export function patternsIn(book, range, firstWeekday) {
  const logs = endedLogsIn(book, range);
  const weekdays = new Map();
  for (const { shift, weekday } of logs) addToTally(weekdays, weekday, shift.revenue);
  const { hours, places, sources } = talliesIn(book, range);

  return {
    ranking: rank(logs.map((log) => log.shift)),
    byWeekday: weekdaysFrom(firstWeekday).map((weekday) => rowOf(weekdays, weekday)),
    byHour: hourRows(hours),
    topPlaces: largestOf(places, TOP_PLACES),
    bySource: largestOf(sources, sources.size),
  };
}
