import { useLogbookActions } from '../../contexts/LogbookContext';
import { useWording } from '../../contexts/WordingContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useBackup } from '../../hooks/useBackup';
import { Button } from '../Button';
import { Notice } from '../Notice';

export function BackupNudge() {
  const { t } = useWording();
  const actions = useLogbookActions();
  const { attempt } = useAttempt();
  const backUp = useBackup();
  return (
    <Notice kind="warning" icon="shield-alert-outline" message={t('backup.nudge')}>
      <Button grows label={t('backup.later')} onPress={() => attempt(actions.postponeBackup)} />
      <Button kind="filled" grows label={t('backup.now')} onPress={backUp} />
    </Notice>
  );
}
