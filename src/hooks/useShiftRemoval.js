import { useLogbookActions } from '../contexts/LogbookContext';
import { useWording } from '../contexts/WordingContext';
import { useAttempt } from './useAttempt';

/** Deletes a shift, or discards a running one, after asking. Resolves to whether it went. */
export function useShiftRemoval() {
  const actions = useLogbookActions();
  const { t } = useWording();
  const { confirmRemoval } = useAttempt();

  return (shift, tripCount) =>
    confirmRemoval(() => actions.removeShift(shift.id), {
      title: t(shift.running ? 'running.discardTitle' : 'shift.deleteTitle'),
      message: tripCount ? t('shift.deleteTrips', { count: tripCount }) : undefined,
      label: t(shift.running ? 'common.discard' : 'common.delete'),
      done: t('shift.deleted'),
    });
}
