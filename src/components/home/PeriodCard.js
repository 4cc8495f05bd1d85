import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { GAP, RADIUS } from '../../constants/theme';
import { useWording } from '../../contexts/WordingContext';
import { daysBetween } from '../../domain/dates';
import { useOpenSetting } from '../../hooks/useOpenSetting';
import { Card } from '../Card';
import { Figure } from '../Figure';
import { layout } from '../layout';
import { AmountTile, PayTile, ShiftsTile, UnsetTile } from '../PeriodTiles';
import { ProgressBar } from '../ProgressBar';
import { Tap } from '../Tap';
import { Hint, Text } from '../Text';
import { Tile, Tiles } from '../Tile';
import { Forecast, NextTier } from './Prospects';

function Banner({ period, today }) {
  const { paint } = useTheme();
  const { t, format } = useWording();
  const daysLeft = daysBetween(today, period.end);
  return (
    <View style={[layout.spread, styles.banner, paint.ground('primaryContainer')]}>
      <Text variant="titleMedium" tone="onPrimaryContainer" style={layout.shrink}>
        {format.period(period)}
      </Text>
      <Hint tone="onPrimaryContainer" style={layout.shrink}>
        {daysLeft ? t('home.daysLeft', { count: daysLeft }) : t('home.cutoffToday')}
      </Hint>
    </View>
  );
}

function Goal({ figures: { goal, percent, toGo } }) {
  const { t, format } = useWording();
  const openSetting = useOpenSetting();
  return (
    <View style={styles.goal}>
      <ProgressBar label={t('figure.goalProgress')} percent={percent ?? 0} tone="secondary" />
      {goal ? (
        <View style={layout.spread}>
          <Text variant="labelLarge" tone="secondary" style={layout.shrink}>
            {t('home.ofGoal', { percent: format.percent(percent), goal: format.money(goal) })}
          </Text>
          {toGo > 0 && (
            <Hint style={layout.shrink}>{t('home.toGo', { amount: format.money(toGo) })}</Hint>
          )}
        </View>
      ) : (
        <Tap onPress={() => openSetting('goal')}>
          <View style={layout.spread}>
            <Hint>{t('figure.goal')}</Hint>
            <Text variant="titleSmall" tone="primary" style={layout.shrink}>
              {t('home.setInSettings')}
            </Text>
          </View>
        </Tap>
      )}
    </View>
  );
}

function NeededTile({ figures: { goalState, neededAverage, remainingShifts } }) {
  const { t, format } = useWording();
  const label = t('figure.neededAverage');
  const caption = t('home.remaining', { count: remainingShifts });
  if (goalState === 'unset') return <UnsetTile label={label} caption={caption} setting="goal" />;

  return (
    <Tile
      label={label}
      value={neededAverage !== null && format.money(neededAverage)}
      phrase={goalState !== 'open' && t(`home.${goalState}`)}
      caption={caption}
      tone={goalState === 'noShiftsLeft' ? 'onSurface' : 'secondary'}
    />
  );
}

export const PeriodCard = memo(function PeriodCard({ figures, forecast, today }) {
  const { t, format } = useWording();
  const revenue = format.money(figures.revenue);

  return (
    <Card aria-label={t('range.period')}>
      <Banner period={figures.period} today={today} />
      <View accessible role="group" aria-label={`${t('figure.revenue')}, ${revenue}`}>
        <Hint>{t('figure.revenue')}</Hint>
        <Figure variant="displaySmall" tone="primary">
          {revenue}
        </Figure>
      </View>
      <Goal figures={figures} />
      {forecast && <Forecast {...forecast} />}
      <Tiles>
        <ShiftsTile figures={figures} />
        <AmountTile figures={figures} name="average" />
        <NeededTile figures={figures} />
        <PayTile figures={figures} />
      </Tiles>
      {figures.nextTier && <NextTier {...figures.nextTier} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: GAP.sm + GAP.xs,
    paddingVertical: GAP.sm,
    borderRadius: RADIUS.control,
  },
  goal: { gap: GAP.xs },
});
