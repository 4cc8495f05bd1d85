import * as v from 'valibot';
import { tripShape } from '../shapes';

export const tripForm = (rules) =>
  v.object({
    pickupTime: rules.time(),
    fare: rules.amount(),
    pickupPlace: rules.shortText(),
    dropoffPlace: rules.shortText(),
    fareSource: tripShape.entries.fareSource,
    passengers: tripShape.entries.passengers,
    note: rules.longText(),
  });

export const tripAsTyped = (trip, write) => ({
  pickupTime: write.time(trip.pickupTime),
  fare: write.amount(trip.fare),
  pickupPlace: trip.pickupPlace ?? '',
  dropoffPlace: trip.dropoffPlace ?? '',
  fareSource: trip.fareSource ?? 'hail',
  passengers: trip.passengers ?? null,
  note: trip.note ?? '',
});
