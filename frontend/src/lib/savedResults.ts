import type { ConditionPattern } from '@fragrant-path/knowledge/library/conditions';
import type { StatedProfile } from '@fragrant-path/knowledge/people/extractStatedProfile';
import { listPersonalWarnings } from '@fragrant-path/knowledge/people/listPersonalWarnings';
import {
  resolveProfile,
  type ProfileContext,
} from '@fragrant-path/knowledge/people/resolveProfile';
import { buildPlan, type Substitutions } from '@fragrant-path/knowledge/recipes/buildPlan';
import { DEFAULT_BOTTLE_ML } from '@fragrant-path/knowledge/recipes/limits';
import type { Protocol } from '@fragrant-path/knowledge/schemas/protocol';
import {
  personalPlanSchema,
  type PatternLink,
  type PersonalPlan,
  type SavedPattern,
} from '../types/history';
import type { Person } from '../types/records';

/** Returns null if the context is about a child whose age is unknown. */
export function buildPersonalPlan(
  protocol: Protocol,
  person: Person | undefined,
  context: ProfileContext,
  bottleMl: number = DEFAULT_BOTTLE_ML,
  substitutions?: Substitutions,
): PersonalPlan | null {
  const profile = resolveProfile(person, context);
  if (!profile) return null;
  const warnings = context.condition && listPersonalWarnings(context.condition, profile);
  const isForPerson = person?.ageYears === profile.ageYears;
  return {
    personName: isForPerson ? person.name : null,
    plan: buildPlan(protocol, profile, bottleMl, substitutions),
    warnings: warnings?.length ? warnings : undefined,
  };
}

export function arePlansEqual(left: PersonalPlan | null, right: PersonalPlan | null): boolean {
  // Parsing puts the keys of both in the schema's order.
  const serializePlan = (plan: PersonalPlan | null): string =>
    JSON.stringify(plan && personalPlanSchema.parse(plan));
  return serializePlan(left) === serializePlan(right);
}

export function toPatternLink({ id, name, condition }: ConditionPattern): PatternLink {
  return { patternId: id, name, conditionId: condition.id, conditionName: condition.name };
}

export function toSavedPattern(
  pattern: ConditionPattern,
  person: Person | undefined,
  stated?: StatedProfile,
): SavedPattern {
  return {
    ...toPatternLink(pattern),
    chineseName: pattern.chineseName,
    explanation: pattern.explanation,
    seeDoctor: pattern.condition.seeDoctor,
    medicineNote: pattern.condition.medicineNote,
    personalPlan: buildPersonalPlan(pattern.protocol, person, {
      condition: pattern.condition,
      stated,
    }),
  };
}
