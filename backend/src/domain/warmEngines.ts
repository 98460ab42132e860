import type { AiRequest } from '@fragrant-path/knowledge/api/contract';
import { answerQuestion } from './chat/answerQuestion';
import { advanceInterview } from './pattern/advanceInterview';
import { findUrgentReply } from './urgentReply';

/** Together these reach the name, symptom, recipe, paper and passage indexes. */
const WARM_UP_PROMPTS = [
  'Is lavendar or LI4 good for a dull headache?',
  'Is there evidence for ginger?',
  'Which emotion goes with the Lung in TCM?',
  'Which point is in the hollow behind the inner ankle?',
  'I keep sighing',
];

/** Builds the lazy indexes of the urgent gate and both engines, so that no request waits for them. */
export function warmEngines(): void {
  for (const prompt of WARM_UP_PROMPTS) {
    const request: AiRequest = { tool: 'chat', prompt, messages: [] };
    findUrgentReply(request);
    answerQuestion(request);
    advanceInterview({ ...request, tool: 'pattern' });
  }
}
