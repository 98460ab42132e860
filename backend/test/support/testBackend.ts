import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildServer } from '../../src/api/buildServer';
import { issuePass } from '../../src/domain/entitlement/pass';
import { parseSettings } from '../../src/settings';

export const PASS_SECRET = 'test-secret-with-at-least-32-characters';
export const DAY_MS = 86_400_000;

export const RULES_REPLY = {
  text: 'An answer from the rules.',
  sourceType: 'kb',
  citations: [{ title: 'Lavender', ref: 'oil:lavender' }],
  acupointCodes: ['HT7'],
  isModelWritten: false,
};

/** Builds an in-process backend with mock engines. Pass `engines: undefined` for the real ones. */
export async function createTestBackend(environment = {}, options = {}) {
  const logs = [];
  const engines = {
    answerQuestion: jest.fn(() => RULES_REPLY),
    advanceInterview: jest.fn(() => RULES_REPLY),
  };
  const server = await buildServer(parseSettings({ PASS_SECRET, ...environment }), {
    engines,
    logEvent: (event, details) => logs.push({ event, ...details }),
    ...options,
  });
  const post = (url, payload, { headers, ...injectOptions } = {}) =>
    server.inject({
      method: 'POST',
      url,
      payload,
      headers: {
        'content-type': 'application/json',
        authorization: `Bearer ${issuePass(PASS_SECRET)}`,
        ...headers,
      },
      ...injectOptions,
    });
  return {
    server,
    engines,
    logs,
    post,
    sendPrompt: (tool, prompt, messages = []) => post(`/ai/${tool}`, { tool, prompt, messages }),
    checkReceipt: (store, receipt) => post('/entitlement', { store, receipt }),
  };
}

/** Returns a function that writes files into a directory that is removed after the test file. */
export function createTempFileWriter() {
  const directory = mkdtempSync(path.join(tmpdir(), 'fragrant-path-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return (name, contents) => {
    const filePath = path.join(directory, name);
    writeFileSync(filePath, contents);
    return filePath;
  };
}

export function advanceClock(offsetMs) {
  const timeMs = Date.now() + offsetMs;
  jest.spyOn(Date, 'now').mockReturnValue(timeMs);
}
