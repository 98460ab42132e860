import { listDetailedShapes, listSimplifiedShapes } from '@fragrant-path/knowledge/atlas/shapes';
import type { Layer } from '@fragrant-path/knowledge/atlas/types';
import { useId, type ReactElement, type ReactNode } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';
import { atlasColors, layerStyles } from '../../../theme/atlasTokens';

/** Translucent strokes inside the outline add up to a soft shadow that rounds the form. */
const EDGE_SHADE_WIDTHS = [26, 19, 13, 8, 4];
const EDGE_SHADE_OPACITY = 0.055;

export function ClippedGroup({
  path,
  children,
}: {
  path: string;
  children: ReactNode;
}): ReactElement {
  const clipId = useId();
  return (
    <G>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={path} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>{children}</G>
    </G>
  );
}

function ShadedSkin({ path }: { path: string }): ReactElement {
  return (
    <G>
      <Path d={path} fill={layerStyles.skin.fill} />
      <ClippedGroup path={path}>
        {EDGE_SHADE_WIDTHS.map((width) => (
          <Path
            key={width}
            d={path}
            fill="none"
            stroke={atlasColors.skinShade}
            strokeOpacity={EDGE_SHADE_OPACITY}
            strokeWidth={width}
          />
        ))}
      </ClippedGroup>
      <Path d={path} {...layerStyles.skin} fill="none" />
    </G>
  );
}

export function Artwork({ layers }: { layers: Layer[] }): ReactElement {
  const shapes = listDetailedShapes(layers);
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {shapes.map(({ role, path }, index) =>
        role === 'skin' ? (
          <ShadedSkin key={index} path={path} />
        ) : (
          <Path key={index} d={path} {...layerStyles[role]} />
        ),
      )}
    </G>
  );
}

/** For small sizes: no shading, and thicker lines. */
export function SimplifiedArtwork({
  layers,
  lineScale,
}: {
  layers: Layer[];
  lineScale: number;
}): ReactElement {
  const shapes = listSimplifiedShapes(layers);
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {shapes.map(({ role, path }, index) => (
        <Path
          key={index}
          d={path}
          {...layerStyles[role]}
          strokeWidth={(layerStyles[role].strokeWidth ?? 0) * lineScale}
        />
      ))}
    </G>
  );
}
