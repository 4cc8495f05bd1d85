import { useDialogs } from '../contexts/DialogContext';
import { useLogbook, useLogbookActions } from '../contexts/LogbookContext';
import { useWording } from '../contexts/WordingContext';
import { periodOf } from '../domain/periods';
import { reachesOfChange } from '../domain/terms';
import { useAttempt } from './useAttempt';
import { useToday } from './useClock';

/** Stores a new goal or pay, asking first how far back it reaches. Resolves to whether it did. */
export function useTermsChange() {
  const { book } = useLogbook();
  const actions = useLogbookActions();
  const { t, format } = useWording();
  const dialogs = useDialogs();
  const { attempt } = useAttempt();
  const today = useToday();
  const period = periodOf(today, book.settings.periodStartDay);

  const askReach = ({ reaches, since }) =>
    dialogs.ask({
      title: t('terms.title'),
      message: t('terms.message', { date: format.date(period.start) }),
      choices: [
        ...reaches.map((reach) => ({
          label: t(`terms.${reach}`, { date: since && format.date(since, 'dayInYear') }),
          kind: reach === 'fromNow' ? 'filled' : 'outlined',
          value: reach,
        })),
        { label: t('common.cancel') },
      ],
    });

  return async (changes) => {
    const options = reachesOfChange(book, changes, period);
    const reach = options.reaches.length > 1 ? await askReach(options) : options.reaches[0];
    return Boolean(reach) && attempt(() => actions.changeTerms(changes, reach, today));
  };
}
