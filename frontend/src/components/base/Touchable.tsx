import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { getKeyActivationProps } from './keyActivation';

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of every control: a role, the minimum touch size, and pressed and disabled states. */
export function Touchable({
  style,
  role = 'button',
  disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      {...(role !== 'button' &&
        !disabled &&
        getKeyActivationProps(role === 'link' ? 'Enter' : ' ', pressableProps.onPress))}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
