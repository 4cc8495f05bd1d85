import { useDialogs } from '../contexts/DialogContext';
import { useLogbook, useLogbookActions } from '../contexts/LogbookContext';
import { useWording } from '../contexts/WordingContext';
import { crowdedOut } from '../domain/search/history';
import { searchTitle } from '../i18n/phrases';
import { useAttempt } from './useAttempt';

/** Each change resolves to whether it was stored. */
export function useSearchHistory() {
  const { savedSearches } = useLogbook().book;
  const actions = useLogbookActions();
  const wording = useWording();
  const dialogs = useDialogs();
  const { attempt, attemptUndoable, confirm } = useAttempt();
  const { t } = wording;

  const agreesToLose = (searches) =>
    confirm({
      title: t('search.fullTitle'),
      message: t('search.fullMessage', {
        names: searches
          .map((search) => searchTitle(wording, search))
          .join(t('common.listSeparator')),
      }),
      label: t('search.fullConfirm'),
      kind: 'danger',
    });

  async function save(search) {
    const valued = crowdedOut(savedSearches).filter(({ name, auto }) => name || auto);
    if (valued.length && !(await agreesToLose(valued))) return false;
    return attempt(async () => {
      await actions.saveSearch(search);
      dialogs.toast({ message: t('search.saved') });
    });
  }

  return {
    newestFirst: [...savedSearches].reverse(),
    save,
    edit: (search, changes) => attempt(() => actions.editSearch(search.id, changes)),
    remove: (search) => attemptUndoable(() => actions.removeSearch(search), t('search.deleted')),
  };
}
