import { MAX_QUESTION_COUNT } from '@fragrant-path/knowledge/api/limits';
import { advanceInterview } from '../../src/domain/pattern/advanceInterview';

/** Answers each question with `getAnswer(chips, questionIndex)` until the engine concludes. */
export function playInterview(opening, getAnswer) {
  const messages = [];
  const questions = [];
  let prompt = opening;
  while (questions.length <= MAX_QUESTION_COUNT) {
    const reply = advanceInterview({ tool: 'pattern', prompt, messages });
    if (!reply.choices) {
      return {
        questions,
        chips: questions.flatMap(({ choices }) => choices.slice(0, -2)),
        result: reply,
      };
    }
    messages.push(
      { role: 'user', text: prompt },
      { role: 'assistant', text: reply.text, choices: reply.choices },
    );
    prompt = getAnswer(reply.choices.slice(0, -2), questions.length);
    questions.push(reply);
  }
  throw new Error(`The interview exceeded ${MAX_QUESTION_COUNT} questions`);
}
