import { describeFigure, getFigure, getFigureLabels } from '@fragrant-path/knowledge/atlas/figures';
import { useMemo, type ReactElement } from 'react';
import { Artwork } from './Artwork';
import { AtlasCanvas } from './AtlasCanvas';
import { Annotations, Dots, Halos, Labels, LandmarkMarks, RulerMark } from './Marks';

const DOT_RADIUS = 4.6;

export function AcupointPicture({ acupointId }: { acupointId: string }): ReactElement {
  const figure = useMemo(() => getFigure(acupointId), [acupointId]);
  const labels = useMemo(() => getFigureLabels(figure), [figure]);
  const { plate, placement, haloRadius } = figure;
  return (
    <AtlasCanvas viewBox={plate.viewBox} label={describeFigure(acupointId)}>
      <Artwork layers={plate.layers} />
      <Annotations annotations={plate.annotations} />
      <Halos centres={placement.dots} radius={haloRadius} />
      <Labels labels={labels} />
      {placement.rulers.map((ruler, index) => (
        <RulerMark key={index} ruler={ruler} />
      ))}
      <LandmarkMarks centres={placement.landmarks.map(({ position }) => position)} />
      <Dots centres={placement.dots} radius={DOT_RADIUS} />
    </AtlasCanvas>
  );
}
