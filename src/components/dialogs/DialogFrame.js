import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, useTheme } from 'react-native-paper';
import { COLUMN_WIDTH, GAP, RADIUS } from '../../constants/theme';
import { useWording } from '../../contexts/WordingContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layout } from '../layout';
import { Text } from '../Text';

/** Without `onDismiss`, neither the backdrop nor Android's back button closes it. */
export function DialogFrame({ title, onDismiss, children }) {
  const { paint } = useTheme();
  const { t } = useWording();
  useAnnouncement(title);

  return (
    <Modal
      visible
      dismissable={Boolean(onDismiss)}
      onDismiss={onDismiss}
      overlayAccessibilityLabel={t('common.dismiss')}
      style={styles.margins}
      contentContainerStyle={[styles.dialog, paint.ground('raised')]}
    >
      <View role="alertdialog" aria-modal aria-label={title} style={layout.shrink}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.body}>
          <Text variant="titleLarge" role="heading" aria-level={2}>
            {title}
          </Text>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  margins: { padding: GAP.md, alignItems: 'center' },
  dialog: {
    width: '100%',
    maxWidth: COLUMN_WIDTH - 4 * GAP.xl,
    maxHeight: '100%',
    borderRadius: RADIUS.sheet,
  },
  body: { padding: GAP.lg, gap: GAP.md },
});
