// What the logbook should hold, in plain objects and with none of its code. Amounts are hundredths
// of the visible number, which a currency switch leaves alone.
export const emptyModel = () => ({
  currency: 'JPY',
  goal: null,
  shifts: {},
  trips: {},
  expenses: {},
  plans: {},
});

const mapBy = (records, key, valueOf) =>
  Object.fromEntries(records.map((record) => [record[key], valueOf(record)]));

/** Flat lists in the model's terms. */
export function modelOf({ scale, settings, shifts, trips, expenses, dayPlans }) {
  const visible = (amount) => amount && amount * (scale === 0 ? 100 : 1);
  return {
    currency: settings.currency,
    goal: visible(settings.goalPerPeriod),
    shifts: mapBy(shifts, 'id', ({ date, revenue }) => ({ date, amount: visible(revenue) })),
    trips: mapBy(trips, 'id', ({ shiftId, fare }) => ({ shiftId, amount: visible(fare) })),
    expenses: mapBy(expenses, 'id', ({ date, amount }) => ({ date, amount: visible(amount) })),
    plans: mapBy(dayPlans, 'date', ({ kind }) => kind),
  };
}

export const sizeOfModel = ({ shifts, trips, expenses }) =>
  [shifts, trips, expenses].flatMap(Object.keys).length;

export function logShift(model, id, date, amount) {
  if (model.plans[date] === 'off' && model.shifts[id]?.date !== date) model.plans[date] = 'work';
  model.shifts[id] = { date, amount };
}

/** Gives what puts the shift back, leaving alone whatever was logged since. */
export function takeShift(model, id) {
  const shift = model.shifts[id];
  const trips = Object.entries(model.trips).filter(([, trip]) => trip.shiftId === id);
  delete model.shifts[id];
  for (const [tripId] of trips) delete model.trips[tripId];

  return (later) => {
    later.shifts[id] ??= shift;
    for (const [tripId, trip] of trips) later.trips[tripId] ??= trip;
  };
}
