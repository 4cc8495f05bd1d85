import { useDialogs } from '../contexts/DialogContext';
import { useLogbookActions } from '../contexts/LogbookContext';
import { useWording } from '../contexts/WordingContext';
import { useAttempt } from './useAttempt';

export function useRetryDamaged() {
  const actions = useLogbookActions();
  const dialogs = useDialogs();
  const { t } = useWording();
  const { attempt } = useAttempt();

  return () =>
    attempt(async () => {
      const isWhole = await dialogs.during(t('common.loading'), actions.retryDamaged);
      dialogs.toast({ message: t(isWhole ? 'damage.recovered' : 'damage.stillDamaged') });
    });
}
