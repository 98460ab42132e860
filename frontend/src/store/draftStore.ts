import { draftsSchema } from '../types/records';
import { createPersistedStore } from './createPersistedStore';

export const DRAFT_STORE_NAME = 'drafts';

export const useDraftStore = createPersistedStore(
  DRAFT_STORE_NAME,
  (value) => draftsSchema.safeParse(value).data,
  {
    texts: {},
    assessmentAnswers: {},
  },
);

/** `key` is a session id, a tool name for a session not yet started, or a favourite id. */
export function useTextDraft(key: string): string {
  return useDraftStore(({ texts }) => texts[key] ?? '');
}

export function setTextDraft(key: string, text: string): void {
  const texts = { ...useDraftStore.getState().texts, [key]: text };
  if (text === '') delete texts[key];
  useDraftStore.setState({ texts });
}

export function setAssessmentAnswer(itemId: string, value: number): void {
  useDraftStore.setState(({ assessmentAnswers }) => ({
    assessmentAnswers: { ...assessmentAnswers, [itemId]: value },
  }));
}

export function clearAssessmentAnswers(): void {
  useDraftStore.setState({ assessmentAnswers: {} });
}
