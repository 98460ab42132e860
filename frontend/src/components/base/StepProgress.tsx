import type { ReactElement } from 'react';
import { Bar } from 'react-native-progress';
import { colors } from '../../theme/tokens';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

/** `fraction` runs from 0 to 1. */
export function FractionBar({ fraction }: { fraction: number }): ReactElement {
  return (
    <Bar
      progress={fraction}
      width={null}
      height={6}
      borderWidth={0}
      color={colors.accentMark}
      unfilledColor={colors.divider}
    />
  );
}

export function StepProgress({
  stepIndex,
  stepCount,
}: {
  stepIndex: number;
  stepCount: number;
}): ReactElement {
  const stepNumber = stepIndex + 1;
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={`Step ${stepNumber} of ${stepCount}`}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={stepNumber}
    >
      <Column isFlexible>
        <FractionBar fraction={stepNumber / stepCount} />
      </Column>
      <AppText variant="caption" color="textSecondary">{`${stepNumber}/${stepCount}`}</AppText>
    </Row>
  );
}
