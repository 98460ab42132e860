import type { AiReply, AiRequest } from '@fragrant-path/knowledge/api/contract';

export function answerQuestion(request: AiRequest): AiReply & { rewordableText?: string } {
  void request;
  return {
    text: 'I can’t answer that one.',
    sourceType: 'kb',
    citations: [],
    acupointCodes: [],
    isModelWritten: false,
  };
}
