import { TRACKABLES } from '../../../src/constants/choices';
import { aBook, anExpense, aSearch, aShift, aTrip, workdays } from '../../support/records';

const DATES = ['2027-02-13', '2027-02-27', '2027-03-06', '2027-03-13', '2027-03-17', '2027-03-19'];
const PLACES = ['Hauptbahnhof Nordausgang', '羽田空港第3ターミナル', 'Altstadt'];

/** Every feature switched on, with each shift taking up to `amount` minor units. */
export function fullBook({ amount, ...settings }) {
  const shifts = DATES.map((date, index) =>
    aShift(date, amount - (amount / 10) * ((index + 1) % 3), {
      startTime: '10:30',
      endTime: '01:15',
      notes: 'Regen',
      details: [{ key: 'Wagen', value: '1207' }],
      tips: amount / 10,
      breakMinutes: 90,
      distance: 280.5,
      occupiedDistance: 130,
    }),
  );
  const trips = shifts.flatMap((shift) =>
    ['14:10', '23:40', '00:30'].map((time, index) =>
      aTrip(shift, time, amount / 2 ** index, {
        pickupPlace: PLACES[index],
        dropoffPlace: PLACES.at(index - 1),
        fareSource: ['hail', 'reservation', 'stand'][index],
      }),
    ),
  );

  return aBook({
    settings: {
      goalPerPeriod: amount * 20,
      commissionRate: 57.95,
      payRule: {
        taxPercent: 10,
        basePercent: 95.85,
        fixed: amount,
        perShift: -amount / 10,
        tiers: [{ from: amount * 10, rate: 60.8 }],
      },
      tracked: TRACKABLES,
      ...settings,
    },
    shifts,
    trips,
    expenses: [anExpense('2027-03-19', amount)],
    dayPlans: [
      ...workdays('2027-03-20', '2027-03-23', '2027-03-25'),
      { date: '2027-03-21', kind: 'off', rest: true },
      { date: '2027-03-22', kind: 'off' },
    ],
    savedSearches: [
      aSearch(
        { weekdays: [5, 6], timeFrom: '20:00', timeTo: '02:00', amountMax: amount },
        { name: 'Nachtfahrten', auto: true, lastCount: 0 },
      ),
    ],
  });
}
