import { isWithin, monthOf, touchesMonth, weekdayOf } from '../dates';
import { cacheByIdentity } from '../caches';
import { compareText, groupInto, NONE } from '../lists';
import { orderTrips } from '../tripOrder';

export const ALL_TIME = { start: '1900-01-01', end: '2999-12-31' };

/** The months that hold records, oldest first. */
export const monthsOf = cacheByIdentity((monthly) => Object.keys(monthly).sort());

export const monthsIn = (monthly, range) =>
  monthsOf(monthly).filter((month) => touchesMonth(range, month));

const inDateOrder = cacheByIdentity((records) =>
  [...records].sort(
    (a, b) => compareText(a.date, b.date) || compareText(a.startTime ?? '', b.startTime ?? ''),
  ),
);

/** Shifts or expenses, oldest first. */
export const recordsIn = (monthly, range) =>
  monthsIn(monthly, range)
    .flatMap((month) => inDateOrder(monthly[month]))
    .filter((record) => isWithin(record.date, range));

export const recordsOn = (monthly, date) => recordsIn(monthly, { start: date, end: date });

/** A running shift joins the figures only when it ends. */
export const endedShiftsIn = ({ shifts }, range) =>
  recordsIn(shifts, range).filter((shift) => !shift.running);

/** Up to `count` records that pass `wanted`, newest first. */
export function latestOf(monthly, wanted, count) {
  const months = monthsOf(monthly);
  const found = [];
  for (let index = months.length - 1; index >= 0 && found.length < count; index -= 1) {
    found.push(...inDateOrder(monthly[months[index]]).filter(wanted).reverse());
  }
  return found.slice(0, count);
}

const firstIn = (monthly, find) => Object.values(monthly).map(find).find(Boolean) ?? null;

const byId = cacheByIdentity((records) => new Map(records.map((record) => [record.id, record])));
export const findById = (monthly, id) => firstIn(monthly, (records) => byId(records).get(id));

const runningIn = cacheByIdentity((shifts) => shifts.find((shift) => shift.running));
export const runningShiftOf = ({ shifts }) => firstIn(shifts, runningIn);

const byShift = cacheByIdentity((trips) => groupInto(trips, (trip) => trip.shiftId));

/** In the order in which they were entered. */
export const tripsOf = (book, shift) =>
  byShift(book.trips[monthOf(shift.date)] ?? NONE).get(shift.id) ?? NONE;

export function getTripsByShiftId(book, shiftId) {
  const shift = findById(book.shifts, shiftId);
  return shift ? tripsOf(book, shift) : NONE;
}

export const findStoredTrip = (book, { id, shiftId }) =>
  getTripsByShiftId(book, shiftId).find((trip) => trip.id === id);

const logsOf = cacheByIdentity((shifts) =>
  cacheByIdentity((trips) =>
    inDateOrder(shifts).map((shift) => ({
      shift,
      weekday: weekdayOf(shift.date),
      rides: orderTrips(shift, byShift(trips).get(shift.id) ?? NONE),
    })),
  ),
);

/** A log is a shift with its weekday and its rides: its trips, placed in driving order. */
export const logsOfMonth = (book, month) =>
  logsOf(book.shifts[month] ?? NONE)(book.trips[month] ?? NONE);

export const endedLogsIn = (book, range) =>
  monthsIn(book.shifts, range)
    .flatMap((month) => logsOfMonth(book, month))
    .filter(({ shift }) => !shift.running && isWithin(shift.date, range));
