import { useDialogs } from '../../contexts/DialogContext';
import { useLogbook, useLogbookActions } from '../../contexts/LogbookContext';
import { useWording } from '../../contexts/WordingContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useBackup } from '../../hooks/useBackup';
import { useRestore } from '../../hooks/useRestore';
import { useRetryDamaged } from '../../hooks/useRetryDamaged';
import { partsInWords } from '../../i18n/phrases';
import { Card } from '../Card';
import { Row } from '../Row';
import { Hint } from '../Text';

function UndoRestoreRow({ at, undone }) {
  const actions = useLogbookActions();
  const dialogs = useDialogs();
  const { t, format } = useWording();
  const { attempt, confirm } = useAttempt();
  const step = undone ? 'redo' : 'undo';
  const label = t(`restore.${step}`);

  async function swap() {
    const agrees = await confirm({ title: label, message: t(`restore.${step}Message`), label });
    if (agrees && (await attempt(actions.undoRestore))) {
      dialogs.toast({ message: t(undone ? 'restore.done' : 'restore.undone') });
    }
  }

  return (
    <Row
      icon={step}
      title={label}
      description={t('restore.restoredAt', { date: format.instant(at) })}
      onPress={swap}
    />
  );
}

export function DataCard() {
  const { book, damaged, lastRestore } = useLogbook();
  const wording = useWording();
  const backUp = useBackup();
  const restore = useRestore();
  const retryDamaged = useRetryDamaged();
  const { t, format } = wording;
  const { lastBackupAt } = book.settings;
  const setAside = damaged.filter((entry) => entry.dismissed).map((entry) => entry.part);

  return (
    <Card title={t('settings.data')}>
      <Hint>{t('settings.dataHint')}</Hint>
      <Row
        icon="tray-arrow-up"
        title={t('backup.title')}
        description={
          lastBackupAt
            ? t('backup.last', { date: format.instant(lastBackupAt) })
            : t('backup.never')
        }
        onPress={backUp}
      />
      <Row
        icon="tray-arrow-down"
        title={t('restore.title')}
        description={t('restore.hint')}
        onPress={restore}
      />
      {lastRestore && <UndoRestoreRow at={lastRestore.at} undone={lastRestore.undone} />}
      {setAside.length > 0 && (
        <Row
          icon="file-alert-outline"
          title={t('damage.retrySetAside')}
          description={partsInWords(wording, setAside)}
          onPress={retryDamaged}
        />
      )}
    </Card>
  );
}
