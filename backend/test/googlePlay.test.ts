import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify } from 'jose';
import { createGooglePlayClient } from '../src/clients/googlePlay';
import { parseSettings } from '../src/settings';
import { sendJson, stallBody, startLocalServer } from './support/localServer';
import {
  advanceClock,
  createTempFileWriter,
  createTestBackend,
  DAY_MS,
  PASS_SECRET,
} from './support/testBackend';

const writeTempFile = createTempFileWriter();
const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const PURCHASES_PATH = '/androidpublisher/v3/applications/com.example.app/purchases';
const YESTERDAY = new Date(Date.now() - DAY_MS).toISOString();
const TOMORROW = new Date(Date.now() + DAY_MS).toISOString();
const FREE_TRIAL = { offerPhase: { freeTrial: {} } };
const UNACKNOWLEDGED = { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' };

let google, endpoints, environment, backend;

const respondWith =
  (status, body = {}) =>
  (_request, response) =>
    sendJson(response, status, body);

const respondWithSubscription = (state, lineItem = {}, fields = {}) =>
  respondWith(200, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
    lineItems: [{ productId: 'annual', expiryTime: TOMORROW, ...lineItem }],
    ...fields,
  });

const checkReceipt = (receipt = 'purchase-token') => backend.checkReceipt('google-play', receipt);
const getEntitlement = async (receipt) => (await checkReceipt(receipt)).json().entitlement;
const getFirstRequest = (endpoint) => endpoint.mock.calls[0][0];

