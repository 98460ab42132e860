import { groupBy, removeDuplicates, sortByFrequency } from '@fragrant-path/knowledge/arrays';
import { capitalize } from '@fragrant-path/knowledge/formatting';
import { patterns } from '@fragrant-path/knowledge/library/conditions';
import { getWarmth } from '@fragrant-path/knowledge/library/nature';
import { actions, blends, singleOils } from '@fragrant-path/knowledge/library/oils';
import { memoize } from '@fragrant-path/knowledge/memoize';
import { getIngredients } from '@fragrant-path/knowledge/recipes/ingredients';
import { isSuitable } from '@fragrant-path/knowledge/recipes/screening';
import { canSubstitute } from '@fragrant-path/knowledge/recipes/substitutes';
import type { Pattern } from '@fragrant-path/knowledge/schemas/condition';
import type { Oil } from '@fragrant-path/knowledge/schemas/oil';
import { citeRecords } from '../citations';
import { markOptional, type Answer } from '../composeReply';
import type { Complaint } from '../reading/complaint';
import { askForAge, canShowRecipe, canSuggestOil, describeCircumstances } from '../reading/person';
import type { Question } from '../reading/question';
import {
  formatOil,
  formatOils,
  formatPattern,
  getCopula,
  getFirstSentence,
  joinSentences,
  uncapitalize,
} from '../wording';
import { listSharedActionIds, listSubstitutes } from './alternatives';
import { describeNature, describeRestrictions } from './oilFacts';
import { assessOils, MAX_DETAILED_OIL_COUNT } from './oilSafety';
import { describeGroupRestrictions, describeOilWarnings, describeSelection } from './oilWarnings';
import { addAssumedCautions, formatKeySigns } from './remedy';
import { describeSkinLimit } from './skinLimit';

const MAX_PARTNER_COUNT = 4;
const MAX_SHARED_ACTION_COUNT = 2;

function listOilIds({ protocol }: Pattern): string[] {
  return getIngredients(protocol).map(({ oil }) => oil.id);
}

/** The oil ids of every protocol and blend. */
const getRecipes = memoize(() => [
  ...patterns.getAll().map(listOilIds),
  ...blends.getAll().map(({ blendOf }) => blendOf),
]);

function compareOilsForComplaint(
  oils: readonly Oil[],
  { condition, patterns: rankedPatterns }: Complaint,
): string {
  const oilsByPattern = groupBy(oils, (oil) =>
    rankedPatterns.find((pattern) => listOilIds(pattern).includes(oil.id)),
  );
  const verdicts = [...oilsByPattern].map(([pattern, group]) => {
    const role = pattern
      ? `chosen when the pattern is ${formatPattern(pattern)} (${formatKeySigns(pattern, condition)})`
      : 'not in this guide’s recipes';
    return `${formatOils(group)} ${getCopula(group)} ${role}`;
  });
  return `For ${uncapitalize(condition.name)}, ${verdicts.join(', while ')}.`;
}

function describeOverlap(oils: readonly Oil[]): string {
  const sharedActions = listSharedActionIds(oils).map((id) =>
    uncapitalize(actions.getById(id).name),
  );
  const names = capitalize(formatOils(oils));
  return sharedActions.length > 0
    ? `${names} are different oils that overlap: in TCM terms each ${sharedActions.slice(0, MAX_SHARED_ACTION_COUNT).join(', and ')}.`
    : `${names} are different oils, with different jobs in TCM.`;
}

function compareOils(question: Question, lead: string): Answer {
  const oils = question.oils.slice(0, MAX_DETAILED_OIL_COUNT);
  return {
    paragraphs: [
      describeOilWarnings(question.oils, question.person),
      lead,
      ...oils.map((oil) =>
        markOptional(
          joinSentences(
            describeNature(oil),
            oils.length > 2 ? getFirstSentence(oil.summary) : oil.summary,
            describeRestrictions(oil),
          ),
        ),
      ),
    ],
    citations: citeRecords('oil', oils),
  };
}

export function answerComparison(question: Question): Answer | undefined {
  const { oils, has } = question;
  if (
    oils.length < 2 ||
    !has('comparison') ||
    (has('safety') && describeCircumstances(question.person))
  )
    return undefined;
  const comparedOils = oils.slice(0, MAX_DETAILED_OIL_COUNT);
  const complaint = question.getComplaint();
  const person = addAssumedCautions(question.person, complaint?.condition);
  const usableOils = comparedOils.filter((oil) => isSuitable(oil, person.profile));
  if (usableOils.length === 0) return assessOils({ ...question, person });
  return compareOils(
    { ...question, person },
    complaint ? compareOilsForComplaint(usableOils, complaint) : describeOverlap(comparedOils),
  );
}

