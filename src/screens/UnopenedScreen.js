import { Button } from '../components/Button';
import { RecoveryFrame } from '../components/RecoveryFrame';
import { useLogbookActions } from '../contexts/LogbookContext';
import { useWording } from '../contexts/WordingContext';
import { useAttempt } from '../hooks/useAttempt';

/** The store's index could not be read. `trouble` is 'repairable', 'unreadable' or 'newer'. */
export function UnopenedScreen({ trouble }) {
  const actions = useLogbookActions();
  const { t } = useWording();
  const { attempt, confirm } = useAttempt();
  const repair = () => attempt(actions.repair);

  async function startAgain() {
    const label = t('unopened.startAgain');
    const agrees = await confirm({
      title: label,
      message: t('unopened.startAgainMessage'),
      label,
      kind: 'danger',
    });
    if (agrees) repair();
  }

  return (
    <RecoveryFrame
      title={t('unopened.title')}
      icon="database-alert-outline"
      message={t(`unopened.${trouble}`)}
    >
      {trouble === 'repairable' && (
        <Button kind="outlined" label={t('unopened.repair')} onPress={repair} />
      )}
      {trouble === 'unreadable' && (
        <Button kind="dangerOutlined" label={t('unopened.startAgain')} onPress={startAgain} />
      )}
      <Button kind="filled" label={t('common.tryAgain')} onPress={actions.open} />
    </RecoveryFrame>
  );
}
