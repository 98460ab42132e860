import {
  ANSWER_OPTIONS,
  getAssessmentQuestions,
} from '@fragrant-path/knowledge/assessment/questions';
import { useState, type ReactElement } from 'react';
import { RadioCards } from '../../components/base/ChoiceCard';
import { PersonPicker } from '../../components/domain/PersonPicker';
import { QuestionStep } from '../../components/domain/QuestionStep';
import { getToolFromId } from '../../lib/ids';
import { TOOLS } from '../../lib/tools';
import { clearAssessmentAnswers, setAssessmentAnswer, useDraftStore } from '../../store/draftStore';
import { historyStore, useHistoryRecords } from '../../store/historyStore';
import type { ScreenProps } from '../../types/routes';
import { saveAssessment } from './saveAssessment';

export function AssessmentScreen({ navigation }: ScreenProps<'Assessment'>): ReactElement {
  const questions = getAssessmentQuestions();
  const answers = useDraftStore((drafts) => drafts.assessmentAnswers);
  const historyIds = historyStore.useStore((state) => state.ids);
  const earlierResults = useHistoryRecords(
    historyIds.filter((id) => getToolFromId(id) === 'assessment'),
  );
  const firstUnansweredIndex = questions.findIndex(({ id }) => !(id in answers));
  const isComplete = firstUnansweredIndex < 0;
  const [stepIndex, setStepIndex] = useState(
    isComplete ? questions.length - 1 : firstUnansweredIndex,
  );
  const question = questions[stepIndex];

  const submitAnswers = (): void => {
    if (!isComplete) return setStepIndex(firstUnansweredIndex);
    const resultId = saveAssessment(
      questions.map(({ id }) => ({ itemId: id, value: answers[id] })),
      earlierResults.records,
    );
    navigation.replace('AssessmentResult', { id: resultId });
    clearAssessmentAnswers();
  };
  return (
    <QuestionStep
      title={TOOLS.assessment.name}
      question={question.text}
      hint="Over the past year, how often?"
      stepIndex={stepIndex}
      stepCount={questions.length}
      onChangeStep={setStepIndex}
      canContinue={question.id in answers}
      onSubmit={submitAnswers}
    >
      <RadioCards
        label="How often"
        options={ANSWER_OPTIONS}
        value={answers[question.id]}
        onChange={(value) => setAssessmentAnswer(question.id, value)}
      />
      {stepIndex === 0 && <PersonPicker />}
    </QuestionStep>
  );
}
