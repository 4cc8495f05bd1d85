import { useMemo } from 'react';
import { useLogbook } from '../contexts/LogbookContext';
import { useWording } from '../contexts/WordingContext';
import { isBackupDue } from '../domain/backupReminder';
import { latestOf, runningShiftOf } from '../domain/book/lookups';
import { weekOf } from '../domain/dates';
import { daysIn, likelyShiftDate } from '../domain/days';
import { figuresOn } from '../domain/figures';
import { outlookOf } from '../domain/forecast';
import { timeOf } from '../domain/times';

const RECENT_SHIFTS = 3;

/** The result does not depend on `book.trips`, so it keeps its identity when a fare is added. */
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
      getDefaultShiftDate: () => likelyShiftDate(book, today, timeOf(new Date())),
    };
  }, [shifts, dayPlans, settings, today, firstWeekday]);
}
