import * as v from 'valibot';
import { logsOfMonth, monthsOf } from '../book/lookups';
import { cacheByIdentity } from '../lists';
import { criteriaShape } from '../shapes';
import { fold, foldStored } from './fold';

export const NO_CRITERIA = v.parse(criteriaShape, {});

export const hasCriteria = ({ text, weekdays, ...others }) =>
  Boolean(text?.trim()) ||
  weekdays.length > 0 ||
  Object.values(others).some((value) => value !== null);

const between = (value, low, high) =>
  (low === null || value >= low) && (high === null || value <= high);

const testsFor = cacheByIdentity((criteria) => {
  const { amountMin, amountMax, timeFrom, timeTo, dateFrom, dateTo, weekdays, fareSource } =
    criteria;
  const words = fold(criteria.text ?? '').match(/\S+/g) ?? [];
  const place = fold(criteria.pickupPlace ?? '').trim();
  const contains = (text, word) => text !== '' && foldStored(text).includes(word);

  const isInHours = (time) => {
    if (time === null) return !timeFrom && !timeTo;
    const wrapsMidnight = timeFrom && timeTo && timeFrom > timeTo;
    return wrapsMidnight ? time >= timeFrom || time <= timeTo : between(time, timeFrom, timeTo);
  };

  return {
    day: ({ shift, weekday }) =>
      between(shift.date, dateFrom, dateTo) && (!weekdays.length || weekdays.includes(weekday)),
    shift: ({ running, revenue, startTime, notes, details }) =>
      !running &&
      !place &&
      !fareSource &&
      between(revenue, amountMin, amountMax) &&
      isInHours(startTime) &&
      words.every(
        (word) =>
          contains(notes, word) ||
          details.some(({ key, value }) => contains(key, word) || contains(value, word)),
      ),
    trip: (trip) =>
      (!fareSource || trip.fareSource === fareSource) &&
      between(trip.fare, amountMin, amountMax) &&
      isInHours(trip.pickupTime) &&
      (!place || contains(trip.pickupPlace, place)) &&
      words.every(
        (word) =>
          contains(trip.pickupPlace, word) ||
          contains(trip.dropoffPlace, word) ||
          contains(trip.note, word),
      ),
  };
});

/** Adds a month's matches, newest shift first: the log for a shift, the ride for a trip. */
function collectMatches(logs, criteria, found) {
  const passes = testsFor(criteria);
  for (let index = logs.length - 1; index >= 0; index -= 1) {
    const log = logs[index];
    if (!passes.day(log)) continue;
    if (passes.shift(log.shift)) {
      found.all.push(log);
      found.shifts.push(log);
    }
    for (const ride of log.rides) {
      if (!passes.trip(ride.trip)) continue;
      found.all.push(ride);
      found.trips.push(ride);
    }
  }
  return found;
}

const nothingFound = () => ({ all: [], shifts: [], trips: [] });

export const searchBook = (book, criteria) =>
  monthsOf(book.shifts).reduceRight(
    (found, month) => collectMatches(logsOfMonth(book, month), criteria, found),
    nothingFound(),
  );

const counterFor = cacheByIdentity((criteria) =>
  cacheByIdentity((logs) => collectMatches(logs, criteria, nothingFound()).all.length),
);

/** Cached, so that after a save only the changed month is searched again. */
export const countInMonth = (book, month, criteria) =>
  counterFor(criteria)(logsOfMonth(book, month));

export const countMatches = (book, criteria) =>
  monthsOf(book.shifts).reduce((sum, month) => sum + countInMonth(book, month, criteria), 0);
