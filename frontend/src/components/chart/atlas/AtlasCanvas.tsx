import { getDistance } from '@fragrant-path/knowledge/atlas/geometry';
import type { Box, Point } from '@fragrant-path/knowledge/atlas/types';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg from 'react-native-svg';
import { atlasColors } from '../../../theme/atlasTokens';
import { radii } from '../../../theme/tokens';

/** A touch that travels further than this, in points, is a drag and not a tap. */
const TOUCH_SLOP = 10;

interface AtlasCanvasProps {
  viewBox: Box;
  label: string;
  /** Receives the tap's position in `viewBox` coordinates. */
  onTap?: (position: Point) => void;
  children: ReactNode;
}

export function formatViewBox({ x, y, width, height }: Box): string {
  return `${x} ${y} ${width} ${height}`;
}

/**
 * An SVG picture that fills its parent's width. Taps use the responder system, because Pressable's
 * onPress carries no location on web.
 */
export function AtlasCanvas({ viewBox, label, onTap, children }: AtlasCanvasProps): ReactElement {
  const widthRef = useRef(viewBox.width);
  const touchStartRef = useRef<Point>([0, 0]);

  const handleRelease = ({ nativeEvent }: GestureResponderEvent): void => {
    const { pageX, pageY, locationX, locationY } = nativeEvent;
    if (getDistance(touchStartRef.current, [pageX, pageY]) > TOUCH_SLOP) return;
    const scale = viewBox.width / widthRef.current;
    onTap?.([viewBox.x + locationX * scale, viewBox.y + locationY * scale]);
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { aspectRatio: viewBox.width / viewBox.height }]}
      onLayout={({ nativeEvent }) => {
        widthRef.current = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => onTap !== undefined}
      onResponderGrant={({ nativeEvent }) => {
        touchStartRef.current = [nativeEvent.pageX, nativeEvent.pageY];
      }}
      onResponderRelease={handleRelease}
    >
      <View style={styles.content}>
        <Svg width="100%" height="100%" viewBox={formatViewBox(viewBox)}>
          {children}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    overflow: 'hidden',
    borderRadius: radii.button,
    backgroundColor: atlasColors.background,
  },
  // Never the touch target, so that touch locations are relative to the frame.
  content: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});
