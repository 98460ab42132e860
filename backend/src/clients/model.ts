import OpenAI from 'openai';
import type { z } from 'zod';
import { describeError, type LogEvent } from '../log';
import { getCurrentUtcDay } from '../utcDay';

export interface ModelSettings {
  baseUrl: string;
  name: string;
  apiKey: string;
  timeoutMs: number;
  callsPerDay: number;
}

export interface ModelTask<Output> {
  instructions: string;
  /** Sent as one JSON message, so that no text from a user gets the system or assistant role. */
  input: unknown;
  outputSchema: z.ZodType<Output>;
}

export interface ModelClient {
  /** Resolves to undefined after any failure, and without a call once the daily cap is reached. */
  requestJson: <Output>(task: ModelTask<Output>) => Promise<Output | undefined>;
}

const MAX_COMPLETION_TOKENS = 1500;

class ModelRefusalError extends Error {}
class IncompleteCompletionError extends Error {}

export function createModelClient(settings: ModelSettings, logEvent: LogEvent): ModelClient {
  const openAi = new OpenAI({
    baseURL: settings.baseUrl,
    apiKey: settings.apiKey,
    organization: null,
    project: null,
    maxRetries: 0,
    // Otherwise OPENAI_LOG=debug in the environment would print prompts.
    logLevel: 'off',
  });
  let usage = { day: getCurrentUtcDay(), callCount: 0 };

  function reserveCall(): boolean {
    const day = getCurrentUtcDay();
    if (usage.day !== day) usage = { day, callCount: 0 };
    if (usage.callCount >= settings.callsPerDay) return false;
    usage.callCount += 1;
    if (usage.callCount === settings.callsPerDay) logEvent('model-cap-reached');
    return true;
  }

  async function fetchOutput<Output>(task: ModelTask<Output>): Promise<Output> {
    const completion = await openAi.chat.completions.create(
      {
        model: settings.name,
        response_format: { type: 'json_object' },
        max_completion_tokens: MAX_COMPLETION_TOKENS,
        messages: [
          { role: 'system', content: task.instructions },
          { role: 'user', content: JSON.stringify(task.input) },
        ],
      },
      // The client's `timeout` option ends with the response headers; a signal covers the body too.
      { signal: AbortSignal.timeout(settings.timeoutMs) },
    );
    const [{ message, finish_reason: finishReason }] = completion.choices;
    if (message.refusal) throw new ModelRefusalError();
    if (finishReason !== 'stop' || !message.content) throw new IncompleteCompletionError();
    return task.outputSchema.parse(JSON.parse(message.content));
  }

  return {
    async requestJson(task) {
      if (!reserveCall()) return undefined;
      try {
        return await fetchOutput(task);
      } catch (error) {
        logEvent('model-call-failed', describeError(error));
        return undefined;
      }
    },
  };
}