beforeEach(async () => {
  endpoints = {
    token: jest.fn(respondWith(200, { access_token: 'access-token', expires_in: 3600 })),
    subscription: jest.fn(respondWithSubscription('ACTIVE')),
    acknowledge: jest.fn((_request, response) => response.end()),
  };
  google = await startLocalServer((request, response) => {
    if (request.url === '/token') return endpoints.token(request, response);
    if (request.method === 'GET') return endpoints.subscription(request, response);
    return endpoints.acknowledge(request, response);
  });
  const serviceAccount = {
    client_email: 'backend@example.com',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${google.url}/token`,
  };
  environment = {
    GOOGLE_PLAY_API_URL: google.url,
    GOOGLE_PLAY_PACKAGE_NAME: 'com.example.app',
    GOOGLE_PLAY_PRODUCT_IDS: 'monthly,annual',
    GOOGLE_PLAY_SERVICE_ACCOUNT_PATH: writeTempFile('account.json', JSON.stringify(serviceAccount)),
  };
  backend = await createTestBackend(environment);
});

afterEach(() => {
  google.close();
  jest.restoreAllMocks();
});

describe('subscription state', () => {
  test.each([
    ['ACTIVE', 'paid', 'active', {}],
    ['ACTIVE', 'free trial', 'trial', FREE_TRIAL],
    [
      'ACTIVE',
      'after a trial offer',
      'active',
      { offerPhase: { basePrice: {} }, offerDetails: { offerId: 'trial' } },
    ],
    ['ACTIVE', 'another product', 'none', { productId: 'other' }],
    ['IN_GRACE_PERIOD', 'paid', 'active', {}],
    ['CANCELED', 'before expiryTime', 'active', {}],
    ['CANCELED', 'free trial', 'trial', FREE_TRIAL],
    ['CANCELED', 'after expiryTime', 'expired', { expiryTime: YESTERDAY }],
    ['ON_HOLD', 'paid', 'expired', {}],
    ['PAUSED', 'paid', 'expired', {}],
    ['EXPIRED', 'paid', 'expired', { expiryTime: YESTERDAY }],
    ['PENDING', 'unpaid', 'none', { expiryTime: undefined }],
    ['PENDING_PURCHASE_CANCELED', 'unpaid', 'none', { expiryTime: undefined }],
    ['UNSPECIFIED', 'paid', 'none', {}],
    ['UNDOCUMENTED', 'paid', 'none', {}],
  ])('%s (%s) is %s', async (state, _description, expected, lineItem) => {
    endpoints.subscription.mockImplementation(respondWithSubscription(state, lineItem));
    expect(await getEntitlement()).toBe(expected);
  });

  test('an abandoned plan change falls back to the linked purchase', async () => {
    endpoints.subscription.mockImplementationOnce(
      respondWithSubscription('PENDING_PURCHASE_CANCELED', {}, { linkedPurchaseToken: 'earlier' }),
    );
    expect(await getEntitlement()).toBe('active');
    expect(endpoints.subscription.mock.lastCall[0].url).toMatch(/\/tokens\/earlier$/);
  });

  test.each([400, 404, 410])('a token rejected with %i is none', async (status) => {
    endpoints.subscription.mockImplementation(respondWith(status));
    expect(await getEntitlement()).toBe('none');
  });

  test.each(['..', '\ud800'])('the malformed token %j is none without a request', async (token) => {
    expect(await getEntitlement(token)).toBe('none');
    expect(endpoints.subscription).not.toHaveBeenCalled();
  });
});

describe('failure to check', () => {
  test.each([
    ...[401, 403, 429, 500, 503].map((status) => [
      `status ${status}`,
      'subscription',
      respondWith(status),
    ]),
    [
      'an unknown package',
      'subscription',
      respondWith(404, { error: { errors: [{ reason: 'applicationNotFound' }] } }),
    ],
    ['an unexpected body', 'subscription', respondWith(200)],
    ['a reset connection', 'subscription', (_request, response) => response.destroy()],
    ['a rejected service account', 'token', respondWith(400, { error: 'invalid_grant' })],
  ])('%s is a 503 that logs no receipt', async (_name, endpointName, respond) => {
    endpoints[endpointName].mockImplementation(respond);
    const response = await checkReceipt('zebrawood');
    expect([response.statusCode, response.json().code]).toEqual([503, 'store-unavailable']);
    expect(backend.logs).toMatchObject([{ event: 'store-check-failed' }]);
    expect(JSON.stringify(backend.logs)).not.toContain('zebrawood');
  });

  test('a stalled body times out', async () => {
    endpoints.subscription.mockImplementation((_request, response) => stallBody(response));
    const client = createGooglePlayClient(
      parseSettings({ PASS_SECRET, ...environment }).googlePlay,
      300,
    );
    await expect(client.getSubscription('token')).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});

describe('requests', () => {
  test('the token request carries an assertion signed by the service account', async () => {
    await checkReceipt();
    const form = new URLSearchParams(getFirstRequest(endpoints.token).body);
    const { payload } = await jwtVerify(form.get('assertion'), publicKey, {
      algorithms: ['RS256'],
    });
    expect(form.get('grant_type')).toBe('urn:ietf:params:oauth:grant-type:jwt-bearer');
    expect(payload).toMatchObject({
      iss: 'backend@example.com',
      aud: `${google.url}/token`,
      scope: 'https://www.googleapis.com/auth/androidpublisher',
    });
  });

  test('the subscription request has the access token and an encoded purchase token', async () => {
    await checkReceipt('a/../b?c');
    expect(getFirstRequest(endpoints.subscription)).toMatchObject({
      url: `${PURCHASES_PATH}/subscriptionsv2/tokens/a%2F..%2Fb%3Fc`,
      headers: { authorization: 'Bearer access-token' },
    });
  });

  test('the access token is reused until it expires', async () => {
    await checkReceipt();
    await checkReceipt();
    expect(endpoints.token).toHaveBeenCalledTimes(1);
    advanceClock(3_600_000);
    await checkReceipt();
    expect(endpoints.token).toHaveBeenCalledTimes(2);
  });

  test('the access token is discarded after a 401', async () => {
    endpoints.subscription.mockImplementationOnce(respondWith(401));
    await checkReceipt();
    await checkReceipt();
    expect(endpoints.token).toHaveBeenCalledTimes(2);
  });
});

describe('acknowledgement', () => {
  test('a new trial is acknowledged', async () => {
    endpoints.subscription.mockImplementation(
      respondWithSubscription('ACTIVE', FREE_TRIAL, UNACKNOWLEDGED),
    );
    await checkReceipt();
    expect(getFirstRequest(endpoints.acknowledge)).toMatchObject({
      method: 'POST',
      url: `${PURCHASES_PATH}/subscriptions/annual/tokens/purchase-token:acknowledge`,
    });
  });

  test.each([
    ['an acknowledged purchase', respondWithSubscription('ACTIVE')],
    ['an unpaid purchase', respondWithSubscription('PENDING', {}, UNACKNOWLEDGED)],
  ])('none is sent for %s', async (_name, respond) => {
    endpoints.subscription.mockImplementation(respond);
    await checkReceipt();
    expect(endpoints.acknowledge).not.toHaveBeenCalled();
  });

  test('a failure is logged and still grants access', async () => {
    endpoints.subscription.mockImplementation(
      respondWithSubscription('ACTIVE', {}, UNACKNOWLEDGED),
    );
    endpoints.acknowledge.mockImplementation(respondWith(500));
    expect(await getEntitlement()).toBe('active');
    expect(backend.logs).toMatchObject([{ event: 'acknowledgement-failed', status: 500 }]);
  });
});
