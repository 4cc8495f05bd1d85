import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';
import { useWording } from '../../contexts/WordingContext';
import { sumOf } from '../../domain/lists';
import { isForgotten, minutesRunning } from '../../domain/runningShift';
import { useRunningShift } from '../../hooks/useRunningShift';
import { joinFacts } from '../../i18n/wording';
import { Button } from '../Button';
import { Card } from '../Card';
import { Figure } from '../Figure';
import { layout } from '../layout';
import { ProgressBar } from '../ProgressBar';
import { SafetyReminder } from '../Safety';
import { Hint, Text } from '../Text';
import { AroundNow } from './AroundNow';
import { FareEntry } from './FareEntry';
import { ForgottenNotice } from './ForgottenNotice';
import { LastTrips } from './LastTrips';

function Takings({ shift, trips, target, now }) {
  const { t, format } = useWording();
  const takings = sumOf(trips, 'fare');
  return (
    <View style={styles.takings}>
      <View style={layout.spread}>
        <Figure variant="headlineSmall" tone="primary" isLive style={layout.shrink}>
          {format.money(takings)}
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
          <ProgressBar
            label={t('home.target')}
            percent={Math.floor((takings * 100) / target)}
            tone="secondary"
          />
          <View style={layout.spread}>
            <Hint style={layout.shrink}>{`${t('home.target')} ${format.money(target)}`}</Hint>
            <Text variant="labelLarge" tone="secondary" style={layout.shrink}>
              {takings < target
                ? t('home.toGo', { amount: format.money(target - takings) })
                : t('running.targetMet')}
            </Text>
          </View>
        </>
      )}
    </View>
  );
}

/** What Home leads with between "Start shift" and "End shift". */
export function RunningShift({ shift, target, keypadRef, onEnd }) {
  const { t, currency } = useWording();
  const { now, trips, bestPlaces, likelyPlaces, undoNewest, discard } = useRunningShift(shift);

  return (
    <>
      {isForgotten(shift, now) && (
        <ForgottenNotice shift={shift}>
          <Button kind="filled" grows label={t('running.enterEndTime')} onPress={onEnd} />
        </ForgottenNotice>
      )}
      <Card aria-label={t('mark.running')} style={styles.card}>
        <SafetyReminder />
        <Takings shift={shift} trips={trips} target={target} now={now} />
        {/* Digits keyed in for one currency may not fit the next. */}
        <FareEntry
          key={currency}
          ref={keypadRef}
          lastFare={undoNewest && trips.at(-1)?.fare}
          shiftId={shift.id}
          now={now}
          places={likelyPlaces}
        />
      </Card>
      {trips.length > 0 && <LastTrips shift={shift} trips={trips} onUndo={undoNewest} />}
      {bestPlaces.length > 0 && <AroundNow places={bestPlaces} />}
      <Button kind="dangerOutlined" label={t('running.discard')} onPress={discard} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: GAP.xs, padding: GAP.sm + GAP.xs, paddingTop: GAP.sm, gap: GAP.xs },
  takings: { gap: GAP.xs, paddingHorizontal: GAP.xs },
});
