import { getFigure } from '@fragrant-path/knowledge/atlas/figures';
import { formatAcupointName } from '@fragrant-path/knowledge/formatting';
import { acupoints } from '@fragrant-path/knowledge/library/acupoints';
import { useRef, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { StackScreen } from '../../components/base/Screen';
import { AcupointPicture } from '../../components/chart/atlas/AcupointPicture';
import { NotFoundScreen } from '../../components/state/NotFoundScreen';
import { MAX_CONTENT_WIDTH } from '../../theme/tokens';
import type { ScreenProps } from '../../types/routes';

const ZOOM_FACTOR = 1.7;

export function AcupointZoomScreen({ route }: ScreenProps<'AcupointZoom'>): ReactElement {
  const windowSize = useWindowDimensions();
  const viewportWidth = Math.min(windowSize.width, MAX_CONTENT_WIDTH);
  const verticalScrollRef = useRef<ScrollView>(null);
  const horizontalScrollRef = useRef<ScrollView>(null);
  const acupoint = acupoints.findById(route.params.id);
  if (!acupoint) return <NotFoundScreen />;

  const centreOnPoint = (): void => {
    const {
      plate: { viewBox },
      placement,
    } = getFigure(acupoint.id);
    const [dotX, dotY] = placement.dots[0];
    const scale = (viewportWidth * ZOOM_FACTOR) / viewBox.width;
    horizontalScrollRef.current?.scrollTo({
      x: (dotX - viewBox.x) * scale - viewportWidth / 2,
      animated: false,
    });
    verticalScrollRef.current?.scrollTo({
      y: (dotY - viewBox.y) * scale - windowSize.height / 2,
      animated: false,
    });
  };
  return (
    <StackScreen
      title={formatAcupointName(acupoint)}
      background="surface"
      footer={
        <AppText variant="caption" color="textSecondary" isCentered>
          Scroll to move the picture
        </AppText>
      }
    >
      <ScrollView ref={verticalScrollRef} onContentSizeChange={centreOnPoint}>
        <ScrollView
          horizontal
          tabIndex={0}
          ref={horizontalScrollRef}
          onContentSizeChange={centreOnPoint}
        >
          <View style={{ width: viewportWidth * ZOOM_FACTOR }}>
            <AcupointPicture acupointId={acupoint.id} />
          </View>
        </ScrollView>
      </ScrollView>
    </StackScreen>
  );
}
