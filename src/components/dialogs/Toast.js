import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, TOUCH_TARGET } from '../../constants/theme';
import { useDialogs } from '../../contexts/DialogContext';
import { useWording } from '../../contexts/WordingContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from '../Icon';

const SHOWN_MS = { plain: 4000, withUndo: 12_000 };
// Above the tab bar and a screen's footer, so that it covers no main action.
const CLEARANCE = 156;

const drawCloseIcon = () => <Icon name="close" tone="inverseOnSurface" />;

export function Toast({ message, onUndo, position }) {
  const { t } = useWording();
  const dialogs = useDialogs();
  const insets = useSafeAreaInsets();
  const dismiss = () => dialogs.toast(null);
  useAnnouncement(message);

  return (
    <Snackbar
      visible
      duration={onUndo ? SHOWN_MS.withUndo : SHOWN_MS.plain}
      onDismiss={dismiss}
      icon={drawCloseIcon}
      onIconPress={dismiss}
      iconAccessibilityLabel={t('common.dismiss')}
      action={onUndo && { label: t('common.undo'), onPress: onUndo, contentStyle: styles.undo }}
      wrapperStyle={[styles.wrapper, position === 'top' && { top: insets.top, bottom: 'auto' }]}
    >
      {message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: CLEARANCE, maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  undo: { minHeight: TOUCH_TARGET },
});
