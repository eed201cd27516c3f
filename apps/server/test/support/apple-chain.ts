import { X509Certificate } from 'node:crypto';
import * as x509 from '@peculiar/x509';
import { CompactSign } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);
export const BUNDLE_ID = 'test.center.app';

async function issue(name, issuer, { ca = true, mark, notAfter = '2040-01-01' }) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const certificate = await x509.X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date(notAfter),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      new x509.BasicConstraintsExtension(ca),
      ...(mark ? [new x509.Extension(mark, false, DER_NULL)] : []),
    ],
  });
  return { keys, certificate };
}

/** A chain of three certificates shaped like the App Store's, with any link spoiled on request. */
export async function createAppleChain(changes: { intermediate?: object; signer?: object } = {}) {
  const root = await issue('Test Root', null, {});
  const intermediate = await issue('Test Intermediate', root, {
    mark: '1.2.840.113635.100.6.2.1',
    ...changes.intermediate,
  });
  const signer = await issue('Test Signer', intermediate, {
    ca: false,
    mark: '1.2.840.113635.100.6.11.1',
    ...changes.signer,
  });
  const x5c = [signer, intermediate, root].map((link) => link.certificate.toString('base64'));

  const sign = (payload, header = {}) =>
    new CompactSign(Buffer.from(JSON.stringify({ signedDate: Date.UTC(2027, 0, 5), ...payload })))
      .setProtectedHeader({ alg: 'ES256', x5c, ...header })
      .sign(signer.keys.privateKey);
  const receipt = (fields, header = {}) =>
    sign({ bundleId: BUNDLE_ID, environment: 'Production', ...fields }, header);
  const notification = (notificationType, signedTransactionInfo) =>
    sign({ notificationType, data: { bundleId: BUNDLE_ID, signedTransactionInfo } });

  return { root: new X509Certificate(root.certificate.toString()), x5c, receipt, notification };
}
