import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDialogs } from '../contexts/DialogContext';

/** Positions toasts at the top while the calling component's screen is focused. */
export function useTopToasts() {
  const { setToastPosition } = useDialogs();
  useFocusEffect(
    useCallback(() => {
      setToastPosition('top');
      return () => setToastPosition('bottom');
    }, [setToastPosition]),
  );
}
