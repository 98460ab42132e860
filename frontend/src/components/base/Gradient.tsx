import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { gradients } from '../../theme/tokens';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

export function Gradient({
  name,
  ...viewProps
}: ViewProps & { name: keyof typeof gradients }): ReactElement {
  return (
    <LinearGradient colors={gradients[name]} start={TOP_LEFT} end={BOTTOM_RIGHT} {...viewProps} />
  );
}
