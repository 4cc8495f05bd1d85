import { useCallback, useEffect } from 'react';
import { useLogbook, useLogbookActions } from '../contexts/LogbookContext';
import { useServices } from '../contexts/ServicesContext';
import { useOnForeground } from './useClock';

// Long enough for Home to be drawn first.
const HEAD_START_MS = 250;

/** Reads the older months behind Home, and runs the automatic searches on each foreground. */
export function useBackgroundWork() {
  const { isLoaded } = useLogbook();
  const actions = useLogbookActions();
  const { files } = useServices();

  // Only counts are at stake, and the next save or foreground stores them.
  const catchUp = useCallback(() => actions.runAutoSearches().catch(() => {}), [actions]);
  useOnForeground(catchUp);

  // Also after a restore is undone, which leaves months to read again.
  useEffect(() => {
    const timer = setTimeout(catchUp, HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [catchUp, isLoaded]);

  useEffect(() => {
    const timer = setTimeout(files.clearOldExports, HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [files]);
}
