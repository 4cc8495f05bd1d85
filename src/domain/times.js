// Times are wall-clock text (HH:mm).
import { lightFormat } from 'date-fns/lightFormat';
import { toLocalDate } from './dates';

export const DAY_MINUTES = 1440;

export const hourOf = (time) => Number(time.slice(0, 2));
export const minutesOf = (time) => hourOf(time) * 60 + Number(time.slice(3));
export const timeOf = (moment) => lightFormat(moment, 'HH:mm');

const twoDigits = (number) => String(number).padStart(2, '0');
const roundTheClock = (minutes) => ((minutes % DAY_MINUTES) + DAY_MINUTES) % DAY_MINUTES;

export function timeAt(minutes) {
  const ofDay = roundTheClock(minutes);
  return `${twoDigits(Math.floor(ofDay / 60))}:${twoDigits(ofDay % 60)}`;
}

export const minutesAfter = (from, to) => roundTheClock(minutesOf(to) - minutesOf(from));

/** An end before the start is on the next day, and equal times are a whole day. */
export const minutesOnDuty = ({ startTime, endTime }) =>
  startTime && endTime ? minutesAfter(startTime, endTime) || DAY_MINUTES : null;

export function toMoment(date, time) {
  const moment = toLocalDate(date);
  moment.setHours(hourOf(time), minutesOf(time) % 60);
  return moment;
}

/** A time on a day when no zone changed its clocks, for showing or picking it apart from a date. */
export const onPlainDay = (time) => toMoment('2001-01-10', time);

/** Where a run of points on a dial begins: after the longest gap between them. */
export function afterLongestGap(points, dialSize) {
  const sorted = [...points].sort((a, b) => a - b);
  const gaps = sorted.map(
    (point, index) => point - (index ? sorted[index - 1] : sorted.at(-1) - dialSize),
  );
  return sorted[gaps.indexOf(Math.max(...gaps))];
}
