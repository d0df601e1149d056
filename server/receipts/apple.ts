import 'reflect-metadata';
import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { decodeProtectedHeader, importX509, jwtVerify } from 'jose';
import * as z from 'zod/mini';
import { APPLICATION_ID, findPackTier, type ReceiptVerifier } from './pack';

/** Of Apple Root CA - G3, which is valid until 2039. */
export const APPLE_ROOT_SHA256 = '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';

const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
const WWDR_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const CLOCK_TOLERANCE_MS = 60_000;

const chainSchema = z.tuple([z.string(), z.string(), z.string()]);

/** Dates are in ms since the epoch. */
const transactionSchema = z.object({
  bundleId: z.literal(APPLICATION_ID),
  environment: z.enum(['Production', 'Sandbox']),
  transactionId: z.string(),
  productId: z.string(),
  signedDate: z.number(),
  expiresDate: z.number(),
  revocationDate: z.optional(z.number()),
  isUpgraded: z.optional(z.boolean()),
});

type Transaction = z.infer<typeof transactionSchema>;
type Chain = Record<'leaf' | 'intermediate' | 'root', X509Certificate>;

function parseChain(token: string): Chain {
  const [leaf, intermediate, root] = chainSchema.parse(decodeProtectedHeader(token).x5c);
  return {
    leaf: new X509Certificate(leaf),
    intermediate: new X509Certificate(intermediate),
    root: new X509Certificate(root),
  };
}

async function isIssuedBy(certificate: X509Certificate, { subject, publicKey }: X509Certificate): Promise<boolean> {
  return certificate.issuer === subject && (await certificate.verify({ publicKey, signatureOnly: true }));
}

function isValidAt({ notBefore, notAfter }: X509Certificate, timeMs: number): boolean {
  return notBefore.getTime() - CLOCK_TOLERANCE_MS <= timeMs && timeMs <= notAfter.getTime() + CLOCK_TOLERANCE_MS;
}

export async function isChainTrusted({ leaf, intermediate, root }: Chain, rootSha256: string): Promise<boolean> {
  return (
    Buffer.from(await root.getThumbprint('SHA-256')).toString('hex') === rootSha256 &&
    intermediate.getExtension(BasicConstraintsExtension)?.ca === true &&
    intermediate.getExtension(WWDR_INTERMEDIATE_OID) !== null &&
    leaf.getExtension(RECEIPT_SIGNING_OID) !== null &&
    (await isIssuedBy(intermediate, root)) &&
    (await isIssuedBy(leaf, intermediate))
  );
}

/** Throws unless Apple signed `token` for this app. */
async function verifyTransaction(token: string, rootSha256: string): Promise<Transaction> {
  const chain = parseChain(token);
  if (!(await isChainTrusted(chain, rootSha256))) throw new Error('The x5c certificate chain is not trusted');
  const publicKey = await importX509(chain.leaf.toString('pem'), 'ES256');
  const { payload } = await jwtVerify(token, publicKey, { algorithms: ['ES256'] });
  const transaction = transactionSchema.parse(payload);
  if (!Object.values(chain).every((certificate) => isValidAt(certificate, transaction.signedDate))) {
    throw new Error('An x5c certificate is not valid at signedDate');
  }
  return transaction;
}

/** Verifies StoreKit 2 signed transactions offline, so every failure is a refusal. */
export function createAppleVerifier(rootSha256: string): ReceiptVerifier {
  return async (token) => {
    const transaction = await verifyTransaction(token, rootSha256).catch(() => undefined);
    if (!transaction) return undefined;
    const { productId, transactionId, expiresDate, revocationDate, isUpgraded, environment } = transaction;
    const tier = findPackTier(productId);
    if (!tier || expiresDate <= Date.now() || revocationDate !== undefined || isUpgraded) return undefined;
    return {
      tier,
      periodId: `apple:${transactionId}`,
      expiresAt: new Date(expiresDate),
      isSandbox: environment === 'Sandbox',
    };
  };
}
