import { sortDescending } from '@fragrant-path/knowledge/arrays';
import { formatList } from '@fragrant-path/knowledge/formatting';
import { actions, singleOils } from '@fragrant-path/knowledge/library/oils';
import { books } from '@fragrant-path/knowledge/library/sources';
import { isSuitable, listUnsuitableGroups } from '@fragrant-path/knowledge/recipes/screening';
import type { Oil, OilComponent } from '@fragrant-path/knowledge/schemas/oil';
import { citeRecords } from '../citations';
import { markOptional, mergeAnswers, type Answer, type ParagraphInput } from '../composeReply';
import type { Intent } from '../content';
import { canShowRecipe, canSuggestOil, findPrecautions } from '../reading/person';
import type { Question } from '../reading/question';
import { listKeywords } from '../retrieval/keywords';
import { rankTexts } from '../retrieval/search';
import {
  formatMeridian,
  formatNumber,
  formatOil,
  formatOils,
  formatSchedule,
  joinSentences,
  uncapitalize,
} from '../wording';
import { MAX_DETAILED_OIL_COUNT, SAFE_ROUTES } from './oilSafety';
import { describeOilWarnings } from './oilWarnings';
import { describeSkinLimit, getSkinLimit } from './skinLimit';

/** Returns the direct answer, then any further detail. */
type DescribeFact = (oil: Oil, question: Question) => [string, ...string[]];

const MAX_COMPONENT_COUNT = 5;
const MAX_ACTION_COUNT = 3;

export function describeNature({ name, nature, tastes, meridians }: Oil): string {
  return `${name} is ${nature} in nature and ${formatList(tastes)} in taste, and enters the ${formatList(meridians.map(formatMeridian))} ${meridians.length === 1 ? 'meridian' : 'meridians'}.`;
}

export function describeRestrictions(oil: Oil): string {
  return oil.hazardous ? '' : `It is not for ${formatList(listUnsuitableGroups([oil]), 'or')}.`;
}

export function formatShare({ minPct, maxPct }: OilComponent): string {
  if (maxPct === undefined) return '';
  if (minPct === maxPct) return ` (about ${formatNumber(maxPct)}%)`;
  return ` (${minPct ? formatNumber(minPct) : 'up'} to ${formatNumber(maxPct)}%)`;
}

const describeComponents: DescribeFact = (oil) => {
  if (oil.kind === 'blend')
    return [`${oil.name} is a blend of ${formatOils(oil.blendOf.map(singleOils.getById))}.`];
  const components = oil.components
    .slice(0, MAX_COMPONENT_COUNT)
    .map((component) => component.name + formatShare(component));
  return [
    `The main components of ${formatOil(oil)} are ${formatList(components)}.`,
    oil.compositionNote ?? 'The shares vary from batch to batch.',
  ];
};

const removeSpaces = (text: string): string => text.toLowerCase().replace(/\s/g, '');

const describeClassics: DescribeFact = (oil, { text }) => {
  const askedBook = books
    .getAll()
    .find(({ title }) => removeSpaces(text).includes(removeSpaces(title)));
  const citations = sortDescending(oil.citations, ({ book }) => Number(book === askedBook?.id));
  const isInAskedBook = citations.some(
    ({ book, relation }) => book === askedBook?.id && relation !== 'counterpart',
  );
  return [
    joinSentences(
      askedBook &&
        !isInAskedBook &&
        `I have no entry for ${formatOil(oil)} from the ${askedBook.title}.`,
      oil.kind === 'single'
        ? oil.classicsNote
        : `${oil.name} is a modern blend, so the classics describe only its ingredients.`,
    ),
    ...citations.map((citation) => {
      const { title, date } = books.getById(citation.book);
      return `${title} (${date}), under ${citation.heading}: ${citation.text}`;
    }),
    'These are summaries, not quotations, and the classics describe herbs, not distilled oils.',
  ];
};

const describeSunRisk: DescribeFact = (oil, question) =>
  oil.phototoxic
    ? [
        `${question.has('outdoors') ? 'Don’t wear it in the sun. ' : ''}${oil.name} is phototoxic: on skin it can cause burns in sunlight. Keep it to ${formatNumber(getSkinLimit([oil], question).maxPct)}% or less, and keep oiled skin out of the sun and off sunbeds for 12 to 24 hours.`,
      ]
    : [
        `${oil.name} is not listed as phototoxic, so properly diluted it needs no special care in the sun. It is not a sunscreen.`,
        ...findPrecautions(oil, ['phototoxic', 'sun']),
      ];

const describeUsage: DescribeFact = (oil, question) => {
  if (!canSuggestOil(oil, question.person)) return [''];
  if (oil.kind === 'blend')
    return [
      `The card below has the recipe and steps for ${oil.name}. ${formatSchedule(oil.usage)}`,
    ];
  return [
    `Mix ${formatOil(oil)} into a carrier oil and massage in a little, once or twice a day. ${describeSkinLimit([oil], question)}`,
    joinSentences(
      'Stop if the skin reacts, and take breaks, since long daily use makes an allergy likelier. Never swallow it.',
      describeRestrictions(oil),
    ),
  ];
};

