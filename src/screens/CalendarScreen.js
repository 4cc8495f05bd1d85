import { useCallback, useState } from 'react';
import { IconButton } from '../components/Button';
import { DayGrid } from '../components/DayGrid';
import { Legend } from '../components/calendar/Legend';
import { PlanTools } from '../components/calendar/PlanTools';
import { Card } from '../components/Card';
import { DamageNotice } from '../components/DamageNotice';
import { DaySheet } from '../components/DaySheet';
import { StillLoading } from '../components/EmptyState';
import { Pager } from '../components/Pager';
import { AmountTile, ShiftsTile } from '../components/PeriodTiles';
import { Screen } from '../components/Screen';
import { Tiles } from '../components/Tile';
import { useLogbook, useLogbookActions } from '../contexts/LogbookContext';
import { useWording } from '../contexts/WordingContext';
import { calendarPage } from '../domain/days';
import { periodFigures } from '../domain/figures';
import { useAttempt } from '../hooks/useAttempt';
import { useToday } from '../hooks/useClock';
import { useMonthsLoaded } from '../hooks/useMonthsLoaded';

export function CalendarScreen() {
  const { book } = useLogbook();
  const actions = useLogbookActions();
  const { t, format, firstWeekday } = useWording();
  const { attempt } = useAttempt();
  const today = useToday();
  const [monthsAway, setMonthsAway] = useState(0);
  const [openDate, setOpenDate] = useState(null);
  const [brush, setBrush] = useState(null);
  const { month, period, days, reach } = calendarPage(book, today, monthsAway, firstWeekday);
  const isLoaded = useMonthsLoaded(reach);

  const paint = useCallback(
    (date) => attempt(() => actions.paintDay(date, brush === 'clear' ? null : brush)),
    [attempt, actions, brush],
  );

  return (
    <Screen
      isTab
      title={t('tab.Calendar')}
      right={
        monthsAway !== 0 && (
          <IconButton
            icon="calendar-today"
            tone="primary"
            label={t('calendar.thisMonth')}
            onPress={() => setMonthsAway(0)}
          />
        )
      }
      footer={<PlanTools brush={brush} onBrush={setBrush} />}
    >
      <DamageNotice />
      <Pager
        title={format.month(month)}
        previousLabel={t('calendar.previous')}
        nextLabel={t('calendar.next')}
        onStep={(step) => setMonthsAway(monthsAway + step)}
      />
      {isLoaded ? (
        <>
          <Card aria-label={format.month(month)}>
            <DayGrid days={days} today={today} onPress={brush ? paint : setOpenDate} />
            <Legend />
          </Card>
          <PeriodTotals figures={periodFigures(book, period, today)} />
        </>
      ) : (
        <StillLoading />
      )}
      {openDate && <DaySheet date={openDate} onClose={() => setOpenDate(null)} />}
    </Screen>
  );
}

function PeriodTotals({ figures }) {
  const { format } = useWording();
  return (
    <Card title={format.period(figures.period)}>
      <Tiles>
        <AmountTile figures={figures} name="revenue" />
        <ShiftsTile figures={figures} />
      </Tiles>
    </Card>
  );
}
