import { logsOfMonth, monthsOf } from './book/lookups';
import { cacheByIdentity } from './caches';
import { groupInto, NONE } from './lists';
import { addToTally, rowOf } from './statistics';
import { hourOf, minutesAfter } from './times';

const WINDOW_MINUTES = 60;
const PLACES_SHOWN = 3;
// Fewer trips than this would let one lucky fare recommend a place.
const FEWEST_TRIPS = 3;

const slotOf = (weekday, hour) => weekday * 24 + ((hour + 24) % 24);

const ridesBySlot = cacheByIdentity((logs) =>
  groupInto(
    logs
      .filter((log) => !log.shift.running)
      .flatMap(({ weekday, rides }) => rides.map(({ trip }) => ({ weekday, trip }))),
    ({ weekday, trip }) => slotOf(weekday, hourOf(trip.pickupTime)),
  ),
);

/** The pickup places with the best average fare on this weekday, within an hour of `time`. */
export function bestPlacesAround(book, weekday, time) {
  const slots = [-1, 0, 1].map((offset) => slotOf(weekday, hourOf(time) + offset));
  const isNear = ({ pickupTime }) =>
    Math.min(minutesAfter(time, pickupTime), minutesAfter(pickupTime, time)) <= WINDOW_MINUTES;

  const tally = new Map();
  for (const month of monthsOf(book.shifts)) {
    const rides = ridesBySlot(logsOfMonth(book, month));
    for (const { trip } of slots.flatMap((slot) => rides.get(slot) ?? NONE)) {
      if (trip.pickupPlace && isNear(trip)) addToTally(tally, trip.pickupPlace, trip.fare);
    }
  }

  return [...tally]
    .filter(([, { count }]) => count >= FEWEST_TRIPS)
    .sort(([, a], [, b]) => b.total / b.count - a.total / a.count)
    .slice(0, PLACES_SHOWN)
    .map(([place]) => rowOf(tally, place));
}
