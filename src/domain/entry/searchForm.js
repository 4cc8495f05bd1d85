import * as v from 'valibot';
import { criteriaShape } from '../shapes';

const inOrder = (low, high) => low === null || high === null || low <= high;

/** Every filter but the search bar's text. */
export const filtersForm = (rules) =>
  v.pipe(
    v.object({
      ...v.omit(criteriaShape, ['text']).entries,
      amountMin: rules.amount({ blank: null }),
      amountMax: rules.amount({ blank: null }),
      timeFrom: rules.time({ blank: null }),
      timeTo: rules.time({ blank: null }),
      pickupPlace: v.pipe(
        rules.shortText(),
        v.transform((place) => place || null),
      ),
    }),
    rules.across(
      ['amountMax', 'amountMin'],
      ({ amountMin, amountMax }) => inOrder(amountMin, amountMax),
      'minAboveMax',
    ),
    rules.across(
      ['dateTo', 'dateFrom'],
      ({ dateFrom, dateTo }) => inOrder(dateFrom, dateTo),
      'endBeforeStart',
    ),
  );

export const filtersAsTyped = (criteria, write) => ({
  amountMin: write.amount(criteria.amountMin),
  amountMax: write.amount(criteria.amountMax),
  weekdays: criteria.weekdays,
  timeFrom: write.time(criteria.timeFrom),
  timeTo: write.time(criteria.timeTo),
  pickupPlace: criteria.pickupPlace ?? '',
  fareSource: criteria.fareSource,
  dateFrom: criteria.dateFrom,
  dateTo: criteria.dateTo,
});

export const savedSearchForm = (rules) => v.object({ name: rules.shortText(), auto: v.boolean() });
