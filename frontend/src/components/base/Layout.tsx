import { Children, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { useSettingsStore } from '../../store/settingsStore';
import { spacing } from '../../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
}

/** `isFlexible` makes the column take the remaining space of its parent. */
export function Column({
  gap,
  align,
  isFlexible,
  style,
  ...viewProps
}: StackProps & { isFlexible?: boolean }): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        { gap: gap && spacing[gap], alignItems: align },
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  isWrapping,
  style,
  ...viewProps
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        styles.row,
        { gap: spacing[gap], alignItems: align },
        isWrapping && styles.wrapping,
        style,
      ]}
    />
  );
}

const MIN_REGULAR_WIDTH = 310;

/** True if the screen is narrow for the current text size. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  const textScale = useSettingsStore((settings) => settings.textScale);
  return width / (textScale * fontScale) < MIN_REGULAR_WIDTH;
}

/** Two columns, or one where the screen is too narrow for the text size. */
export function Grid({ children }: { children: ReactNode }): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Row gap="md" align="stretch" isWrapping>
      {Children.map(children, (child) => (
        <View style={isCompact ? styles.fullCell : styles.halfCell}>{child}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  halfCell: { width: '45%', flexGrow: 1 },
  fullCell: { width: '100%' },
});
