import { useEffect, useState } from 'react';
import { useLogbook, useLogbookActions } from '../contexts/LogbookContext';
import { useWording } from '../contexts/WordingContext';
import { takesDayOff } from '../domain/book/edits';
import { findById } from '../domain/book/lookups';
import { shiftAsTyped, shiftForm } from '../domain/entry/shiftForm';
import { isForgotten, proposedEnding } from '../domain/runningShift';
import { useAttempt } from './useAttempt';
import { useEditor } from './useEditor';
import { useShiftRemoval } from './useShiftRemoval';
import { useShiftTrips } from './useShiftTrips';

export function useShiftEditor({ id, date }) {
  const { book } = useLogbook();
  const actions = useLogbookActions();
  const { t, format, write } = useWording();
  const { attempt, confirm } = useAttempt();
  const removeShift = useShiftRemoval();
  const { trips, unsaved, drafted, forgetUnsaved } = useShiftTrips(id);

  const [stored] = useState(() => findById(book.shifts, id));
  const [openedAt] = useState(() => new Date());
  const { tracked } = book.settings;
  const needsEndTime = Boolean(stored?.running) && isForgotten(stored, openedAt);
  const shown = stored?.running ? proposedEnding(stored, trips, openedAt) : (stored ?? { date });
  const offered = shiftAsTyped(shown, write);

  const { form, submit, finishWith, setDefaultValue } = useEditor(
    (rules) => shiftForm(rules, { tracked, needsEndTime }),
    offered,
    drafted,
  );
  // Updates the defaults of `revenue` and `dispatchCount` when a running shift's trips change.
  useEffect(() => {
    setDefaultValue('revenue', offered.revenue);
    setDefaultValue('dispatchCount', offered.dispatchCount);
  }, [setDefaultValue, offered.revenue, offered.dispatchCount]);

  const agreesToWork = (shift) =>
    confirm({
      title: t('shift.dayOffTitle'),
      message: t('shift.dayOffMessage', { date: format.date(shift.date, 'dayOfWeek') }),
      label: t('shift.dayOffConfirm'),
    });

  async function store(values) {
    const shift = { id, ...values };
    if (takesDayOff(book, shift) && !(await agreesToWork(shift))) return false;
    return attempt(async () => {
      await actions.saveShift(shift, unsaved);
      forgetUnsaved();
    });
  }

  return {
    form,
    stored,
    trips,
    needsEndTime,
    save: () => submit(store),
    remove: () => finishWith(() => removeShift(stored, trips.length)),
  };
}
