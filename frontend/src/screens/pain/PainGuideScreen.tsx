import { bodyRegions } from '@fragrant-path/knowledge/atlas/bodyRegions';
import {
  evaluatePain,
  findUrgentAdvice,
  PREGNANCY_SIGN_IDS,
} from '@fragrant-path/knowledge/pain/evaluatePain';
import {
  PAIN_DURATIONS,
  PAIN_TRIGGERS,
  PAIN_TYPES,
  type PainDuration,
  type PainTrigger,
  type PainType,
} from '@fragrant-path/knowledge/pain/options';
import { useState, type ReactElement } from 'react';
import { CheckboxChips } from '../../components/base/Chip';
import { RadioCards } from '../../components/base/ChoiceCard';
import { BodyPicker } from '../../components/domain/BodyPicker';
import { PersonPicker } from '../../components/domain/PersonPicker';
import { QuestionStep } from '../../components/domain/QuestionStep';
import { UrgentBanner } from '../../components/domain/UrgentBanner';
import { TOOLS } from '../../lib/tools';
import { useActivePerson } from '../../store/personStore';
import type { ScreenProps } from '../../types/routes';
import { NoPainMatchScreen } from './NoPainMatchScreen';
import { savePainResult } from './savePainResult';
import { WarningSignPicker } from './WarningSignPicker';

export function PainGuideScreen({ navigation }: ScreenProps<'PainGuide'>): ReactElement {
  const [stepIndex, setStepIndex] = useState(0);
  const [regionId, setRegionId] = useState<string>();
  const [tickedSignIds, setTickedSignIds] = useState<string[]>();
  const [type, setType] = useState<PainType>();
  const [duration, setDuration] = useState<PainDuration>();
  const [triggers, setTriggers] = useState<PainTrigger[]>([]);
  const [isUnmatched, setIsUnmatched] = useState(false);

  const isPregnant = useActivePerson()?.cautions.includes('pregnancy');
  const warningSignIds = [...(tickedSignIds ?? []), ...(isPregnant ? PREGNANCY_SIGN_IDS : [])];
  const selection =
    regionId && type && duration
      ? { regionId, type, duration, triggers, warningSignIds }
      : undefined;
  if (selection && isUnmatched)
    return <NoPainMatchScreen selection={selection} onEdit={() => setIsUnmatched(false)} />;

  const outcome = selection && evaluatePain(selection);
  const selectRegion = (selectedRegionId: string): void => {
    if (selectedRegionId !== regionId) setTickedSignIds(undefined);
    setRegionId(selectedRegionId);
  };
  const submitSelection = (): void => {
    if (!selection || !outcome || !navigation.isFocused()) return;
    if (outcome.kind === 'match')
      navigation.replace('PainResult', { id: savePainResult(selection, outcome) });
    else setIsUnmatched(true);
  };

  const steps = [
    {
      question: 'Where does it hurt?',
      hint: regionId
        ? `Selected: ${bodyRegions.getById(regionId).name}`
        : 'Tap the place on the body.',
      isAnswered: regionId !== undefined,
      content: (
        <>
          <PersonPicker />
          <BodyPicker selectedRegionId={regionId} onSelectRegion={selectRegion} />
        </>
      ),
    },
    {
      question: 'Any of these warning signs?',
      hint: 'Tick any that apply.',
      isAnswered: tickedSignIds !== undefined,
      content: regionId && (
        <WarningSignPicker
          regionId={regionId}
          tickedSignIds={tickedSignIds}
          onChange={setTickedSignIds}
        />
      ),
    },
    {
      question: 'What does it feel like?',
      hint: 'Choose the closest.',
      isAnswered: type !== undefined,
      content: (
        <RadioCards label="Type of pain" options={PAIN_TYPES} value={type} onChange={setType} />
      ),
    },
    {
      question: 'How long have you had it?',
      hint: 'If it comes and goes, count from when it began.',
      isAnswered: duration !== undefined,
      content: (
        <RadioCards
          label="Duration"
          options={PAIN_DURATIONS}
          value={duration}
          onChange={setDuration}
        />
      ),
    },
    {
      question: 'What brings it on?',
      hint: 'Choose all that apply, or none.',
      isAnswered: true,
      content: (
        <CheckboxChips
          label="Triggers"
          options={PAIN_TRIGGERS}
          values={triggers}
          onChange={setTriggers}
        />
      ),
    },
  ];
  const { question, hint, isAnswered, content } = steps[stepIndex];
  // Some answers are urgent only in combination. Those block the last step, where all are known.
  const isLastStep = stepIndex === steps.length - 1;
  const urgentAdvice =
    isLastStep && outcome?.kind === 'urgent'
      ? outcome.advice
      : regionId && findUrgentAdvice(regionId, warningSignIds);
  return (
    <QuestionStep
      title={TOOLS.pain.name}
      question={question}
      hint={hint}
      stepIndex={stepIndex}
      stepCount={steps.length}
      onChangeStep={setStepIndex}
      canContinue={isAnswered && urgentAdvice === undefined}
      onSubmit={submitSelection}
      notice={urgentAdvice !== undefined && <UrgentBanner advice={urgentAdvice} />}
    >
      {content}
    </QuestionStep>
  );
}
