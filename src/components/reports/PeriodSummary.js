import { memo, useMemo } from 'react';
import { useWording } from '../../contexts/WordingContext';
import { endedLogsIn } from '../../domain/book/lookups';
import { periodFigures } from '../../domain/figures';
import { progressOf } from '../../domain/forecast';
import { Card } from '../Card';
import { BarChart } from '../charts/BarChart';
import { ProgressChart } from '../charts/ProgressChart';
import { EmptyState } from '../EmptyState';
import { AmountTile, PayTile } from '../PeriodTiles';
import { Tile, Tiles } from '../Tile';

export const PeriodSummary = memo(function PeriodSummary({ book, period, today }) {
  const { t, format } = useWording();
  const figures = periodFigures(book, period, today);
  const progress = useMemo(() => progressOf(book, period, today), [book, period, today]);
  const { goal, percent, shiftCount } = figures;

  return (
    <>
      <Tiles>
        <AmountTile
          figures={figures}
          name="revenue"
          caption={goal && t('reports.ofGoal', { percent: format.percent(percent) })}
        />
        <Tile label={t('figure.shiftCount')} value={format.number(shiftCount)} tone="secondary" />
        {shiftCount > 0 && <AmountTile figures={figures} name="average" />}
        {shiftCount > 0 && <PayTile figures={figures} />}
      </Tiles>
      {shiftCount === 0 && (
        <Card>
          <EmptyState icon="chart-bar" message={t('reports.empty')} />
        </Card>
      )}
      {(shiftCount > 0 || progress.forecast.length > 0) && (
        <ProgressChart scope={format.range(period, 'dayInYear')} progress={progress} />
      )}
    </>
  );
});

export const ShiftsChart = memo(function ShiftsChart({ book, period, today }) {
  const { t, format } = useWording();
  const bars = endedLogsIn(book, period).map(({ shift, rides }) => ({
    label: format.date(shift.date, 'axisDay'),
    name: format.date(shift.date, 'dayOfWeek'),
    value: shift.revenue,
    count: rides.length > 0 && t('count.trips', { count: rides.length }),
  }));

  return (
    bars.length > 0 && (
      <BarChart
        title={t('chart.perShift')}
        scope={format.range(period, 'dayInYear')}
        bars={bars}
        average={periodFigures(book, period, today).average}
      />
    )
  );
});
