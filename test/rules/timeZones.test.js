import { runInThisContext } from 'node:vm';
import fc from 'fast-check';
import {
  dateOf,
  getDatesInRange,
  daysBetween,
  isRealDate,
  plusDays,
  weekdayOf,
} from '../../src/domain/dates';
import { periodOf } from '../../src/domain/periods';
import { minutesRunning, proposedEnding, timeBefore } from '../../src/domain/runningShift';
import { onPlainDay, timeOf } from '../../src/domain/times';
import { aShift } from '../support/records';
import { forAll } from './support/forAll';
import { anyDate, anyTime, daysAfter, plainWeekday } from './support/plainCalendar';

// Jest hands tests a copy of the environment, and only the original moves the clock's zone.
const { env } = runInThisContext('process');
const homeZone = env.TZ;

afterEach(() => {
  if (homeZone === undefined) delete env.TZ;
  else env.TZ = homeZone;
});

// Zones that skip midnight or half an hour, and those furthest from Greenwich.
describe.each([
  ['America/New_York', 300],
  ['America/Sao_Paulo', 120],
  ['America/Havana', 300],
  ['Asia/Beirut', -120],
  ['Asia/Kathmandu', -345],
  ['Australia/Lord_Howe', -660],
  ['Pacific/Kiritimati', -840],
  ['Pacific/Pago_Pago', 660],
])('in %s', (zone, januaryOffset) => {
  beforeEach(() => {
    env.TZ = zone;
    expect(new Date(2018, 0, 10).getTimezoneOffset()).toBe(januaryOffset);
  });

  test('a year has each of its days once, on its weekday', () => {
    const days = Array.from({ length: 365 }, (_, index) => daysAfter('2018-01-01', index));
    expect(getDatesInRange({ start: '2018-01-01', end: '2018-12-31' }).filter(isRealDate)).toEqual(
      days,
    );
    expect(days.map(weekdayOf)).toEqual(days.map(plainWeekday));
    expect(periodOf('2018-11-04', 4)).toEqual({ start: '2018-11-04', end: '2018-12-03' });
  });

  test('days are counted as on paper', () => {
    forAll([anyDate, fc.integer({ min: -400, max: 400 })], (date, days) => {
      expect(plusDays(date, days)).toBe(daysAfter(date, days));
      expect(daysBetween(date, daysAfter(date, days))).toBe(days);
    });
  });

  test('today is the local date, and every time can be picked', () => {
    expect(dateOf(new Date(2027, 2, 16, 0, 0))).toBe('2027-03-16');
    expect(dateOf(new Date(2027, 2, 16, 23, 59))).toBe('2027-03-16');
    forAll([anyTime], (time) => expect(timeOf(onPlainDay(time))).toBe(time));
  });
});

describe('a shift running while New York changes its clocks', () => {
  const since = (date) => aShift(date, 0, { startTime: '22:00', running: true });
  beforeEach(() => {
    env.TZ = 'America/New_York';
  });

  test('counts the time that really passed', () => {
    expect(minutesRunning(since('2027-03-13'), new Date('2027-03-14T04:00-04:00'))).toBe(300);
    expect(minutesRunning(since('2027-11-06'), new Date('2027-11-07T04:00-05:00'))).toBe(420);
  });

  test('steps back over the skipped hour', () => {
    expect(timeBefore(new Date('2027-03-14T03:02-04:00'), 5)).toBe('01:57');
  });

  test('is not offered an end time that would read as a 30-minute shift', () => {
    expect(
      proposedEnding(since('2027-03-13'), [], new Date('2027-03-14T22:30-04:00')).endTime,
    ).toBeNull();
  });
});

test.each([
  '2027-02-29',
  '2027-04-31',
  '2027-13-01',
  '2027-00-10',
  '2027-03-00',
  '2027-03-32',
  '2027-3-1',
  '0027-03-01',
  '',
])('%j is not a date', (text) => expect(isRealDate(text)).toBe(false));
