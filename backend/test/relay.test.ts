import * as limits from '@fragrant-path/knowledge/api/limits';
import fc from 'fast-check';
import { MAX_BODY_BYTES } from '../src/api/guards';
import { issuePass } from '../src/domain/entitlement/pass';
import { advanceClock, createTestBackend, DAY_MS, PASS_SECRET } from './support/testBackend';

const CHAT = { tool: 'chat', prompt: 'What is zebrawood?', messages: [] };
const ECHO_STORE = { additionalStores: { echo: async (receipt) => receipt } };

const createPassOptions = (pass) => ({ headers: { authorization: `Bearer ${pass}` } });
const getChatStatus = async (backend, options) =>
  (await backend.post('/ai/chat', CHAT, options)).statusCode;

afterEach(() => jest.restoreAllMocks());

describe('entitlement', () => {
  test.each(['trial', 'active'])('%s gets the shared pass of the day', async (entitlement) => {
    const response = await (
      await createTestBackend({}, ECHO_STORE)
    ).checkReceipt('echo', entitlement);
    expect(response.json()).toEqual({ entitlement, pass: issuePass(PASS_SECRET) });
  });

  test.each(['expired', 'none'])('%s gets no pass', async (entitlement) => {
    const response = await (
      await createTestBackend({}, ECHO_STORE)
    ).checkReceipt('echo', entitlement);
    expect(response.json()).toEqual({ entitlement });
  });

  test.each([
    ['sandbox', 400, 'unknown-store'],
    ['constructor', 400, 'unknown-store'],
    ['app-store', 503, 'store-unavailable'],
    ['google-play', 503, 'store-unavailable'],
  ])('with no store configured, %s is %i', async (store, status, code) => {
    const response = await (await createTestBackend()).checkReceipt(store, 'active');
    expect([response.statusCode, response.json().code]).toEqual([status, code]);
  });
});

describe('pass', () => {
  test.each([
    ['an empty pass', ''],
    ['a mistyped pass', 'mistyped'],
    ['a non-ASCII pass of the right length', 'é'.repeat(43)],
    ['a pass from another secret', issuePass('another secret')],
  ])('%s is 401', async (_name, pass) => {
    expect(await getChatStatus(await createTestBackend(), createPassOptions(pass))).toBe(401);
  });

  test.each(['/ai/chat', '/ai/pattern'])('%s without the header is 401', async (url) => {
    const { server } = await createTestBackend();
    expect((await server.inject({ method: 'POST', url, payload: CHAT })).statusCode).toBe(401);
  });

  test.each([
    [0, 200],
    [1, 200],
    [2, 401],
    [-1, 401],
  ])('a pass aged %i days gets %i', async (ageDays, status) => {
    advanceClock(0);
    const pass = issuePass(PASS_SECRET);
    advanceClock(ageDays * DAY_MS);
    expect(await getChatStatus(await createTestBackend(), createPassOptions(pass))).toBe(status);
  });
});

describe('request limits', () => {
  const message = { role: 'user', text: 'zebrawood' };

  test.each(['气', '\u0001'])(
    'the largest valid request made of %j fits the body limit',
    async (character) => {
      const messages = Array(limits.MAX_HISTORY_MESSAGES).fill({
        role: 'assistant',
        text: character.repeat(limits.MAX_ANSWER_LENGTH),
        choices: Array(limits.MAX_CHOICE_COUNT).fill(character.repeat(limits.MAX_CHOICE_LENGTH)),
      });
      const backend = await createTestBackend();
      const response = await backend.sendPrompt(
        'pattern',
        character.repeat(limits.MAX_PROMPT_LENGTH),
        messages,
      );
      expect(response.statusCode).toBe(200);
    },
  );

  test.each([
    [
      'a long prompt',
      'body/prompt',
      { ...CHAT, prompt: 'zebrawood'.padEnd(limits.MAX_PROMPT_LENGTH + 1, '!') },
    ],
    ['a blank prompt', 'body/prompt', { ...CHAT, prompt: ' \n' }],
    [
      'a long history',
      'body/messages',
      { ...CHAT, messages: Array(limits.MAX_HISTORY_MESSAGES + 1).fill(message) },
    ],
    [
      'an unknown role',
      'body/messages/0/role',
      { ...CHAT, messages: [{ ...message, role: 'zebrawood' }] },
    ],
    ['the other route’s tool', 'body/tool', { ...CHAT, tool: 'pattern' }],
    ['malformed JSON', 'application/json', '{"prompt": zebrawood'],
  ])('%s is a 400 that names %s and echoes nothing', async (_name, cause, payload) => {
    const response = await (await createTestBackend()).post('/ai/chat', payload);
    expect(response.statusCode).toBe(400);
    expect(response.json()).toEqual({
      code: 'invalid-request',
      message: expect.stringContaining(cause),
    });
    expect(response.body).not.toContain('zebrawood');
  });

  test.each([
    [
      'an oversized body',
      413,
      'body-too-large',
      ['/ai/chat', 'zebrawood'.padEnd(MAX_BODY_BYTES + 1)],
    ],
    [
      'another content type',
      400,
      'invalid-request',
      ['/ai/chat', '{}', { headers: { 'content-type': 'text/zebrawood' } }],
    ],
    ['a malformed URL', 400, 'invalid-request', ['/zebrawood%zz', CHAT]],
    ['an unknown route', 404, 'not-found', ['/zebrawood', CHAT]],
  ])('%s is a %i that echoes nothing', async (_name, status, code, request) => {
    const response = await (await createTestBackend()).post(...request);
    expect([response.statusCode, response.json().code]).toEqual([status, code]);
    expect(response.body).not.toContain('zebrawood');
  });

  test('arbitrary JSON is 400', async () => {
    const backend = await createTestBackend();
    const urls = fc.constantFrom('/ai/chat', '/ai/pattern', '/entitlement');
    const property = fc.asyncProperty(urls, fc.json(), async (url, payload) => {
      expect((await backend.post(url, payload)).statusCode).toBe(400);
    });
    await fc.assert(property, { seed: 1 });
  });
});

