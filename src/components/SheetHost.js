import { useEffect, useState } from 'react';
import { Portal } from 'react-native-paper';
import { guardedContext } from '../contexts/guardedContext';
import { Covered } from './Covered';

const [SheetCountContext, useSetSheetCount] = guardedContext('SheetCount');

/** Marks the screen as covered for as long as the calling sheet is open. */
export function useCoverScreen() {
  const setCount = useSetSheetCount();
  useEffect(() => {
    setCount((count) => count + 1);
    return () => setCount((count) => count - 1);
  }, [setCount]);
}

/** Where sheets are drawn: above the screens, and below the dialogs. */
export function SheetHost({ children }) {
  const [count, setCount] = useState(0);
  return (
    <SheetCountContext value={setCount}>
      <Portal.Host>
        <Covered isCovered={count > 0}>{children}</Covered>
      </Portal.Host>
    </SheetCountContext>
  );
}
