import { removeDuplicates, sortByFrequency } from '@fragrant-path/knowledge/arrays';
import { acupoints } from '@fragrant-path/knowledge/library/acupoints';
import { isPediatric } from '@fragrant-path/knowledge/library/conditions';
import { singleOils } from '@fragrant-path/knowledge/library/oils';
import { symptoms } from '@fragrant-path/knowledge/library/symptoms';
import { ADULT_AGE_YEARS } from '@fragrant-path/knowledge/people/resolveProfile';
import { buildPlan } from '@fragrant-path/knowledge/recipes/buildPlan';
import { getIngredients } from '@fragrant-path/knowledge/recipes/ingredients';
import { DEFAULT_BOTTLE_ML, MIN_AGE_YEARS } from '@fragrant-path/knowledge/recipes/limits';
import { isSuitable } from '@fragrant-path/knowledge/recipes/screening';
import type { Acupoint } from '@fragrant-path/knowledge/schemas/acupoint';
import type { Condition, Pattern } from '@fragrant-path/knowledge/schemas/condition';
import type { Oil } from '@fragrant-path/knowledge/schemas/oil';
import type { Plan, Profile } from '@fragrant-path/knowledge/schemas/plan';
import type { Method } from '@fragrant-path/knowledge/taxonomy';
import { citeRecords } from '../citations';
import { markOptional, type Answer, type ParagraphInput } from '../composeReply';
import type { Complaint } from '../reading/complaint';
import { canShowRecipe, canSuggestOil, hasCaution, type Person } from '../reading/person';
import { getPatient, type Question } from '../reading/question';
import { formatOils, joinSentences, uncapitalize } from '../wording';
import { describeHealthConflicts } from './oilWarnings';

/** A pattern's protocol, screened for one person. */
export interface Remedy {
  plan: Plan;
  oils: Oil[];
  /** Such as "lavender and vetiver, diluted for a massage". Empty if no oil is suitable. */
  oilPhrase: string;
  /** Names whatever on the recipe card the person's illness or medicine puts in doubt. */
  healthWarning: string;
}

const MAX_SIGN_COUNT = 3;
const EMERGENCY_ADVICE = /emergency|urgent|today|at once|straight away|(same|that).day|\bnow\b/i;
const METHOD_PHRASES: Record<Method, string> = {
  massage: 'diluted for massage',
  inhalation: 'with the first breathed in from a tissue',
  bath: 'diluted and added to a bath',
  'foot-bath': 'diluted for a foot bath',
  'warm-compress': 'diluted for a warm compress',
  'cool-compress': 'diluted for a cool compress',
};

/** Adds what the condition implies: pregnancy with morning sickness, or a child with bedwetting. */
export function addAssumedCautions(person: Person, condition: Condition | undefined): Person {
  if (!condition) return person;
  const cautions = removeDuplicates([...person.profile.cautions, ...condition.assumedCautions]);
  if (!isPediatric(condition) || person.ageGroup !== 'adult')
    return { ...person, profile: { ...person.profile, cautions } };
  const profile = { ageYears: MIN_AGE_YEARS, cautions };
  return { ...person, profile, stated: { ...profile, isAgeAssumed: true }, ageGroup: 'child' };
}

export function buildRemedy({ protocol }: Pattern, condition: Condition, person: Person): Remedy {
  const plan = buildPlan(
    protocol,
    addAssumedCautions(person, condition).profile,
    DEFAULT_BOTTLE_ML,
  );
  const planOils = plan.oils.map(({ oilId }) => singleOils.getById(oilId));
  const oils = planOils.filter((oil) => canSuggestOil(oil, person));
  const isMethodAvoided = person
    .getHealthTopics()
    .some(({ avoidMethods }) => avoidMethods?.includes(plan.method));
  return {
    plan,
    oils,
    oilPhrase:
      oils.length > 0
        ? `${formatOils(oils)}, ${METHOD_PHRASES[isMethodAvoided ? 'massage' : plan.method]}`
        : '',
    healthWarning: joinSentences(
      describeHealthConflicts(planOils, person),
      isMethodAvoided &&
        `Skip the ${plan.method.replace('-', ' ')} on the card, as skin with reduced feeling burns easily, and massage lightly instead.`,
    ),
  };
}

/** Pressure affects only the patient, so a baby at home does not rule points out for a parent. */
export function getAcupressureProfile(question: Question, condition?: Condition): Profile {
  const { profile } = addAssumedCautions(question.person, condition);
  const isForAdult =
    getPatient(question).ageYears === undefined ||
    (profile.cautions.includes('pregnancy') && !question.has('child-complaint'));
  return isForAdult ? { ...profile, ageYears: ADULT_AGE_YEARS } : profile;
}

export function listSuitableOils({ protocol }: Pick<Pattern, 'protocol'>, person: Person): Oil[] {
  return getIngredients(protocol)
    .map(({ oil }) => oil)
    .filter((oil) => canSuggestOil(oil, person));
}

/** Returns the suitable points of `patterns`, those that most of them share first. */
export function listSharedAcupoints(patterns: readonly Pattern[], profile: Profile): Acupoint[] {
  return sortByFrequency(patterns.flatMap(({ protocol }) => protocol.acupointIds))
    .map(acupoints.getById)
    .filter((acupoint) => isSuitable(acupoint, profile));
}

export function formatSigns(symptomIds: readonly string[]): string {
  return symptomIds
    .slice(0, MAX_SIGN_COUNT)
    .map((id) => uncapitalize(symptoms.getById(id).label))
    .join('; ');
}

export function formatKeySigns({ keySymptoms }: Pattern, { complaintSymptoms }: Condition): string {
  return formatSigns(keySymptoms.filter((id) => id !== complaintSymptoms[0]));
}

/** Returns the routine warning (or that for pregnancy), the most urgent one and the note on medicine. */
export function listDoctorAdvice(
  { seeDoctor: [mostUrgent, ...others], medicineNote }: Condition,
  person: Person,
): ParagraphInput[] {
  const concernsPregnancy = (advice: string): boolean => advice.includes('pregnan');
  const routine = others.filter((advice) => !EMERGENCY_ADVICE.test(advice));
  const [advice] = [
    ...(hasCaution(person, 'pregnancy') ? others.filter(concernsPregnancy) : []),
    ...routine.filter((text) => !concernsPregnancy(text)),
    ...routine,
  ];
  return [joinSentences(advice, mostUrgent), medicineNote];
}

/** A short suggestion for the complaint, to follow an answer about something else. */
export function summarizeRemedy(
  { condition, patterns: [pattern] }: Complaint,
  { person }: Question,
): Answer | undefined {
  if (!canShowRecipe(person)) return undefined;
  const { oilPhrase, healthWarning } = buildRemedy(pattern, condition, person);
  if (!oilPhrase) return undefined;
  return {
    paragraphs: [
      joinSentences(
        `For ${uncapitalize(condition.name)}, this guide’s recipe uses ${oilPhrase}. The card below has the amounts, and when to see a doctor.`,
        healthWarning,
      ),
      markOptional(condition.medicineNote),
    ],
    citations: citeRecords('condition', [condition]),
    patternId: pattern.id,
  };
}
