import 'reflect-metadata';
import { X509Certificate } from '@peculiar/x509';
import { APPLE_ROOT_SHA256, createAppleVerifier, isChainTrusted } from '../../../server/receipts/apple';
import appleCertificates from '../../fixtures/appleCertificates.json';
import { CA_EXTENSION, createAppleSigner, INTERMEDIATE_EXTENSION } from '../support/appleSigner';

const TRANSACTION = {
  bundleId: 'app.stalo',
  environment: 'Production',
  productId: 'app.stalo.scans60',
  transactionId: '2000000123',
  signedDate: Date.parse('2026-01-01'),
  expiresDate: Date.parse('2098-01-01'),
};

async function verifyTransaction(transactionOverrides = {}, chainOverrides = {}) {
  const signer = await createAppleSigner(chainOverrides);
  return createAppleVerifier(signer.rootSha256)(
    await signer.signTransaction({ ...TRANSACTION, ...transactionOverrides }),
  );
}

test('a signed subscription gives its pack and period', async () => {
  expect(await verifyTransaction()).toEqual({
    tier: 60,
    periodId: 'apple:2000000123',
    expiresAt: new Date('2098-01-01'),
    isSandbox: false,
  });
});

test('Apple’s real certificate chain is trusted', async () => {
  const { leaf, intermediate, root } = appleCertificates;
  const chain = {
    leaf: new X509Certificate(leaf),
    intermediate: new X509Certificate(intermediate),
    root: new X509Certificate(root),
  };
  expect(await isChainTrusted(chain, APPLE_ROOT_SHA256)).toBe(true);
});

test('a sandbox purchase is accepted as such', async () => {
  expect(await verifyTransaction({ environment: 'Sandbox' })).toMatchObject({ isSandbox: true });
});

test.each([
  { bundleId: 'app.other' },
  { environment: 'Xcode' },
  { productId: 'app.stalo.unlock' },
  { expiresDate: Date.parse('2026-02-01') },
  { expiresDate: null },
  { revocationDate: Date.parse('2026-01-02') },
  { isUpgraded: true },
])('a transaction with %j is refused', async (overrides) => {
  expect(await verifyTransaction(overrides)).toBeUndefined();
});

test.each([
  ['the leaf lacks the receipt signing extension', { leaf: { extensions: [] } }],
  ['the leaf names another issuer', { leaf: { issuer: 'CN=Other' } }],
  ['the leaf expired before signedDate', { leaf: { notAfter: new Date('2025-12-31') } }],
  ['the intermediate is not valid until after signedDate', { intermediate: { notBefore: new Date('2026-01-02') } }],
  ['the intermediate lacks the WWDR extension', { intermediate: { extensions: [CA_EXTENSION] } }],
  ['the intermediate is not a CA', { intermediate: { extensions: [INTERMEDIATE_EXTENSION] } }],
])('a transaction is refused if %s', async (_description, chainOverrides) => {
  expect(await verifyTransaction({}, chainOverrides)).toBeUndefined();
});

test.each([0, 1, 2, 3])(
  'another key is refused with %i of its own certificates in the trusted chain',
  async (ownCount) => {
    const [trusted, other] = [await createAppleSigner(), await createAppleSigner()];
    const token = await other.signTransaction(TRANSACTION, [
      ...other.chain.slice(0, ownCount),
      ...trusted.chain.slice(ownCount),
    ]);
    expect(await createAppleVerifier(trusted.rootSha256)(token)).toBeUndefined();
  },
);

test.each(['text', 'a.b.c', 'e30.e30.'])('the malformed token %j is refused', async (token) => {
  expect(await createAppleVerifier(APPLE_ROOT_SHA256)(token)).toBeUndefined();
});
