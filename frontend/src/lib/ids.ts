import type { Tool } from '../types/history';

const EPOCH_DIGIT_COUNT = 13;

/** Ids sort by creation time. They never leave the device, so Math.random is sufficient. */
export function createId(kind: Tool | 'person'): string {
  const timestamp = String(Date.now()).padStart(EPOCH_DIGIT_COUNT, '0');
  return `${timestamp}-${kind}-${Math.random().toString(36).slice(2, 10)}`;
}

export function getToolFromId(historyId: string): Tool {
  return historyId.split('-')[1] as Tool;
}
