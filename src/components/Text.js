import { useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Text as PaperText, useTheme } from 'react-native-paper';

/** Paper's text, coloured by a role of the theme. */
export function Text({ variant = 'bodyLarge', tone = 'onSurface', centered, style, ...props }) {
  const { colors } = useTheme();
  return (
    <PaperText
      variant={variant}
      lineBreakStrategyIOS="hangul-word"
      style={[styles.digits, { color: colors[tone] }, centered && styles.centered, style]}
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
  digits: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
