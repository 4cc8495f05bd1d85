import { memo } from 'react';
import { useTheme } from 'react-native-paper';
import { Path } from 'react-native-svg';
import { GAP } from '../../constants/theme';
import { useWording } from '../../contexts/WordingContext';
import { joinFacts } from '../../i18n/wording';
import { Chart, LineKey } from './Chart';
import { ChartCard } from './ChartCard';
import { useTappedSlot } from './useTappedSlot';

/** `bars` are { label, name, value, count }, where a null value leaves a gap. */
export const BarChart = memo(function BarChart({ title, scope, bars, average }) {
  const { colors } = useTheme();
  const { t, format } = useWording();
  const [tapped, setTapped] = useTappedSlot(bars);

  const inWords = ({ name, value, count }) =>
    value === null
      ? joinFacts(name, t('chart.noData'))
      : joinFacts(name, format.money(value), count);
  const averageLine = {
    label: `${t('figure.average')} ${format.money(average)}`,
    stroke: { stroke: colors.tertiary, strokeWidth: 2, strokeDasharray: '6 4' },
  };

  function draw(plot) {
    const pathOf = (isWanted) =>
      bars
        .map(({ value }, slot) => (value !== null && isWanted(slot) ? plot.bar(slot, value) : ''))
        .join('');
    const strokeWidth = Math.min(GAP.xl, plot.slotWidth * 0.7);
    return (
      <>
        <Path
          d={pathOf((slot) => slot !== tapped)}
          stroke={colors.primary}
          strokeWidth={strokeWidth}
        />
        <Path
          d={pathOf((slot) => slot === tapped)}
          stroke={colors.onSurface}
          strokeWidth={strokeWidth}
        />
        <Path d={plot.across(average)} {...averageLine.stroke} />
      </>
    );
  }

  return (
    <ChartCard title={title} scope={scope} readout={tapped !== null && inWords(bars[tapped])}>
      <Chart
        labels={bars.map((bar) => bar.label)}
        largest={Math.max(...bars.map((bar) => bar.value ?? 0))}
        description={[title, ...bars.map(inWords)].join('; ')}
        draw={draw}
        onTap={setTapped}
      />
      <LineKey lines={[averageLine]} />
    </ChartCard>
  );
});
