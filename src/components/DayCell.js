import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MARK_LOOKS } from '../constants/icons';
import { GAP, GRID_TEXT_GROWTH, RADIUS, TOUCH_TARGET } from '../constants/theme';
import { useWording } from '../contexts/WordingContext';
import { dayOf } from '../domain/dates';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

/** A day's number over its total or its plan. `edge` is 'start' or 'end' on a period's border. */
export const DayCell = memo(function DayCell({
  date,
  revenue,
  mark,
  edge,
  isToday,
  isTinted,
  isMuted,
  onPress,
}) {
  const { paint } = useTheme();
  const { t, format } = useWording();
  const hasRevenue = revenue !== null;

  const name = [
    format.date(date, 'spoken'),
    isToday && t('common.today'),
    hasRevenue ? format.money(revenue) : mark && t(`mark.${mark}`),
    edge && t(`calendar.${edge}`),
  ];

  const cover = {
    'aria-label': name.filter(Boolean).join(', '),
    style: [styles.cover, isToday && [styles.today, paint.border('onSurface')]],
  };

  // The figures are abbreviations for the eye; the cover over them carries the day's full name.
  return (
    <View style={[styles.cell, isTinted && paint.ground('primaryContainer')]}>
      {edge && <View style={[styles.bracket, styles[edge], paint.border('primary')]} />}
      <Text
        aria-hidden
        variant={isToday ? 'labelLarge' : 'bodyMedium'}
        tone={isMuted ? 'onSurfaceVariant' : 'onSurface'}
        maxFontSizeMultiplier={GRID_TEXT_GROWTH}
      >
        {dayOf(date)}
      </Text>
      {hasRevenue ? (
        <Text
          aria-hidden
          variant="labelMedium"
          tone="primary"
          centered
          maxFontSizeMultiplier={GRID_TEXT_GROWTH}
        >
          {format.shortMoney(revenue)}
        </Text>
      ) : (
        mark && <Icon name={MARK_LOOKS[mark].icon} tone={MARK_LOOKS[mark].tone} size="small" />
      )}
      {onPress ? (
        <Tap {...cover} pressedStyle={paint.ground('outline')} onPress={() => onPress(date)} />
      ) : (
        <View {...cover} accessible role="img" />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: TOUCH_TARGET + GAP.xs,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
    paddingVertical: GAP.xs + 2,
  },
  bracket: { position: 'absolute', top: 0, bottom: 0, width: '60%', borderWidth: 2 },
  start: {
    left: 1,
    borderRightWidth: 0,
    borderTopLeftRadius: GAP.xs,
    borderBottomLeftRadius: GAP.xs,
  },
  end: {
    right: 1,
    borderLeftWidth: 0,
    borderTopRightRadius: GAP.xs,
    borderBottomRightRadius: GAP.xs,
  },
  cover: { position: 'absolute', inset: 0, borderRadius: RADIUS.control },
  today: { borderWidth: 2 },
});
