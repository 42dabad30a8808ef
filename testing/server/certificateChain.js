import 'reflect-metadata';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign } from 'jose';

const DER_NULL = new Uint8Array([5, 0]);

async function createCertificate({ name, issuer, curve, isAuthority, oid, notAfter }) {
  const keys = await crypto.subtle.generateKey({ name: 'ECDSA', namedCurve: curve }, false, [
    'sign',
    'verify',
  ]);
  const markers = oid ? [new Extension(oid, false, DER_NULL)] : [];
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: `CN=${issuer?.name ?? name}`,
    notBefore: new Date('2020-01-01'),
    notAfter: notAfter ?? new Date('2040-01-01'),
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-384' },
    extensions: [new BasicConstraintsExtension(isAuthority, undefined, true), ...markers],
  });
  return { name, privateKey: keys.privateKey, encoded: certificate.toString('base64') };
}

/** Generates a chain shaped like Apple's. Pass a root to share it, or overrides to invalidate a certificate. */
export async function createChain({ root, intermediateOverrides, leafOverrides } = {}) {
  const authority = { curve: 'P-384', isAuthority: true };
  const chainRoot = root ?? (await createCertificate({ ...authority, name: 'Test Root' }));
  const intermediate = await createCertificate({
    ...authority,
    name: 'Test Intermediate',
    issuer: chainRoot,
    oid: '1.2.840.113635.100.6.2.1',
    ...intermediateOverrides,
  });
  const leaf = await createCertificate({
    name: 'Test Receipt Signer',
    issuer: intermediate,
    curve: 'P-256',
    isAuthority: false,
    oid: '1.2.840.113635.100.6.11.1',
    ...leafOverrides,
  });
  return { leaf, intermediate, root: chainRoot };
}

export function signWithChain({ leaf, intermediate, root }, payload, headerOverrides = {}) {
  const x5c = [leaf, intermediate, root].map((certificate) => certificate.encoded);
  return new CompactSign(Uint8Array.from(Buffer.from(JSON.stringify(payload))))
    .setProtectedHeader({ alg: 'ES256', x5c, ...headerOverrides })
    .sign(leaf.privateKey);
}
