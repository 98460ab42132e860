import { answerAcupointChoice, answerNamedAcupoints } from './answers/acupoints';
import { answerArticle, answerFromPassages } from './answers/articles';
import { answerComplaint, answerOilForComplaint } from './answers/complaint';
import { answerComplaintDetail, answerSuggestionReasons } from './answers/complaintDetails';
import { answerConstitution } from './answers/constitution';
import { answerDilution } from './answers/dilution';
import {
  answerMethod,
  answerRefusal,
  answerSmallTalk,
  answerTooManyNames,
  answerTopic,
} from './answers/general';
import { answerGroupSafety, answerIllChild, answerStatedPerson } from './answers/groupSafety';
import { answerEvidence, answerOutsideTopic } from './answers/literature';
import { answerOilChoice, answerScent } from './answers/oilChoice';
import { answerOilFacts, answerOilProfile } from './answers/oilFacts';
import { answerComparison, answerPairing, answerSubstitute } from './answers/oilRelations';
import { answerOilSafety } from './answers/oilSafety';
import { answerPainSelection } from './answers/painSelection';
import { answerDefinition, answerPatternName, answerTerms } from './answers/theory';
import {
  answerNearestComplaint,
  answerSigns,
  answerUnexplainedSigns,
} from './answers/unclearComplaint';
import { answerAcupointByLocation } from './answers/unnamedAcupoint';
import { getAnswerText, mergeAnswers, type Answer } from './composeReply';
import type { Question } from './reading/question';

/** In order of precedence. Each returns undefined for a question that is not of its kind. */
const ANSWERERS: readonly ((question: Question) => Answer | undefined)[] = [
  answerRefusal,
  answerIllChild,
  answerTooManyNames,
  answerPainSelection,
  answerEvidence,
  answerMethod,
  answerNamedAcupoints,
  answerSubstitute,
  answerComplaintDetail,
  answerSuggestionReasons,
  answerDilution,
  answerTopic,
  answerPairing,
  answerOilFacts,
  answerComparison,
  answerOutsideTopic,
  answerOilForComplaint,
  answerOilSafety,
  answerOilProfile,
  answerConstitution,
  answerAcupointChoice,
  answerPatternName,
  answerDefinition,
  answerArticle,
  answerOilChoice,
  answerGroupSafety,
  answerUnexplainedSigns,
  answerComplaint,
  answerSmallTalk,
  answerAcupointByLocation,
  answerTerms,
  answerScent,
  answerNearestComplaint,
  answerSigns,
  answerStatedPerson,
  answerFromPassages,
];

const MEDICINE_ADVICE = /keep (taking|to your|your reliever)|prescri/i;

/** No vocabulary has every way of proposing to stop a medicine, so naming one is enough. */
function addMedicineReminder(answer: Answer, { has }: Question): Answer {
  if (!has('treatment') || MEDICINE_ADVICE.test(getAnswerText(answer))) return answer;
  return mergeAnswers(answer, {
    paragraphs: ['Carry on with any prescribed treatment: no oil or point replaces it.'],
  });
}

export function routeQuestion(question: Question): Answer | undefined {
  for (const findAnswer of ANSWERERS) {
    const answer = findAnswer(question);
    if (answer) return addMedicineReminder(answer, question);
  }
  return undefined;
}
