// Records and results put into words, for the screens, the documents and speech alike.
import { describePart } from '../domain/book/partNames';
import { periodOf } from '../domain/periods';
import { Refusal } from '../domain/Refusal';
import { joinFacts } from './wording';

export function partsInWords({ t, format }, parts) {
  const names = parts
    .map(describePart)
    .map(({ collection, month }) =>
      t(`part.${collection}`, { month: month && format.month(month) }),
    );
  return [...new Set(names)].join(t('common.listSeparator'));
}

/** Our own refusals have a sentence; any other failure gives `otherwise` and the system's words. */
export function failureInWords(wording, error, otherwise) {
  if (!(error instanceof Refusal)) return `${otherwise}\n(${error.message})`;
  const { part, ...values } = error.values;
  return wording.t(`refusal.${error.reason}`, {
    ...values,
    part: part && partsInWords(wording, [part]),
  });
}

/** Drivers know their cutoff, so a start day is shown with it and with the period that it gives. */
export function startDayInWords({ t, format }, day, today) {
  const days =
    day === 1
      ? t('settings.wholeMonths')
      : t('settings.startToEnd', {
          start: format.dayOfMonth(day),
          end: format.dayOfMonth(day - 1),
        });
  return joinFacts(days, format.period(periodOf(today, day)));
}

export const routeOf = ({ pickupPlace, dropoffPlace }) =>
  dropoffPlace ? `${pickupPlace} → ${dropoffPlace}`.trim() : pickupPlace;

export const detailInWords = ({ key, value }) => [key, value].filter(Boolean).join(': ');

export const countsInWords = ({ t }, { shifts, trips }) =>
  joinFacts(t('count.shifts', { count: shifts }), t('count.trips', { count: trips }));

/** A label for each filter in force, with the criteria fields that it covers. */
export function filtersInWords({ t, format }, criteria) {
  const pair = (low, high, toText) => {
    const [from, to] = [low, high].map((name) => criteria[name] !== null && toText(criteria[name]));
    const label =
      from && to
        ? format.span(from, to)
        : (from && t('search.from', { from })) || (to && t('search.upTo', { to }));
    return { fields: [low, high], label };
  };
  const { weekdays, pickupPlace, fareSource } = criteria;

  return [
    {
      fields: ['weekdays'],
      label: weekdays.map((day) => format.weekday(day)).join(t('common.listSeparator')),
    },
    pair('timeFrom', 'timeTo', format.time),
    pair('amountMin', 'amountMax', format.money),
    {
      fields: ['pickupPlace'],
      label: pickupPlace && t('search.pickedUpAt', { place: pickupPlace }),
    },
    { fields: ['fareSource'], label: fareSource && t(`fareSource.${fareSource}`) },
    pair('dateFrom', 'dateTo', (date) => format.date(date, 'dayInYear')),
  ].filter(({ label }) => label);
}

export const criteriaInWords = (wording, criteria) =>
  joinFacts(
    criteria.text?.trim(),
    ...filtersInWords(wording, criteria).map(({ label }) => label),
  ) || wording.t('search.everything');

export const searchTitle = (wording, search) =>
  search.name || criteriaInWords(wording, search.criteria);

/** One search result as a sentence to be spoken. */
export function resultInWords({ t, format }, { shift, trip }) {
  const date = format.date(shift.date, 'spoken');
  if (!trip) return t('speech.shift', { date, amount: format.money(shift.revenue) });

  const { pickupPlace: from, dropoffPlace: to } = trip;
  return t(`speech.trip${from ? 'From' : ''}${to ? 'To' : ''}`, {
    date,
    from,
    to,
    time: format.time(trip.pickupTime),
    amount: format.money(trip.fare),
  });
}

const lineFor = (label, value) => ({ label, value });

/** From revenue to take-home, with the lines that apply. */
export const earningsInWords = ({ t, format }, { revenue, pay, tips, expenses }) =>
  [
    lineFor(t('figure.revenue'), revenue),
    lineFor(t('figure.pay'), pay),
    lineFor(t('figure.tips'), tips),
    lineFor(t('figure.expenses'), expenses && -expenses),
  ]
    .filter(({ value }) => value !== null)
    .map(({ label, value }) => lineFor(label, format.money(value)));

export const efficiencyInWords = ({ t, format }, efficiency, distanceUnit) =>
  Object.entries(efficiency).map(([name, value]) =>
    lineFor(
      t(`figure.${name}`, { unit: t(`unit.${distanceUnit}`) }),
      name === 'occupiedPercent' ? format.percent(value) : format.money(value),
    ),
  );
