import { getFigure, getThumbnailViewBox } from '@fragrant-path/knowledge/atlas/figures';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { atlasColors } from '../../../theme/atlasTokens';
import { radii } from '../../../theme/tokens';
import { SimplifiedArtwork } from './Artwork';
import { formatViewBox } from './AtlasCanvas';
import { Dots, Halos } from './Marks';

interface AcupointThumbnailProps {
  acupointId: string;
  size: number;
}

export const AcupointThumbnail = memo(function AcupointThumbnail({
  acupointId,
  size,
}: AcupointThumbnailProps): ReactElement {
  const figure = getFigure(acupointId);
  const viewBox = getThumbnailViewBox(figure);
  const unitsPerPixel = viewBox.width / size;
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={formatViewBox(viewBox)}>
        <SimplifiedArtwork layers={figure.plate.layers} lineScale={0.6 * unitsPerPixel} />
        <Halos centres={figure.placement.dots} radius={7 * unitsPerPixel} />
        <Dots centres={figure.placement.dots} radius={3.2 * unitsPerPixel} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.input, backgroundColor: atlasColors.background },
});
