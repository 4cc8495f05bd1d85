import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../constants/theme';

/** Anything tappable: big enough for a thumb, and dimmed while pressed. */
export function Tap({ role = 'button', style, pressedStyle, disabled, onPress, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || disabled) && styles.dimmed,
        pressed && pressedStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  dimmed: { opacity: 0.5 },
});
