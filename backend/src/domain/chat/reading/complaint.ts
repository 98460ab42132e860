import { groupBy, removeDuplicates } from '@fragrant-path/knowledge/arrays';
import { conditions, isPediatric } from '@fragrant-path/knowledge/library/conditions';
import { memoize } from '@fragrant-path/knowledge/memoize';
import { createNameMatcher } from '@fragrant-path/knowledge/mentions/nameMatcher';
import type { StatedProfile } from '@fragrant-path/knowledge/people/extractStatedProfile';
import type { Condition, Pattern } from '@fragrant-path/knowledge/schemas/condition';
import { ACUTE_CONDITION_IDS } from '@fragrant-path/knowledge/symptoms/complaintRules';
import type { Finding } from '@fragrant-path/knowledge/symptoms/findings';
import { isPediatricSubject, readSubject } from '@fragrant-path/knowledge/symptoms/readSubject';
import { readSymptoms } from '@fragrant-path/knowledge/symptoms/readSymptoms';
import { listSigns } from '../../pattern/drawConclusion';
import { rankHypotheses, type Hypothesis } from '../../pattern/hypotheses';
import type { Transcript } from '../../pattern/readTranscript';

export interface Complaint {
  condition: Condition;
  /** Best fit first, or commonest first when `signIds` is empty. */
  patterns: Pattern[];
  /** The reported symptoms that single out the first pattern. */
  signIds: string[];
  /** The text that the complaint was read from. */
  description: string;
}

/** Long-term illnesses that people mention as background to another complaint. */
const BACKGROUND_CONDITION_IDS = new Set([
  'asthma',
  'diabetes',
  'high-blood-pressure',
  'high-cholesterol',
  'overactive-thyroid',
  'underactive-thyroid',
]);

/** Every pattern of a cold or rhinitis can have these, so alone they single out none. */
const NONSPECIFIC_SIGN_IDS = new Set(['blocked-nose', 'runny-nose', 'sneezing']);

/** With this many symptoms, a named condition may be only one sign among them. */
const MIN_CASE_FINDING_COUNT = 4;
const MIN_SIGN_LIST_LENGTH = 3;

const getAliasMatcher = memoize(() =>
  createNameMatcher(
    conditions
      .getAll()
      .flatMap(({ id, aliases }) =>
        aliases.map((name) => ({ type: 'condition' as const, id, name })),
      ),
  ),
);

export function isBackgroundCondition({ id }: Condition): boolean {
  return BACKGROUND_CONDITION_IDS.has(id);
}

/** "Cough in children" and "Morning sickness" take the place of the general condition named. */
function isSpecialised(condition: Condition): boolean {
  return isPediatric(condition) || condition.assumedCautions.includes('pregnancy');
}

/** False for "I have a cold and I'm always sneezing", which reports an acute complaint too. */
function describesLastingTrait(findings: readonly Finding[]): boolean {
  const acuteIds = [...ACUTE_CONDITION_IDS].flatMap(
    (id) => conditions.getById(id).complaintSymptoms,
  );
  const presentFindings = findings.filter(({ isPresent }) => isPresent);
  return (
    presentFindings.some(({ isLasting }) => isLasting) &&
    presentFindings.every(({ symptomId, isLasting }) => isLasting || !acuteIds.includes(symptomId))
  );
}

