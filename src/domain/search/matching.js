import * as v from 'valibot';
import { logsOfMonth, monthsOf } from '../book/lookups';
import { cacheByIdentity } from '../caches';
import { criteriaShape } from '../shapes';
import { fold, foldStored } from './fold';

export const NO_CRITERIA = v.parse(criteriaShape, {});

export const hasCriteria = ({ text, weekdays, wholePlace: _refinement, ...others }) =>
  Boolean(text?.trim()) ||
  weekdays.length > 0 ||
  Object.values(others).some((value) => value !== null);

/** `wholePlace` is dropped once `pickupPlace` differs, so retyping that name matches substrings. */
export function mergeCriteria(criteria, changes) {
  const { wholePlace, ...merged } = { ...criteria, ...changes };
  return wholePlace && wholePlace === merged.pickupPlace ? { ...merged, wholePlace } : merged;
}

// A word never holds a line break, so it cannot match across two texts.
const searchText = (texts) => texts.map(foldStored).join('\n');

const shiftEntry = ({ shift, weekday }) => ({
  shift,
  trip: undefined,
  isNextDay: false,
  weekday,
  amount: shift.revenue,
  time: shift.startTime,
  text: searchText([shift.notes, ...shift.details.flatMap(({ key, value }) => [key, value])]),
});

const tripEntry = ({ shift, trip, isNextDay }, weekday) => ({
  shift,
  trip,
  isNextDay,
  weekday,
  amount: trip.fare,
  time: trip.pickupTime,
  text: searchText([trip.pickupPlace, trip.dropoffPlace, trip.note]),
});

// A running shift has no revenue yet, so only its trips can be found.
const entriesOf = cacheByIdentity((logs) =>
  [...logs]
    .reverse()
    .flatMap((log) => [
      ...(log.shift.running ? [] : [shiftEntry(log)]),
      ...log.rides.map((ride) => tripEntry(ride, log.weekday)),
    ]),
);

/** What a search can find in a month: each shift, newest first, followed by its trips. */
export const entriesOfMonth = (book, month) => entriesOf(logsOfMonth(book, month));

const between = (value, low, high) =>
  (low === null || value >= low) && (high === null || value <= high);

function isInHours(time, from, to) {
  if (time === null) return false;
  const wrapsMidnight = from && to && from > to;
  return wrapsMidnight ? time >= from || time <= to : between(time, from, to);
}

/** One test for each filter in force. */
const testsFor = cacheByIdentity((criteria) => {
  const { amountMin, amountMax, timeFrom, timeTo, dateFrom, dateTo, weekdays, fareSource } =
    criteria;
  const words = fold(criteria.text ?? '').match(/\S+/g) ?? [];
  const { pickupPlace, wholePlace } = criteria;
  const place = fold(pickupPlace ?? '').trim();

  return [
    (dateFrom || dateTo) && (({ shift }) => between(shift.date, dateFrom, dateTo)),
    weekdays.length > 0 && (({ weekday }) => weekdays.includes(weekday)),
    (amountMin ?? amountMax) !== null && (({ amount }) => between(amount, amountMin, amountMax)),
    (timeFrom || timeTo) && (({ time }) => isInHours(time, timeFrom, timeTo)),
    fareSource && (({ trip }) => trip?.fareSource === fareSource),
    place && (({ trip }) => trip && foldStored(trip.pickupPlace).includes(place)),
    place && wholePlace === pickupPlace && (({ trip }) => trip.pickupPlace === wholePlace),
    ...words.map((word) => (entry) => entry.text.includes(word)),
  ].filter(Boolean);
});

const matching = (entries, criteria) =>
  testsFor(criteria).reduce((left, test) => left.filter(test), entries);

/** The trips are sifted out only when asked for, because they can run to six figures. */
export function searchBook(book, criteria) {
  const byMonth = monthsOf(book.shifts).map((month) =>
    matching(entriesOfMonth(book, month), criteria),
  );
  const all = [].concat(...byMonth.reverse());
  return {
    all,
    shifts: all.filter((entry) => !entry.trip),
    get trips() {
      return tripsAmong(all);
    },
  };
}

const tripsAmong = cacheByIdentity((entries) => entries.filter((entry) => entry.trip));

const counterFor = cacheByIdentity((criteria) =>
  cacheByIdentity((entries) => matching(entries, criteria).length),
);

/** Cached, so that after a save only the changed month is searched again. */
export const countInMonth = (book, month, criteria) =>
  counterFor(criteria)(entriesOfMonth(book, month));

export const countMatches = (book, criteria) =>
  monthsOf(book.shifts).reduce((sum, month) => sum + countInMonth(book, month, criteria), 0);
