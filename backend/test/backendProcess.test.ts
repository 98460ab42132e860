import { stallBody, startLocalServer } from './support/localServer';
import { fetchSandboxPass, postJson, spawnServer } from './support/serverProcess';
import { PASS_SECRET } from './support/testBackend';

const RELEASE_ENTRY = 'backend/src/main.ts';
const DEV_ENTRY = 'dev/backend.ts';
const OPENING = { tool: 'pattern', prompt: 'headache, cold hands', messages: [] };

const backends = [];

async function spawnBackend(entryPath, environment) {
  const backend = await spawnServer(entryPath, environment);
  backends.push(backend);
  return backend;
}

afterEach(() => Promise.all(backends.splice(0).map((backend) => backend.stop())));

test('the release entry exits without PASS_SECRET and names it', async () => {
  await expect(spawnBackend(RELEASE_ENTRY)).rejects.toThrow(
    /Exit code 1.*PASS_SECRET: is required/s,
  );
});

test('the release entry does not know the sandbox store', async () => {
  const { url } = await spawnBackend(RELEASE_ENTRY, { PASS_SECRET });
  const response = await postJson(`${url}/entitlement`, { store: 'sandbox', receipt: 'active' });
  expect(await response.json()).toMatchObject({ code: 'unknown-store' });
});

test('a second process accepts the first one’s pass and continues its interview', async () => {
  const [first, second] = await Promise.all(
    [DEV_ENTRY, RELEASE_ENTRY].map((entryPath) => spawnBackend(entryPath, { PASS_SECRET })),
  );
  const pass = await fetchSandboxPass(first.url);
  const sendTurn = ({ url }, body) => postJson(`${url}/ai/pattern`, body, pass);
  const { text, choices } = await (await sendTurn(first, OPENING)).json();
  const nextTurn = {
    tool: 'pattern',
    prompt: 'it is worse in cold weather',
    messages: [
      { role: 'user', text: OPENING.prompt },
      { role: 'assistant', text, choices },
    ],
  };
  const response = await sendTurn(second, nextTurn);
  expect(response.status).toBe(200);
  expect(await response.json()).toEqual(await (await sendTurn(first, nextTurn)).json());
});

describe('with a stalled model', () => {
  let model, backend, onModelRequest;

  beforeEach(async () => {
    onModelRequest = jest.fn();
    model = await startLocalServer((_request, response) => {
      stallBody(response);
      onModelRequest();
    });
    backend = await spawnBackend(DEV_ENTRY, {
      MODEL_BASE_URL: model.url,
      MODEL_NAME: 'test-model',
      MODEL_API_KEY: 'test-key',
      MODEL_TIMEOUT_MS: '2000',
      OPENAI_LOG: 'debug',
    });
  });

  afterEach(() => model.close());

  const sendOpening = async () =>
    postJson(`${backend.url}/ai/pattern`, OPENING, await fetchSandboxPass(backend.url));

  test('SIGTERM finishes the open request, closes its connection and exits with code 0', async () => {
    onModelRequest.mockImplementation(() => backend.stop());
    const response = await sendOpening();
    expect([response.status, response.headers.get('connection')]).toEqual([200, 'close']);
    expect(await onModelRequest.mock.results[0].value).toBe(0);
  });

  test('the process prints no prompt, key or address, even with OPENAI_LOG=debug', async () => {
    await sendOpening();
    await backend.stop();
    expect(backend.getOutput()).toContain('model-call-failed');
    expect(backend.getOutput()).not.toMatch(/headache|test-key|127\.0\.0\.1/);
  });
});
