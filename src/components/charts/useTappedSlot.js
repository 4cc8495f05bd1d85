import { useState } from 'react';

/** The tapped slot of a chart, forgotten when its data changes. */
export function useTappedSlot(data) {
  const [tap, setTap] = useState(null);
  return [tap?.data === data ? tap.slot : null, (slot) => setTap({ data, slot })];
}
