import { X509Certificate } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

// Apple's root also vouches for every developer's certificate. Only these marks single out the
// chain that signs purchases.
const RECEIPT_SIGNER_MARK = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_MARK = '1.2.840.113635.100.6.2.1';

const certificate = z.string().transform((der) => new X509Certificate(Buffer.from(der, 'base64')));
const headerSchema = z.object({ x5c: z.tuple([certificate, certificate, z.string()]) });
const datedSchema = z.looseObject({ signedDate: z.number() });

const isMarked = (subject: X509Certificate, mark: string): boolean =>
  new ParsedCertificate(subject.raw.toString('base64')).getExtension(mark) !== null;

const vouchesFor = (issuer: X509Certificate, subject: X509Certificate, at: number): boolean =>
  issuer.ca &&
  subject.checkIssued(issuer) &&
  subject.verify(issuer.publicKey) &&
  Date.parse(subject.validFrom) <= at &&
  at <= Date.parse(subject.validTo);

/**
 * What a JWS says, if the App Store signed it and it has the given shape; otherwise null. The root
 * that travels in the JWS is ignored: only the operator's copies count.
 */
export async function readSignedByApple<Payload>(
  jws: string,
  roots: X509Certificate[],
  schema: z.ZodType<Payload>,
): Promise<Payload | null> {
  try {
    const [signer, intermediate] = headerSchema.parse(decodeProtectedHeader(jws)).x5c;
    const payload = datedSchema.parse(decodeJwt(jws));
    const trusted =
      roots.some((root) => vouchesFor(root, intermediate, payload.signedDate)) &&
      vouchesFor(intermediate, signer, payload.signedDate) &&
      isMarked(intermediate, INTERMEDIATE_MARK) &&
      isMarked(signer, RECEIPT_SIGNER_MARK);
    if (!trusted) return null;
    await compactVerify(jws, signer.publicKey, { algorithms: ['ES256'] });
    return schema.parse(payload);
  } catch {
    return null;
  }
}
