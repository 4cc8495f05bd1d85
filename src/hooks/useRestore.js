import { useDialogs } from '../contexts/DialogContext';
import { useLogbook, useLogbookActions } from '../contexts/LogbookContext';
import { useServices } from '../contexts/ServicesContext';
import { useWording } from '../contexts/WordingContext';
import { countsOf } from '../domain/book/book';
import { Refusal } from '../domain/Refusal';
import { failureInWords, partsInWords } from '../i18n/phrases';
import { readBackup } from '../services/backup/readBackup';
import { useAttempt } from './useAttempt';
import { useOneAtATime } from './useOneAtATime';

function comparison({ t, format }, inBackup, onPhone) {
  const rows = Object.keys(inBackup)
    .filter((name) => name === 'shifts' || inBackup[name] || onPhone[name])
    .map((name) => [t(`restore.${name}`), ...[inBackup[name], onPhone[name]].map(format.number)]);
  return { head: ['', t('restore.inBackup'), t('restore.onPhone')], rows };
}

export function useRestore() {
  const { lastRestore } = useLogbook();
  const actions = useLogbookActions();
  const { files } = useServices();
  const wording = useWording();
  const dialogs = useDialogs();
  const { attempt, tell } = useAttempt();
  const oneAtATime = useOneAtATime();
  const { t, format } = wording;

  async function check(file, onProgress) {
    try {
      const backup = await readBackup(file, onProgress);
      return { backup, current: (await actions.loadAll()).book };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      tell(t('restore.invalid'), failureInWords(wording, error));
      return {};
    }
  }

  const agreesToReplace = ({ book, createdAt, missing }, current) =>
    dialogs.ask({
      title: t('restore.confirmTitle'),
      message: [
        t('restore.confirmMessage', { date: format.instant(createdAt) }),
        missing.length && t('backup.lacks', { parts: partsInWords(wording, missing) }),
        lastRestore &&
          t('restore.deletesKept', {
            action: t(lastRestore.undone ? 'restore.redo' : 'restore.undo'),
          }),
      ]
        .filter(Boolean)
        .join('\n\n'),
      table: comparison(wording, countsOf(book), countsOf(current)),
      choices: [
        { label: t('common.cancel') },
        { label: t('restore.replace'), kind: 'danger', value: true },
      ],
    });

  async function restore() {
    const file = await files.pick();
    if (!file) return;
    const { backup, current } = await dialogs.during(t('restore.checking'), (onProgress) =>
      check(file, onProgress),
    );
    if (!backup || !(await agreesToReplace(backup, current))) return;

    await dialogs.during(t('restore.restoring'), (onProgress) =>
      actions.restore(backup, onProgress),
    );
    dialogs.toast({ message: t('restore.done') });
  }

  return () => oneAtATime(() => attempt(restore, 'restore'));
}
