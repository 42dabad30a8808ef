// @peculiar/x509 needs this polyfill before it loads.
import 'reflect-metadata';

import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader } from 'jose';

import { InvalidReceiptError } from './receiptErrors.js';

const CHAIN_LENGTH = 3;
// Apple's root also certifies developers' keys. These extensions mark the ones that sign receipts.
const RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

function parseCertificate(base64Der) {
  return new X509Certificate(Buffer.from(base64Der, 'base64'));
}

async function isIssuedBy(certificate, issuer) {
  if (certificate.issuer !== issuer.subject) return false;
  return certificate.verify({ publicKey: issuer.publicKey, signatureOnly: true });
}

async function findIssuer(certificate, candidates) {
  for (const candidate of candidates) {
    if (await isIssuedBy(certificate, candidate)) return candidate;
  }
  return null;
}

/** Returns [leaf, intermediate, root]. The root that x5c carries is ignored. */
async function verifyChain(x5c, trustedRoots) {
  if (!Array.isArray(x5c) || x5c.length !== CHAIN_LENGTH) {
    throw new InvalidReceiptError(`x5c must hold ${CHAIN_LENGTH} certificates`);
  }
  const [leaf, intermediate] = x5c.slice(0, 2).map(parseCertificate);

  const root = await findIssuer(intermediate, trustedRoots);
  if (!root) throw new InvalidReceiptError('x5c does not end at a configured root');

  const isAuthority = intermediate.getExtension(BasicConstraintsExtension)?.ca;
  if (!isAuthority || !intermediate.getExtension(INTERMEDIATE_OID)) {
    throw new InvalidReceiptError('x5c[1] is not an App Store intermediate authority');
  }
  if (!leaf.getExtension(RECEIPT_SIGNER_OID) || !(await isIssuedBy(leaf, intermediate))) {
    throw new InvalidReceiptError('x5c[0] is not an App Store receipt signer');
  }
  return [leaf, intermediate, root];
}

async function verifyPayload(jws, trustedRoots) {
  const chain = await verifyChain(decodeProtectedHeader(jws).x5c, trustedRoots);
  const signerKey = await chain[0].publicKey.export();
  const verified = await compactVerify(jws, signerKey, { algorithms: ['ES256'] });
  const payload = JSON.parse(Buffer.from(verified.payload).toString());

  // A stored receipt outlives its signing certificate, so validity is judged at the signing time.
  const signedAt = new Date(payload.signedDate);
  if (!chain.every(({ notBefore, notAfter }) => notBefore <= signedAt && signedAt <= notAfter)) {
    throw new InvalidReceiptError('x5c was not valid at signedDate');
  }
  return payload;
}

/**
 * Returns async verifySignedPayload(jws), which resolves to the payload of App Store signed data.
 * rootCertificates are base64 DER.
 */
export function createSignatureVerifier(rootCertificates) {
  const trustedRoots = rootCertificates.map(parseCertificate);

  return async function verifySignedPayload(jws) {
    try {
      return await verifyPayload(jws, trustedRoots);
    } catch (error) {
      if (error instanceof InvalidReceiptError) throw error;
      throw new InvalidReceiptError(`JWS is malformed or wrongly signed: ${error.name}`);
    }
  };
}
