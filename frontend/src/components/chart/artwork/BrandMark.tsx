import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { brandColors } from '../../../theme/artworkTokens';
import { BRAND_CORNER_RADIUS, BRAND_DROP_PATH } from './brandGeometry';

export function BrandMark({ size }: { size: number }): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0} stopColor={brandColors.gradientStart} />
            <Stop offset={1} stopColor={brandColors.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} rx={BRAND_CORNER_RADIUS} fill={`url(#${gradientId})`} />
        <Path d={BRAND_DROP_PATH} fill={brandColors.drop} />
      </Svg>
    </View>
  );
}
