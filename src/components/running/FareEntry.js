import { memo, useImperativeHandle } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, GRID_TEXT_GROWTH, RADIUS, TOUCH_TARGET } from '../../constants/theme';
import { useFareEntryRef } from '../../contexts/FareEntryRefContext';
import { useWording } from '../../contexts/WordingContext';
import { timeBefore } from '../../domain/runningShift';
import { useFareEntry } from '../../hooks/useFareEntry';
import { useTopToasts } from '../../hooks/useTopToasts';
import { IconButton } from '../Button';
import { Choices } from '../Chip';
import { Figure } from '../Figure';
import { layout } from '../layout';
import { fareSourceOptions } from '../options';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { Keypad } from './Keypad';

// Below this, the optional chips move under the keypad so that the keys need no scrolling.
const ROOMY_HEIGHT = 700;

const TripChips = memo(function TripChips({ places, fareSource, pickupPlace, onToggle }) {
  const { t } = useWording();
  // A chosen place stays in view when the likely ones change with the clock.
  const offered = [...new Set([...places, pickupPlace])].filter(Boolean);
  return (
    <View>
      <Choices
        scrolls
        name={t('trip.fareSource')}
        options={fareSourceOptions(t)}
        chosen={fareSource}
        onChoose={(source) => onToggle('fareSource', source)}
      />
      {offered.length > 0 && (
        <Choices
          scrolls
          name={t('trip.pickupPlace')}
          options={offered.map((place) => ({
            value: place,
            label: place,
            icon: 'map-marker-outline',
          }))}
          chosen={pickupPlace}
          onChoose={(place) => onToggle('pickupPlace', place)}
        />
      )}
    </View>
  );
});

const PickupClock = memo(function PickupClock({ time, isSetBack, onStepBack, onReset }) {
  const { t } = useWording();
  return (
    <>
      <IconButton
        icon="rewind-5"
        tone="primary"
        label={t('running.stepBack')}
        onPress={onStepBack}
      />
      <Tap aria-label={t('running.pickupAt', { time })} onPress={onReset}>
        <Text variant="titleMedium" tone={isSetBack ? 'tertiary' : 'onSurface'}>
          {time}
        </Text>
      </Tap>
    </>
  );
});

export function FareEntry({ shiftId, now, places, lastFare }) {
  const { paint } = useTheme();
  const { t, format } = useWording();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isRoomy = height - insets.top - insets.bottom >= ROOMY_HEIGHT * Math.sqrt(fontScale);
  const entry = useFareEntry(shiftId);
  useImperativeHandle(useFareEntryRef(), () => entry);
  // At the bottom, a toast would cover the keys on a small phone.
  useTopToasts();
  const showsLast = !entry.digits && lastFare !== undefined;
  const time = format.time(timeBefore(now, entry.minutesBack));

  const chips = (
    <TripChips
      places={places}
      fareSource={entry.fareSource}
      pickupPlace={entry.pickupPlace}
      onToggle={entry.toggle}
    />
  );

  return (
    <View style={styles.entry}>
      {isRoomy && chips}
      <View style={[styles.meter, paint.ground('surface'), paint.border('outline')]}>
        <PickupClock
          time={time}
          isSetBack={entry.minutesBack > 0}
          onStepBack={entry.stepBack}
          onReset={entry.backToNow}
        />
        <Figure
          variant={showsLast ? 'titleMedium' : 'headlineMedium'}
          tone={showsLast ? 'secondary' : 'onSurface'}
          role="status"
          isLive
          maxFontSizeMultiplier={showsLast ? GRID_TEXT_GROWTH : undefined}
          style={showsLast ? styles.confirmation : [layout.pushRight, layout.shrink]}
        >
          {showsLast
            ? t('running.added', { amount: format.money(lastFare) })
            : format.money(entry.fare)}
        </Figure>
      </View>
      <Keypad
        keyHeight={isRoomy ? TOUCH_TARGET + GAP.md : TOUCH_TARGET}
        onActiveKeyChange={entry.setActiveKey}
        onKeyPress={entry.pressKey}
        onAdd={entry.add}
      />
      {!isRoomy && chips}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: GAP.xs },
  meter: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingRight: GAP.sm + GAP.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  // Two lines fit in TOUCH_TARGET. A taller row would move the keys on the next touch-down.
  confirmation: { flex: 1, lineHeight: 20, textAlign: 'right' },
});
