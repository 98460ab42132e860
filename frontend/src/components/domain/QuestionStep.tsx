import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { AppText, Heading } from '../base/AppText';
import { Button } from '../base/Button';
import { Column, Row } from '../base/Layout';
import { PinnedNotice, ScrollBody, StackScreen } from '../base/Screen';
import { StepProgress } from '../base/StepProgress';
import { useAnnouncement } from '../base/useAnnouncement';

interface QuestionStepProps {
  title: string;
  question: string;
  hint: string;
  stepIndex: number;
  stepCount: number;
  onChangeStep: (stepIndex: number) => void;
  canContinue: boolean;
  onSubmit: () => void;
  /** Pinned above the buttons, so that it is seen without scrolling. */
  notice?: ReactNode;
  children: ReactNode;
}

/** One page of a paged form. */
export function QuestionStep({
  title,
  question,
  hint,
  stepIndex,
  stepCount,
  onChangeStep,
  canContinue,
  onSubmit,
  notice,
  children,
}: QuestionStepProps): ReactElement {
  useAnnouncement(question);
  // Android's back button goes to the previous page before it leaves the form.
  useFocusEffect(
    useCallback(() => {
      if (stepIndex === 0 || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onChangeStep(stepIndex - 1);
        return true;
      });
      return () => subscription.remove();
    }, [stepIndex, onChangeStep]),
  );

  const isLastStep = stepIndex === stepCount - 1;
  const footer = (
    <Row>
      {stepIndex > 0 && (
        <Button kind="quiet" label="Previous" onPress={() => onChangeStep(stepIndex - 1)} />
      )}
      <Column isFlexible>
        <Button
          label={isLastStep ? 'See result' : 'Next'}
          isDisabled={!canContinue}
          onPress={isLastStep ? onSubmit : () => onChangeStep(stepIndex + 1)}
        />
      </Column>
    </Row>
  );
  return (
    <StackScreen title={title} background="surface" footer={footer}>
      <ScrollBody key={stepIndex}>
        <StepProgress stepIndex={stepIndex} stepCount={stepCount} />
        <Column gap="xs">
          <Heading level={2} variant="pageTitle">
            {question}
          </Heading>
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        </Column>
        {children}
      </ScrollBody>
      {notice ? <PinnedNotice>{notice}</PinnedNotice> : null}
    </StackScreen>
  );
}
