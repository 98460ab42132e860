import {
  needsAgeInput,
  resolveProfile,
  type ProfileContext,
} from '@fragrant-path/knowledge/people/resolveProfile';
import type { Substitutions } from '@fragrant-path/knowledge/recipes/buildPlan';
import { BOTTLE_SIZES_ML, DEFAULT_BOTTLE_ML } from '@fragrant-path/knowledge/recipes/limits';
import type { Protocol } from '@fragrant-path/knowledge/schemas/protocol';
import { useState, type ReactElement, type ReactNode } from 'react';
import { AGE_ERROR, parseAge } from '../../../lib/age';
import { buildPersonalPlan } from '../../../lib/savedResults';
import { useActivePerson } from '../../../store/personStore';
import type { PersonalPlan } from '../../../types/history';
import { Card } from '../../base/Card';
import { SegmentedControl } from '../../base/SegmentedControl';
import { TextField } from '../../base/TextField';
import { PersonPicker } from '../PersonPicker';
import { PlanView } from './PlanView';

const BOTTLE_OPTIONS = BOTTLE_SIZES_ML.map((sizeMl) => ({ value: sizeMl, label: `${sizeMl} ml` }));

interface ProtocolCardProps {
  protocol: Protocol;
  context?: ProfileContext;
  title?: string;
  renderFooter?: (personalPlan: PersonalPlan) => ReactNode;
}

function getDefaultPersonLabel(context: ProfileContext): string | undefined {
  if (needsAgeInput(undefined, context)) return 'A child';
  return resolveProfile(undefined, context)?.cautions.length ? 'An adult' : undefined;
}

function formatStatedAge({ stated }: ProfileContext): string {
  return stated?.ageYears === undefined || stated.isAgeAssumed
    ? ''
    : String(Math.floor(stated.ageYears));
}

/** The one card for every protocol. It screens oils, points and amounts for the selected person. */
export function ProtocolCard({
  protocol,
  context = {},
  title = 'Protocol',
  renderFooter,
}: ProtocolCardProps): ReactElement {
  const person = useActivePerson();
  const [bottleMl, setBottleMl] = useState<number>(DEFAULT_BOTTLE_ML);
  const [substitutions, setSubstitutions] = useState<Substitutions>({});
  const [editedAgeText, setEditedAgeText] = useState<string>();

  const hasAgeInput = needsAgeInput(person, context);
  const ageText = editedAgeText ?? formatStatedAge(context);
  const ageYears = parseAge(ageText);
  const isAgeMissing = hasAgeInput && ageYears === undefined;
  const stated = hasAgeInput
    ? { ageYears, cautions: context.stated?.cautions ?? [] }
    : context.stated;
  const personalPlan = isAgeMissing
    ? null
    : buildPersonalPlan(protocol, person, { ...context, stated }, bottleMl, substitutions);
  return (
    <Card title={title}>
      <PersonPicker defaultLabel={getDefaultPersonLabel(context)} />
      {hasAgeInput && (
        <TextField
          label="How old is the child, in years?"
          inputMode="decimal"
          value={ageText}
          onChangeText={setEditedAgeText}
          hint="Enter 0 for a baby. If this is for an adult, enter their age."
          error={isAgeMissing && ageText.trim() !== '' ? AGE_ERROR : undefined}
        />
      )}
      {personalPlan && (
        <PlanView
          personalPlan={personalPlan}
          bottlePicker={
            <SegmentedControl
              label="Bottle size"
              options={BOTTLE_OPTIONS}
              value={bottleMl}
              onChange={setBottleMl}
            />
          }
          onSubstitute={(originalOilId, oilId) =>
            setSubstitutions({ ...substitutions, [originalOilId]: oilId })
          }
        />
      )}
      {personalPlan && renderFooter?.(personalPlan)}
    </Card>
  );
}
