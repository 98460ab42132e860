import type { Constitution } from '@fragrant-path/knowledge/schemas/constitution';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/base/AppText';
import { cardStyle } from '../../components/base/Card';
import { Column, Row } from '../../components/base/Layout';
import { FractionBar } from '../../components/base/StepProgress';
import { Touchable } from '../../components/base/Touchable';
import { useAppNavigation } from '../../lib/navigation';
import { spacing } from '../../theme/tokens';

interface ScoreCardProps {
  constitution: Constitution;
  score: number;
  previousScore: number | undefined;
  reading: string;
}

function describeChange(difference: number): string {
  if (difference === 0) return 'Same as last time';
  return `${difference > 0 ? 'Up' : 'Down'} ${Math.abs(difference)} since last time`;
}

export function ScoreCard({
  constitution,
  score,
  previousScore,
  reading,
}: ScoreCardProps): ReactElement {
  const { openScreen } = useAppNavigation();
  return (
    <Touchable
      onPress={() => openScreen('Constitution', { id: constitution.id })}
      style={[cardStyle, styles.card]}
    >
      <AppText variant="captionStrong">{constitution.name}</AppText>
      <Column gap="xs">
        <FractionBar fraction={score / 100} />
        <Row>
          <Column isFlexible>
            <AppText variant="caption" color="textSecondary">
              {reading}
            </AppText>
          </Column>
          <AppText variant="numeral" color="accent">
            {Math.round(score)}
          </AppText>
        </Row>
        {previousScore !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {describeChange(Math.round(score) - Math.round(previousScore))}
          </AppText>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm },
});
