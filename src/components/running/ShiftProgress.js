import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';
import { useWording } from '../../contexts/WordingContext';
import { getShiftProgress, minutesRunning } from '../../domain/runningShift';
import { joinFacts } from '../../i18n/wording';
import { Figure } from '../Figure';
import { layout } from '../layout';
import { ProgressBar } from '../ProgressBar';
import { Hint, Text } from '../Text';

export function ShiftProgress({ shift, trips, target, now }) {
  const { t, format } = useWording();
  const { fareTotal, targetPercent, remainingAmount } = getShiftProgress(trips, target);
  return (
    <View style={styles.container}>
      <View style={layout.spread}>
        <Figure variant="headlineSmall" tone="primary" isLive style={layout.shrink}>
          {format.money(fareTotal)}
        </Figure>
        <Hint style={layout.shrink}>
          {joinFacts(
            t('count.trips', { count: trips.length }),
            format.duration(minutesRunning(shift, now)),
          )}
        </Hint>
      </View>
      {target > 0 && (
        <>
          <ProgressBar label={t('home.target')} percent={targetPercent} tone="secondary" />
          <View style={layout.spread}>
            <Hint style={layout.shrink}>{`${t('home.target')} ${format.money(target)}`}</Hint>
            <Text variant="labelLarge" tone="secondary" style={layout.shrink}>
              {remainingAmount > 0
                ? t('home.toGo', { amount: format.money(remainingAmount) })
                : t('running.targetMet')}
            </Text>
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: GAP.xs, paddingHorizontal: GAP.xs },
});
