import { removeDuplicates } from '@fragrant-path/knowledge/arrays';
import { capitalize, formatList } from '@fragrant-path/knowledge/formatting';
import { singleOils } from '@fragrant-path/knowledge/library/oils';
import { getMaxDilutionPct } from '@fragrant-path/knowledge/recipes/limits';
import { isSuitable, listUnsuitableGroups } from '@fragrant-path/knowledge/recipes/screening';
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
  hasWarningOnlyCaution,
  type Person,
} from '../reading/person';
import { isYesNoQuestion, type Question } from '../reading/question';
import { listKeywords } from '../retrieval/keywords';
import { rankTexts } from '../retrieval/search';
import { formatOils, getCopula, joinSentences } from '../wording';
import { listEverydayOils, listSubstitutes, MAX_ALTERNATIVE_COUNT } from './alternatives';
import { describeAbsentWarning, describeExclusions, describeHealthConflicts } from './oilWarnings';
import { describeSkinLimit, EVERYDAY_DILUTION_PCT } from './skinLimit';

export const MAX_DETAILED_OIL_COUNT = 3;
export const SAFE_ROUTES =
  'Use an oil only in the air or diluted on unbroken skin: never by mouth, and never near the eyes.';
const PRECAUTIONS_PER_PARAGRAPH = 3;
/** These get their group advice even when every oil in the question is refused. */
const ALWAYS_ADVISED_CAUTIONS: readonly Caution[] = [
  'pets',
  'anticoagulants',
  'epilepsy',
  'asthma',
];
const AGE_KEYWORDS = ['child', ' age', 'baby', 'babies'];
/** Matching is case-sensitive, so a keyword that can start a sentence omits its initial. */
const CAUTION_KEYWORDS: Record<Caution, string[]> = {
  pregnancy: ['regnan'],
  breastfeeding: ['reastfeed'],
  epilepsy: ['pilep', 'seizure'],
  asthma: ['asthma'],
  anticoagulants: ['thinner', 'clot', 'bleeding'],
  pets: ['cats', 'dogs', 'pets'],
};

function describeRelevantPrecautions(oil: Oil, person: Person, isLabelled: boolean): string {
  const keywords = [
    ...(person.ageGroup === 'adult' ? [] : AGE_KEYWORDS),
    ...person.profile.cautions.flatMap((caution) => CAUTION_KEYWORDS[caution]),
  ];
  const precautions = removeDuplicates([
    ...(oil.hazardous ? [oil.summary] : []),
    ...findHealthPrecautions(oil, person),
    ...findPrecautions(oil, keywords),
  ]).slice(0, PRECAUTIONS_PER_PARAGRAPH);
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
  if (alternatives.length === 0) return false;
  if (hasWarningOnlyCaution(person))
    return `If you want an alternative, ${describeAbsentWarning(alternatives, person)} Dilute to ${maxPct}% or less in a carrier oil.`;
  return `${joinSentences(`Instead, ${formatOils(alternatives, 'or')} can be used`, describeCircumstances(person))}, diluted to ${maxPct}% or less in a carrier oil.`;
}

/** "Chamomile" or "cedarwood" on a label may be a relative with stricter cautions. */
function describeUnsuitableRelatives(oils: readonly Oil[], { profile }: Person): string | false {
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

function describeVerdict(question: Question, suitableOils: readonly Oil[]): string {
  const { oils, person } = question;
  const names = formatOils(suitableOils);
  const circumstances = describeCircumstances(person);
  const isYesNo = isYesNoQuestion(question);
  if (suitableOils.length === 0) {
    const dependsOnAge =
      person.ageGroup === 'child' &&
      person.stated.isAgeAssumed &&
      oils.every((oil) => isSuitable({ ...oil, minAgeYears: 0 }, person.profile));
    const refusal = dependsOnAge ? 'No, not for a young child.' : 'No, avoid it.';
    return `${isYesNo ? refusal : 'Best avoided.'} ${describeExclusions(oils, person)}`;
  }
  if (suitableOils.length < oils.length)
    return joinSentences(
      describeExclusions(oils, person),
      describeAbsentWarning(suitableOils, person) ||
        `${joinSentences(capitalize(names), 'can be used', circumstances)}, well diluted.`,
    );
  if (person.getHealthTopics().length > 0) {
    return (
      describeHealthConflicts(oils, person) ||
      `I have no specific warning on record for ${names} with the medicine or health problem you mention, but that is not proof of safety.`
    );
  }
  const absentWarning = describeAbsentWarning(oils, person);
  if (absentWarning) {
    return joinSentences(
      person.ageGroup === 'toddler' && 'Use no oil under age 2.',
      absentWarning,
      hasCaution(person, 'pets') && 'No oil is proven safe for animals, so use it only on people.',
    );
  }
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

  const suitableOils = oils.filter((oil) => isSuitable(oil, person.profile));
  const unsuitableOils = oils.filter((oil) => !suitableOils.includes(oil));
  const healthTopics = person.getHealthTopics();
  const isGeneral =
    !describeCircumstances(person) &&
    healthTopics.length === 0 &&
    oils.length === 1 &&
    suitableOils.length === 1;
  const usableOils = suitableOils.filter((oil) => canSuggestOil(oil, person));
  const askedPrecaution = isGeneral && findAskedPrecaution(oils[0], question);
  const otherPrecautions = isGeneral
    ? oils[0].precautions.filter((text) => text !== askedPrecaution)
    : [];
  const advisedCautions = person.profile.cautions.filter(
    (caution) => suitableOils.length > 0 || ALWAYS_ADVISED_CAUTIONS.includes(caution),
  );
  return {
    paragraphs: [
      describeVerdict(question, suitableOils),
      askedPrecaution,
      ...[...unsuitableOils, ...suitableOils]
        .slice(0, MAX_DETAILED_OIL_COUNT)
        .map((oil) => markOptional(describePrecautions(oil))),
      usableOils.length > 0 &&
        joinSentences(
          describeSkinLimit(usableOils, question),
          unsuitableOils.length === 0 && describeUnsuitableRelatives(usableOils, person),
          isGeneral && SAFE_ROUTES,
        ),
      suitableOils.length === 0 &&
        offersAlternatives &&
        !has('for-animal') &&
        describeAlternatives(oils[0], person),
      markOptional(joinSentences(...otherPrecautions.slice(0, PRECAUTIONS_PER_PARAGRAPH))),
      markOptional(joinSentences(...otherPrecautions.slice(PRECAUTIONS_PER_PARAGRAPH))),
      ...[
        ...healthTopics.map(({ advice }) => advice),
        ...advisedCautions.map((caution) => GROUP_ADVICE[caution]),
      ].map((advice, index) => (index === 0 ? advice : markOptional(advice))),
      suitableOils.length === 0 &&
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
