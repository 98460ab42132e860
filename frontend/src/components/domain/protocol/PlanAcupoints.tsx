import { acupoints } from '@fragrant-path/knowledge/library/acupoints';
import type { Plan } from '@fragrant-path/knowledge/schemas/plan';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { AppText, Heading } from '../../base/AppText';
import { Column, Row } from '../../base/Layout';
import { Touchable } from '../../base/Touchable';
import { AcupointThumbnail } from '../../chart/atlas/AcupointThumbnail';
import { useOpenContent } from '../contentLinks';

export function PlanAcupoints({ plan }: { plan: Plan }): ReactElement {
  const openContent = useOpenContent();
  return (
    <Column gap="sm">
      <Heading level={3}>Points to press</Heading>
      <Row gap="md" align="flex-start" isWrapping>
        {plan.acupoints.map(({ acupointId, name }) => (
          <Touchable
            key={acupointId}
            aria-label={name}
            onPress={() => openContent({ type: 'acupoint', id: acupointId })}
            style={styles.tile}
          >
            {acupoints.findById(acupointId) && (
              <AcupointThumbnail acupointId={acupointId} size={96} />
            )}
            <AppText variant="captionStrong" isCentered>
              {name.replace(' ', '\n')}
            </AppText>
          </Touchable>
        ))}
      </Row>
      <AppText variant="caption" color="textSecondary">
        Press with clean hands. Tap a point to see how to find it.
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', gap: spacing.xs } });
