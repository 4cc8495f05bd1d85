import { memo, useImperativeHandle } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, TOUCH_TARGET } from '../../constants/theme';
import { useFareEntryRef } from '../../contexts/FareEntryRefContext';
import { useWording } from '../../contexts/WordingContext';
import { useFareEntry } from '../../hooks/useFareEntry';
import { useTopToasts } from '../../hooks/useTopToasts';
import { Choices } from '../Chip';
import { fareSourceOptions } from '../options';
import { FareDisplay } from './FareDisplay';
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

/** With `isHidden`, it renders nothing but keeps the pending fare for `useShiftEnding`. */
export function FareEntry({ shiftId, now, places, lastFare, isHidden }) {
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isRoomy = height - insets.top - insets.bottom >= ROOMY_HEIGHT * Math.sqrt(fontScale);
  const entry = useFareEntry(shiftId);
  useImperativeHandle(useFareEntryRef(), () => entry);
  // At the bottom, a toast would cover the keys on a small phone.
  useTopToasts();
  if (isHidden) return null;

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
      <FareDisplay entry={entry} now={now} lastFare={lastFare} />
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
});
