import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify } from 'jose';
import { createGoogleVerifier } from '../../../server/receipts/google';
import { startHttpMock } from '../support/httpMock';

const TOKENS_PATH = '/androidpublisher/v3/applications/app.stalo/purchases/subscriptionsv2/tokens/';
const EXPIRY_TIME = '2098-01-01T00:00:00.000Z';
const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

function createLineItem(tier: number, orderId: string) {
  return { productId: `app.stalo.scans${tier}`, expiryTime: EXPIRY_TIME, latestSuccessfulOrderId: orderId };
}

function createSubscription(overrides = {}) {
  return {
    body: { subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE', lineItems: [createLineItem(60, 'GPA.1')], ...overrides },
  };
}

/** `responses` maps a purchase token to the mock's response. */
async function startVerifier(responses, oauthStatus = 200) {
  const { url, requests } = await startHttpMock(({ path }) => {
    if (path === '/token')
      return { status: oauthStatus, body: { access_token: 'mock-access-token', expires_in: 3600 } };
    return responses[decodeURIComponent(path.replace(TOKENS_PATH, ''))] ?? { status: 404 };
  });
  const account = { email: 'scan@example.test', privateKey, tokenUrl: `${url}/token` };
  return { verifyToken: createGoogleVerifier(account, url), account, requests };
}

async function verifyResponse(response) {
  const { verifyToken } = await startVerifier({ current: response, previous: createSubscription() });
  return verifyToken('current');
}

test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])('state %s gives the pack and its period', async (state) => {
  const pack = await verifyResponse(createSubscription({ subscriptionState: `SUBSCRIPTION_STATE_${state}` }));
  expect(pack).toEqual({ tier: 60, periodId: 'google:GPA.1', expiresAt: new Date(EXPIRY_TIME), isSandbox: false });
});

test.each(['PENDING', 'PAUSED', 'ON_HOLD', 'EXPIRED', 'UNSPECIFIED'])('state %s is refused', async (state) => {
  expect(
    await verifyResponse(createSubscription({ subscriptionState: `SUBSCRIPTION_STATE_${state}` })),
  ).toBeUndefined();
});

test.each([{ expiryTime: '2020-01-01T00:00:00Z' }, { productId: 'app.stalo.unlock' }])(
  'a line item with %j is refused',
  async (overrides) => {
    const lineItems = [{ ...createLineItem(60, 'GPA.1'), ...overrides }];
    expect(await verifyResponse(createSubscription({ lineItems }))).toBeUndefined();
  },
);

test('a licence tester’s purchase is accepted as a sandbox purchase', async () => {
  expect(await verifyResponse(createSubscription({ testPurchase: {} }))).toMatchObject({ isSandbox: true });
});

test.each([
  ['an upgrade', [createLineItem(150, 'GPA.2')], 150, 'GPA.1'],
  ['a re-signup', [createLineItem(60, 'GPA.2')], 60, 'GPA.1'],
  ['the renewal after an upgrade', [createLineItem(150, 'GPA.2..0')], 150, 'GPA.2..0'],
  ['a pending downgrade', [{ productId: 'app.stalo.scans20' }, createLineItem(60, 'GPA.2')], 60, 'GPA.1'],
  ['a completed downgrade', [createLineItem(20, 'GPA.2')], 20, 'GPA.2'],
])('%s is counted in the period that paid for it', async (_description, lineItems, tier, expectedOrderId) => {
  const pack = await verifyResponse(createSubscription({ lineItems, linkedPurchaseToken: 'previous' }));
  expect(pack).toMatchObject({ tier, periodId: `google:${expectedOrderId}` });
});

test.each([400, 404, 410])('HTTP %i is a refusal', async (status) => {
  expect(await verifyResponse({ status })).toBeUndefined();
});

test.each([401, 403, 429, 500])('HTTP %i is an outage', async (status) => {
  await expect(verifyResponse({ status })).rejects.toMatchObject({ status });
});

test('a rejected service account is an outage', async () => {
  const { verifyToken } = await startVerifier({}, 400);
  await expect(verifyToken('current')).rejects.toMatchObject({ status: 400 });
});

test('the service account signs its request for an access token', async () => {
  const { verifyToken, account, requests } = await startVerifier({});
  await verifyToken('current');
  const { payload } = await jwtVerify(new URLSearchParams(requests[0].body).get('assertion'), publicKey);
  expect(payload).toMatchObject({
    iss: account.email,
    aud: account.tokenUrl,
    scope: 'https://www.googleapis.com/auth/androidpublisher',
  });
});

test('the access token is reused', async () => {
  const { verifyToken, requests } = await startVerifier({});
  await verifyToken('first');
  await verifyToken('second');
  const bearer = 'Bearer mock-access-token';
  expect(requests.map(({ headers }) => headers.authorization)).toEqual([undefined, bearer, bearer]);
});

test('a purchase token stays one path segment', async () => {
  const { verifyToken, requests } = await startVerifier({});
  await verifyToken('a/b?c');
  expect(requests[1].path).toBe(`${TOKENS_PATH}a%2Fb%3Fc`);
});
