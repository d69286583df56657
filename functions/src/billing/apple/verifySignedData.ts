import { X509Certificate } from 'node:crypto';

import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import { attempt } from 'es-toolkit';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

import { DomainError } from '@/domain/errors/DomainError';

/** Apple's root also issues certificates to developers. Only the App Store's own carry these extensions. */
const RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_AUTHORITY_OID = '1.2.840.113635.100.6.2.1';

export const certificateSchema = z
    .string()
    .transform((base64) => attempt(() => new X509Certificate(Buffer.from(base64, 'base64')))[1])
    .pipe(z.instanceof(X509Certificate, { error: 'expected a Base64 X.509 certificate' }));

/** The third certificate is the sender's copy of the root, which proves nothing. */
const headerSchema = z.object({ x5c: z.tuple([certificateSchema, certificateSchema, z.string()]) });
const payloadSchema = z.looseObject({ signedDate: z.number() });

const hasExtension = (certificate: X509Certificate, oid: string): boolean => {
    const { extensions = [] } = AsnConvert.parse(certificate.raw, Certificate).tbsCertificate;
    return extensions.some(({ extnID }) => extnID === oid);
};

const isIssuedBy = (certificate: X509Certificate, issuer: X509Certificate): boolean =>
    issuer.ca && certificate.issuer === issuer.subject && certificate.verify(issuer.publicKey);

const isValidAt = ({ validFrom, validTo }: X509Certificate, time: number): boolean =>
    Date.parse(validFrom) <= time && time <= Date.parse(validTo);

/** Returns the payload of a JWS that the App Store signed with a certificate chain up to `root`. */
export const verifySignedData = async (jws: string, root: X509Certificate): Promise<unknown> => {
    try {
        const [leaf, intermediate] = headerSchema.parse(decodeProtectedHeader(jws)).x5c;
        if (!isIssuedBy(intermediate, root) || !isIssuedBy(leaf, intermediate)) {
            throw new Error('x5c does not lead to the configured root certificate');
        }
        if (!hasExtension(leaf, RECEIPT_SIGNER_OID) || !hasExtension(intermediate, INTERMEDIATE_AUTHORITY_OID)) {
            throw new Error("x5c lacks the App Store's certificate extensions");
        }
        await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });

        const payload = payloadSchema.parse(decodeJwt(jws));
        if (![leaf, intermediate, root].every((certificate) => isValidAt(certificate, payload.signedDate))) {
            throw new Error(`x5c is not valid at signedDate ${payload.signedDate}`);
        }
        return payload;
    } catch (error) {
        throw new DomainError('invalid_receipt', `JWS was refused: ${String(error)}`, { cause: error });
    }
};
