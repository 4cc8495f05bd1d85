import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { GAP, RADIUS } from '../constants/theme';
import { DeferredMount } from './DeferredMount';

const FILL_MS = 500;

function AnimatedFill({ percent, tone }) {
  const { paint } = useTheme();
  const animatedPercent = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${animatedPercent.get() - 100}%` }],
  }));

  useEffect(
    () => animatedPercent.set(withTiming(percent, { duration: FILL_MS })),
    [animatedPercent, percent],
  );

  return <Animated.View style={[styles.fill, paint.ground(tone), animatedStyle]} />;
}

/** Fills smoothly up to 100%, however far past it the figure is. */
export function ProgressBar({ label, percent, tone }) {
  const { paint } = useTheme();
  const cappedPercent = Math.min(100, percent);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={cappedPercent}
      style={[styles.track, paint.ground('outlineVariant')]}
    >
      <DeferredMount>
        <AnimatedFill percent={cappedPercent} tone={tone} />
      </DeferredMount>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: GAP.sm + GAP.xs, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: RADIUS.pill },
});
