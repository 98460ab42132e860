import { getBodyDrawing } from '@fragrant-path/knowledge/atlas/body';
import { getFigure } from '@fragrant-path/knowledge/atlas/figures';
import { describePlacement } from '@fragrant-path/knowledge/atlas/measurements';
import type { Plate } from '@fragrant-path/knowledge/atlas/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { spacing } from '../../../theme/tokens';
import { AppText } from '../../base/AppText';
import { AcupointPicture } from './AcupointPicture';
import { SimplifiedArtwork } from './Artwork';
import { formatViewBox } from './AtlasCanvas';
import { Dots, Halos } from './Marks';

const SIDE_NAMES = { front: 'Front', back: 'Back' } as const;

function BodyLocator({ side, position }: Plate['locator']): ReactElement {
  const { viewBox, layers } = getBodyDrawing(side);
  return (
    <View aria-hidden style={styles.locator}>
      <Svg width={52} height={96} viewBox={formatViewBox(viewBox)}>
        <SimplifiedArtwork layers={layers} lineScale={2.6} />
        <Halos centres={[position]} radius={42} />
        <Dots centres={[position]} radius={17} />
      </Svg>
      <AppText variant="label" color="textSecondary">
        {SIDE_NAMES[side]}
      </AppText>
    </View>
  );
}

export function AcupointFigure({ acupointId }: { acupointId: string }): ReactElement {
  const { plate, placement } = getFigure(acupointId);
  return (
    <View style={styles.figure}>
      <AcupointPicture acupointId={acupointId} />
      <View style={styles.legend}>
        <BodyLocator {...plate.locator} />
        <View style={styles.text}>
          <AppText>{describePlacement(placement)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {plate.caption} {placement.posture}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { width: '100%', gap: spacing.md },
  legend: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  locator: { alignItems: 'center' },
  text: { flex: 1, gap: spacing.xs },
});