function selectCondition(
  text: string,
  rankedConditions: Condition[],
  namedConditions: readonly Condition[],
  findingCount: number,
  isLasting: boolean,
  patient: StatedProfile,
): Condition | undefined {
  const aliasMentions = getAliasMatcher()(text);
  const isForChild = isPediatricSubject(patient);
  const allowsPediatric = isForChild || rankedConditions.every(isPediatric);
  // A one-word alias such as "cold" is ambiguous, so it counts only when nothing else matches.
  const phraseMentions = aliasMentions.filter(
    ({ id, start, end }) =>
      text.slice(start, end).includes(' ') &&
      (allowsPediatric || !isPediatric(conditions.getById(id))),
  );
  // "Acne rosacea" is rosacea: an alias that is the whole complaint outranks the names inside it.
  const wholeComplaints = phraseMentions
    .filter(({ start, end }) =>
      readSymptoms(`${text.slice(0, start)} ${text.slice(end)}`).every(
        ({ symptomId }) => symptomId === 'pregnant',
      ),
    )
    .map(({ id }) => conditions.getById(id))
    // A blocked nose of unstated duration is more often a cold.
    .filter(({ id }) => isLasting || id !== 'chronic-rhinitis');
  const explicitConditions = [
    ...namedConditions,
    ...phraseMentions.map(({ id }) => conditions.getById(id)),
  ];
  const candidates = [
    ...wholeComplaints.filter(isSpecialised),
    ...rankedConditions
      .slice(0, 1)
      .filter(
        (condition) =>
          (isSpecialised(condition) && isPediatric(condition) === isForChild) ||
          findingCount >= MIN_CASE_FINDING_COUNT,
      ),
    ...wholeComplaints,
    ...rankedConditions.filter((condition) => explicitConditions.includes(condition)),
    ...explicitConditions,
    ...rankedConditions,
    ...aliasMentions.map(({ id }) => conditions.getById(id)),
  ];
  // "Always a runny nose" matches an alias of the common cold, which does not last.
  const first =
    candidates.find(
      (condition) =>
        !isLasting ||
        !ACUTE_CONDITION_IDS.has(condition.id) ||
        rankedConditions.includes(condition),
    ) ?? candidates.at(0);
  if (!first || !isBackgroundCondition(first)) return first;
  const isSeparateComplaint = (condition: Condition): boolean =>
    !isBackgroundCondition(condition) &&
    !condition.complaintSymptoms.some((id) => first.complaintSymptoms.includes(id));
  return candidates.find(isSeparateComplaint) ?? first;
}

/** "Oils for sleep" reports no symptom, so the condition's own complaint stands in for one. */
function addNamedComplaints(findings: Finding[], namedConditions: readonly Condition[]): Finding[] {
  const sentenceIndex = (findings.at(-1)?.sentenceIndex ?? 0) + 1;
  const impliedFindings = removeDuplicates(
    namedConditions.map(({ complaintSymptoms }) => complaintSymptoms[0]),
  )
    .filter((id) => !findings.some(({ symptomId }) => symptomId === id))
    .map((symptomId) => ({ symptomId, isPresent: true, sentenceIndex }));
  return [...findings, ...impliedFindings];
}

function buildComplaint(
  candidates: Hypothesis[],
  transcript: Transcript,
): Omit<Complaint, 'description'> {
  const [bestHypothesis] = candidates;
  const { condition } = bestHypothesis;
  const { supportingSymptomIds } = listSigns(bestHypothesis, transcript);
  const signIds = supportingSymptomIds.every((id) => NONSPECIFIC_SIGN_IDS.has(id))
    ? []
    : supportingSymptomIds;
  return {
    condition,
    signIds,
    patterns: signIds.length > 0 ? candidates.map(({ pattern }) => pattern) : condition.patterns,
  };
}

/** Finds the main complaint in `description`, preferring `mentionedConditions`, and ranks its patterns. */
export function readComplaint(
  description: string,
  mentionedConditions: readonly Condition[],
  patient: StatedProfile,
): Complaint | undefined {
  const findings = readSymptoms(description);
  const isLasting = describesLastingTrait(findings);
  const namedConditions = mentionedConditions.filter(
    ({ id }) => !isLasting || !ACUTE_CONDITION_IDS.has(id),
  );
  const statedFindings = addNamedComplaints(findings, namedConditions);
  const transcript: Transcript = {
    statedFindings,
    unselectedFindings: [],
    subject: patient,
    offeredIds: new Set(),
    questionTexts: [],
  };
  const getSex = memoize(() => readSubject(description).sex);
  const fits = [...groupBy(rankHypotheses(transcript), ({ condition }) => condition)]
    .filter(([{ sex }]) => !sex || sex === (getSex() ?? sex))
    .map(([, candidates]) => buildComplaint(candidates, transcript));
  const presentIds = statedFindings
    .filter(({ isPresent }) => isPresent)
    .map(({ symptomId }) => symptomId);

  // A list of signs from several body systems asks for the one pattern that explains them all.
  const completeFit = fits.find(({ condition, signIds }) =>
    presentIds.every((id) => signIds.includes(id) || condition.complaintSymptoms[0] === id),
  );
  const isSignList =
    presentIds.length >= MIN_SIGN_LIST_LENGTH &&
    !fits.slice(0, 1).some(({ condition }) => isSpecialised(condition));
  if (completeFit && isSignList && !isBackgroundCondition(completeFit.condition))
    return { ...completeFit, description };

  const condition = selectCondition(
    description,
    fits.map((fit) => fit.condition),
    namedConditions,
    presentIds.length,
    isLasting,
    patient,
  );
  if (!condition) return undefined;
  return {
    condition,
    patterns: condition.patterns,
    signIds: [],
    ...fits.find((fit) => fit.condition === condition),
    description,
  };
}
