import { useRef } from 'react';
import { guardedContext } from './guardedContext';

const [FareEntryRefContext, useFareEntryRef] = guardedContext('FareEntryRef');
export { useFareEntryRef };

/** Exposes the keypad's pending entry to every tab. `current` is null while no keypad is mounted. */
export function FareEntryRefProvider({ children }) {
  const fareEntryRef = useRef(null);
  return <FareEntryRefContext value={fareEntryRef}>{children}</FareEntryRefContext>;
}
