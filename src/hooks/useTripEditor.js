import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useLogbook, useLogbookActions } from '../contexts/LogbookContext';
import { useWording } from '../contexts/WordingContext';
import { tripAsTyped, tripForm } from '../domain/entry/tripForm';
import { knownPlaces } from '../domain/suggestions';
import { likelyPickupTime, orderTrips } from '../domain/tripOrder';
import { useAttempt } from './useAttempt';
import { useEditor } from './useEditor';
import { useOpenEditor } from './useOpenEditor';
import { useShiftTrips } from './useShiftTrips';

export function useTripEditor({ id, date, shift }) {
  const navigation = useNavigation();
  const { book } = useLogbook();
  const actions = useLogbookActions();
  const { t, write } = useWording();
  const { attempt, confirmRemoval } = useAttempt();
  const open = useOpenEditor();
  const { trips, unsaved, save, remove } = useShiftTrips(shift.id);

  // Taken once, so that the form does not change under the driver as it is saved.
  const [{ existing, previous, places }] = useState(() => {
    const driven = orderTrips(shift, trips).map((ride) => ride.trip);
    const position = driven.findIndex((trip) => trip.id === id);
    return {
      existing: driven[position],
      previous: position === -1 ? driven.at(-1) : driven[position - 1],
      places: knownPlaces(book.trips, unsaved),
    };
  });
  const suggestions = useMemo(
    () => ({ pickupPlace: [previous?.dropoffPlace, ...places], dropoffPlace: places }),
    [previous, places],
  );

  const { form, submit, finishWith } = useEditor(tripForm, () => {
    const pickupTime = likelyPickupTime({ ...shift, date }, previous, new Date());
    // A driver who counts passengers mostly has one.
    const passengers = previous?.passengers ? 1 : null;
    return tripAsTyped(existing ?? { pickupTime, passengers }, write);
  });

  function storeTrip(values) {
    const trip = { id, shiftId: shift.id, ...values };
    // `save` may defer the trip to the shift editor, so it needs one underneath.
    const hasShiftEditor = navigation.getState().routes.some(({ name }) => name === 'ShiftEditor');
    return attempt(() => (hasShiftEditor ? save(trip) : actions.saveTrip(trip)));
  }

  const askAndRemove = () =>
    confirmRemoval(() => remove(existing), {
      title: t('trip.deleteTitle'),
      done: t('trip.deleted'),
    });

  return {
    form,
    isNew: !existing,
    trips,
    suggestions,
    save: () => submit(storeTrip),
    saveAndAddAnother: () => submit(storeTrip, () => open.trip({ ...shift, date })),
    remove: () => finishWith(askAndRemove),
  };
}
