import type { AiRequest, HistoryMessage } from '@fragrant-path/knowledge/api/contract';
import { memoize } from '@fragrant-path/knowledge/memoize';
import { getConversation, listUserTexts } from '../conversation';
import type { ChatDraft } from '../model/rewordDraft';
import { answerUnknown } from './answers/unknownQuestion';
import { composeReply, getAnswerText, type Answer } from './composeReply';
import { assumeFollowUp, resolveFollowUp, type Turn } from './reading/followUp';
import { readPerson, type Person } from './reading/person';
import { readQuestion, type Question } from './reading/question';
import { splitQuestion } from './reading/splitQuestion';
import { routeQuestion } from './routeQuestion';

const BARE_AGE =
  /^(?:(?:just|only|nearly|almost|about|turned) )*(\d{1,2}(?:\.5)?|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve)(?: and a half)?(?: (years?|yrs?|months?|weeks?))?(?: old)?[.!]?$/i;

/** Spells out a reply such as "3" to the question "How old…?", so that it reads as an age. */
function expandBareAges(conversation: readonly HistoryMessage[]): HistoryMessage[] {
  return conversation.map((message, index) => {
    const match =
      conversation[index - 1]?.text.includes('How old') && BARE_AGE.exec(message.text.trim());
    if (!match) return message;
    const qualifier = /nearly|almost/i.test(message.text) ? 'nearly ' : '';
    return { ...message, text: `My child is ${qualifier}${match[1]} ${match[2] ?? 'years'} old` };
  });
}

/** Returns a lazy reader of the last turn in `messages`, or undefined if there is none. */
function createTurnReader(
  messages: readonly HistoryMessage[],
  person: Person,
): (() => Turn) | undefined {
  const userIndex = messages.map(({ role }) => role).lastIndexOf('user');
  if (userIndex < 0) return undefined;
  return memoize(() => ({
    question: resolveFollowUp(
      readQuestion(messages[userIndex].text, person),
      createTurnReader(messages.slice(0, userIndex), person),
    ),
    answerText: messages[userIndex + 1]?.text ?? '',
  }));
}

function routeAsFollowUp(question: Question, getPreviousTurn?: () => Turn): Answer | undefined {
  const followUp = assumeFollowUp(question, getPreviousTurn);
  return followUp && routeQuestion(followUp);
}

/** Answers an Open Chat question from the library and the bibliography, by rules alone. */
export function answerQuestion(request: AiRequest): ChatDraft {
  const conversation = expandBareAges(getConversation(request));
  const userTexts = listUserTexts(conversation);
  const person = readPerson(userTexts);

  const answers: Answer[] = [];
  const fallbacks: Answer[] = [];
  let getPreviousTurn = createTurnReader(conversation.slice(0, -1), person);
  for (const part of splitQuestion(userTexts[userTexts.length - 1])) {
    const question = resolveFollowUp(readQuestion(part, person), getPreviousTurn);
    const answer = routeQuestion(question) ?? routeAsFollowUp(question, getPreviousTurn);
    if (answer) answers.push(answer);
    else fallbacks.push(answerUnknown(question));
    getPreviousTurn = () => ({ question, answerText: answer ? getAnswerText(answer) : '' });
  }
  return composeReply(answers.length > 0 ? answers : fallbacks.slice(0, 1));
}
