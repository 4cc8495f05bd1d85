import { useMemo, useState } from 'react';
import { NONE } from '../domain/lists';
import { guardedContext } from './guardedContext';

const [UnsavedTripsContext, useUnsavedTrips] = guardedContext('UnsavedTrips');
export { useUnsavedTrips };

/**
 * The trips of a shift that is not stored yet, shared by the two editors. Their fares are text in
 * major units, so that a draft of them holds at any scale.
 */
export function UnsavedTripsProvider({ children }) {
  const [held, setHeld] = useState(NONE);
  const value = useMemo(() => ({ held, setHeld }), [held]);
  return <UnsavedTripsContext value={value}>{children}</UnsavedTripsContext>;
}
