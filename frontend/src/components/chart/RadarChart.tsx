import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Text } from 'react-native-svg';
import { colors } from '../../theme/tokens';
import { fontFamilies } from '../../theme/typography';

interface RadarChartProps {
  /** Values run from 0 to 100. The first axis points up. */
  axes: { label: string; value: number }[];
  /** Drawn as a dashed ring. */
  threshold: number;
}

const WIDTH = 340;
const HEIGHT = 280;
const RADIUS = 92;
const LABEL_DISTANCE_PCT = 132;

function getPosition(
  axisIndex: number,
  axisCount: number,
  valuePct: number,
): { x: number; y: number } {
  const angle = (2 * Math.PI * axisIndex) / axisCount;
  const distance = (RADIUS * valuePct) / 100;
  return { x: WIDTH / 2 + distance * Math.sin(angle), y: HEIGHT / 2 - distance * Math.cos(angle) };
}

function formatPolygon(valuesPct: number[]): string {
  return valuesPct
    .map((valuePct, index) => getPosition(index, valuesPct.length, valuePct))
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
}

export function RadarChart({ axes, threshold }: RadarChartProps): ReactElement {
  const description = axes.map(({ label, value }) => `${label} ${value}`).join(', ');
  return (
    <View
      accessible
      role="img"
      aria-label={`Radar chart of scores: ${description}`}
      style={styles.chart}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Polygon
          points={formatPolygon(axes.map(() => 100))}
          fill={colors.faintFill}
          stroke={colors.chipOutline}
        />
        <Polygon
          points={formatPolygon(axes.map(() => threshold))}
          fill="none"
          stroke={colors.controlOutline}
          strokeDasharray="3 3"
        />
        <Polygon
          points={formatPolygon(axes.map(({ value }) => value))}
          fill={colors.accentMark}
          fillOpacity={0.25}
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {axes.map(({ label, value }, index) => {
          const tip = getPosition(index, axes.length, 100);
          const dot = getPosition(index, axes.length, value);
          const labelPosition = getPosition(index, axes.length, LABEL_DISTANCE_PCT);
          return (
            <G key={label}>
              <Line
                x1={WIDTH / 2}
                y1={HEIGHT / 2}
                x2={tip.x}
                y2={tip.y}
                stroke={colors.chipOutline}
                strokeWidth={0.75}
              />
              <Circle cx={dot.x} cy={dot.y} r={3} fill={colors.accent} />
              <Text
                x={labelPosition.x}
                y={labelPosition.y - 3}
                textAnchor="middle"
                fontSize={13}
                fontFamily={fontFamilies.regular}
                fill={colors.text}
              >
                {label}
              </Text>
              <Text
                x={labelPosition.x}
                y={labelPosition.y + 15}
                textAnchor="middle"
                fontSize={18}
                fontFamily={fontFamilies.numeral}
                fill={colors.accent}
              >
                {String(value)}
              </Text>
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { width: '100%', aspectRatio: WIDTH / HEIGHT } });
