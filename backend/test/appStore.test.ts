import { createChain, generateKeys } from './support/certificateChain';
import { createTempFileWriter, createTestBackend, DAY_MS } from './support/testBackend';

const writeTempFile = createTempFileWriter();
const YESTERDAY = Date.now() - DAY_MS;
const TOMORROW = Date.now() + DAY_MS;
const COMMON_FIELDS = {
  signedDate: Date.now(),
  originalTransactionId: '1000',
  environment: 'Production',
};
const TRANSACTION = {
  ...COMMON_FIELDS,
  bundleId: 'com.example.app',
  productId: 'annual',
  expiresDate: TOMORROW,
};

async function checkReceipt(trustedChain, receipt, environment = {}) {
  const backend = await createTestBackend({
    APP_STORE_BUNDLE_ID: 'com.example.app',
    APP_STORE_PRODUCT_IDS: 'monthly, annual',
    APP_STORE_ROOT_CERTIFICATE_PATHS: writeTempFile('root.pem', trustedChain.rootPem),
    ...environment,
  });
  return (await backend.checkReceipt('app-store', receipt)).json().entitlement;
}

let chain;
beforeAll(async () => {
  chain = await createChain();
});

describe('transaction state', () => {
  test.each([
    ['a paid period', 'active', {}],
    ['a free trial', 'trial', { offerType: 1, offerDiscountType: 'FREE_TRIAL' }],
    ['an introductory offer with price 0', 'trial', { offerType: 1, price: 0 }],
    [
      'a paid introductory offer',
      'active',
      { offerType: 1, offerDiscountType: 'PAY_UP_FRONT', price: 990 },
    ],
    ['an ended period', 'expired', { expiresDate: YESTERDAY }],
    ['an ended trial', 'expired', { expiresDate: YESTERDAY, offerDiscountType: 'FREE_TRIAL' }],
    ['a revoked purchase', 'expired', { revocationDate: YESTERDAY }],
    ['a transaction superseded by an upgrade', 'expired', { isUpgraded: true }],
    ['the Sandbox environment', 'active', { environment: 'Sandbox' }],
    ['the Xcode environment', 'none', { environment: 'Xcode' }],
    ['the LocalTesting environment', 'none', { environment: 'LocalTesting' }],
    ['another bundle', 'none', { bundleId: 'com.example.other' }],
    ['another product', 'none', { productId: 'coins' }],
    ['a missing expiresDate', 'none', { expiresDate: undefined }],
  ])('%s is %s', async (_name, expected, fields) => {
    const receipt = await chain.signPayload({ ...TRANSACTION, ...fields });
    expect(await checkReceipt(chain, receipt)).toBe(expected);
  });

  test('Sandbox is none when only Production is configured', async () => {
    const receipt = await chain.signPayload({ ...TRANSACTION, environment: 'Sandbox' });
    expect(await checkReceipt(chain, receipt, { APP_STORE_ENVIRONMENTS: 'Production' })).toBe(
      'none',
    );
  });
});

describe('grace period', () => {
  async function checkLapsedReceipt({ transaction, renewalInfo, renewalChain = chain }) {
    const parts = await Promise.all([
      chain.signPayload({ ...TRANSACTION, expiresDate: YESTERDAY, ...transaction }),
      renewalChain.signPayload({
        ...COMMON_FIELDS,
        gracePeriodExpiresDate: TOMORROW,
        ...renewalInfo,
      }),
    ]);
    return checkReceipt(chain, parts.join(','));
  }

  test.each([
    ['a current grace period', 'active', {}],
    ['an ended grace period', 'expired', { renewalInfo: { gracePeriodExpiresDate: YESTERDAY } }],
    [
      'billing retry without grace',
      'expired',
      { renewalInfo: { gracePeriodExpiresDate: undefined, isInBillingRetryPeriod: true } },
    ],
    ['grace for another transaction', 'expired', { renewalInfo: { originalTransactionId: '2' } }],
    ['grace in another environment', 'expired', { renewalInfo: { environment: 'Sandbox' } }],
    ['grace after revocation', 'expired', { transaction: { revocationDate: YESTERDAY } }],
  ])('%s is %s', async (_name, expected, overrides) => {
    expect(await checkLapsedReceipt(overrides)).toBe(expected);
  });

  test('renewal info from an untrusted chain is ignored', async () => {
    expect(await checkLapsedReceipt({ renewalChain: await createChain() })).toBe('expired');
  });
});

describe('signature verification', () => {
  test.each([
    ['a leaf without its extension', { leaf: { oid: undefined } }],
    [
      'a leaf with the OID only inside another extension',
      { leaf: { oid: '1.2.3.4', value: Buffer.from('060a2a864886f76364060b01', 'hex') } },
    ],
    ['an intermediate without its extension', { intermediate: { oid: undefined } }],
    ['an intermediate that is not a CA', { intermediate: { isCa: false } }],
    ['a self-signed intermediate', { intermediate: { issuer: undefined } }],
    ['an expired leaf', { leaf: { notAfter: new Date(YESTERDAY) } }],
    ['a leaf that is not yet valid', { leaf: { notBefore: new Date(TOMORROW) } }],
    ['an expired intermediate', { intermediate: { notAfter: new Date(YESTERDAY) } }],
    ['an expired root', { root: { notAfter: new Date(YESTERDAY) } }],
  ])('rejects %s', async (_name, overrides) => {
    const invalidChain = await createChain(overrides);
    expect(await checkReceipt(invalidChain, await invalidChain.signPayload(TRANSACTION))).toBe(
      'none',
    );
  });

  test('accepts a leaf that expired after signedDate', async () => {
    const oldChain = await createChain({ leaf: { notAfter: new Date(YESTERDAY) } });
    const receipt = await oldChain.signPayload({ ...TRANSACTION, signedDate: YESTERDAY - DAY_MS });
    expect(await checkReceipt(oldChain, receipt)).toBe('active');
  });

  test('rejects a chain that brings its own root with the trusted name', async () => {
    const receipt = await (await createChain()).signPayload(TRANSACTION);
    expect(await checkReceipt(chain, receipt)).toBe('none');
  });

  test('rejects a leaf that the intermediate did not sign', async () => {
    const forgedChain = await createChain({
      leaf: { signingKey: (await generateKeys()).privateKey },
    });
    expect(await checkReceipt(forgedChain, await forgedChain.signPayload(TRANSACTION))).toBe(
      'none',
    );
  });

  test.each([
    [
      'a signature from another key',
      async () => chain.signPayload(TRANSACTION, {}, (await generateKeys()).privateKey),
    ],
    [
      'the HS256 algorithm',
      () => chain.signPayload(TRANSACTION, { alg: 'HS256' }, Buffer.from(chain.x5c[0], 'base64')),
    ],
    [
      'a chain of two certificates',
      () => chain.signPayload(TRANSACTION, { x5c: chain.x5c.slice(0, 2) }),
    ],
    ['text that is not a JWS', () => 'trial'],
  ])('rejects %s', async (_name, createReceipt) => {
    expect(await checkReceipt(chain, await createReceipt())).toBe('none');
  });
});
