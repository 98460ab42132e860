import { X509Certificate } from 'node:crypto';
import { decodeProtectedHeader, jwtVerify } from 'jose';
import { z } from 'zod';
import { getExtensionOids } from './certificateExtensions';

export interface AppStoreSettings {
  bundleId: string;
  productIds: string[];
  environments: string[];
  rootCertificates: X509Certificate[];
}

/** 1.2.840.113635.100.6.11.1 */
const LEAF_EXTENSION_OID = '2a864886f76364060b01';
/** 1.2.840.113635.100.6.2.1 */
const INTERMEDIATE_EXTENSION_OID = '2a864886f76364060201';
const CLOCK_SKEW_MS = 60_000;

const chainSchema = z.array(z.base64()).length(3);

// Dates are Unix times in milliseconds.
const signedPayloadSchema = z.object({
  signedDate: z.number(),
  originalTransactionId: z.string(),
  environment: z.string(),
});

export const transactionSchema = signedPayloadSchema.extend({
  bundleId: z.string(),
  productId: z.string(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  isUpgraded: z.boolean().optional(),
  offerType: z.number().optional(),
  offerDiscountType: z.string().optional(),
  price: z.number().optional(),
});
export type Transaction = z.infer<typeof transactionSchema>;

export const renewalInfoSchema = signedPayloadSchema.extend({
  gracePeriodExpiresDate: z.number().optional(),
});

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return certificate.issuer === issuer.subject && certificate.verify(issuer.publicKey);
}

function isValidAt(certificate: X509Certificate, timeMs: number): boolean {
  return (
    Date.parse(certificate.validFrom) <= timeMs + CLOCK_SKEW_MS &&
    Date.parse(certificate.validTo) >= timeMs - CLOCK_SKEW_MS
  );
}

/** Returns the payload of a JWS that the App Store signed, and undefined for any other input. */
export async function verifySignedPayload<Payload extends { signedDate: number }>(
  jws: string,
  payloadSchema: z.ZodType<Payload>,
  rootCertificates: X509Certificate[],
): Promise<Payload | undefined> {
  try {
    // The third certificate is the sender's copy of the root, and is never trusted.
    const [leaf, intermediate] = chainSchema
      .parse(decodeProtectedHeader(jws).x5c)
      .map((encoded) => new X509Certificate(Buffer.from(encoded, 'base64')));
    const root = rootCertificates.find((candidate) => isIssuedBy(intermediate, candidate));
    const isChainTrusted =
      root !== undefined &&
      intermediate.ca &&
      isIssuedBy(leaf, intermediate) &&
      getExtensionOids(intermediate).includes(INTERMEDIATE_EXTENSION_OID) &&
      getExtensionOids(leaf).includes(LEAF_EXTENSION_OID);
    if (!isChainTrusted) return undefined;

    const verified = await jwtVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
    const payload = payloadSchema.parse(verified.payload);
    const wasChainValid = [leaf, intermediate, root].every((certificate) =>
      isValidAt(certificate, payload.signedDate),
    );
    return wasChainValid ? payload : undefined;
  } catch {
    // Verification does no I/O, so an exception means a malformed or forged JWS.
    return undefined;
  }
}
