import {
  EMPTY_PROFILE_CONTEXT,
  isAboutUnlistedChild,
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
  if (isAboutUnlistedChild(undefined, context)) return 'A child';
  return context.cautions.length > 0 ? 'An adult' : undefined;
}

/** The one card for every protocol. It screens oils, points and amounts for the selected person. */
export function ProtocolCard({
  protocol,
  context = EMPTY_PROFILE_CONTEXT,
  title = 'Protocol',
  renderFooter,
}: ProtocolCardProps): ReactElement {
  const person = useActivePerson();
  const [bottleMl, setBottleMl] = useState<number>(DEFAULT_BOTTLE_ML);
  const [substitutions, setSubstitutions] = useState<Substitutions>({});
  const [childAgeText, setChildAgeText] = useState('');

  const needsChildAge = context.ageYears === undefined && isAboutUnlistedChild(person, context);
  const ageYears = needsChildAge ? parseAge(childAgeText) : context.ageYears;
  const personalPlan = buildPersonalPlan(
    protocol,
    person,
    { ...context, ageYears },
    bottleMl,
    substitutions,
  );
  return (
    <Card title={title}>
      <PersonPicker defaultLabel={getDefaultPersonLabel(context)} />
      {needsChildAge && (
        <TextField
          label="How old is the child, in years?"
          inputMode="decimal"
          value={childAgeText}
          onChangeText={setChildAgeText}
          hint="The oils and their strength depend on age. Enter 0 for a baby."
          error={childAgeText.trim() !== '' && ageYears === undefined ? AGE_ERROR : undefined}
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
