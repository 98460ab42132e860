import { removeDuplicates } from '@fragrant-path/knowledge/arrays';
import { acupoints } from '@fragrant-path/knowledge/library/acupoints';
import { oils } from '@fragrant-path/knowledge/library/oils';
import { memoize } from '@fragrant-path/knowledge/memoize';
import { findMentions } from '@fragrant-path/knowledge/mentions/findMentions';
import { extractStatedProfile } from '@fragrant-path/knowledge/people/extractStatedProfile';
import type { Concept } from '@fragrant-path/knowledge/schemas/redFlag';
import { readSymptoms } from '@fragrant-path/knowledge/symptoms/readSymptoms';
import type { ContentType } from '@fragrant-path/knowledge/taxonomy';
import {
  ACTION_CONCEPTS,
  CONSTITUTION_CONCEPTS,
  METHOD_ANSWERS,
  PAPER_TOPICS,
  REFUSALS,
  type Intent,
} from '../content';
import { listKeywords } from '../retrieval/keywords';
import { readComplaint } from './complaint';
import { getPatient, listMentionedIds, type Question } from './question';

export interface Turn {
  question: Question;
  answerText: string;
}

/** A longer message is taken to stand on its own. */
const MAX_FOLLOW_UP_LENGTH = 200;
/** These intents are incomplete without an oil, point or complaint. */
const DEPENDENT_INTENTS: readonly Intent[] = [
  'amount',
  'substitute',
  'evidence',
  'location',
  'pressing',
  'frequency',
  'usage',
  'pairing',
  'safety',
  'doctor',
  'persistence',
  'more',
  'classics',
  'components',
  'sun',
  'comparison',
];
const AVOIDANCE_LIST = /^(Oils (to avoid|with a relevant caution)|In pregnancy, avoid)/;
const ORDINAL_INDEXES: readonly [Intent, number][] = [
  ['first', 0],
  ['second', 1],
  ['third', 2],
  ['last', -1],
];

/** Returns the records of the first paragraph that names any, which holds the main suggestion. */
function listSuggestedIds({ has }: Question, answerText: string, type: ContentType): string[] {
  for (const paragraph of answerText.split('\n\n')) {
    const ids = listMentionedIds(findMentions(paragraph), type);
    if (ids.length === 0 || AVOIDANCE_LIST.test(paragraph)) continue;
    const ordinal = ORDINAL_INDEXES.find(([intent]) => has(intent));
    return ordinal ? ids.slice(ordinal[1]).slice(0, 1) : ids;
  }
  return [];
}

function inheritComplaint(question: Question, previous: Question): Question {
  return { ...question, getComplaint: () => question.getComplaint() ?? previous.getComplaint() };
}

/** Keeps the earlier complaint and terms, and whichever of `concepts` the earlier question had. */
function inheritPurpose(
  question: Question,
  previous: Question,
  concepts: readonly Concept[],
): Question {
  return {
    ...inheritComplaint(question, previous),
    has: (concept) =>
      question.has(concept) ||
      (concepts.some((inherited) => inherited === concept) && previous.has(concept)),
    getTerms: () => [...question.getTerms(), ...previous.getTerms()],
  };
}

/** For "how many drops?" or "where is that?": a new request about the earlier subject. */
function inheritSubject(question: Question, { question: previous, answerText }: Turn): Question {
  const { has } = question;
  const inherited = inheritPurpose(question, previous, has('evidence') ? PAPER_TOPICS : []);
  const isOrdinal = ORDINAL_INDEXES.some(([intent]) => has(intent));
  const isAboutAcupoint =
    has('location') ||
    has('pressing') ||
    previous.acupoints.length > 0 ||
    previous.has('acupoints');
  if (isAboutAcupoint) {
    return previous.acupoints.length > 0 && !isOrdinal
      ? {
          ...inherited,
          acupoints: previous.acupoints,
          isAboutSuggestions: previous.isAboutSuggestions,
        }
      : {
          ...inherited,
          acupoints: listSuggestedIds(question, answerText, 'acupoint').map(acupoints.getById),
          isAboutSuggestions: true,
        };
  }
  return previous.oils.length > 0 && !isOrdinal
    ? { ...inherited, oils: previous.oils, isAboutSuggestions: previous.isAboutSuggestions }
    : {
        ...inherited,
        oils: listSuggestedIds(question, answerText, 'oil').map(oils.getById),
        isAboutSuggestions: true,
      };
}

