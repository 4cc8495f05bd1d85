import { useMemo, useState } from 'react';
import { useLogbook, useLogbookActions } from '../contexts/LogbookContext';
import { useWording } from '../contexts/WordingContext';
import { bestPlacesAround } from '../domain/aroundNow';
import { tripsOf } from '../domain/book/lookups';
import { weekdayOf } from '../domain/dates';
import { NONE } from '../domain/lists';
import { narrowTo, recentPlaces } from '../domain/suggestions';
import { timeOf } from '../domain/times';
import { useAttempt } from './useAttempt';
import { useMinute } from './useClock';
import { useOneAtATime } from './useOneAtATime';
import { useShiftRemoval } from './useShiftRemoval';

/** The book as it stood at this minute's start, so that adding a fare does not search the years. */
function useHistoryAt(now) {
  const { book, isLoaded } = useLogbook();
  const [taken, setTaken] = useState({ book, isLoaded, now });
  if (taken.now !== now || taken.isLoaded !== isLoaded || taken.book.shifts !== book.shifts) {
    setTaken({ book, isLoaded, now });
  }
  return taken;
}

/** Returns the function that removes the newest of `trips`, or undefined while that is blocked. */
function useFareUndo(trips) {
  const actions = useLogbookActions();
  const { t } = useWording();
  const { attemptUndoable } = useAttempt();
  const oneAtATime = useOneAtATime();
  // Undo is disabled for `protectedTripId`, the last trip after an undo, so a double tap removes one.
  const [protectedTripId, setProtectedTripId] = useState(null);
  const newestTrip = trips.at(-1);

  async function removeNewestTrip() {
    setProtectedTripId(trips.at(-2)?.id);
    await attemptUndoable(() => actions.removeTrip(newestTrip), t('trip.deleted'));
  }

  const canUndo = newestTrip && newestTrip.id !== protectedTripId;
  return canUndo ? () => oneAtATime(removeNewestTrip) : undefined;
}

export function useRunningShift(shift) {
  const { book } = useLogbook();
  const removeShift = useShiftRemoval();
  const now = useMinute();
  const history = useHistoryAt(now);
  const trips = tripsOf(book, shift);
  const undoLastFare = useFareUndo(trips);
  const lastDropoff = trips.at(-1)?.dropoffPlace;

  const bestPlaces = useMemo(
    () =>
      history.isLoaded
        ? bestPlacesAround(history.book, weekdayOf(shift.date), timeOf(history.now))
        : NONE,
    [history, shift.date],
  );
  const likelyPlaces = useMemo(
    () =>
      narrowTo(
        [lastDropoff, ...bestPlaces.map(({ key }) => key), ...recentPlaces(history.book.trips)],
        '',
      ),
    [lastDropoff, bestPlaces, history],
  );

  return {
    now,
    trips,
    bestPlaces,
    likelyPlaces,
    undoLastFare,
    discard: () => removeShift(shift, trips.length),
  };
}
