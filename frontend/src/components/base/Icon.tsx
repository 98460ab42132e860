import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, type ColorName } from '../../theme/tokens';
import { iconPaths, type IconName } from './iconPaths';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({ name, size = 20, color = 'accent', isFilled }: IconProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={styles.icon}>
      <Path
        d={iconPaths[name]}
        fill={isFilled ? colors[color] : 'none'}
        stroke={colors[color]}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0, position: 'relative' } });
