import { isBackupDue } from '../../src/domain/backupReminder';
import { aBook, aShift } from '../support/records';

const noonOfMarch = (day) => new Date(2027, 2, day, 12).toISOString();
const logged = aShift('2027-03-01', 1, { createdAt: noonOfMarch(1) });
const isDue = (today, parts) => isBackupDue(aBook({ shifts: [logged], ...parts }), today);

test.each([
  ['the first record', {}, '2027-03-30', '2027-03-31'],
  ['the last backup', { lastBackupAt: noonOfMarch(10) }, '2027-04-08', '2027-04-09'],
  ['a dismissal', { backupNudgedAt: noonOfMarch(31) }, '2027-04-29', '2027-04-30'],
])('a backup is due 30 days after %s', (_, settings, dayBefore, day) => {
  expect([isDue(dayBefore, { settings }), isDue(day, { settings })]).toEqual([false, true]);
});

test('it is never due without records', () =>
  expect(isDue('2030-01-01', { shifts: [] })).toBe(false));

test('copying in an older month does not put it off', () => {
  const copied = aShift('2027-01-05', 1, { createdAt: noonOfMarch(30) });
  expect(isDue('2027-03-31', { shifts: [copied] })).toBe(false);
  expect(isDue('2027-03-31', { shifts: [copied, logged] })).toBe(true);
});
