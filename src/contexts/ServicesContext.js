import { useState } from 'react';
import { createDrafts } from '../services/drafts';
import { guardedContext } from './guardedContext';

const [ServicesContext, useServices] = guardedContext('Services');
export { useServices };

/** The services handed in by the entry point, with the phone's locale and the draft keeper. */
export function ServicesProvider({ services, children }) {
  const [value] = useState(() => ({
    ...services,
    phone: services.locale.read(),
    drafts: createDrafts(services.storage),
  }));
  return <ServicesContext value={value}>{children}</ServicesContext>;
}
