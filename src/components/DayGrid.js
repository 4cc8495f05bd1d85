import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, GRID_TEXT_GROWTH } from '../constants/theme';
import { useWording } from '../contexts/WordingContext';
import { weekdaysFrom } from '../domain/dates';
import { countTo } from '../domain/lists';
import { DayCell } from './DayCell';
import { layout } from './layout';
import { Hint } from './Text';

const WeekdayHeads = memo(function WeekdayHeads() {
  const { format, firstWeekday } = useWording();
  return (
    <View aria-hidden style={styles.week}>
      {weekdaysFrom(firstWeekday).map((weekday) => (
        <Hint
          key={weekday}
          variant="bodySmall"
          centered
          maxFontSizeMultiplier={GRID_TEXT_GROWTH}
          style={layout.fill}
        >
          {format.weekday(weekday)}
        </Hint>
      ))}
    </View>
  );
});

/** Whole weeks under their weekday names. Each of `days` holds a DayCell's props. */
export function DayGrid({ days, today, onPress }) {
  // Keyed by position, so that stepping a month updates the cells instead of rebuilding them.
  return (
    <View style={styles.grid}>
      <WeekdayHeads />
      {countTo(days.length / 7).map((week) => (
        <View key={week} style={styles.week}>
          {days.slice(week * 7, week * 7 + 7).map((day, position) => (
            <DayCell key={position} {...day} isToday={day.date === today} onPress={onPress} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: GAP.xs, marginHorizontal: -GAP.sm - GAP.xs },
  week: { flexDirection: 'row' },
});
