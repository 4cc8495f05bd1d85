import { dateOf } from './dates';
import { afterLongestGap, DAY_MINUTES, minutesOf, minutesOnDuty, timeOf } from './times';

const EARLY_MINUTES = 60;

/** Gives a function from a trip to its minutes since the midnight that began the shift's date. */
function timelineOf(shift, trips) {
  const start = shift.startTime
    ? minutesOf(shift.startTime)
    : afterLongestGap(
        trips.map((trip) => minutesOf(trip.pickupTime)),
        DAY_MINUTES,
      );
  const length = minutesOnDuty(shift) ?? 0;

  return (trip) => {
    const offset = (minutesOf(trip.pickupTime) - start + DAY_MINUTES) % DAY_MINUTES;
    const isEarly = shift.startTime && offset >= DAY_MINUTES - EARLY_MINUTES && offset > length;
    return start + offset - (isEarly ? DAY_MINUTES : 0);
  };
}

/** A shift's trips as they were driven, each with whether it fell after midnight. */
export function orderTrips(shift, trips) {
  const minuteOf = timelineOf(shift, trips);
  return trips
    .map((trip) => ({ trip, minute: minuteOf(trip) }))
    .sort((a, b) => a.minute - b.minute)
    .map(({ trip, minute }) => ({ shift, trip, isNextDay: minute >= DAY_MINUTES }));
}

/** Now in a shift that is still going; otherwise where the driver has got to in copying it out. */
export function likelyPickupTime(shift, lastTrip, now) {
  const isGoing = shift.date === dateOf(now) && !shift.endTime;
  return (isGoing ? null : (lastTrip?.pickupTime ?? shift.startTime)) ?? timeOf(now);
}
