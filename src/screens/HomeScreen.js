import { memo } from 'react';
import { Button, ButtonRow } from '../components/Button';
import { Card } from '../components/Card';
import { DamageNotice } from '../components/DamageNotice';
import { DeferredMount } from '../components/DeferredMount';
import { DoubleTapGuard } from '../components/DoubleTapGuard';
import { EmptyState } from '../components/EmptyState';
import { AutoSearches } from '../components/home/AutoSearches';
import { BackupNudge } from '../components/home/BackupNudge';
import { HomeActions } from '../components/home/HomeActions';
import { PeriodCard } from '../components/home/PeriodCard';
import { Forecast } from '../components/home/Prospects';
import { RecentShifts } from '../components/home/RecentShifts';
import { WeekCard } from '../components/home/WeekCard';
import { RunningShift } from '../components/running/RunningShift';
import { Screen } from '../components/Screen';
import { useWording } from '../contexts/WordingContext';
import { useToday } from '../hooks/useClock';
import { useHomeFigures } from '../hooks/useHomeFigures';
import { useOpenEditor } from '../hooks/useOpenEditor';
import { useShiftEnding } from '../hooks/useShiftEnding';

export function HomeScreen() {
  const today = useToday();
  return <HomeContent today={today} {...useHomeFigures(today)} />;
}

/** Memoized on props that do not depend on trips, so adding a fare re-renders only RunningShift. */
const HomeContent = memo(function HomeContent({
  today,
  figures,
  forecast,
  target,
  running,
  week,
  recent,
  needsBackup,
  getDefaultShiftDate,
}) {
  const { t } = useWording();
  const open = useOpenEditor();
  const endShift = useShiftEnding();
  // After midnight on the cutoff, a running shift's forecast is still for the period before.
  const forecastsLastPeriod = forecast && forecast.end !== figures.period.end;

  const newShift = () => open.shift({ date: getDefaultShiftDate() });

  const runningActions = (
    <DoubleTapGuard>
      <ButtonRow>
        <Button kind="outlined" grows label={t('shift.new')} onPress={newShift} />
        <Button kind="filled" grows label={t('running.end')} onPress={() => endShift(running)} />
      </ButtonRow>
    </DoubleTapGuard>
  );

  // The key returns to the top as a shift starts or ends. While one runs, the keypad has the
  // title's room.
  return (
    <Screen
      key={running?.id}
      isTab
      title={running ? undefined : t('app.name')}
      footer={running ? runningActions : <HomeActions onNewShift={newShift} />}
    >
      {running && <RunningShift shift={running} target={target} />}
      {forecastsLastPeriod && <Forecast {...forecast} />}
      <DamageNotice />
      {!running && recent.length === 0 && (
        <Card>
          <EmptyState icon="taxi" message={t('home.empty')} />
        </Card>
      )}
      <PeriodCard
        figures={figures}
        forecast={forecastsLastPeriod ? null : forecast}
        today={today}
      />
      <WeekCard days={week} today={today} target={running ? null : target} />
      <DeferredMount>
        {needsBackup && <BackupNudge />}
        <AutoSearches />
        {recent.length > 0 && <RecentShifts shifts={recent} />}
      </DeferredMount>
    </Screen>
  );
});
