import { MAX_ANSWER_LENGTH } from '@fragrant-path/knowledge/api/limits';
import { symptoms } from '@fragrant-path/knowledge/library/symptoms';
import { getRedFlagAdvice } from '@fragrant-path/knowledge/redFlags/advice';
import { findRedFlags } from '@fragrant-path/knowledge/redFlags/findRedFlags';
import { sendJson, stallBody, startLocalServer } from './support/localServer';
import { advanceClock, createTestBackend, DAY_MS, RULES_REPLY } from './support/testBackend';

const PASSAGE = 'Lavender calms the mind.';
const REWORDING = 'People often reach for lavender to calm the mind.';
const DRAFT_REPLY = { ...RULES_REPLY, text: `Yes.\n\n${PASSAGE}\n\nUse 2 drops in 10 ml.` };

let model, handleCompletion, backend;

function respondWithMessage(message, finishReason = 'stop') {
  const choice = {
    index: 0,
    finish_reason: finishReason,
    message: { role: 'assistant', ...message },
  };
  return (_request, response) => sendJson(response, 200, { choices: [choice] });
}
const respondWithOutput = (output, finishReason) =>
  respondWithMessage({ content: JSON.stringify(output) }, finishReason);

async function createModelBackend(environment) {
  const modelBackend = await createTestBackend({
    MODEL_BASE_URL: `${model.url}/v1`,
    MODEL_NAME: 'test-model',
    MODEL_API_KEY: 'test-key',
    ...environment,
  });
  modelBackend.engines.answerQuestion.mockReturnValue({ ...DRAFT_REPLY, rewordableText: PASSAGE });
  return modelBackend;
}

const getChatReply = async () => (await backend.sendPrompt('chat', 'Is zebrawood calming?')).json();
const getModelRequest = () => handleCompletion.mock.lastCall[0];
const getModelInput = () => JSON.parse(JSON.parse(getModelRequest().body).messages[1].content);

beforeEach(async () => {
  handleCompletion = jest.fn(respondWithOutput({ text: REWORDING }));
  model = await startLocalServer(handleCompletion);
  backend = await createModelBackend();
});

afterEach(() => {
  model.close();
  jest.restoreAllMocks();
});

describe('model client', () => {
  test('calls the configured endpoint with the API key', async () => {
    await getChatReply();
    expect(getModelRequest()).toMatchObject({
      url: '/v1/chat/completions',
      headers: { authorization: 'Bearer test-key' },
    });
  });

  test('sends the conversation as data', async () => {
    await getChatReply();
    expect(JSON.parse(getModelRequest().body)).toMatchObject({
      model: 'test-model',
      messages: [
        { role: 'system', content: expect.not.stringContaining('zebrawood') },
        { role: 'user' },
      ],
    });
    expect(getModelInput()).toMatchObject({
      conversation: [{ role: 'user', text: 'Is zebrawood calming?' }],
      draft: PASSAGE,
    });
  });

  describe.each([
    ...[401, 429, 500].map((status) => [
      `status ${status}`,
      ({ body }, response) => sendJson(response, status, { error: { message: body } }),
    ]),
    ['a reset connection', (_request, response) => response.destroy()],
    ['an HTML page', (_request, response) => response.end('<p>zebrawood</p>')],
    ['no choices', (_request, response) => sendJson(response, 200, { choices: [] })],
    ['a refusal', respondWithMessage({ content: null, refusal: 'Not zebrawood.' })],
    ['a truncated completion', respondWithOutput({ text: REWORDING }, 'length')],
    ['a filtered completion', respondWithOutput({ text: REWORDING }, 'content_filter')],
    ['content that is not JSON', respondWithMessage({ content: 'zebrawood' })],
    ['JSON of another shape', respondWithOutput({ text: ['zebrawood'] })],
    ['blank text', respondWithOutput({ text: ' ' })],
  ])('after %s', (_name, respond) => {
    beforeEach(() => {
      handleCompletion.mockImplementation(respond);
    });

    test('the reply is the rules’ answer', async () => {
      expect(await getChatReply()).toEqual(DRAFT_REPLY);
    });

    test('the call is not retried', async () => {
      await getChatReply();
      expect(handleCompletion).toHaveBeenCalledTimes(1);
    });

    test('the failure is logged without the prompt', async () => {
      await getChatReply();
      expect(backend.logs).toMatchObject([{ event: 'model-call-failed' }]);
      expect(JSON.stringify(backend.logs)).not.toContain('zebrawood');
    });
  });

  test.each([
    ['stalled headers', () => {}],
    ['a stalled body', (_request, response) => stallBody(response)],
  ])('the timeout covers %s', async (_name, respond) => {
    backend = await createModelBackend({ MODEL_TIMEOUT_MS: '300' });
    handleCompletion.mockImplementation(respond);
    expect(await getChatReply()).toEqual(DRAFT_REPLY);
  });

  test('concurrent requests cannot exceed the daily cap', async () => {
    backend = await createModelBackend({ MODEL_CALLS_PER_DAY: '2' });
    const replies = await Promise.all(Array.from({ length: 5 }, getChatReply));
    expect(handleCompletion).toHaveBeenCalledTimes(2);
    expect(replies.filter((reply) => !reply.isModelWritten)).toEqual(Array(3).fill(DRAFT_REPLY));
  });

  test('the daily cap resets on the next UTC day', async () => {
    backend = await createModelBackend({ MODEL_CALLS_PER_DAY: '1' });
    await getChatReply();
    advanceClock(DAY_MS);
    expect((await getChatReply()).isModelWritten).toBe(true);
  });
});

