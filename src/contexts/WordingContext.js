import { useMemo } from 'react';
import { createWording } from '../i18n/wording';
import { guardedContext } from './guardedContext';
import { useServices } from './ServicesContext';

const [WordingContext, useWording] = guardedContext('Wording');
export { useWording };

export function WordingProvider({ language, currency, scale, children }) {
  const { phone } = useServices();
  const wording = useMemo(
    () => createWording({ language, currency, scale, phone }),
    [language, currency, scale, phone],
  );
  return <WordingContext value={wording}>{children}</WordingContext>;
}
