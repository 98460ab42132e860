import { answerAcupointChoice, answerNamedAcupoints } from './answers/acupoints';
import { answerArticle } from './answers/articles';
import { answerComplaint, answerOilForComplaint } from './answers/complaint';
import { answerComplaintDetail } from './answers/complaintDetails';
import { answerDilution } from './answers/dilution';
import {
  answerMethod,
  answerRefusal,
  answerSmallTalk,
  answerTooManyNames,
  answerTopic,
} from './answers/general';
import { answerGroupSafety, answerStatedPerson } from './answers/groupSafety';
import { answerEvidence, answerOutsideTopic } from './answers/literature';
import { answerOilChoice } from './answers/oilChoice';
import { answerOilFacts, answerOilProfile } from './answers/oilFacts';
import { answerComparison, answerPairing, answerSubstitute } from './answers/oilRelations';
import { answerOilSafety } from './answers/oilSafety';
import { answerPainSelection } from './answers/painSelection';
import { answerConstitution, answerDefinition, answerTerms } from './answers/theory';
import type { Answer } from './composeReply';
import type { Question } from './reading/question';

/** In order of precedence. Each returns undefined for a question that is not of its kind. */
const ANSWERERS: readonly ((question: Question) => Answer | undefined)[] = [
  answerRefusal,
  answerTooManyNames,
  answerPainSelection,
  answerEvidence,
  answerMethod,
  answerNamedAcupoints,
  answerSubstitute,
  answerComplaintDetail,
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
  answerDefinition,
  answerArticle,
  answerOilChoice,
  answerGroupSafety,
  answerComplaint,
  answerSmallTalk,
  answerTerms,
  answerStatedPerson,
];

export function routeQuestion(question: Question): Answer | undefined {
  for (const findAnswer of ANSWERERS) {
    const answer = findAnswer(question);
    if (answer) return answer;
  }
  return undefined;
}
