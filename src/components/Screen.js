import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, TOUCH_TARGET } from '../constants/theme';
import { layout } from './layout';
import { Text } from './Text';

const Wash = memo(function Wash() {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={colors.wash}
      start={[0, 0]}
      end={[1, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
});

function Header({ title, left, right }) {
  return (
    <View style={[layout.column, styles.header]}>
      <View style={styles.side}>{left}</View>
      <Text variant="titleLarge" role="heading" aria-level={1} centered style={layout.fill}>
        {title}
      </Text>
      <View style={styles.side}>{right}</View>
    </View>
  );
}

/**
 * Every screen's frame: a title, one scrolling column, and a footer that stays above the keyboard.
 * A screen with its own list passes `scrolls={false}`; one above the tab bar passes `isTab`.
 */
export function Screen({
  title,
  left,
  right,
  underTitle,
  footer,
  isTab,
  scrolls = true,
  children,
}) {
  const { colors, paint } = useTheme();
  const insets = useSafeAreaInsets();
  const clearOfHomeBar = { paddingBottom: isTab ? 0 : insets.bottom };

  return (
    <View style={[layout.fill, { paddingTop: insets.top, backgroundColor: colors.background }]}>
      <Wash />
      {title && <Header title={title} left={left} right={right} />}
      {underTitle && <View style={[layout.column, styles.underTitle]}>{underTitle}</View>}
      {scrolls ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={!footer && clearOfHomeBar}
        >
          <View style={[layout.column, styles.content]}>{children}</View>
        </ScrollView>
      ) : (
        children
      )}
      {footer && (
        <View
          style={[
            styles.footer,
            clearOfHomeBar,
            paint.ground('surface'),
            paint.border('outlineVariant'),
          ]}
        >
          <View style={[layout.column, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET + GAP.xs,
    paddingHorizontal: GAP.xs,
  },
  side: { minWidth: TOUCH_TARGET },
  underTitle: { paddingHorizontal: GAP.md, paddingBottom: GAP.xs },
  content: { padding: GAP.md, paddingTop: GAP.xs, gap: GAP.md },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  footerContent: { paddingHorizontal: GAP.md, paddingVertical: GAP.sm },
});
