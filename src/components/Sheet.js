import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Portal, useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, RADIUS } from '../constants/theme';
import { useWording } from '../contexts/WordingContext';
import { IconButton } from './Button';
import { layout } from './layout';
import { useCoverScreen } from './SheetHost';
import { Text } from './Text';

const RISE = { distance: 120, duration: 200 };

/** Android's back button closes the newest sheet before anything else. */
function useBackButton(onClose) {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => listener.remove();
  }, []);
}

function Panel({ title, onClose, footer, children }) {
  const { colors, paint } = useTheme();
  const { t } = useWording();
  const insets = useSafeAreaInsets();
  const risen = useSharedValue(0);
  const fading = useAnimatedStyle(() => ({ opacity: risen.get() }));
  const rising = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - risen.get()) * RISE.distance }],
  }));

  useBackButton(onClose);
  useCoverScreen();
  useEffect(() => risen.set(withTiming(1, { duration: RISE.duration })), [risen]);

  return (
    <View
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.overlay, { paddingTop: insets.top + GAP.lg }]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, paint.ground('backdrop'), fading]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={layout.fill} />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[
          layout.column,
          styles.panel,
          { backgroundColor: colors.raised, paddingBottom: insets.bottom },
          rising,
        ]}
      >
        <View style={styles.header}>
          <Text variant="titleLarge" role="heading" aria-level={2} style={layout.fill}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </View>
  );
}

/** A bottom sheet, open for as long as it is mounted. */
export const Sheet = (props) => (
  <Portal>
    <Panel {...props} />
  </Portal>
);

const styles = StyleSheet.create({
  overlay: { justifyContent: 'flex-end', overflow: 'hidden' },
  panel: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: GAP.sm,
    paddingLeft: GAP.md,
    paddingRight: GAP.xs,
  },
  body: { gap: GAP.sm, paddingHorizontal: GAP.md, paddingBottom: GAP.md },
  footer: { gap: GAP.sm, padding: GAP.md, paddingTop: GAP.sm },
});
