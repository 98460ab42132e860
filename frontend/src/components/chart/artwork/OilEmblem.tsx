import type { Nature } from '@fragrant-path/knowledge/taxonomy';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { emblemPalettes } from '../../../theme/artworkTokens';
import { EMBLEM_LAYERS, type EmblemSubject } from './emblemLayers';

interface OilEmblemProps {
  plantPart: EmblemSubject;
  nature: Nature;
  size: number;
}

export const OilEmblem = memo(function OilEmblem({
  plantPart,
  nature,
  size,
}: OilEmblemProps): ReactElement {
  const palette = emblemPalettes[nature];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Rect width={48} height={48} rx={13} fill={palette.background} />
        <G stroke={palette.dark} strokeWidth={1.25} strokeLinecap="round" strokeLinejoin="round">
          {EMBLEM_LAYERS[plantPart].map(([fill, pathData], index) => (
            <Path key={index} d={pathData} fill={fill === 'none' ? fill : palette[fill]} />
          ))}
        </G>
      </Svg>
    </View>
  );
});
