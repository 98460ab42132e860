import { sortDescending } from '../arrays';
import { capitalize, formatList } from '../formatting';
import { BALANCED_CONSTITUTION_ID, constitutions } from '../library/constitutions';

export const PRESENT_THRESHOLD = 40;
const TENDENCY_THRESHOLD = 30;
const BALANCED_THRESHOLD = 60;

export interface ConstitutionScore {
  constitutionId: string;
  score: number;
}

export interface ScoreInterpretation {
  title: string;
  summary: string;
  /** The standard's verdict by constitution id. */
  readings: Record<string, string>;
}

/** The lists hold biased types only, highest score first, with ties in the standard's order. */
interface Classification {
  balancedScore: number;
  presentTypes: ConstitutionScore[];
  tendencies: ConstitutionScore[];
}

// Scores are compared as displayed, rounded, so that a figure never contradicts its reading.
// No score that the questionnaire can produce crosses a threshold by rounding.
function getRoundedScore(scores: readonly ConstitutionScore[], constitutionId: string): number {
  const row = scores.find((candidate) => candidate.constitutionId === constitutionId);
  if (!row) throw new Error(`Missing score for constitutionId "${constitutionId}"`);
  return Math.round(row.score);
}

function classifyScores(scores: readonly ConstitutionScore[]): Classification {
  const biasedScores = constitutions
    .getAll()
    .filter(({ id }) => id !== BALANCED_CONSTITUTION_ID)
    .map(({ id }) => ({ constitutionId: id, score: getRoundedScore(scores, id) }));
  const rankedScores = sortDescending(biasedScores, ({ score }) => score);
  return {
    balancedScore: getRoundedScore(scores, BALANCED_CONSTITUTION_ID),
    presentTypes: rankedScores.filter(({ score }) => score >= PRESENT_THRESHOLD),
    tendencies: rankedScores.filter(
      ({ score }) => score >= TENDENCY_THRESHOLD && score < PRESENT_THRESHOLD,
    ),
  };
}

/** Returns the highest biased type that is present, or the balanced type if none is. */
export function getPrimaryId(scores: readonly ConstitutionScore[]): string {
  return classifyScores(scores).presentTypes[0]?.constitutionId ?? BALANCED_CONSTITUTION_ID;
}

function getReading(
  id: string,
  { balancedScore, presentTypes, tendencies }: Classification,
): string {
  if (id === BALANCED_CONSTITUTION_ID) {
    if (balancedScore < BALANCED_THRESHOLD) return 'Not present';
    if (presentTypes.length > 0) return 'Ruled out';
    return tendencies.length > 0 ? 'Mostly present' : 'Present';
  }
  if (presentTypes.some(({ constitutionId }) => constitutionId === id)) return 'Present';
  if (tendencies.some(({ constitutionId }) => constitutionId === id)) return 'A tendency';
  return 'Not present';
}

function formatNames(scores: ConstitutionScore[]): string {
  return formatList(
    scores.map(({ constitutionId }) => constitutions.getById(constitutionId).name.toLowerCase()),
  );
}

function describeBalance({ balancedScore, tendencies }: Classification): string {
  if (balancedScore < BALANCED_THRESHOLD) {
    return `No type stood out. None of the eight unbalanced types reached ${PRESENT_THRESHOLD}, but your balanced score is also short of the ${BALANCED_THRESHOLD} it needs, so take this guidance as a general starting point.`;
  }
  return tendencies.length > 0
    ? 'Your answers point to a mostly balanced constitution.'
    : 'Your answers point to a balanced constitution, with no leaning towards any other type.';
}

function describePresentTypes({ balancedScore, presentTypes }: Classification): string {
  const [primaryType, ...otherTypes] = presentTypes;
  const primaryName = capitalize(formatNames([primaryType]));
  if (otherTypes.length === 0) return `${primaryName} is the one type that stands out.`;

  const tiedTypes = presentTypes.filter(({ score }) => score === primaryType.score);
  const lowerTypes = presentTypes.slice(tiedTypes.length);
  if (tiedTypes.length === constitutions.getAll().length - 1) {
    const subject =
      balancedScore === primaryType.score ? 'All nine types' : 'All eight unbalanced types';
    return `${subject} are tied at ${primaryType.score}, so none of them leads. ${primaryName} is shown only because the standard lists it first among the unbalanced types.`;
  }

  const leaderNote =
    tiedTypes.length > 1
      ? `${capitalize(formatNames(tiedTypes))} are tied at ${primaryType.score}. ${primaryName} is shown only because it comes earlier in the standard’s order.`
      : `${primaryName} scored highest.`;
  const lowerNote =
    lowerTypes.length > 0 ? ` Your answers also show ${formatNames(lowerTypes)}.` : '';
  return `You are a mixed type. ${leaderNote}${lowerNote}`;
}

function buildSummary(classification: Classification): string {
  const { balancedScore, presentTypes, tendencies } = classification;
  const hasPresentType = presentTypes.length > 0;
  const sentences = [
    hasPresentType ? describePresentTypes(classification) : describeBalance(classification),
  ];
  if (tendencies.length > 0) {
    sentences.push(`You have a tendency towards ${formatNames(tendencies)}.`);
  }
  if (hasPresentType && balancedScore >= PRESENT_THRESHOLD) {
    sentences.push(
      `The balanced type has its own rule: it needs ${BALANCED_THRESHOLD} or more, with every other type under ${PRESENT_THRESHOLD}.`,
    );
  }
  return sentences.join(' ');
}

export function interpretScores(scores: readonly ConstitutionScore[]): ScoreInterpretation {
  const classification = classifyScores(scores);
  return {
    title: constitutions.getById(getPrimaryId(scores)).name,
    summary: buildSummary(classification),
    readings: Object.fromEntries(
      constitutions.getAll().map(({ id }) => [id, getReading(id, classification)]),
    ),
  };
}