describe('hourly limit', () => {
  let backend;
  const createProxyOptions = (remoteAddress, forwardedFor) => ({
    remoteAddress,
    headers: { 'x-forwarded-for': forwardedFor },
  });

  beforeEach(async () => {
    backend = await createTestBackend(
      {
        AI_REQUESTS_PER_HOUR: '1',
        ENTITLEMENT_REQUESTS_PER_HOUR: '1',
        TRUSTED_PROXIES: '10.0.0.0/8',
      },
      ECHO_STORE,
    );
  });

  test('both AI routes share one counter', async () => {
    await getChatStatus(backend);
    const response = await backend.sendPrompt('pattern', 'headache');
    expect([response.statusCode, response.json().code]).toEqual([429, 'rate-limited']);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  test('the counter resets after an hour', async () => {
    await getChatStatus(backend);
    advanceClock(3_600_000);
    expect(await getChatStatus(backend)).toBe(200);
  });

  test('a request with a wrong pass is not counted', async () => {
    await getChatStatus(backend, createPassOptions('mistyped'));
    expect(await getChatStatus(backend)).toBe(200);
  });

  test('entitlement checks have a separate counter', async () => {
    await getChatStatus(backend);
    expect((await backend.checkReceipt('echo', 'trial')).statusCode).toBe(200);
    expect((await backend.checkReceipt('echo', 'trial')).statusCode).toBe(429);
  });

  test.each([
    [
      'another client behind the proxy',
      200,
      createProxyOptions('10.0.0.1', '192.0.2.1'),
      createProxyOptions('10.0.0.1', '192.0.2.2'),
    ],
    [
      'a spoofed header through the proxy',
      429,
      createProxyOptions('10.0.0.1', '192.0.2.1'),
      createProxyOptions('10.0.0.1', '192.0.2.9, 192.0.2.1'),
    ],
    [
      'a spoofed header from a direct client',
      429,
      createProxyOptions('192.0.2.1', '192.0.2.8'),
      createProxyOptions('192.0.2.1', '192.0.2.9'),
    ],
    [
      'another address in the same IPv6 /64',
      429,
      { remoteAddress: '2001:db8::1' },
      { remoteAddress: '2001:db8::2' },
    ],
  ])('%s gets %i', async (_name, status, firstRequest, secondRequest) => {
    await getChatStatus(backend, firstRequest);
    expect(await getChatStatus(backend, secondRequest)).toBe(status);
  });

  test('no proxy is trusted by default', async () => {
    backend = await createTestBackend({ AI_REQUESTS_PER_HOUR: '1' });
    await getChatStatus(backend, createProxyOptions('10.0.0.1', '192.0.2.1'));
    expect(await getChatStatus(backend, createProxyOptions('10.0.0.1', '192.0.2.2'))).toBe(429);
  });
});

describe('logging', () => {
  test('served and rejected requests log nothing', async () => {
    const backend = await createTestBackend({}, ECHO_STORE);
    await getChatStatus(backend);
    await getChatStatus(backend, createPassOptions('mistyped'));
    await backend.post('/ai/chat', '{');
    await backend.checkReceipt('echo', 'trial');
    expect(backend.logs).toEqual([]);
  });

  test('an error that quotes the prompt reaches neither the log nor the reply', async () => {
    const backend = await createTestBackend();
    backend.engines.answerQuestion.mockImplementation(({ prompt }) => {
      throw new TypeError(prompt);
    });
    const response = await backend.sendPrompt('chat', 'zebrawood\n    at zebrawood');
    expect(response.statusCode).toBe(500);
    expect(backend.logs).toMatchObject([{ event: 'request-failed', errorType: 'TypeError' }]);
    expect(JSON.stringify([backend.logs, response.body])).not.toMatch(/zebrawood|127\.0\.0\.1/);
  });
});

test.each([
  ['https://app.example.com', 'https://app.example.com', true],
  ['https://app.example.com', 'https://other.example.com', false],
  ['', 'https://app.example.com', false],
])('with CORS_ORIGINS=%j, %s is allowed: %s', async (CORS_ORIGINS, origin, isAllowed) => {
  const { server } = await createTestBackend({ CORS_ORIGINS });
  const headers = { origin, 'access-control-request-method': 'POST' };
  const response = await server.inject({ method: 'OPTIONS', url: '/ai/chat', headers });
  expect(response.headers['access-control-allow-origin']).toBe(isAllowed ? origin : undefined);
});

test('the health route needs no pass', async () => {
  const { server } = await createTestBackend();
  expect((await server.inject('/health')).json()).toEqual({ status: 'ok' });
});
