import { groupBy, removeDuplicates } from '@fragrant-path/knowledge/arrays';
import { capitalize, formatList } from '@fragrant-path/knowledge/formatting';
import { singleOils } from '@fragrant-path/knowledge/library/oils';
import { getMaxDilutionPct } from '@fragrant-path/knowledge/recipes/limits';
import {
  findExclusionReason,
  isSuitable,
  listUnsuitableGroups,
} from '@fragrant-path/knowledge/recipes/screening';
import type { Oil } from '@fragrant-path/knowledge/schemas/oil';
import type { Caution } from '@fragrant-path/knowledge/taxonomy';
import { citeRecords } from '../citations';
import { markOptional, type Answer } from '../composeReply';
import { GROUP_ADVICE } from '../content';
import {
  askForAge,
  canSuggestOil,
  describeCircumstances,
  findHealthPrecautions,
  findPrecautions,
  hasCaution,
  type Person,
} from '../reading/person';
import { isYesNoQuestion, type Question } from '../reading/question';
import { listKeywords } from '../retrieval/keywords';
import { rankTexts } from '../retrieval/search';
import { formatOils, getCopula, joinSentences, uncapitalize } from '../wording';
import { listEverydayOils, listSubstitutes, MAX_ALTERNATIVE_COUNT } from './alternatives';
import { describeSkinLimit, EVERYDAY_DILUTION_PCT } from './skinLimit';

export const MAX_DETAILED_OIL_COUNT = 3;
export const SAFE_ROUTES =
  'Use an oil only in the air or diluted on unbroken skin: never by mouth, and never near the eyes.';
const AGE_KEYWORDS = ['child', ' age', 'baby', 'babies'];
const CAUTION_KEYWORDS: Record<Caution, string[]> = {
  pregnancy: ['regnan'],
  breastfeeding: ['reastfeed'],
  epilepsy: ['pilep', 'seizure'],
  asthma: ['asthma'],
  anticoagulants: ['thinner', 'clot', 'bleeding'],
  pets: ['cats', 'dogs', 'pets'],
};

/** Says which of `oils` the person must not use, and why. Returns "" if all are suitable. */
export function describeExclusions(oils: readonly Oil[], { profile }: Person): string {
  const oilsByReason = groupBy(oils, (oil) => findExclusionReason(oil, profile));
  return joinSentences(
    ...[...oilsByReason].map(
      ([reason, group]) =>
        reason && `${capitalize(formatOils(group))} ${getCopula(group)} ${uncapitalize(reason)}`,
    ),
  );
}

/** Warns of suitable oils that have a precaution about the person's illness or medicine. */
export function describeHealthConflicts(oils: readonly Oil[], person: Person): string | false {
  const conflicting = oils.filter(
    (oil) => isSuitable(oil, person.profile) && !canSuggestOil(oil, person),
  );
  return (
    conflicting.length > 0 &&
    `Given the medicine or health problem you mention, leave out ${formatOils(conflicting)} until a pharmacist or doctor has agreed.`
  );
}

/** The warning that accompanies any answer about `oils` that is not itself a verdict. */
export function warnOfOils(oils: readonly Oil[], person: Person): string {
  if (oils.length > 0 && person.ageGroup === 'infant') return GROUP_ADVICE.infant;
  return joinSentences(
    describeExclusions(oils, person),
    describeHealthConflicts(oils, person),
    oils.length > 0 && person.ageGroup === 'toddler' && askForAge(person),
  );
}

/** Names who must not use `oils`, for a conversation that has not said who they are for. */
export function listRestrictions(oils: Oil[], person: Person): string | false {
  const isNeeded =
    oils.length > 0 && !describeCircumstances(person) && !oils.some(({ hazardous }) => hazardous);
  return (
    isNeeded &&
    `${oils.length === 1 ? oils[0].name : 'That mixture'} is not for ${formatList(listUnsuitableGroups(oils), 'or')}.`
  );
}

function describeRelevantPrecautions(oil: Oil, person: Person, isLabelled: boolean): string {
  const keywords = [
    ...(person.ageGroup === 'adult' ? [] : AGE_KEYWORDS),
    ...person.profile.cautions.flatMap((caution) => CAUTION_KEYWORDS[caution]),
  ];
  const precautions = removeDuplicates([
    ...(oil.hazardous ? [oil.summary] : []),
    ...findHealthPrecautions(oil, person),
    ...findPrecautions(oil, keywords),
  ]).slice(0, 3);
  return joinSentences(isLabelled && precautions.length > 0 && `${oil.name}:`, ...precautions);
}

/** Returns the precaution that shares the question's words, for a circumstance that no rule knows. */
function findAskedPrecaution({ precautions }: Oil, { text }: Question): string | undefined {
  return rankTexts(precautions, listKeywords(text))[0];
}

function describeAlternatives(oil: Oil, person: Person): string | false {
  const substitutes = listSubstitutes(oil, person);
  const alternatives =
    substitutes.length > 0 ? substitutes : listEverydayOils(person).slice(0, MAX_ALTERNATIVE_COUNT);
  const maxPct = Math.min(
    EVERYDAY_DILUTION_PCT,
    getMaxDilutionPct(person.profile),
    ...alternatives.map(({ maxDermalPct }) => maxDermalPct),
  );
  return (
    alternatives.length > 0 &&
    `${joinSentences(`Instead, ${formatOils(alternatives, 'or')} can be used`, describeCircumstances(person))}, diluted to ${maxPct}% or less in a carrier oil.`
  );
}

