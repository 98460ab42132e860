import { createViewBox } from '@fragrant-path/knowledge/atlas/geometry';
import { layOutLabels, wrapLabel, type Label } from '@fragrant-path/knowledge/atlas/labels';
import { getPathPolygon } from '@fragrant-path/knowledge/atlas/paths';
import type { Point } from '@fragrant-path/knowledge/atlas/types';
import { useMemo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { atlasColors } from '../../../theme/atlasTokens';
import { colors } from '../../../theme/tokens';
import { Artwork } from '../atlas/Artwork';
import { AtlasCanvas } from '../atlas/AtlasCanvas';
import { Dots, Labels, RulerMark } from '../atlas/Marks';
import { drawingFactories } from './drawings';
import { createObstacles, traceArrow } from './geometry';
import type { TechniqueDrawing } from './types';

const DOT_RADIUS = 4.5;
const ARROW_STROKES = [
  { color: atlasColors.casing, width: 6 },
  { color: colors.accent, width: 3 },
];

function Arrow({ points }: { points: Point[] }): ReactElement[] {
  const { shaft, head } = traceArrow(points);
  return ARROW_STROKES.map(({ color, width }) => (
    <G key={color} stroke={color} strokeWidth={width} strokeLinecap="round" strokeLinejoin="round">
      <Path d={shaft} fill="none" />
      <Path d={head} fill={color} />
    </G>
  ));
}

function layOutCallouts({
  callouts,
  arrows,
  dots,
  toolPath = '',
  layers,
  height,
}: TechniqueDrawing): Label[] {
  const marks = [...arrows, ...dots.map((dot) => [dot]), getPathPolygon(toolPath)];
  return layOutLabels(
    callouts.map(({ text, anchor, isAction }) => ({
      id: text,
      kind: isAction ? 'ruler' : 'landmark',
      lines: wrapLabel(text),
      anchor,
    })),
    marks.flatMap(createObstacles),
    { viewBox: createViewBox(height), layers },
  );
}

export function TechniqueFigure({ figureId }: { figureId: string }): ReactElement {
  const drawing = useMemo(() => drawingFactories[figureId](), [figureId]);
  const labels = useMemo(() => layOutCallouts(drawing), [drawing]);
  const { description, height, layers, toolPath, rulers, arrows, dots } = drawing;
  return (
    <AtlasCanvas viewBox={createViewBox(height)} label={description}>
      <Artwork layers={layers} />
      {toolPath !== undefined && (
        <Path d={toolPath} fill={colors.successTint} stroke={colors.success} strokeWidth={1.8} />
      )}
      {rulers?.map((ruler) => (
        <RulerMark key={ruler.description} ruler={ruler} />
      ))}
      {arrows.map((points, index) => (
        <Arrow key={index} points={points} />
      ))}
      <Dots centres={dots} radius={DOT_RADIUS} />
      <Labels labels={labels} />
    </AtlasCanvas>
  );
}
