import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP, RADIUS, TOUCH_TARGET } from '../constants/theme';
import { Icon } from './Icon';
import { layout } from './layout';
import { Spinner } from './Spinner';
import { Tap } from './Tap';
import { Text } from './Text';

const KINDS = {
  filled: { ground: 'primary', tone: 'onPrimary' },
  tonal: { ground: 'primaryContainer', tone: 'onPrimaryContainer' },
  danger: { ground: 'error', tone: 'onError' },
  outlined: { border: 'outline', tone: 'primary' },
  dangerOutlined: { border: 'outline', tone: 'error' },
  text: { tone: 'primary' },
};

/** A Material 3 button whose label wraps. Paper's cuts it, which loses words in large text. */
export function Button({ label, icon, kind = 'text', isBusy, grows, ...props }) {
  const { paint } = useTheme();
  const { ground, border, tone } = KINDS[kind];
  const colouring = [ground && paint.ground(ground), border && paint.border(border)];

  return (
    <Tap style={[styles.button, grows && styles.grows, colouring]} aria-busy={isBusy} {...props}>
      {isBusy ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} size="small" />}
      <Text variant="titleMedium" tone={tone} centered style={layout.shrink}>
        {label}
      </Text>
    </Tap>
  );
}

export function IconButton({ icon, label, tone, ...props }) {
  return (
    <Tap aria-label={label} style={styles.iconButton} {...props}>
      <Icon name={icon} tone={tone} />
    </Tap>
  );
}

/** Buttons side by side, or stacked where they do not fit. */
export const ButtonRow = ({ children }) => <View style={layout.wrap}>{children}</View>;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    maxWidth: '100%',
    paddingHorizontal: GAP.md,
    paddingVertical: GAP.xs,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  grows: { flexGrow: 1 },
  iconButton: { width: TOUCH_TARGET, alignItems: 'center' },
});
