import { useTheme } from 'react-native-paper';
import { Path } from 'react-native-svg';
import { useWording } from '../../contexts/WordingContext';
import { joinFacts } from '../../i18n/wording';
import { Chart, LineKey } from './Chart';
import { ChartCard } from './ChartCard';
import { useTappedSlot } from './useTappedSlot';

/** Cumulative revenue against the goal, with the forecast dashed and the last period faint. */
export function ProgressChart({ scope, progress }) {
  const { colors } = useTheme();
  const { t, format } = useWording();
  const [tapped, setTapped] = useTappedSlot(progress);
  const { dates, goal, actual, forecast, previous } = progress;
  const forecastFrom = Math.max(0, actual.length - 1);

  const lines = [
    {
      name: 'chart.previous',
      values: previous,
      stroke: { stroke: colors.outline, strokeWidth: 1 },
    },
    {
      name: 'figure.goal',
      values: goal ? dates.map(() => goal) : [],
      stroke: { stroke: colors.secondary, strokeWidth: 2 },
    },
    {
      name: 'chart.forecast',
      values: forecast,
      from: forecastFrom,
      stroke: { stroke: colors.primary, strokeWidth: 2, strokeDasharray: '5 4' },
    },
    {
      name: 'figure.revenue',
      values: actual,
      stroke: { stroke: colors.primary, strokeWidth: 3.5 },
    },
  ].filter(({ values }) => values.length);

  const named = (name, amount) => `${t(name)} ${format.money(amount)}`;
  const keyed = lines
    .map(({ name, values, stroke }) => ({ label: named(name, values.at(-1)), stroke }))
    .reverse();
  const readoutOf = (slot) =>
    joinFacts(
      format.date(dates[slot], 'dayOfWeek'),
      slot < actual.length
        ? named('figure.revenue', actual[slot])
        : forecast.length && named('chart.forecast', forecast[slot]),
    );

  const draw = (plot) => (
    <>
      {tapped !== null && <Path d={plot.upright(tapped)} stroke={colors.onSurfaceVariant} />}
      {lines.map(({ name, values, from = 0, stroke }) => (
        <Path
          key={name}
          d={plot.line(values.slice(from), from)}
          fill="none"
          strokeLinejoin="round"
          {...stroke}
        />
      ))}
    </>
  );

  return (
    <ChartCard
      title={t('chart.progress')}
      scope={scope}
      readout={tapped !== null && readoutOf(tapped)}
    >
      <Chart
        labels={dates.map((date) => format.date(date, 'axisDay'))}
        largest={Math.max(0, ...lines.map(({ values }) => values.at(-1)))}
        description={[t('chart.progress'), ...keyed.map(({ label }) => label)].join('; ')}
        draw={draw}
        onTap={setTapped}
      />
      <LineKey lines={keyed} />
    </ChartCard>
  );
}
