import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP, GRID_TEXT_GROWTH, RADIUS } from '../../constants/theme';
import { useWording } from '../../contexts/WordingContext';
import { timeBefore } from '../../domain/runningShift';
import { IconButton } from '../Button';
import { Figure } from '../Figure';
import { layout } from '../layout';
import { Tap } from '../Tap';
import { Text } from '../Text';

const PickupClock = memo(function PickupClock({
  time,
  hasTimeOffset,
  onStepBack,
  onReset,
  onWidthChange,
}) {
  const { t } = useWording();
  return (
    <View
      style={styles.clock}
      onLayout={({ nativeEvent }) => onWidthChange(nativeEvent.layout.width)}
    >
      <IconButton
        icon="rewind-5"
        tone="primary"
        label={t('running.stepBack')}
        onPress={onStepBack}
      />
      <Tap aria-label={t('running.pickupAt', { time })} onPress={onReset}>
        <Text variant="titleMedium" tone={hasTimeOffset ? 'tertiary' : 'onSurface'}>
          {time}
        </Text>
      </Tap>
    </View>
  );
});

/**
 * The pickup time beside the fare of `entry`, or beside `lastFare` while `entry` has no digits.
 * The text is fitted next to the clock, because a taller row would move the keys during a press.
 */
export function FareDisplay({ entry, now, lastFare }) {
  const { paint } = useTheme();
  const { t, format } = useWording();
  const [clockWidth, setClockWidth] = useState(0);
  const showsConfirmation = !entry.digits && lastFare !== undefined;

  return (
    <View style={[styles.container, paint.ground('surface'), paint.border('outline')]}>
      <PickupClock
        time={format.time(timeBefore(now, entry.minutesBack))}
        hasTimeOffset={entry.minutesBack > 0}
        onStepBack={entry.stepBack}
        onReset={entry.backToNow}
        onWidthChange={setClockWidth}
      />
      <Figure
        role="status"
        isLive
        reservedWidth={clockWidth}
        maxFontSizeMultiplier={GRID_TEXT_GROWTH}
        {...(showsConfirmation ? CONFIRMATION_PROPS : AMOUNT_PROPS)}
      >
        {showsConfirmation
          ? t('running.added', { amount: format.money(lastFare) })
          : format.money(entry.fare)}
      </Figure>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingRight: GAP.sm + GAP.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  clock: { flexDirection: 'row', alignItems: 'center' },
  // Two lines at this `lineHeight` fit in the clock's height.
  confirmation: { flex: 1, lineHeight: 20, textAlign: 'right' },
});

const AMOUNT_PROPS = { variant: 'headlineMedium', style: [layout.pushRight, layout.shrink] };
const CONFIRMATION_PROPS = {
  variant: 'titleMedium',
  tone: 'secondary',
  style: styles.confirmation,
};
