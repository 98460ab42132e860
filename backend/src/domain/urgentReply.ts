import type { AiReply, AiRequest } from '@fragrant-path/knowledge/api/contract';
import { MAX_ANSWER_LENGTH } from '@fragrant-path/knowledge/api/limits';
import { removeDuplicates } from '@fragrant-path/knowledge/arrays';
import { formatRedFlagAdvice } from '@fragrant-path/knowledge/redFlags/advice';
import { findRedFlags } from '@fragrant-path/knowledge/redFlags/findRedFlags';
import { listUserTexts } from './conversation';

/** A chat can move on after a red flag. An interview cannot: its result rests on every answer. */
function getScreenedTexts({ tool, prompt, messages }: AiRequest): string[] {
  if (tool === 'chat') return [prompt];
  return [prompt, ...listUserTexts(messages)];
}

/** Returns urgent-care advice if the request has a red flag that is not denied. */
export function findUrgentReply(request: AiRequest): AiReply | undefined {
  const paragraphs = getScreenedTexts(request)
    .flatMap((text) => findRedFlags(text))
    .filter(({ denied }) => !denied)
    .map(({ kind }) => formatRedFlagAdvice(kind));
  if (paragraphs.length === 0) return undefined;

  const text = removeDuplicates(paragraphs).reduce((joined, paragraph) => {
    const extended = `${joined}\n\n${paragraph}`;
    return extended.length <= MAX_ANSWER_LENGTH ? extended : joined;
  });
  return {
    text,
    sourceType: 'kb',
    citations: [],
    acupointCodes: [],
    isModelWritten: false,
    isUrgent: true,
  };
}
