import { useEffect } from 'react';
import { useLogbook, useLogbookActions } from '../contexts/LogbookContext';
import { touchesMonth } from '../domain/dates';

/** Whether a range has been read. Any of its months still waiting go to the front of the queue. */
export function useMonthsLoaded({ start, end }) {
  const { pendingMonths } = useLogbook();
  const actions = useLogbookActions();
  const isLoaded = !pendingMonths.some((month) => touchesMonth({ start, end }, month));

  useEffect(() => {
    if (!isLoaded) actions.loadMonths({ start, end });
  }, [actions, isLoaded, start, end]);

  return isLoaded;
}
