import { lightFormat } from 'date-fns/lightFormat';
import { useDialogs } from '../contexts/DialogContext';
import { useLogbookActions } from '../contexts/LogbookContext';
import { useServices } from '../contexts/ServicesContext';
import { useWording } from '../contexts/WordingContext';
import { fileName } from '../i18n/fileName';
import { partsInWords } from '../i18n/phrases';
import { writeBackup } from '../services/backup/writeBackup';
import { useAttempt } from './useAttempt';
import { useOneAtATime } from './useOneAtATime';

export function useBackup() {
  const actions = useLogbookActions();
  const { files } = useServices();
  const wording = useWording();
  const dialogs = useDialogs();
  const { attempt, confirm } = useAttempt();
  const oneAtATime = useOneAtATime();
  const { t } = wording;

  async function pack(now, onProgress) {
    const { book, damaged } = await actions.loadAll();
    const missing = damaged.map(({ part }) => part);
    const bytes = await writeBackup({ book, missing, createdAt: now.toISOString() }, onProgress);
    return { bytes, missing };
  }

  async function backUp() {
    const now = new Date();
    const name = fileName(['backup', lightFormat(now, 'yyyy-MM-dd_HHmm')], 'zip');
    const { bytes, missing } = await dialogs.during(t('backup.creating'), (onProgress) =>
      pack(now, onProgress),
    );
    await files.share({ name, bytes });

    // The share sheet does not report a cancel, so only the driver knows.
    const lack = missing.length && t('backup.lacks', { parts: partsInWords(wording, missing) });
    const isStored = await confirm({
      title: t('backup.created'),
      message: [lack, t('backup.wasItStored')].filter(Boolean).join('\n\n'),
      label: t('backup.stored'),
      cancelLabel: t('backup.notStored'),
    });
    if (isStored) await attempt(actions.recordBackup);
  }

  return () => oneAtATime(() => attempt(backUp, 'backup'));
}
