import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../constants/theme';
import { Tap } from './Tap';
import { Text } from './Text';

/** Picks one of many short { value, label } options, such as days or months. */
export function Grid({ name, columns, options, chosen, onChoose }) {
  const { colors } = useTheme();
  // Rounded down, or the last column could be pushed onto the next row.
  const width = `${Math.floor(10_000 / columns) / 100}%`;

  return (
    <View role="radiogroup" aria-label={name} style={styles.grid}>
      {options.map(({ value, label }) => (
        <Tap
          key={value}
          role="radio"
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          style={[styles.cell, { width }, value === chosen && { backgroundColor: colors.primary }]}
        >
          <Text variant="titleMedium" tone={value === chosen ? 'onPrimary' : 'onSurface'} centered>
            {label}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { borderRadius: RADIUS.card },
});