const FACTS: readonly [Intent, DescribeFact][] = [
  ['sun', describeSunRisk],
  [
    'nature',
    (oil) => [
      joinSentences(describeNature(oil), describeActions(oil)),
      oil.kind === 'single' ? oil.propertiesBasis.text : '',
      oil.summary,
    ],
  ],
  ['components', describeComponents],
  ['classics', describeClassics],
  ['aroma', (oil) => [`The scent of ${formatOil(oil)}: ${uncapitalize(oil.aroma)}.`]],
  [
    'naming',
    (oil) => [
      joinSentences(
        `${oil.name} is ${oil.chineseName} (${oil.pinyin}) in Chinese.`,
        oil.kind === 'single' && `The oil comes from the ${oil.plantPart} of ${oil.latinName}.`,
      ),
    ],
  ],
];

function buildOilAnswer({ oils, person }: Question, paragraphs: ParagraphInput[]): Answer {
  const blend = oils.find((oil) => oil.kind === 'blend' && isSuitable(oil, person.profile));
  return {
    paragraphs: [describeOilWarnings(oils, person), ...paragraphs],
    citations: citeRecords('oil', oils),
    blendId: canShowRecipe(person) ? blend?.id : undefined,
  };
}

function describeFacts(question: Question, describers: readonly DescribeFact[]): Answer {
  const oils = question.oils.slice(0, MAX_DETAILED_OIL_COUNT);
  return buildOilAnswer(
    question,
    oils.flatMap((oil) =>
      describers.flatMap((describeFact) => {
        const [lead, ...details] = describeFact(oil, question);
        return [lead, ...(oils.length === 1 ? details.map(markOptional) : [])];
      }),
    ),
  );
}

export function answerOilFacts(question: Question): Answer | undefined {
  const facts = question.oils.length > 0 ? FACTS.filter(([intent]) => question.has(intent)) : [];
  return facts.length > 0
    ? describeFacts(
        question,
        facts.map(([, describeFact]) => describeFact),
      )
    : undefined;
}

function describeActions({ effects }: Oil): string {
  const names = effects
    .slice(0, MAX_ACTION_COUNT)
    .map(({ actionId }) => uncapitalize(actions.getById(actionId).name));
  return `In TCM terms it ${formatList(names)}.`;
}

/** Returns the entry of the oil's record that best matches the question's words. */
function findRelevantEntry(oil: Oil, question: Question): string | undefined {
  const entries = [
    oil.summary,
    describeNature(oil),
    ...oil.precautions,
    ...(oil.hazardous ? [] : oil.effects.map(({ meaning }) => meaning)),
    describeComponents(oil, question)[0],
    `${oil.aroma}.`,
  ];
  return rankTexts(entries, listKeywords(question.text))[0];
}

function introduceOil(oil: Oil, question: Question): string {
  const { has } = question;
  const introduction = `${oil.name} (${oil.kind === 'single' ? `${oil.latinName}; ` : ''}${oil.chineseName}, ${oil.pinyin}). ${oil.summary}`;
  const entry = findRelevantEntry(oil, question);
  if (entry === oil.summary) return introduction;
  if (entry)
    return `${entry.toLowerCase().includes(oil.name.toLowerCase()) ? entry : `${oil.name}: ${uncapitalize(entry)}`}\n\n${introduction}`;
  return has('closed-question') && !has('profile-request') && listKeywords(question.text).length > 0
    ? `I have no direct answer to that, and won’t guess. This is what I do have on ${formatOil(oil)}.\n\n${introduction}`
    : introduction;
}

const describeProfile: DescribeFact = (oil, question) => {
  const introduction = introduceOil(oil, question);
  const properties = oil.hazardous
    ? []
    : [describeNature(oil), describeActions(oil), ...oil.effects.map(({ meaning }) => meaning)];
  return [
    introduction,
    oil.kind === 'blend' ? describeComponents(oil, question)[0] : '',
    joinSentences(
      ...properties.filter((text) => !introduction.toLowerCase().includes(text.toLowerCase())),
    ),
    canSuggestOil(oil, question.person)
      ? joinSentences(describeSkinLimit([oil], question), describeRestrictions(oil))
      : '',
  ];
};

export function answerOilProfile(question: Question): Answer | undefined {
  const { oils, has } = question;
  if (oils.length === 0) return undefined;
  if (has('usage') || has('frequency')) return describeFacts(question, [describeUsage]);
  // An unrecognised request may be for an unsafe use, which a bare profile would seem to allow.
  const caveat =
    !has('profile-request') &&
    oils.some((oil) => canSuggestOil(oil, question.person)) &&
    SAFE_ROUTES;
  return mergeAnswers(describeFacts(question, [describeProfile]), { paragraphs: [caveat] });
}
