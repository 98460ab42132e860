import type { AiReply, AiRequest } from '@fragrant-path/knowledge/api/contract';

export function advanceInterview(
  request: AiRequest,
  modelFindings?: { symptomId: string; isPresent: boolean }[],
): AiReply {
  void [request, modelFindings];
  return {
    text: 'I can’t match that to a pattern.',
    sourceType: 'kb',
    citations: [],
    acupointCodes: [],
    isModelWritten: false,
  };
}
