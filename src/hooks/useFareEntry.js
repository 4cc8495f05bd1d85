import { useCallback, useRef, useState } from 'react';
import { v4 as newId } from 'uuid';
import { useLogbookActions } from '../contexts/LogbookContext';
import { useWording } from '../contexts/WordingContext';
import { fromMajorText } from '../domain/money';
import { afterKey, timeBefore } from '../domain/runningShift';
import { useAttempt } from './useAttempt';

const BLANK = { digits: '', minutesBack: 0, fareSource: 'hail', pickupPlace: null };
const STEP_MINUTES = 5;

/** The fare being keyed in. Its handlers never change, so a key press does not redraw the keypad. */
export function useFareEntry(shiftId) {
  const actions = useLogbookActions();
  const { scale } = useWording();
  const { attempt } = useAttempt();
  const [entry, setEntry] = useState(BLANK);
  const [activeKey, setActiveKey] = useState(null);
  const latest = useRef(BLANK);

  const update = useCallback((changesTo) => {
    latest.current = { ...latest.current, ...changesTo(latest.current) };
    setEntry(latest.current);
  }, []);

  const pressKey = useCallback(
    (key) => update(({ digits }) => ({ digits: afterKey(digits, key) })),
    [update],
  );
  const toggle = useCallback(
    (field, value) =>
      update((current) => ({ [field]: current[field] === value ? BLANK[field] : value })),
    [update],
  );
  const stepBack = useCallback(
    () => update(({ minutesBack }) => ({ minutesBack: minutesBack + STEP_MINUTES })),
    [update],
  );
  const backToNow = useCallback(() => update(() => ({ minutesBack: 0 })), [update]);

  // The entry is taken at once, so that a double tap adds one fare and the next can be typed. It
  // stays on the display until it is stored.
  const add = useCallback(async () => {
    const entered = latest.current;
    if (Number(entered.digits) === 0) return false;
    latest.current = BLANK;

    const isStored = await attempt(() =>
      actions.saveTrip({
        id: newId(),
        shiftId,
        pickupTime: timeBefore(new Date(), entered.minutesBack),
        pickupPlace: entered.pickupPlace,
        fareSource: entered.fareSource,
        fare: fromMajorText(entered.digits, scale),
      }),
    );
    update((typedSince) => (isStored ? typedSince : entered));
    return isStored;
  }, [actions, attempt, scale, shiftId, update]);

  // `activeKey` is displayed from touch-down, but only `pressKey` commits it to the entry.
  const digits = activeKey ? afterKey(entry.digits, activeKey) : entry.digits;

  return {
    ...entry,
    digits,
    fare: fromMajorText(digits || '0', scale),
    setActiveKey,
    pressKey,
    toggle,
    add,
    clear: () => update(() => BLANK),
    stepBack,
    backToNow,
  };
}
