import { createPrivateKey, type KeyObject } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { SignJWT } from 'jose';
import * as z from 'zod/mini';
import { APPLICATION_ID } from './pack';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const SUBSCRIPTIONS_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases/subscriptionsv2/tokens`;
const TOKEN_EXPIRY_MARGIN_SECONDS = 60;
/** Malformed, unknown, or expired long ago. Any other error status is an outage. */
const REFUSAL_STATUSES = [400, 404, 410];

const keyFileSchema = z.object({ client_email: z.string(), private_key: z.string(), token_uri: z.url() });
const accessTokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });
const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  linkedPurchaseToken: z.optional(z.string()),
  testPurchase: z.optional(z.object({})),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.optional(z.iso.datetime({ offset: true })),
      latestSuccessfulOrderId: z.optional(z.string()),
    }),
  ),
});

export type ServiceAccount = { email: string; privateKey: KeyObject; tokenUrl: string };
export type Subscription = z.infer<typeof subscriptionSchema>;
/** Resolves to undefined if Google does not know `purchaseToken`. */
export type SubscriptionFetcher = (purchaseToken: string, signal: AbortSignal) => Promise<Subscription | undefined>;

type AccessToken = { value: string; expiresAtMs: number };

class GoogleApiError extends Error {
  constructor(readonly status: number) {
    super(`Google responded with HTTP status ${status}`);
  }
}

export function readServiceAccount(keyPath: string): ServiceAccount {
  try {
    const keyFile = keyFileSchema.parse(JSON.parse(readFileSync(keyPath, 'utf8')));
    return {
      email: keyFile.client_email,
      privateKey: createPrivateKey(keyFile.private_key),
      tokenUrl: keyFile.token_uri,
    };
  } catch (cause) {
    throw new Error('SCAN_GOOGLE_KEY_FILE must be the path of a service account key in JSON format', { cause });
  }
}

async function fetchAccessToken(account: ServiceAccount, signal: AbortSignal): Promise<AccessToken> {
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.email)
    .setAudience(account.tokenUrl)
    .setIssuedAt()
    .setExpirationTime('30m')
    .sign(account.privateKey);
  const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
  const response = await fetch(account.tokenUrl, { method: 'POST', body, signal });
  if (!response.ok) throw new GoogleApiError(response.status);
  const token = accessTokenSchema.parse(await response.json());
  return {
    value: token.access_token,
    expiresAtMs: Date.now() + (token.expires_in - TOKEN_EXPIRY_MARGIN_SECONDS) * 1000,
  };
}

export function createSubscriptionFetcher(account: ServiceAccount, apiUrl: string): SubscriptionFetcher {
  let accessToken: AccessToken | undefined;
  return async (purchaseToken, signal) => {
    if (!accessToken || accessToken.expiresAtMs <= Date.now()) accessToken = await fetchAccessToken(account, signal);
    const url = new URL(`${SUBSCRIPTIONS_PATH}/${encodeURIComponent(purchaseToken)}`, apiUrl);
    const response = await fetch(url, { headers: { authorization: `Bearer ${accessToken.value}` }, signal });
    if (response.ok) return subscriptionSchema.parse(await response.json());
    if (REFUSAL_STATUSES.includes(response.status)) return undefined;
    if (response.status === 401) accessToken = undefined;
    throw new GoogleApiError(response.status);
  };
}
