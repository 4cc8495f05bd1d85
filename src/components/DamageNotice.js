import { useDialogs } from '../contexts/DialogContext';
import { useLogbook, useLogbookActions } from '../contexts/LogbookContext';
import { useWording } from '../contexts/WordingContext';
import { useAttempt } from '../hooks/useAttempt';
import { useRestore } from '../hooks/useRestore';
import { useRetryDamaged } from '../hooks/useRetryDamaged';
import { partsInWords } from '../i18n/phrases';
import { Button } from './Button';
import { Notice } from './Notice';

function DamageChoices({ parts }) {
  const wording = useWording();
  const actions = useLogbookActions();
  const dialogs = useDialogs();
  const { attempt } = useAttempt();
  const retry = useRetryDamaged();
  const restore = useRestore();
  const { t } = wording;

  async function goOnWithout() {
    if (await attempt(() => actions.dismissDamage(parts))) {
      dialogs.toast({ message: t('damage.setAside') });
    }
  }

  return (
    <Notice
      kind="error"
      icon="alert-circle-outline"
      message={t('damage.message', { parts: partsInWords(wording, parts) })}
    >
      <Button kind="filled" grows label={t('common.tryAgain')} onPress={retry} />
      <Button kind="outlined" grows label={t('restore.fromBackup')} onPress={restore} />
      <Button grows label={t('damage.goOn')} onPress={goOnWithout} />
    </Notice>
  );
}

/** Names the records that could not be read, wherever their absence would change a figure. */
export function DamageNotice() {
  const parts = useLogbook()
    .damaged.filter((entry) => !entry.dismissed)
    .map((entry) => entry.part);
  return parts.length > 0 && <DamageChoices parts={parts} />;
}
