import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { GAP } from '../../constants/theme';
import { useWording } from '../../contexts/WordingContext';
import { useCardWidth } from '../../hooks/useCardWidth';
import { layout } from '../layout';
import { Hint } from '../Text';
import { CHART_HEIGHT, plotOf, widestOf } from './geometry';

/**
 * The axes that every chart stands on. `draw(plot)` gives its marks, a tap reports its slot, and
 * `description` says it all in words for a screen reader.
 */
export function Chart({ labels, largest, description, draw, onTap }) {
  const { colors, fonts } = useTheme();
  const { format, scale } = useWording();
  const width = useCardWidth();
  const plot = plotOf({
    width,
    slots: labels.length,
    largest,
    unit: 10 ** scale,
    tickLabel: format.shortMoney,
  });
  const { fontFamily, fontSize } = fonts.bodySmall;
  const labelWidth = widestOf(labels);
  const labelEvery = Math.ceil((labelWidth + GAP.xs) / plot.slotWidth);

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) => onTap(plot.slotAt(nativeEvent.locationX))}
      style={styles.surface}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        <Path d={plot.ticks.map(plot.across).join('')} stroke={colors.outlineVariant} />
        {draw(plot)}
        <G
          fill={colors.onSurfaceVariant}
          fontFamily={`${fontFamily}, sans-serif`}
          fontSize={fontSize}
        >
          {plot.ticks.map((tick, index) => (
            <SvgText key={index} x={plot.left - GAP.xs} y={plot.y(tick) + GAP.xs} textAnchor="end">
              {format.shortMoney(tick)}
            </SvgText>
          ))}
          {labels.map(
            (label, slot) =>
              slot % labelEvery === 0 &&
              plot.x(slot) + labelWidth / 2 <= width && (
                <SvgText
                  key={slot / labelEvery}
                  x={plot.x(slot)}
                  y={CHART_HEIGHT - GAP.xs}
                  textAnchor="middle"
                >
                  {label}
                </SvgText>
              ),
          )}
        </G>
      </Svg>
    </View>
  );
}

/** Names a chart's lines: each of `lines` is { label, stroke } with the stroke's SVG props. */
export function LineKey({ lines }) {
  return (
    <View style={styles.key}>
      {lines.map(({ label, stroke }, index) => (
        <View key={index} style={styles.entry}>
          <Svg aria-hidden width={GAP.lg} height={GAP.sm}>
            <Path d={`M0 ${GAP.xs}H${GAP.lg}`} {...stroke} />
          </Svg>
          <Hint variant="bodySmall" style={layout.shrink}>
            {label}
          </Hint>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // So that a tap is measured from the chart's edge, whichever mark it lands on.
  surface: { pointerEvents: 'box-only' },
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: GAP.xs, maxWidth: '100%' },
});