describe('chat rewording', () => {
  test('replaces only the rewordable passage and ignores the model’s other fields', async () => {
    handleCompletion.mockImplementation(
      respondWithOutput({
        text: REWORDING,
        sourceType: 'literature',
        citations: [{ title: 'Invented', ref: 'PMID:0' }],
        acupointCodes: ['ZZ9'],
        patternId: 'invented',
        choices: ['Invented'],
        confidence: 'high',
      }),
    );
    expect(await getChatReply()).toEqual({
      ...DRAFT_REPLY,
      text: `Yes.\n\n${REWORDING}\n\nUse 2 drops in 10 ml.`,
      isModelWritten: true,
    });
  });

  test.each([
    ['new-word', 'Moonflower and lavender calm the mind.'],
    ['too-long', PASSAGE.padEnd(MAX_ANSWER_LENGTH, '.')],
  ])('a %s violation gives the rules’ answer', async (violation, text) => {
    handleCompletion.mockImplementation(respondWithOutput({ text }));
    expect(await getChatReply()).toEqual(DRAFT_REPLY);
    expect(backend.logs).toEqual([{ event: 'rewording-rejected', violation }]);
  });

  test.each([undefined, 'Not in the text.'])(
    'rewordableText %j causes no model call',
    async (rewordableText) => {
      backend.engines.answerQuestion.mockReturnValue({ ...DRAFT_REPLY, rewordableText });
      expect(await getChatReply()).toEqual(DRAFT_REPLY);
      expect(handleCompletion).not.toHaveBeenCalled();
    },
  );

  test('without a model the draft is sent, less its rewordableText field', async () => {
    backend = await createModelBackend({ MODEL_BASE_URL: '', MODEL_NAME: '', MODEL_API_KEY: '' });
    expect(await getChatReply()).toEqual(DRAFT_REPLY);
  });
});

describe('interview findings', () => {
  const createFinding = (index, isPresent) => ({
    symptomId: symptoms.getAll()[index].id,
    isPresent,
  });

  async function getEngineFindings(findings) {
    handleCompletion.mockImplementation(respondWithOutput({ findings }));
    await backend.sendPrompt('pattern', 'I feel off colour');
    return backend.engines.advanceInterview.mock.lastCall[1];
  }

  test('known ids reach the engine and unknown ids are dropped', async () => {
    const findings = [createFinding(0, true), createFinding(1, false)];
    expect(
      await getEngineFindings([...findings, { symptomId: 'invented', isPresent: true }]),
    ).toEqual(findings);
  });

  test('a repeated finding counts once', async () => {
    expect(await getEngineFindings([createFinding(0, true), createFinding(0, true)])).toHaveLength(
      1,
    );
  });

  test('contradictory findings are dropped', async () => {
    expect(await getEngineFindings([createFinding(0, true), createFinding(0, false)])).toEqual([]);
  });

  test('the engine runs alone after invalid output', async () => {
    expect(await getEngineFindings('not a list')).toBeUndefined();
  });

  test('the model reads typed text and no selected chips', async () => {
    const question = { role: 'assistant', text: 'Any of these?', choices: ['Thirst', 'Not sure'] };
    await backend.sendPrompt('pattern', 'Thirst; sore knees', [
      { role: 'user', text: 'tired' },
      question,
      { role: 'user', text: 'Not sure' },
      question,
    ]);
    expect(getModelInput().statements.map(({ text }) => text)).toEqual(['tired', 'sore knees']);
  });
});

describe('urgent gate', () => {
  const URGENT_PROMPT = 'I have chest pain';

  test.each(['chat', 'pattern'])(
    'a red flag ends %s with advice and no model call',
    async (tool) => {
      const { title, advice } = getRedFlagAdvice(findRedFlags(URGENT_PROMPT)[0].kind);
      expect((await backend.sendPrompt(tool, URGENT_PROMPT)).json()).toEqual({
        text: `${title}\n${advice}`,
        sourceType: 'kb',
        citations: [],
        acupointCodes: [],
        isModelWritten: false,
        isUrgent: true,
      });
      expect(handleCompletion).not.toHaveBeenCalled();
    },
  );

  test('a denied red flag reaches the engine', async () => {
    expect((await backend.sendPrompt('pattern', 'a cough but no chest pain')).json()).toEqual(
      RULES_REPLY,
    );
  });

  test('advice for many red flags stays within the answer limit', async () => {
    const prompt =
      'chest pain, I can’t breathe, I fainted, had a seizure, am coughing up blood, my face is drooping, my throat is swelling, I swallowed eucalyptus oil and I want to end my life';
    const reply = (await backend.sendPrompt('chat', prompt)).json();
    expect(reply.text.split('\n\n').length).toBeGreaterThan(1);
    expect(reply.text.length).toBeLessThanOrEqual(MAX_ANSWER_LENGTH);
  });

  test.each([
    ['pattern', 'user', true],
    ['pattern', 'assistant', undefined],
    ['chat', 'user', undefined],
  ])(
    'in %s, a red flag in an earlier %s message gives isUrgent %s',
    async (tool, role, expected) => {
      const response = await backend.sendPrompt(tool, 'I also sleep badly', [
        { role, text: URGENT_PROMPT },
      ]);
      expect([response.statusCode, response.json().isUrgent]).toEqual([200, expected]);
    },
  );
});
