// What a record is. The store, restore and every save check against these; entry/ adds the limits.
import * as v from 'valibot';
import {
  DAY_MARKS,
  DISTANCE_UNITS,
  EXPENSE_CATEGORIES,
  FARE_SOURCES,
  THEME_CHOICES,
  TIER_MODES,
  TRACKABLES,
  WEEKDAYS,
} from '../constants/choices';
import { CURRENCY_CODES } from '../constants/currencies';
import { isRealDate } from './dates';
import { compareText } from './lists';
import { LAST_START_DAY } from './periods';

const textThat = (holds) => v.custom((input) => typeof input === 'string' && holds(input));
const orNull = (shape) => v.nullish(shape, null);
const listOf = (shape) => v.nullish(v.array(shape), () => []);

const id = textThat(Boolean);
const text = v.nullish(v.string(), '');
const date = textThat(isRealDate);
const time = textThat((input) => /^([01]\d|2[0-3]):[0-5]\d$/.test(input));
const whole = v.custom((input) => Number.isSafeInteger(input) && input >= 0);
const distance = v.pipe(v.number(), v.finite(), v.minValue(0));
const percent = v.pipe(v.number(), v.minValue(0), v.maxValue(100));
const goal = v.pipe(
  orNull(whole),
  v.transform((amount) => amount || null),
);

export const instantShape = textThat(
  (input) => isRealDate(input.slice(0, 10)) && !Number.isNaN(Date.parse(input)),
);
export const scaleShape = v.picklist([0, 2]);

const shiftShape = v.object({
  id,
  date,
  startTime: orNull(time),
  endTime: orNull(time),
  revenue: whole,
  dispatchCount: whole,
  notes: text,
  details: listOf(v.object({ key: v.string(), value: v.string() })),
  createdAt: instantShape,
  updatedAt: instantShape,
  running: v.nullish(v.boolean()),
  tips: v.nullish(whole),
  breakMinutes: v.nullish(whole),
  tripCount: v.nullish(whole),
  distance: v.nullish(distance),
  occupiedDistance: v.nullish(distance),
});

export const tripShape = v.object({
  id,
  shiftId: id,
  pickupTime: time,
  pickupPlace: text,
  dropoffPlace: text,
  fareSource: v.picklist(FARE_SOURCES),
  fare: whole,
  passengers: orNull(whole),
  note: text,
});

export const expenseShape = v.object({
  id,
  date,
  category: v.picklist(EXPENSE_CATEGORIES),
  amount: whole,
  note: text,
});

const dayPlanShape = v.object({
  date,
  kind: v.picklist(['work', 'off']),
  rest: v.nullish(v.boolean()),
});

export const criteriaShape = v.object({
  text: orNull(v.string()),
  amountMin: orNull(whole),
  amountMax: orNull(whole),
  weekdays: listOf(v.picklist(WEEKDAYS)),
  timeFrom: orNull(time),
  timeTo: orNull(time),
  pickupPlace: orNull(v.string()),
  // A place opened from Reports. While `pickupPlace` is still this, only the whole name matches.
  wholePlace: v.nullish(v.string()),
  fareSource: orNull(v.picklist(FARE_SOURCES)),
  dateFrom: orNull(date),
  dateTo: orNull(date),
});

export const savedSearchShape = v.object({
  id,
  name: text,
  criteria: criteriaShape,
  auto: v.boolean(),
  lastRunAt: orNull(instantShape),
  lastCount: orNull(whole),
  unseen: v.nullish(whole, 0),
});

const payTerms = {
  commissionRate: orNull(percent),
  payRule: orNull(
    v.object({
      taxPercent: v.nullish(percent, 0),
      basePercent: v.nullish(percent, 100),
      fixed: v.nullish(whole, 0),
      perShift: v.nullish(v.pipe(v.number(), v.safeInteger()), 0),
      mode: v.nullish(v.picklist(TIER_MODES), 'marginal'),
      tiers: v.pipe(
        listOf(v.object({ from: whole, rate: percent })),
        v.sortItems((a, b) => a.from - b.from),
      ),
    }),
  ),
};

const historyOf = (terms) =>
  v.pipe(
    listOf(v.object({ until: date, ...terms })),
    v.sortItems((a, b) => compareText(a.until, b.until)),
  );

export const settingsShape = v.object({
  periodStartDay: v.pipe(whole, v.minValue(1), v.maxValue(LAST_START_DAY)),
  goalPerPeriod: goal,
  ...payTerms,
  currency: v.picklist(CURRENCY_CODES),
  language: v.string(),
  theme: v.picklist(THEME_CHOICES),
  safetyAcknowledged: v.boolean(),
  pastGoals: historyOf({ goalPerPeriod: goal }),
  pastPay: historyOf(payTerms),
  tracked: listOf(v.picklist(TRACKABLES)),
  distanceUnit: v.nullish(v.picklist(DISTANCE_UNITS), 'km'),
  // Checked in a common year, because a year cannot start on a day that most years lack.
  yearStart: v.nullish(
    textThat((input) => isRealDate(`2001-${input}`)),
    '01-01',
  ),
  rota: orNull(
    v.object({ anchor: date, cycle: v.pipe(v.array(v.picklist(DAY_MARKS)), v.nonEmpty()) }),
  ),
  lastBackupAt: orNull(instantShape),
  backupNudgedAt: orNull(instantShape),
});

/** The shape of each collection, by its name in the store and in a backup. */
export const COLLECTION_SHAPES = {
  settings: settingsShape,
  shifts: v.array(shiftShape),
  trips: v.array(tripShape),
  expenses: v.array(expenseShape),
  dayPlans: v.array(dayPlanShape),
  savedSearches: v.array(savedSearchShape),
};
