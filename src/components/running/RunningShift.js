import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/theme';
import { useWording } from '../../contexts/WordingContext';
import { isForgotten } from '../../domain/runningShift';
import { useRunningShift } from '../../hooks/useRunningShift';
import { useShiftEnding } from '../../hooks/useShiftEnding';
import { Button } from '../Button';
import { Card } from '../Card';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { SafetyReminder } from '../Safety';
import { AroundNow } from './AroundNow';
import { FareEntry } from './FareEntry';
import { ForgottenNotice } from './ForgottenNotice';
import { LastTrips } from './LastTrips';
import { ShiftProgress } from './ShiftProgress';

/** What Home leads with between "Start shift" and "End shift". */
export function RunningShift({ shift, target }) {
  const { t, currency } = useWording();
  const { now, trips, bestPlaces, likelyPlaces, undoLastFare, discard } = useRunningShift(shift);
  const endShift = useShiftEnding();
  // After 24 hours, a new fare would be booked to the wrong date.
  const acceptsFares = !isForgotten(shift, now);

  return (
    <>
      {!acceptsFares && (
        <ForgottenNotice shift={shift}>
          <Button
            kind="filled"
            grows
            label={t('running.enterEndTime')}
            onPress={() => endShift(shift)}
          />
        </ForgottenNotice>
      )}
      <DoubleTapGuard>
        <Card aria-label={t('mark.running')} style={styles.card}>
          <SafetyReminder />
          <ShiftProgress shift={shift} trips={trips} target={target} now={now} />
          {/* Digits keyed in for one currency may not fit the next. */}
          <FareEntry
            key={currency}
            lastFare={undoLastFare && trips.at(-1).fare}
            shiftId={shift.id}
            now={now}
            places={likelyPlaces}
            isHidden={!acceptsFares}
          />
        </Card>
      </DoubleTapGuard>
      {trips.length > 0 && <LastTrips shift={shift} trips={trips} onUndo={undoLastFare} />}
      {bestPlaces.length > 0 && <AroundNow places={bestPlaces} />}
      <Button kind="dangerOutlined" label={t('running.discard')} onPress={discard} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: GAP.xs, padding: GAP.sm + GAP.xs, paddingTop: GAP.sm, gap: GAP.xs },
});
