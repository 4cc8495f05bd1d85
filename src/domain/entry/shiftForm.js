import * as v from 'valibot';
import { ENTRY_LIMITS } from '../../constants/limits';
import { minutesOnDuty } from '../times';

/** Fields that are switched off are left out, so that their stored values stay as they are. */
function trackedFields(rules, tracked) {
  const bySwitch = {
    tips: { tips: rules.amount({ blank: null }) },
    breaks: { breakMinutes: rules.count({ limit: ENTRY_LIMITS.breakMinutes, blank: null }) },
    tripCount: { tripCount: rules.count({ limit: ENTRY_LIMITS.tripCount, blank: null }) },
    distance: { distance: rules.distance(), occupiedDistance: rules.distance() },
  };
  return Object.assign({}, ...tracked.map((name) => bySwitch[name]));
}

const fitsIn = (part, whole) => (part ?? 0) <= (whole ?? Infinity);

export const shiftForm = (rules, { tracked, needsEndTime }) =>
  v.pipe(
    v.object({
      date: rules.date(),
      startTime: rules.time({ blank: null }),
      endTime: rules.time(needsEndTime ? {} : { blank: null }),
      revenue: rules.amount(),
      dispatchCount: rules.count({ limit: ENTRY_LIMITS.dispatchCount, blank: 0 }),
      notes: rules.longText(),
      details: v.pipe(
        v.array(v.object({ key: rules.shortText(), value: rules.longText() })),
        v.filterItems(({ key, value }) => Boolean(key || value.trim())),
      ),
      ...trackedFields(rules, tracked),
    }),
    rules.across(
      ['breakMinutes', 'startTime', 'endTime'],
      (shift) => fitsIn(shift.breakMinutes, minutesOnDuty(shift)),
      'breakTooLong',
    ),
    rules.across(
      ['occupiedDistance', 'distance'],
      (shift) => fitsIn(shift.occupiedDistance, shift.distance),
      'occupiedTooFar',
    ),
  );

/** `write` turns stored values back into what the driver would type. */
export const shiftAsTyped = (shift, write) => ({
  date: shift.date,
  startTime: write.time(shift.startTime),
  endTime: write.time(shift.endTime),
  revenue: write.amount(shift.revenue),
  dispatchCount: write.number(shift.dispatchCount || null),
  notes: shift.notes ?? '',
  details: shift.details ?? [],
  tips: write.amount(shift.tips),
  breakMinutes: write.number(shift.breakMinutes),
  tripCount: write.number(shift.tripCount),
  distance: write.number(shift.distance),
  occupiedDistance: write.number(shift.occupiedDistance),
});
