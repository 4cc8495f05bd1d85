import { recordsOn } from './book/lookups';
import { latestDate } from './dates';
import { cacheByIdentity } from './caches';
import { compareText } from './lists';
import { Refusal } from './Refusal';

const STORED_AS = {
  work: { kind: 'work' },
  off: { kind: 'off' },
  rest: { kind: 'off', rest: true },
};

const byDate = cacheByIdentity((plans) => new Map(plans.map((plan) => [plan.date, plan])));

/** 'work', 'rest', 'off', or null for an unplanned day. */
export function markOn({ dayPlans }, date) {
  const plan = byDate(dayPlans).get(date);
  if (!plan) return null;
  return plan.kind === 'off' && plan.rest ? 'rest' : plan.kind;
}

/** `marks` maps dates to marks; null clears a day. */
export function withMarks(book, marks) {
  const kept = book.dayPlans.filter((plan) => !(plan.date in marks));
  const marked = Object.entries(marks)
    .filter(([, mark]) => mark)
    .map(([date, mark]) => ({ date, ...STORED_AS[mark] }));
  return { ...book, dayPlans: [...kept, ...marked].sort((a, b) => compareText(a.date, b.date)) };
}

/** Painting a day with the mark that it already has clears it. */
export function withDayPainted(book, date, mark, today) {
  if (date > latestDate(today)) throw new Refusal('tooFarAhead');
  // The cell of a `date` with a shift does not display its mark, so a change would be invisible.
  if (recordsOn(book.shifts, date).length > 0) return book;
  return withMarks(book, { [date]: markOn(book, date) === mark ? null : mark });
}
