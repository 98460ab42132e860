import type { AiReply, AiRequest } from '@fragrant-path/knowledge/api/contract';
import type { ModelClient } from '../clients/model';
import type { LogEvent } from '../log';
import { extractFindings, type ModelFinding } from './model/extractFindings';
import { rewordDraft, type ChatDraft } from './model/rewordDraft';
import { findUrgentReply } from './urgentReply';

export interface RuleEngines {
  answerQuestion: (request: AiRequest) => ChatDraft;
  advanceInterview: (request: AiRequest, modelFindings?: ModelFinding[]) => AiReply;
}

export interface ReplyDependencies {
  engines: RuleEngines;
  model?: ModelClient;
  logEvent: LogEvent;
}

/** Applies the urgent gate, then the rules, with the model's help where one is configured. */
export async function createReply(
  request: AiRequest,
  { engines, model, logEvent }: ReplyDependencies,
): Promise<AiReply> {
  const urgentReply = findUrgentReply(request);
  if (urgentReply) return urgentReply;

  if (request.tool === 'pattern') {
    return engines.advanceInterview(request, model && (await extractFindings(request, model)));
  }
  const draft = engines.answerQuestion(request);
  return model ? rewordDraft(request, draft, model, logEvent) : draft;
}
