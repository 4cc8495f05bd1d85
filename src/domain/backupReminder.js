import { dateOf, daysBetween } from './dates';

const PATIENCE_DAYS = 30;

/** True once records have gone 30 days without a backup, or without the nudge being dismissed. */
export function isBackupDue({ shifts, settings }, today) {
  const months = Object.values(shifts);
  if (!months.length) return false;
  const isLongAgo = (instant) => daysBetween(dateOf(new Date(instant)), today) >= PATIENCE_DAYS;

  const { lastBackupAt, backupNudgedAt } = settings;
  if (backupNudgedAt && !isLongAgo(backupNudgedAt)) return false;
  return lastBackupAt
    ? isLongAgo(lastBackupAt)
    : months.some((month) => month.some((shift) => isLongAgo(shift.createdAt)));
}
