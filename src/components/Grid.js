import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GRID_TEXT_GROWTH, RADIUS } from '../constants/theme';
import { choiceRoles } from './options';
import { Tap } from './Tap';
import { Hint, Text } from './Text';

/** Like Choices, for many short options in even columns: days, weekdays or months. */
export function Grid({
  label,
  name = label,
  columns = 7,
  variant = 'titleMedium',
  options,
  chosen,
  onChoose,
}) {
  const { paint } = useTheme();
  const { groupRole, role, isChosen } = choiceRoles(chosen);
  // Rounded down, or the last column could be pushed onto the next row.
  const width = `${Math.floor(10_000 / columns) / 100}%`;
  const on = [paint.ground('primary'), paint.border('primary')];
  const off = [paint.ground('surface'), paint.border('outline')];

  return (
    <View>
      {label && <Hint>{label}</Hint>}
      <View role={groupRole} aria-label={name} style={styles.grid}>
        {options.map((option) => (
          <Tap
            key={option.value}
            role={role}
            aria-checked={isChosen(option.value)}
            onPress={() => onChoose(option.value)}
            style={[styles.target, { minWidth: width }]}
          >
            <View style={[styles.cell, isChosen(option.value) ? on : off]}>
              <Text
                variant={variant}
                tone={isChosen(option.value) ? 'onPrimary' : 'onSurface'}
                maxFontSizeMultiplier={GRID_TEXT_GROWTH}
              >
                {option.label}
              </Text>
            </View>
          </Tap>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { padding: 2 },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
