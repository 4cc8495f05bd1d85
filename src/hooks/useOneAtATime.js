import { useCallback, useRef } from 'react';

/** Gives a runner that ignores a job while another is under way, as after a double tap. */
export function useOneAtATime() {
  const isBusy = useRef(false);

  return useCallback(async (job) => {
    if (isBusy.current) return;
    isBusy.current = true;
    try {
      await job();
    } finally {
      isBusy.current = false;
    }
  }, []);
}
