import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { GAP, RADIUS } from '../constants/theme';

const FILL_MS = 500;

/** Fills smoothly up to 100%, however far past it the figure is. */
export function ProgressBar({ label, percent, tone }) {
  const { paint } = useTheme();
  const capped = Math.min(100, percent);
  const shown = useSharedValue(0);
  const filling = useAnimatedStyle(() => ({
    transform: [{ translateX: `${shown.get() - 100}%` }],
  }));

  useEffect(() => shown.set(withTiming(capped, { duration: FILL_MS })), [shown, capped]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={capped}
      style={[styles.track, paint.ground('outlineVariant')]}
    >
      <Animated.View style={[styles.fill, paint.ground(tone), filling]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: GAP.sm + GAP.xs, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: RADIUS.pill },
});
