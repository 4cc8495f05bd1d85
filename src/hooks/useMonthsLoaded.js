import { useEffect } from 'react';
import { useLogbook, useLogbookActions } from '../contexts/LogbookContext';
import { isWithin, monthOf } from '../domain/dates';

/** Whether a range has been read. Any of its months still waiting go to the front of the queue. */
export function useMonthsLoaded(range) {
  const { pendingMonths } = useLogbook();
  const actions = useLogbookActions();
  const start = monthOf(range.start);
  const end = monthOf(range.end);
  const isLoaded = !pendingMonths.some((month) => isWithin(month, { start, end }));

  useEffect(() => {
    if (!isLoaded) actions.loadMonths({ start, end });
  }, [actions, isLoaded, start, end]);

  return isLoaded;
}