/** For "what about rosemary?" or "she's 3": the earlier request with one detail changed. */
function repeatRequest(question: Question, previous: Question): Question {
  const namesRecord = question.oils.length + question.acupoints.length > 0;
  const subject = namesRecord ? question : previous;
  const { dropCount, dropCounts, dilutionPct, carrierMl, unit } = question.quantities;
  const strength = dropCount || dilutionPct ? { dropCount, dropCounts, dilutionPct } : {};
  return {
    ...inheritComplaint(question, previous),
    has: (concept) => question.has(concept) || previous.has(concept),
    oils: subject.oils,
    acupoints: subject.acupoints,
    isAboutSuggestions: subject.isAboutSuggestions,
    quantities: { ...previous.quantities, ...strength, ...(carrierMl && { carrierMl, unit }) },
  };
}

/** For "it's worse at night": more signs of the earlier complaint. */
function refineComplaint(question: Question, previous: Question): Question | undefined {
  const addsSigns =
    (question.has('elaboration') || !question.getComplaint()) &&
    readSymptoms(question.text).length > 0;
  const complaint = addsSigns ? previous.getComplaint() : undefined;
  if (!complaint) return undefined;
  const description = `${complaint.description}. ${question.text}`;
  return {
    ...question,
    getComplaint: memoize(() =>
      readComplaint(description, [complaint.condition], getPatient(question)),
    ),
  };
}

function describesPerson({ text, has }: Question): boolean {
  const { ageYears, cautions } = extractStatedProfile(text);
  return ageYears !== undefined || cautions.length > 0 || has('medicine');
}

/** Rereads a short message that has no answer of its own as being about the previous subject. */
export function assumeFollowUp(
  question: Question,
  getPreviousTurn?: () => Turn,
): Question | undefined {
  const { has, text } = question;
  const isFragment = has('pronoun') || has('anaphor') || listKeywords(text).length === 0;
  if (!getPreviousTurn || !isFragment || text.length > MAX_FOLLOW_UP_LENGTH) return undefined;
  return inheritSubject(question, getPreviousTurn());
}

/** Fills in what `question` leaves unsaid from the previous turn, which is read only if needed. */
export function resolveFollowUp(question: Question, getPreviousTurn?: () => Turn): Question {
  const { has, text } = question;
  if (!getPreviousTurn || text.length > MAX_FOLLOW_UP_LENGTH) return question;

  const namesRecord = question.oils.length + question.acupoints.length > 0;
  const isDependent = DEPENDENT_INTENTS.some(has);
  const makesRequest =
    isDependent || has('acupoints') || REFUSALS.some(has) || METHOD_ANSWERS.some(has);
  const isPersonUpdate =
    !namesRecord &&
    !has('request') &&
    describesPerson(question) &&
    (has('background') || !question.getComplaint());
  if (!makesRequest && isPersonUpdate)
    return repeatRequest(
      { ...question, getComplaint: () => undefined },
      getPreviousTurn().question,
    );
  if (
    !makesRequest &&
    (has('continuation') || (!namesRecord && Object.keys(question.quantities).length > 0))
  )
    return repeatRequest(question, getPreviousTurn().question);

  if (namesRecord) {
    if (has('second-subject')) {
      const { oils: earlierOils } = inheritSubject(question, getPreviousTurn());
      return {
        ...question,
        oils: removeDuplicates([...earlierOils.slice(0, 1), ...question.oils]),
      };
    }
    return has('same-purpose') || has('substitute')
      ? inheritComplaint(question, getPreviousTurn().question)
      : question;
  }

  const asksForSuggestions =
    has('acupoints') || has('food') || (has('oil-list') && !has('substitute'));
  if (
    asksForSuggestions &&
    (has('same-purpose') || !has('anaphor')) &&
    !has('location') &&
    !has('pressing')
  ) {
    return has('same-purpose')
      ? inheritPurpose(question, getPreviousTurn().question, [
          ...ACTION_CONCEPTS,
          ...CONSTITUTION_CONCEPTS,
        ])
      : question;
  }
  const hasOwnSubject =
    has('generic') || PAPER_TOPICS.some((topic) => topic.kind !== 'subject' && has(topic));
  const refersBack = question.getComplaint()
    ? has('anaphor') && (makesRequest || has('benefit'))
    : has('anaphor') || ((isDependent || (has('pronoun') && has('request'))) && !hasOwnSubject);
  if (refersBack) return inheritSubject(question, getPreviousTurn());
  return (!has('request') && refineComplaint(question, getPreviousTurn().question)) || question;
}
