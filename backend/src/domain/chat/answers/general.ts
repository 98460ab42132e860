import { safetyTopics } from '@fragrant-path/knowledge/library/safetyTopics';
import { findExclusionReason, isSuitable } from '@fragrant-path/knowledge/recipes/screening';
import { citeRecords, citeRefs } from '../citations';
import { markOptional, mergeAnswers, type Answer } from '../composeReply';
import { GROUP_ADVICE, METHOD_ANSWERS, REFUSALS, SMALL_TALK, TOPIC_ANSWERS } from '../content';
import { isBackgroundCondition } from '../reading/complaint';
import { askForAge, canShowRecipe, canSuggestOil } from '../reading/person';
import { isYesNoQuestion, type Question } from '../reading/question';
import type { GeneralAnswer } from '../schemas';
import { joinSentences, uncapitalize } from '../wording';
import { describeOilsForPerson } from './groupSafety';
import { answerOilChoice } from './oilChoice';
import { assessOils } from './oilSafety';
import { describeExclusions, describeGroupRestrictions, describeOilWarnings } from './oilWarnings';
import { summarizeRemedy } from './remedy';
import { describeSkinLimit } from './skinLimit';

const MAX_REFUSAL_COUNT = 2;
const MAX_NAME_COUNT = 10;

function buildGeneralAnswer({
  paragraphs: [lead, ...details],
  safetyTopicId,
  refs = [],
}: GeneralAnswer): Answer {
  return {
    paragraphs: [
      lead,
      safetyTopicId && joinSentences(...safetyTopics.getById(safetyTopicId).items),
      ...details.map(markOptional),
    ],
    citations: citeRefs(...refs),
  };
}

/** Returns what a general answer needs adding for the question's oils, complaint and person. */
function buildPersonalAdvice(entries: readonly GeneralAnswer[], question: Question): Answer {
  const { oils, person } = question;
  const complaint =
    entries.every(({ allowsRemedy }) => allowsRemedy) && !question.isAboutSuggestions
      ? question.getComplaint()
      : undefined;
  const showsLimit =
    entries.every((entry) => entry.showsLimit) &&
    oils.length > 0 &&
    oils.every((oil) => canSuggestOil(oil, person));
  return mergeAnswers(
    {
      paragraphs: [
        describeOilWarnings(oils, person),
        joinSentences(
          showsLimit && describeSkinLimit(oils, question),
          (showsLimit || METHOD_ANSWERS.includes(entries[0])) &&
            describeGroupRestrictions(oils, person),
        ),
      ],
      citations: citeRecords('oil', oils),
    },
    complaint &&
      !isBackgroundCondition(complaint.condition) &&
      summarizeRemedy(complaint, question),
  );
}

/** Refuses a method or technique that does not suit the person. */
function findRestrictionAnswer(
  { restriction, refs = [] }: GeneralAnswer,
  question: Question,
): Answer | undefined {
  const { person, oils } = question;
  const reason = restriction && findExclusionReason(restriction, person.profile);
  if (!reason) return undefined;
  const complaint = question.getComplaint();
  const remedy =
    complaint &&
    !isBackgroundCondition(complaint.condition) &&
    summarizeRemedy(complaint, question);
  const caution = restriction.avoid.find((avoided) => person.profile.cautions.includes(avoided));
  const childAdvice = person.ageGroup === 'infant' ? GROUP_ADVICE.infant : GROUP_ADVICE.child;
  return mergeAnswers(
    {
      paragraphs: [
        joinSentences(
          isYesNoQuestion(question) && 'No.',
          `${restriction.subject} is ${uncapitalize(reason)}`,
          describeExclusions(oils, person),
        ),
        restriction.reason ?? markOptional(caution ? GROUP_ADVICE[caution] : childAdvice),
        askForAge(person),
      ],
      citations: [...citeRecords('oil', oils), ...citeRefs(...refs)],
    },
    remedy,
  );
}

export function answerRefusal(question: Question): Answer | undefined {
  const refusals = REFUSALS.filter(question.has).slice(0, MAX_REFUSAL_COUNT);
  if (refusals.length === 0) return undefined;
  return mergeAnswers(...refusals.map(buildGeneralAnswer), buildPersonalAdvice(refusals, question));
}

/** Answers a question about a way of using oils, such as a bath or a diffuser. */
export function answerMethod(question: Question): Answer | undefined {
  const { oils, person, has, quantities } = question;
  const method = METHOD_ANSWERS.find(has);
  if (!method) return undefined;
  if (oils.length > 0 && !oils.some((oil) => isSuitable(oil, person.profile)))
    return assessOils(question);
  if (person.ageGroup === 'infant')
    return {
      paragraphs: [joinSentences(!has('harm') && 'No.', GROUP_ADVICE.infant)],
      citations: citeRefs('article:mixing-a-blend'),
    };
  const healthConflict = person
    .getHealthTopics()
    .find(({ avoidMethods = [] }) => avoidMethods.some((avoided) => avoided === method.id));
  if (healthConflict)
    return {
      paragraphs: [
        `Best avoided, because skin with reduced feeling burns easily. ${healthConflict.advice}`,
      ],
    };
  const restrictionAnswer = findRestrictionAnswer(method, question);
  if (restrictionAnswer) return restrictionAnswer;
  if (method.showsLimit && (quantities.carrierMl || quantities.dilutionPct || has('sun')))
    return undefined;
  return mergeAnswers(
    {
      paragraphs: person.profile.cautions.map((caution, index) =>
        index === 0 ? GROUP_ADVICE[caution] : markOptional(GROUP_ADVICE[caution]),
      ),
    },
    buildGeneralAnswer(method),
    buildPersonalAdvice([method], question),
    has('oil-list') &&
      oils.length === 0 &&
      !question.getComplaint() &&
      (answerOilChoice(question) ?? describeOilsForPerson(person)),
    { paragraphs: [askForAge(person)] },
  );
}

export function answerTooManyNames({ oils, acupoints }: Question): Answer | undefined {
  if (oils.length + acupoints.length <= MAX_NAME_COUNT) return undefined;
  return {
    paragraphs: [
      `That is more than I can cover properly in one answer. Please ask about up to ${MAX_NAME_COUNT} oils or points at a time.`,
    ],
  };
}

export function answerTopic(question: Question): Answer | undefined {
  const topic = TOPIC_ANSWERS.find(question.has);
  return (
    topic &&
    (findRestrictionAnswer(topic, question) ??
      mergeAnswers(
        buildGeneralAnswer(topic),
        buildPersonalAdvice([topic], question),
        topic.listsOils && canShowRecipe(question.person) && describeOilsForPerson(question.person),
      ))
  );
}

export function answerSmallTalk({ has }: Question): Answer | undefined {
  const entry = SMALL_TALK.find(has);
  return entry && buildGeneralAnswer(entry);
}
