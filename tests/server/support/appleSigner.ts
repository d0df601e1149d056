import 'reflect-metadata';
import { createHash } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

const DER_NULL = new Uint8Array([5, 0]);
export const CA_EXTENSION = new BasicConstraintsExtension(true);
export const INTERMEDIATE_EXTENSION = new Extension('1.2.840.113635.100.6.2.1', false, DER_NULL);
const LEAF_EXTENSION = new Extension('1.2.840.113635.100.6.11.1', false, DER_NULL);

async function issueCertificate(subject: string, namedCurve: string, issuer, options) {
  const keys = await crypto.subtle.generateKey({ name: 'ECDSA', namedCurve }, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2099-01-01'),
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    ...options,
  });
  return { subject, privateKey: keys.privateKey, base64: certificate.toString('base64') };
}

/** Generates a certificate chain with the curves and extensions of Apple's, under a root of its own. */
export async function createAppleSigner(overrides: { leaf?: object; intermediate?: object } = {}) {
  const root = await issueCertificate('CN=Test root', 'P-384', undefined, { extensions: [CA_EXTENSION] });
  const intermediate = await issueCertificate('CN=Test intermediate', 'P-384', root, {
    extensions: [CA_EXTENSION, INTERMEDIATE_EXTENSION],
    ...overrides.intermediate,
  });
  const leaf = await issueCertificate('CN=Test leaf', 'P-256', intermediate, {
    extensions: [LEAF_EXTENSION],
    ...overrides.leaf,
  });
  const chain = [leaf.base64, intermediate.base64, root.base64];
  return {
    chain,
    rootSha256: createHash('sha256').update(root.base64, 'base64').digest('hex'),
    signTransaction: (transaction, x5c = chain) =>
      new SignJWT(transaction).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}
