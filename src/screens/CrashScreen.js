import { Button } from '../components/Button';
import { RecoveryFrame } from '../components/RecoveryFrame';
import { useWording } from '../contexts/WordingContext';
import { useBackup } from '../hooks/useBackup';

export function CrashScreen({ onRetry }) {
  const { t } = useWording();
  const backUp = useBackup();
  return (
    <RecoveryFrame title={t('crash.title')} icon="car-wrench" message={t('crash.message')}>
      <Button kind="outlined" icon="tray-arrow-up" label={t('backup.title')} onPress={backUp} />
      <Button kind="filled" label={t('common.tryAgain')} onPress={onRetry} />
    </RecoveryFrame>
  );
}
