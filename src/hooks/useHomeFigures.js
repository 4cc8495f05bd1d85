import { useMemo } from 'react';
import { useLogbook } from '../contexts/LogbookContext';
import { useWording } from '../contexts/WordingContext';
import { isBackupDue } from '../domain/backupReminder';
import { latestOf, runningShiftOf } from '../domain/book/lookups';
import { weekOf } from '../domain/dates';
import { daysIn } from '../domain/days';
import { figuresOn } from '../domain/figures';
import { outlookOf } from '../domain/forecast';

const RECENT_SHIFTS = 3;

/** None of these depend on trips, so adding a fare leaves their cards undrawn. */
export function useHomeFigures(today) {
  const { shifts, dayPlans, settings } = useLogbook().book;
  const { firstWeekday } = useWording();

  return useMemo(() => {
    const book = { shifts, dayPlans, settings };
    return {
      ...outlookOf(book, today),
      figures: figuresOn(book, today),
      running: runningShiftOf(book),
      week: daysIn(book, weekOf(today, firstWeekday)),
      recent: latestOf(shifts, (shift) => !shift.running, RECENT_SHIFTS),
      needsBackup: isBackupDue(book, today),
    };
  }, [shifts, dayPlans, settings, today, firstWeekday]);
}
