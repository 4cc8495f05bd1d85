import { useLogbookActions } from '../contexts/LogbookContext';
import { useAttempt } from './useAttempt';

/** Stores some settings, and resolves to whether that worked. */
export function useSettingsChange() {
  const actions = useLogbookActions();
  const { attempt } = useAttempt();
  return (changes) => attempt(() => actions.changeSettings(changes));
}
