import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';

export interface GooglePlaySettings {
  packageName: string;
  productIds: string[];
  serviceAccount: { email: string; privateKey: KeyObject; tokenUrl: string };
  apiUrl: string;
}

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
/** One check makes at most three requests, which must fit in the app's 30 s timeout. */
const DEFAULT_TIMEOUT_MS = 6000;
const TOKEN_EXPIRY_MARGIN_MS = 60_000;
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];

const accessTokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso.datetime({ offset: true }).optional(),
      offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
    }),
  ),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export interface GooglePlayClient {
  /** Resolves to undefined if Google rejects the purchase token. Rejects if it cannot be checked. */
  getSubscription: (purchaseToken: string) => Promise<Subscription | undefined>;
  acknowledgePurchase: (productId: string, purchaseToken: string) => Promise<void>;
}

class GooglePlayError extends Error {
  constructor(readonly status: number) {
    super(`Google returned HTTP status ${status}`);
  }
}

interface TextResponse {
  ok: boolean;
  status: number;
  text: string;
}

function parseResponse<Body>(response: TextResponse, bodySchema: z.ZodType<Body>): Body {
  if (!response.ok) throw new GooglePlayError(response.status);
  return bodySchema.parse(JSON.parse(response.text));
}

export function createGooglePlayClient(
  { apiUrl, packageName, serviceAccount }: GooglePlaySettings,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): GooglePlayClient {
  const purchasesUrl = new URL(
    `/androidpublisher/v3/applications/${packageName}/purchases`,
    apiUrl,
  );
  let cachedToken: { value: string; expiresAtMs: number } | undefined;

  async function fetchText(url: string, options: RequestInit): Promise<TextResponse> {
    const response = await fetch(url, { ...options, signal: AbortSignal.timeout(timeoutMs) });
    return { ok: response.ok, status: response.status, text: await response.text() };
  }

  async function getAccessToken(): Promise<string> {
    if (cachedToken && cachedToken.expiresAtMs > Date.now()) return cachedToken.value;
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(serviceAccount.email)
      .setAudience(serviceAccount.tokenUrl)
      .setIssuedAt()
      .setExpirationTime('1h')
      .sign(serviceAccount.privateKey);
    const response = await fetchText(serviceAccount.tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
    });
    const token = parseResponse(response, accessTokenSchema);
    cachedToken = {
      value: token.access_token,
      expiresAtMs: Date.now() + token.expires_in * 1000 - TOKEN_EXPIRY_MARGIN_MS,
    };
    return cachedToken.value;
  }

  async function callApi(method: 'GET' | 'POST', path: string): Promise<TextResponse> {
    const headers = { authorization: `Bearer ${await getAccessToken()}` };
    const response = await fetchText(`${purchasesUrl.href}/${path}`, { method, headers });
    if (response.status === 401) cachedToken = undefined;
    return response;
  }

  return {
    async getSubscription(purchaseToken) {
      const path = `subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`;
      const response = await callApi('GET', path);
      // A wrong package name also gives 404, but says nothing about the purchase.
      const isPurchaseUnknown =
        UNKNOWN_PURCHASE_STATUSES.includes(response.status) &&
        !response.text.includes('applicationNotFound');
      return isPurchaseUnknown ? undefined : parseResponse(response, subscriptionSchema);
    },

    async acknowledgePurchase(productId, purchaseToken) {
      const path = `subscriptions/${productId}/tokens/${encodeURIComponent(purchaseToken)}:acknowledge`;
      const response = await callApi('POST', path);
      if (!response.ok) throw new GooglePlayError(response.status);
    },
  };
}
