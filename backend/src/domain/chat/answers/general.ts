import { safetyTopics } from '@fragrant-path/knowledge/library/safetyTopics';
import { findExclusionReason, isSuitable } from '@fragrant-path/knowledge/recipes/screening';
import { readSymptoms } from '@fragrant-path/knowledge/symptoms/readSymptoms';
import { citeRecords, citeRefs } from '../citations';
import { markOptional, mergeAnswers, type Answer } from '../composeReply';
import { GROUP_ADVICE, METHOD_ANSWERS, REFUSALS, SMALL_TALK, TOPIC_ANSWERS } from '../content';
import { isBackgroundCondition } from '../reading/complaint';
import { askForAge, canShowRecipe, canSuggestOil, describeCircumstances } from '../reading/person';
import { isYesNoQuestion, type Question } from '../reading/question';
import type { GeneralAnswer } from '../schemas';
import { joinSentences, uncapitalize } from '../wording';
import { listOilsFor } from './groupSafety';
import { answerOilChoice } from './oilChoice';
import { assessOils, describeExclusions, listRestrictions, warnOfOils } from './oilSafety';
import { summarizeRemedy } from './remedy';
import { describeSkinLimit } from './skinLimit';

const MAX_REFUSAL_COUNT = 2;
const MAX_NAME_COUNT = 10;

function toAnswer({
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
function personalize(entries: readonly GeneralAnswer[], question: Question): Answer {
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
        warnOfOils(oils, person),
        joinSentences(
          showsLimit && describeSkinLimit(oils, question),
          (showsLimit || METHOD_ANSWERS.includes(entries[0])) && listRestrictions(oils, person),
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
  return mergeAnswers(...refusals.map(toAnswer), personalize(refusals, question));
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
    toAnswer(method),
    personalize([method], question),
    has('oil-list') &&
      oils.length === 0 &&
      !question.getComplaint() &&
      (answerOilChoice(question) ?? listOilsFor(person)),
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
        toAnswer(topic),
        personalize([topic], question),
        topic.listsOils && canShowRecipe(question.person) && listOilsFor(question.person),
      ))
  );
}

export function answerSmallTalk({ has }: Question): Answer | undefined {
  const entry = SMALL_TALK.find(has);
  return entry && toAnswer(entry);
}

/** The reply to a question that no rule answers. */
export function answerUnknown({ has, person, text }: Question): Answer {
  if (has('needs-examination') && (has('body-part') || readSymptoms(text).length > 0)) {
    return {
      paragraphs: [
        'That needs a doctor to look at it, so I have no oil or point to suggest. Go today if it is sudden, severe or getting worse.',
      ],
    };
  }
  if (
    !has('oil-word') &&
    (has('body-part') || readSymptoms(text).filter(({ isPresent }) => isPresent).length > 1)
  ) {
    return {
      paragraphs: [
        'I can’t tell from that what the main complaint is. Tell me where the trouble is and how it feels, or let Find My Pattern ask you. If it is new, severe or getting worse, see a doctor.',
      ],
    };
  }
  if (!has('unlisted-oil') && (has('anaphor') || has('substitute') || has('more'))) {
    return {
      paragraphs: [
        'I’m not sure which one you mean. Tell me the oil, point or complaint by name, and who it is for.',
      ],
    };
  }
  if (
    !has('oil-word') &&
    !has('generic') &&
    !has('health') &&
    !has('theory') &&
    !has('acupoints')
  ) {
    return {
      paragraphs: [
        'I can’t help with that one. I only know about essential oils, acupressure points and Traditional Chinese Medicine. Try naming an oil, a point or a complaint, as in “What helps a stiff neck?”',
      ],
    };
  }
  return {
    paragraphs: [
      'I don’t know. This guide to essential oils, acupressure and Chinese medicine has no record of that, and I found no source on it among the papers I can cite, so I won’t guess.',
      has('unlisted-oil')
        ? 'Without its limits I can’t say that an oil is safe. If it has another name, or a Latin name on the label, try me with that, or ask a pharmacist.'
        : 'For a health problem, a doctor or pharmacist is the person to ask. If there is a particular symptom, such as poor sleep or aching joints, describe it and I’ll look again.',
      describeCircumstances(person) &&
        has('unlisted-oil') &&
        'Until you know, leave it out. Ready-made blends often contain oils that do not suit children, pregnancy or pets.',
    ],
    isLiterature: true,
  };
}
