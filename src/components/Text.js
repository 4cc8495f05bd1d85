import { StyleSheet } from 'react-native';
import { Text as PaperText, useTheme } from 'react-native-paper';

/** Paper's text, coloured by a role of the theme. */
export function Text({ variant = 'bodyLarge', tone = 'onSurface', centered, style, ...props }) {
  const { colors } = useTheme();
  return (
    <PaperText
      variant={variant}
      style={[styles.digits, { color: colors[tone] }, centered && styles.centered, style]}
      {...props}
    />
  );
}

export const Hint = (props) => <Text variant="bodyMedium" tone="onSurfaceVariant" {...props} />;

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
