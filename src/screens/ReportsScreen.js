import { useDeferredValue, useMemo, useState } from 'react';
import { Button, ButtonRow, IconButton } from '../components/Button';
import { Choices } from '../components/Chip';
import { DamageNotice } from '../components/DamageNotice';
import { StillLoading } from '../components/EmptyState';
import { optionsOf } from '../components/options';
import { Pager } from '../components/Pager';
import { EarningsCard } from '../components/reports/EarningsCard';
import { ExportSheet } from '../components/reports/ExportSheet';
import { Patterns } from '../components/reports/Patterns';
import { PeriodSheet } from '../components/reports/PeriodSheet';
import { PeriodSummary, ShiftsChart } from '../components/reports/PeriodSummary';
import { Screen } from '../components/Screen';
import { useLogbook } from '../contexts/LogbookContext';
import { useWording } from '../contexts/WordingContext';
import { ALL_TIME, monthsOf } from '../domain/book/lookups';
import { monthOf } from '../domain/dates';
import { showsEarnings } from '../domain/earnings';
import { periodClosingIn, periodOf, stepPeriod } from '../domain/periods';
import { useToday } from '../hooks/useClock';
import { useMonthsLoaded } from '../hooks/useMonthsLoaded';
import { joinFacts } from '../i18n/wording';

export function ReportsScreen({ navigation }) {
  const { book, isLoaded } = useLogbook();
  const { t, format } = useWording();
  const today = useToday();
  const [chosenMonth, setChosenMonth] = useState(null);
  const [scope, setScope] = useState('period');
  const [sheet, setSheet] = useState(null);

  const { periodStartDay } = book.settings;
  const currentMonth = monthOf(periodOf(today, periodStartDay).end);
  const month = chosenMonth ?? currentMonth;
  const period = useMemo(() => periodClosingIn(month, periodStartDay), [month, periodStartDay]);
  const isPeriodLoaded = useMonthsLoaded({ start: stepPeriod(period, -1).start, end: period.end });
  // What is in view answers a step first, and the cards below follow.
  const periodBelow = useDeferredValue(period);
  const hasEarnings = showsEarnings(book.settings);
  const closeSheet = () => setSheet(null);

  const footer = (
    <ButtonRow>
      {hasEarnings && (
        <Button
          kind="outlined"
          grows
          label={t('year.title')}
          onPress={() => navigation.navigate('Year')}
        />
      )}
      <Button
        kind="filled"
        grows
        icon="file-export-outline"
        label={t('export.title')}
        onPress={() => setSheet('export')}
      />
    </ButtonRow>
  );

  return (
    <Screen
      isTab
      title={t('tab.Reports')}
      right={
        month !== currentMonth && (
          <IconButton
            icon="calendar-today"
            tone="primary"
            label={t('reports.current')}
            onPress={() => setChosenMonth(null)}
          />
        )
      }
      footer={footer}
    >
      <DamageNotice />
      <Pager
        title={format.range(period)}
        subtitle={joinFacts(
          format.date(period.end, 'year'),
          format.periodName(period),
          month === currentMonth && t('reports.current'),
        )}
        previousLabel={t('reports.previous')}
        nextLabel={t('reports.next')}
        jumpLabel={t('reports.jump')}
        onStep={(step) => setChosenMonth(monthOf(stepPeriod(period, step).end))}
        onJump={() => setSheet('period')}
      />
      {isPeriodLoaded ? (
        <>
          <PeriodSummary book={book} period={period} today={today} />
          {hasEarnings && <EarningsCard book={book} range={periodBelow} />}
          <ShiftsChart book={book} period={periodBelow} today={today} />
          {monthsOf(book.shifts).length > 0 && (
            <Choices
              label={t('reports.patterns')}
              options={optionsOf(t, 'range', ['period', 'allTime'])}
              chosen={scope}
              onChoose={setScope}
            />
          )}
          {scope === 'allTime' && !isLoaded ? (
            <StillLoading />
          ) : (
            <Patterns book={book} range={scope === 'allTime' ? ALL_TIME : periodBelow} />
          )}
        </>
      ) : (
        <StillLoading />
      )}
      {sheet === 'period' && (
        <PeriodSheet period={period} onChoose={setChosenMonth} onClose={closeSheet} />
      )}
      {sheet === 'export' && <ExportSheet period={period} today={today} onClose={closeSheet} />}
    </Screen>
  );
}
