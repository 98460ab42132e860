import { sortDescending } from '@fragrant-path/knowledge/arrays';
import { formatList } from '@fragrant-path/knowledge/formatting';
import { getWarmth } from '@fragrant-path/knowledge/library/nature';
import { actions, blends, singleOils } from '@fragrant-path/knowledge/library/oils';
import { safetyTopics } from '@fragrant-path/knowledge/library/safetyTopics';
import type { Oil } from '@fragrant-path/knowledge/schemas/oil';
import type { Concept } from '@fragrant-path/knowledge/schemas/redFlag';
import { MERIDIANS } from '@fragrant-path/knowledge/taxonomy';
import { splitWords } from '@fragrant-path/knowledge/text/tokenizeText';
import { citeRecords, citeRefs } from '../citations';
import { markOptional, mergeAnswers, type Answer } from '../composeReply';
import { ACTION_CONCEPTS, GROUP_ADVICE } from '../content';
import { askForAge, canShowRecipe, canSuggestOil, describeCircumstances } from '../reading/person';
import type { Question } from '../reading/question';
import { listKeywords } from '../retrieval/keywords';
import { rankTexts } from '../retrieval/search';
import {
  formatMeridian,
  formatOils,
  getFirstSentence,
  joinSentences,
  uncapitalize,
} from '../wording';
import { describeSelection } from './oilWarnings';
import { namesUnsuitableRecord } from './articles';
import { describeMolecule, findMolecule } from './molecules';
import { describeSkinLimit, EVERYDAY_DILUTION_PCT } from './skinLimit';
import { listSpecificTerms } from './theory';

interface Criterion {
  /** Completes "an oil that …". */
  label: string;
  /** 0 excludes the oil, and higher is better. */
  scoreOil: (oil: Oil) => number;
}

const MAX_OIL_COUNT = 5;
const MAX_DESCRIBED_OIL_COUNT = 2;
const MAX_SCENT_COUNT = 3;
const FAMILIAR_OIL_FACTOR = 3.5;

function scoreByRank(index: number): number {
  return index < 0 ? 0 : 1 / (1 + index);
}

function readCriteria({ has, text }: Question, action?: Concept): Criterion[] {
  const criteria: Criterion[] = [];
  if (action) {
    criteria.push({
      label: uncapitalize(actions.getById(action.id).name),
      scoreOil: ({ effects }) =>
        scoreByRank(effects.findIndex(({ actionId }) => actionId === action.id)),
    });
  }
  if (has('warming') !== has('cooling')) {
    const direction = has('warming') ? 1 : -1;
    criteria.push({
      label: `is ${direction > 0 ? 'warming' : 'cooling'}`,
      scoreOil: ({ nature }) => Number(getWarmth(nature) * direction > 0),
    });
  }
  const words = ` ${splitWords(text).join(' ')}`;
  const meridian =
    !action &&
    has('oil-word') &&
    MERIDIANS.find((id) => words.includes(` ${id.replace('-', ' ')}`));
  if (meridian)
    criteria.push({
      label: `enters the ${formatMeridian(meridian)} meridian`,
      scoreOil: ({ meridians }) => scoreByRank(meridians.indexOf(meridian)),
    });
  return criteria;
}

function needsSpecialCare({ phototoxic, maxDermalPct }: Oil): boolean {
  return phototoxic || maxDermalPct < EVERYDAY_DILUTION_PCT;
}

function rankOils<Item extends Oil>(
  candidates: Item[],
  criteria: Criterion[],
  { person }: Question,
): Item[] {
  const scoreOil = (oil: Oil): number =>
    criteria.reduce(
      (score, criterion) => score * criterion.scoreOil(oil),
      oil.free ? FAMILIAR_OIL_FACTOR : 1,
    );
  return sortDescending(
    candidates.filter((oil) => scoreOil(oil) > 0 && canSuggestOil(oil, person)),
    scoreOil,
  );
}