/** "Chamomile" or "cedarwood" on a label may be a relative with stricter cautions. */
function warnOfRelatives(oils: readonly Oil[], { profile }: Person): string | false {
  const getFamily = ({ id }: Oil): string => id.split('-')[0];
  const families = oils.filter(({ kind }) => kind === 'single').map(getFamily);
  const relatives = singleOils
    .getAll()
    .filter((oil) => families.includes(getFamily(oil)) && !isSuitable(oil, profile));
  return (
    relatives.length > 0 &&
    `Check the label, because ${formatOils(relatives)} ${getCopula(relatives)} not suitable.`
  );
}

function describeVerdict(question: Question, suitable: readonly Oil[]): string {
  const { oils, person } = question;
  const names = formatOils(suitable);
  const circumstances = describeCircumstances(person);
  const isYesNo = isYesNoQuestion(question);
  if (suitable.length === 0) {
    const dependsOnAge =
      person.ageGroup === 'child' &&
      person.stated.isAgeAssumed &&
      oils.every((oil) => isSuitable({ ...oil, minAgeYears: 0 }, person.profile));
    const refusal = dependsOnAge ? 'No, not for a young child.' : 'No, avoid it.';
    return `${isYesNo ? refusal : 'Best avoided.'} ${describeExclusions(oils, person)}`;
  }
  if (suitable.length < oils.length)
    return `${describeExclusions(oils, person)} ${joinSentences(capitalize(names), 'can be used', circumstances)}, well diluted.`;
  if (person.getHealthTopics().length > 0) {
    return (
      describeHealthConflicts(oils, person) ||
      `I have no specific warning on record for ${names} with the medicine or health problem you mention, but that is not proof of safety.`
    );
  }
  if (hasCaution(person, 'pets'))
    return `${capitalize(names)} ${getCopula(oils)} not ruled out ${circumstances}, but no oil is proven safe for animals.`;
  if (person.ageGroup === 'toddler')
    return `Only from age 2. After that, ${names} can be used well diluted.`;
  if (circumstances)
    return capitalize(
      joinSentences(
        isYesNo && 'Yes, with care:',
        `${names} can be used ${circumstances}, well diluted.`,
      ),
    );
  return `A healthy adult can use ${names}, diluted in a carrier oil. ${oils.length === 1 ? 'It is' : 'One or more of them is'} not for ${formatList(listUnsuitableGroups(oils), 'or')}.`;
}

/** Gives the verdict on the question's oils for its person, with the reasons and alternatives. */
export function assessOils(question: Question, offersAlternatives = true): Answer {
  const { oils, person, has } = question;
  const citations = citeRecords('oil', oils);
  const describePrecautions = (oil: Oil): string =>
    describeRelevantPrecautions(oil, person, oils.length > 1);
  if (person.ageGroup === 'infant') {
    return {
      paragraphs: [
        joinSentences(!has('harm') && 'No.', GROUP_ADVICE.infant),
        markOptional(findPrecautions(oils[0], ['baby', 'babies', 'poison'])[0]),
      ],
      citations,
    };
  }

  const suitable = oils.filter((oil) => isSuitable(oil, person.profile));
  const unsuitable = oils.filter((oil) => !suitable.includes(oil));
  const healthTopics = person.getHealthTopics();
  const isGeneral =
    !describeCircumstances(person) &&
    healthTopics.length === 0 &&
    oils.length === 1 &&
    suitable.length === 1;
  const usable = suitable.filter((oil) => canSuggestOil(oil, person));
  const askedPrecaution = isGeneral && findAskedPrecaution(oils[0], question);
  const otherPrecautions = isGeneral
    ? oils[0].precautions.filter((text) => text !== askedPrecaution)
    : [];
  const advisedCautions = person.profile.cautions.filter(
    (caution) =>
      suitable.length > 0 || ['pets', 'anticoagulants', 'epilepsy', 'asthma'].includes(caution),
  );
  return {
    paragraphs: [
      describeVerdict(question, suitable),
      askedPrecaution,
      ...[...unsuitable, ...suitable]
        .slice(0, MAX_DETAILED_OIL_COUNT)
        .map((oil) => markOptional(describePrecautions(oil))),
      usable.length > 0 &&
        joinSentences(
          describeSkinLimit(usable, question),
          unsuitable.length === 0 && warnOfRelatives(usable, person),
          isGeneral && SAFE_ROUTES,
        ),
      suitable.length === 0 &&
        offersAlternatives &&
        !has('for-animal') &&
        describeAlternatives(oils[0], person),
      markOptional(joinSentences(...otherPrecautions.slice(0, 3))),
      markOptional(joinSentences(...otherPrecautions.slice(3))),
      ...[
        ...healthTopics.map(({ advice }) => advice),
        ...advisedCautions.map((caution) => GROUP_ADVICE[caution]),
      ].map((advice, index) => (index === 0 ? advice : markOptional(advice))),
      suitable.length === 0 &&
        hasCaution(person, 'pregnancy') &&
        'Ask your midwife before using any oil. If you have used this one already, stop and let them know.',
      askForAge(person),
    ],
    citations,
  };
}

export function answerOilSafety(question: Question): Answer | undefined {
  const { oils, person, has } = question;
  if (oils.length === 0) return undefined;
  const isImplied =
    !has('definition') &&
    !has('uses') &&
    (describeCircumstances(person) !== '' || person.getHealthTopics().length > 0);
  return has('safety') || has('permission') || isImplied ? assessOils(question) : undefined;
}
