import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Text in one of Paper's variants, coloured by a role of the theme. */
export function Text({ variant = 'bodyLarge', tone = 'onSurface', centered, style, ...props }) {
  const { paint } = useTheme();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      style={[paint.type(variant), paint.ink(tone), centered && styles.centered, style]}
      {...props}
    />
  );
}

export const Hint = (props) => <Text variant="bodyMedium" tone="onSurfaceVariant" {...props} />;

/** Text that a screen reader speaks when it changes. Phones ignore `aria-live` on text. */
export function LiveText({ children, ...props }) {
  const spoken = useRef(children);
  useEffect(() => {
    if (spoken.current !== children) AccessibilityInfo.announceForAccessibility(String(children));
    spoken.current = children;
  }, [children]);

  return (
    <Text aria-live="polite" {...props}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
