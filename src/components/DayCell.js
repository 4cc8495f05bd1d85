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

const EDGE_WIDTH = 3;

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
    <View
      style={[
        styles.cell,
        edge && [styles[edge], paint.border('primary')],
        isTinted && paint.ground('primaryContainer'),
      ]}
    >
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
  start: {
    borderLeftWidth: EDGE_WIDTH,
    borderTopLeftRadius: RADIUS.card,
    borderBottomLeftRadius: RADIUS.card,
  },
  end: {
    borderRightWidth: EDGE_WIDTH,
    borderTopRightRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  cover: { position: 'absolute', inset: 0, borderRadius: RADIUS.control },
  today: { borderWidth: 2 },
});