/** Answers "can I use spearmint instead of peppermint?". */
function assessSubstitution(question: Question): Answer {
  const { oils, person, has } = question;
  const [original, candidate] = has('replacement-first') ? [oils[1], oils[0]] : oils;
  if (!canSuggestOil(candidate, person)) return assessOils({ ...question, oils: [candidate] });
  const isAlike =
    original.kind === 'single' &&
    candidate.kind === 'single' &&
    canSubstitute(original, candidate, person.profile);
  const verdict = isAlike
    ? `Yes, ${formatOil(candidate)} can stand in for ${formatOil(original)}: they are alike in nature and action.`
    : `${candidate.name} is not a like-for-like swap for ${formatOil(original)}, because they differ in nature, action or strength.`;
  return compareOils(question, `${verdict} ${describeSkinLimit([candidate], question)}`);
}

export function answerSubstitute(question: Question): Answer | undefined {
  const { oils, has } = question;
  if (oils.length === 0 || !has('substitute')) return undefined;
  if (question.person.ageGroup === 'infant') return assessOils(question);
  const condition = question.getComplaint()?.condition;
  const person = addAssumedCautions(question.person, condition);
  if (oils.length === 2 && has('named-replacement'))
    return assessSubstitution({ ...question, person });

  const options = oils
    .slice(0, MAX_PARTNER_COUNT)
    .map((oil) => ({ oil, substitutes: listSubstitutes(oil, person, oils) }));
  const substitutes = removeDuplicates(options.flatMap((option) => option.substitutes));
  const circumstances = describeCircumstances(person);
  return {
    paragraphs: [
      joinSentences(
        ...options.map((option) =>
          option.substitutes.length > 0
            ? `In place of ${formatOil(option.oil)}, try ${formatOils(option.substitutes, 'or')}.`
            : `I have no close, suitable match for ${formatOil(option.oil)}, so just leave it out.`,
        ),
      ),
      substitutes.length > 0 &&
        joinSentences(
          'Each is alike in traditional action, but none is identical, and each has its own cautions.',
          circumstances && `${describeSelection(person)}.`,
          describeSkinLimit(substitutes, { ...question, person }),
        ),
      describeOilWarnings(oils, person) || askForAge(person),
    ],
    citations: citeRecords('oil', substitutes),
  };
}

function suggestPartners(oil: Oil, question: Question): Answer {
  const { person } = question;
  const complaintRecipes = question.getComplaint()?.patterns.map(listOilIds);
  const companions = (complaintRecipes ?? getRecipes().filter((oilIds) => oilIds.includes(oil.id)))
    .flat()
    .filter((id) => id !== oil.id);
  const recipePartners = sortByFrequency(companions)
    .map(singleOils.getById)
    .filter((partner) => canSuggestOil(partner, person))
    .slice(0, MAX_PARTNER_COUNT);
  const partners = recipePartners.length > 0 ? recipePartners : listSubstitutes(oil, person);
  const blend =
    canShowRecipe(person) && !complaintRecipes
      ? blends
          .getAll()
          .find(
            (candidate) => candidate.blendOf.includes(oil.id) && canSuggestOil(candidate, person),
          )
      : undefined;
  const basis =
    recipePartners.length > 0
      ? `which this guide’s recipes use most often ${complaintRecipes ? 'for that complaint' : 'with it'}`
      : 'which are alike in nature and action';
  return {
    paragraphs: [
      partners.length > 0
        ? `${oil.name} goes well with ${formatOils(partners)}, ${basis}.`
        : `This guide has no recipe that pairs ${formatOil(oil)} with another suitable oil.`,
      `Count all the oils in a bottle together. ${describeSkinLimit([oil, ...partners], question)}`,
      blend && `${blend.name} is a ready-made blend with it, and its recipe is below.`,
      askForAge(person),
    ],
    citations: citeRecords('oil', [oil, ...partners]),
    blendId: blend?.id,
  };
}

export function answerPairing(question: Question): Answer | undefined {
  const { oils, person, has } = question;
  if (oils.length === 0 || !has('pairing')) return undefined;
  if (oils.some((oil) => !canSuggestOil(oil, person)) || has('medicine'))
    return assessOils(question);
  if (oils.length === 1) return suggestPartners(oils[0], question);

  const warmingOils = oils.filter(({ nature }) => getWarmth(nature) > 0);
  const coolingOils = oils.filter(({ nature }) => getWarmth(nature) < 0);
  return {
    paragraphs: [
      joinSentences(
        `Yes, ${formatOils(oils)} can go in one blend.`,
        warmingOils.length > 0 &&
          coolingOils.length > 0 &&
          `In TCM terms the warmth of ${formatOils(warmingOils)} and the coolness of ${formatOils(coolingOils)} temper each other, so use more of the side you need.`,
      ),

      `Count their drops together. ${describeSkinLimit(oils, question)}`,
      describeGroupRestrictions(oils, person),
      askForAge(person),
    ],
    citations: citeRecords('oil', oils),
  };
}
