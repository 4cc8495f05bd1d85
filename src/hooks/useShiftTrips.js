import { useMemo } from 'react';
import { useLogbook, useLogbookActions } from '../contexts/LogbookContext';
import { useUnsavedTrips } from '../contexts/UnsavedTripsContext';
import { findById, getTripsByShiftId } from '../domain/book/lookups';
import { NONE, upsert } from '../domain/lists';
import { fromMajorText, toMajorText } from '../domain/money';

/** A shift's trips. Those of a stored shift are stored at once; a new shift's wait for its Save. */
export function useShiftTrips(shiftId) {
  const { book } = useLogbook();
  const actions = useLogbookActions();
  const { held, setHeld } = useUnsavedTrips();
  const { scale } = book;
  const shift = findById(book.shifts, shiftId);
  const storedTrips = getTripsByShiftId(book, shiftId);

  const drafted = useMemo(() => held.filter((trip) => trip.shiftId === shiftId), [held, shiftId]);
  const unsaved = useMemo(
    () => drafted.map((trip) => ({ ...trip, fare: fromMajorText(trip.fare, scale) })),
    [drafted, scale],
  );
  const trips = useMemo(() => upsert(storedTrips, unsaved), [storedTrips, unsaved]);

  const hold = (trip) =>
    setHeld((others) => upsert(others, [{ ...trip, fare: toMajorText(trip.fare, scale) }]));

  function removeUnsaved(trip) {
    setHeld((others) => others.filter((other) => other.id !== trip.id));
    // The shift may have been saved by the time Undo is tapped.
    return async () => {
      const { book: latest } = await actions.loadAll();
      if (findById(latest.shifts, shiftId)) await actions.putBackTrip(trip, scale);
      else hold(trip);
    };
  }

  const isUnsaved = (trip) => !shift || drafted.some(({ id }) => id === trip.id);
  return {
    trips,
    unsaved,
    drafted,
    save: (trip) => (isUnsaved(trip) ? hold(trip) : actions.saveTrip(trip)),
    remove: (trip) => (isUnsaved(trip) ? removeUnsaved(trip) : actions.removeTrip(trip)),
    forgetUnsaved: () => setHeld(NONE),
  };
}
