import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';
import { DAY_MS } from './testBackend';

const DER_NULL = new Uint8Array([5, 0]);
const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

export function generateKeys() {
  return crypto.subtle.generateKey(KEY_ALGORITHM, true, ['sign', 'verify']);
}

async function createCertificate({ name, issuer, isCa, oid, value = DER_NULL, ...overrides }) {
  const keys = await generateKeys();
  const certificate = await X509CertificateGenerator.create(
    {
      subject: `CN=${name}`,
      issuer: issuer?.certificate.subject ?? `CN=${name}`,
      publicKey: keys.publicKey,
      signingKey: (issuer?.keys ?? keys).privateKey,
      signingAlgorithm: KEY_ALGORITHM,
      notBefore: new Date(Date.now() - 100 * DAY_MS),
      notAfter: new Date(Date.now() + 100 * DAY_MS),
      extensions: [
        new BasicConstraintsExtension(isCa, undefined, true),
        ...(oid ? [new Extension(oid, false, value)] : []),
      ],
      ...overrides,
    },
    crypto,
  );
  return { keys, certificate };
}

/** Generates a chain shaped like the App Store's, with optional overrides for each certificate. */
export async function createChain(overrides = {}) {
  const root = await createCertificate({ name: 'Test Root', isCa: true, ...overrides.root });
  const intermediate = await createCertificate({
    name: 'Test Intermediate',
    issuer: root,
    isCa: true,
    oid: '1.2.840.113635.100.6.2.1',
    ...overrides.intermediate,
  });
  const leaf = await createCertificate({
    name: 'Test Leaf',
    issuer: intermediate,
    isCa: false,
    oid: '1.2.840.113635.100.6.11.1',
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    x5c,
    rootPem: root.certificate.toString('pem'),
    signPayload: (payload, header = {}, key = leaf.keys.privateKey) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c, ...header }).sign(key),
  };
}