function suggestOils(criteria: Criterion[], question: Question): Answer {
  const { person } = question;
  if (person.ageGroup === 'infant') return { paragraphs: [GROUP_ADVICE.infant] };
  const rankedOils = rankOils(singleOils.getAll(), criteria, question);
  const oils = (
    rankedOils.every(needsSpecialCare)
      ? rankedOils
      : rankedOils.filter((oil) => !needsSpecialCare(oil))
  ).slice(0, MAX_OIL_COUNT);
  const description = `oil that ${formatList(criteria.map(({ label }) => label))} in TCM terms`;
  if (oils.length === 0) return { paragraphs: [`This guide has no suitable ${description}.`] };

  const [blend] =
    canShowRecipe(person) && ACTION_CONCEPTS.some(question.has)
      ? rankOils(blends.getAll(), criteria, question)
      : [];
  const terms = listSpecificTerms(question).slice(0, 1);
  const circumstances = describeCircumstances(person);
  const background = [
    ...terms.map(({ definition }) => definition),
    ...oils
      .slice(0, MAX_DESCRIBED_OIL_COUNT)
      .map(({ name, summary }) => `${name}: ${getFirstSentence(summary)}`),
  ];
  return {
    paragraphs: [
      joinSentences(
        `For an ${description}, try ${formatOils(oils, 'or')}.`,
        circumstances && `${describeSelection(person)}.`,
      ),
      ...background.filter((text) => !namesUnsuitableRecord(text, person)).map(markOptional),
      joinSentences(
        describeSkinLimit(oils, question),
        blend && `${blend.name} is a ready-made blend for this, and its recipe is below.`,
      ),
      askForAge(person),
    ],
    citations: [...citeRecords('term', terms), ...citeRecords('oil', oils)],
    blendId: blend?.id,
  };
}

/** Answers "something that smells of the forest" from the oils' scent descriptions. */
export function answerScent(question: Question): Answer | undefined {
  const { has, text, person } = question;
  if (!has('scent-wish') || !canShowRecipe(person)) return undefined;
  const candidates = singleOils.getAll().filter((oil) => canSuggestOil(oil, person));
  const oils = rankTexts(
    candidates.map(({ aroma }) => aroma),
    listKeywords(text).filter((keyword) => keyword !== 'smell'),
  )
    .slice(0, MAX_SCENT_COUNT)
    .flatMap((aroma) => candidates.find((oil) => oil.aroma === aroma) ?? []);
  if (oils.length === 0) return undefined;
  return {
    paragraphs: [
      `Try ${formatOils(oils, 'or')}.`,
      joinSentences(...oils.map(({ name, aroma }) => `${name}: ${uncapitalize(aroma)}.`)),
      describeSkinLimit(oils, question),
    ],
    citations: citeRecords('oil', oils),
  };
}

function describePhototoxicOils(): Answer {
  const oils = singleOils.getAll().filter(({ phototoxic }) => phototoxic);
  return {
    paragraphs: [
      `The phototoxic oils in this guide are ${formatOils(oils)}. Other oils, such as sweet orange, mandarin and distilled lemon or lime, are not listed as phototoxic.`,
      joinSentences(...safetyTopics.getById('sun').items),
    ],
    citations: [...citeRefs('term:phototoxic'), ...citeRecords('oil', oils)],
  };
}

/** Lists oils by action, nature, meridian, component or phototoxicity. */
export function answerOilChoice(question: Question): Answer | undefined {
  const { has } = question;
  if (has('sun') && has('oil-word') && !question.getComplaint()) return describePhototoxicOils();
  const molecule = findMolecule(question.text);
  if (molecule) return describeMolecule(molecule, question);

  const asksForExplanation = has('cause') || has('closed-question');
  if (asksForExplanation && !has('oil-word') && !has('benefit')) return undefined;
  const [action, otherAction] = ACTION_CONCEPTS.filter(has);
  const criteria = readCriteria(question, action);
  if (criteria.length === 0) return undefined;
  // An organ alone may be a Western diagnosis, as in "kidney stones".
  const isInTcmTerms = has('theory') || has('warming') || has('cooling');
  const isRequested = isInTcmTerms
    ? !has('symptom-report') || !question.getComplaint()
    : ACTION_CONCEPTS.some(has) && !question.getComplaint();
  if (!isRequested) return undefined;
  return mergeAnswers(
    suggestOils(criteria, question),
    otherAction && has('comparison') && suggestOils(readCriteria(question, otherAction), question),
  );
}
