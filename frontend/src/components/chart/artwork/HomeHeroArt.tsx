import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { heroColors } from '../../../theme/artworkTokens';
import { HERO_PATHS } from './heroGeometry';

const LINE_PROPS = {
  fill: 'none',
  strokeWidth: 1.6,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

interface VerticalGradientProps {
  id: string;
  topColor: string;
  bottomColor: string;
  topOpacity?: number;
}

function VerticalGradient({
  id,
  topColor,
  bottomColor,
  topOpacity = 1,
}: VerticalGradientProps): ReactElement {
  return (
    <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
      <Stop offset={0} stopColor={topColor} stopOpacity={topOpacity} />
      <Stop offset={0.9} stopColor={bottomColor} />
    </LinearGradient>
  );
}

function Sky(): ReactElement {
  const id = useId();
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={heroColors.skyTop} />
          <Stop offset={0.4} stopColor={heroColors.skyMiddle} />
          <Stop offset={0.7} stopColor={heroColors.skyHorizon} />
          <Stop offset={1} stopColor={heroColors.page} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

function Landscape(): ReactElement {
  const id = useId();
  return (
    <>
      <Defs>
        <VerticalGradient
          id={`${id}far`}
          topColor={heroColors.farHills}
          bottomColor={heroColors.mist}
        />
        <VerticalGradient
          id={`${id}middle`}
          topColor={heroColors.middleHills}
          bottomColor={heroColors.lowMist}
        />
        <VerticalGradient
          id={`${id}near`}
          topColor={heroColors.nearHills}
          bottomColor={heroColors.mist}
        />
      </Defs>
      <Circle cx={410} cy={128} r={38} fill={heroColors.sunGlow} opacity={0.5} />
      <Circle cx={410} cy={128} r={26} fill={heroColors.sun} />
      <Path d={HERO_PATHS.clouds} fill={heroColors.highlight} opacity={0.8} />
      <Path d={HERO_PATHS.farHills} fill={`url(#${id}far)`} />
      <Path d={HERO_PATHS.middleHills} fill={`url(#${id}middle)`} />
      <Path d={HERO_PATHS.nearHills} fill={`url(#${id}near)`} />
      <Path d={HERO_PATHS.pavilionRoof} fill={heroColors.roof} />
      <Path {...LINE_PROPS} d={HERO_PATHS.pavilionFrame} stroke={heroColors.roof} />
      <Path
        {...LINE_PROPS}
        d={HERO_PATHS.birds}
        stroke={heroColors.middleHills}
        strokeWidth={1.2}
      />
      <Path d={HERO_PATHS.farMeadow} fill={heroColors.farMeadow} />
      <Path d={HERO_PATHS.nearMeadow} fill={heroColors.nearMeadow} />
      <Path d={HERO_PATHS.path} fill={heroColors.path} />
    </>
  );
}

function Bottle(): ReactElement {
  const id = useId();
  return (
    <>
      <Defs>
        <VerticalGradient
          id={id}
          topColor={heroColors.glassTop}
          bottomColor={heroColors.glassBottom}
        />
      </Defs>
      <Path d={HERO_PATHS.bottleShadow} fill={heroColors.leaf} opacity={0.5} />
      <Path d={HERO_PATHS.bottle} fill={`url(#${id})`} />
      <Path d={HERO_PATHS.bottleCollar} fill={heroColors.collar} />
      <Path d={HERO_PATHS.bottleLabel} fill={heroColors.highlight} opacity={0.92} />
      <Path d={HERO_PATHS.labelSprig} fill={heroColors.lavender} />
      <Path
        {...LINE_PROPS}
        d={HERO_PATHS.fragrance}
        stroke={heroColors.highlight}
        strokeWidth={2.2}
      />
    </>
  );
}

function Plants(): ReactElement {
  return (
    <>
      <Path {...LINE_PROPS} d={HERO_PATHS.stems} stroke={heroColors.stem} strokeWidth={1.2} />
      <Path d={HERO_PATHS.leaves} fill={heroColors.leaf} />
      <Path d={HERO_PATHS.paleBuds} fill={heroColors.paleLavender} />
      <Path d={HERO_PATHS.darkBuds} fill={heroColors.lavender} />
      <Path {...LINE_PROPS} d={HERO_PATHS.branch} stroke={heroColors.branch} />
      <Path d={HERO_PATHS.pinkBlossoms} fill={heroColors.blossom} />
      <Path d={HERO_PATHS.paleBlossoms} fill={heroColors.paleBlossom} />
      <Path d={HERO_PATHS.stamens} fill={heroColors.stamen} />
    </>
  );
}

/** Fills its parent, behind later siblings. The sky stretches and the scene stays at the bottom. */
export const HomeHeroArt = memo(function HomeHeroArt(): ReactElement {
  const fadeId = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Sky />
      <View style={styles.scene}>
        <Svg width="100%" height="100%" viewBox="0 0 480 300" preserveAspectRatio="xMaxYMax slice">
          <Defs>
            <VerticalGradient
              id={fadeId}
              topColor={heroColors.page}
              topOpacity={0}
              bottomColor={heroColors.page}
            />
          </Defs>
          <Landscape />
          <Bottle />
          <Plants />
          <Rect y={266} width={480} height={34} fill={`url(#${fadeId})`} />
        </Svg>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
  scene: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 300 },
});
