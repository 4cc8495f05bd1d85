import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { readTime } from '../../domain/entry/typedText';

/** The shift's date and times as the form has them so far. */
export function useTypedShift(id) {
  const [date, start, end] = useWatch({ name: ['date', 'startTime', 'endTime'] });
  const startTime = readTime(start).value ?? null;
  const endTime = readTime(end).value ?? null;
  return useMemo(() => ({ id, date, startTime, endTime }), [id, date, startTime, endTime]);
}
