import { createWording } from '../../../src/i18n/wording';
import { aBook, anExpense, aShift, aTrip, workdays } from '../../support/records';

export const PERIOD = { start: '2027-03-16', end: '2027-04-15' };
export const TWO_PERIODS = { start: '2027-03-01', end: '2027-04-15' };
/** Holds a plan, an expense and a running shift, but no ended shift. */
export const NO_SHIFTS = { start: '2027-04-16', end: '2027-05-15' };

export const wordingOf = ({ settings: { language, currency }, scale }) =>
  createWording({
    language,
    currency,
    scale,
    phone: { languageTags: [], firstWeekday: null, uses24HourClock: true },
  });

/** Three shifts in dollars. `text` goes into every free-text field of the night of 19 March. */
export function dollarBook(settings, text = 'Rain') {
  const early = aShift('2027-03-15', 10_000);
  const night = aShift('2027-03-19', 123_450, {
    startTime: '17:00',
    endTime: '04:00',
    dispatchCount: 3,
    notes: text,
    details: [{ key: text, value: '512' }],
    tips: 2700,
    breakMinutes: 60,
    tripCount: 25,
    distance: 200,
    occupiedDistance: 95.5,
  });
  const running = aShift('2027-04-20', 0, { running: true });
  return aBook({
    settings: { currency: 'USD', ...settings },
    shifts: [aShift('2027-04-02', 20_005), night, early, running],
    trips: [
      aTrip(night, '01:30', 5205, { fareSource: 'app' }),
      aTrip(night, '18:05', 1250, {
        pickupPlace: text,
        dropoffPlace: text,
        note: text,
        passengers: 2,
      }),
      aTrip(early, '09:00', 700),
      aTrip(running, '10:00', 999),
    ],
    expenses: [
      anExpense('2027-03-21', 89_900, { category: 'lease', note: text }),
      anExpense('2027-04-21', 100),
    ],
    dayPlans: workdays('2027-04-22'),
  });
}
