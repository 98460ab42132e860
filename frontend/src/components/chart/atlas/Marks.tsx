import { getNormal, interpolate, movePoint } from '@fragrant-path/knowledge/atlas/geometry';
import { LABEL_METRICS, type Label } from '@fragrant-path/knowledge/atlas/labelBoxes';
import { formatPoints } from '@fragrant-path/knowledge/atlas/paths';
import type { Plate, Point, Ruler } from '@fragrant-path/knowledge/atlas/types';
import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { atlasColors, labelStyles } from '../../../theme/atlasTokens';
import { fontFamilies } from '../../../theme/typography';

const END_TICK_RADIUS = 7;
const INNER_TICK_RADIUS = 4;
/** The text baseline's distance from the top of its line, as a fraction of the line height. */
const BASELINE_RATIO = 0.8;

interface CirclesProps {
  centres: Point[];
  radius: number;
}

function Circles({ centres, radius }: CirclesProps): ReactElement[] {
  return centres.map(([x, y], index) => <Circle key={index} cx={x} cy={y} r={radius} />);
}

export function Halos(props: CirclesProps): ReactElement {
  return (
    <G fill={atlasColors.halo} opacity={0.42}>
      <Circles {...props} />
    </G>
  );
}

export function Dots(props: CirclesProps): ReactElement {
  return (
    <G fill={atlasColors.point} stroke={atlasColors.casing} strokeWidth={props.radius * 0.3}>
      <Circles {...props} />
    </G>
  );
}

export function LandmarkMarks({ centres }: { centres: Point[] }): ReactElement {
  return (
    <G fill={atlasColors.landmark}>
      <Circles centres={centres} radius={2.2} />
    </G>
  );
}

export function Annotations({ annotations = [] }: Pick<Plate, 'annotations'>): ReactElement[] {
  const { fontSize, lineHeight } = LABEL_METRICS;
  return annotations.map(({ label, position: [x, y] }) => (
    <Text
      key={label}
      x={x}
      y={y + lineHeight * (BASELINE_RATIO - 0.5)}
      fill={atlasColors.landmark}
      fontFamily={fontFamilies.semibold}
      fontSize={fontSize}
      textAnchor="middle"
    >
      {label}
    </Text>
  ));
}

export function RulerMark({
  ruler: { start, end, tickFractions },
}: {
  ruler: Ruler;
}): ReactElement {
  const normal = getNormal(start, end);
  const ticks = tickFractions.map((fraction) => {
    const centre = interpolate(start, end, fraction);
    const radius = Number.isInteger(fraction) ? END_TICK_RADIUS : INNER_TICK_RADIUS;
    return [movePoint(centre, normal, -radius), movePoint(centre, normal, radius)];
  });
  const path = [[start, end], ...ticks].map((line) => `M${formatPoints(line)}`).join('');
  return (
    <G fill="none" strokeLinecap="round">
      <Path d={path} stroke={atlasColors.casing} strokeWidth={3.6} />
      <Path d={path} stroke={atlasColors.ruler} strokeWidth={1.8} />
    </G>
  );
}

function LabelBox({ label, isSelected }: { label: Label; isSelected: boolean }): ReactElement {
  const { kind, box, lines } = label;
  const { fontSize, lineHeight, paddingY } = LABEL_METRICS;
  const { fill, stroke, text } = labelStyles[isSelected ? 'selected' : kind];
  return (
    <G>
      <Rect {...box} rx={9} fill={fill} stroke={stroke} strokeWidth={0.8} />
      {lines.map((line, index) => (
        <Text
          key={index}
          x={box.x + box.width / 2}
          y={box.y + paddingY + (index + BASELINE_RATIO) * lineHeight}
          textAnchor="middle"
          fontFamily={fontFamilies.semibold}
          fontSize={fontSize}
          fill={text}
        >
          {line}
        </Text>
      ))}
    </G>
  );
}

export function Labels({
  labels,
  selectedId,
}: {
  labels: Label[];
  selectedId?: string;
}): ReactElement {
  const leaders = labels.map(({ leader }) => `M${formatPoints([leader.start, leader.end])}`);
  return (
    <G>
      <Path d={leaders.join('')} fill="none" stroke={atlasColors.leader} strokeWidth={0.9} />
      {labels.map((label) => (
        <LabelBox key={label.id} label={label} isSelected={label.id === selectedId} />
      ))}
    </G>
  );
}
