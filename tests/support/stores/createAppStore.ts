import { generateKeyPairSync, randomUUID, sign, X509Certificate } from 'node:crypto';

import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';
import { SignJWT } from 'jose';

import { createAppleVerifier } from '@/functions/src/billing/apple/createAppleVerifier';

const BUNDLE_ID = 'app.lintel.test';
const APP_APPLE_ID = 1234567890;
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const COMMON_NAME_OID = '2.5.4.3';
const ECDSA_WITH_SHA256 = new x509.AlgorithmIdentifier({ algorithm: '1.2.840.10045.4.3.2' });
const ASN1_NULL = Uint8Array.of(5, 0);

const buildName = (commonName) => {
    const value = new x509.AttributeValue({ utf8String: commonName });
    const attribute = new x509.AttributeTypeAndValue({ type: COMMON_NAME_OID, value });
    return new x509.Name([new x509.RelativeDistinguishedName([attribute])]);
};

const buildExtension = (extnID, bytes) => new x509.Extension({ extnID, extnValue: new OctetString(bytes) });

/** Self-signed when there is no `issuer`. */
const issueCertificate = ({ name, issuer = null, isAuthority = false, markerOid = null }) => {
    const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const constraints = AsnConvert.serialize(new x509.BasicConstraints({ cA: isAuthority }));
    const tbsCertificate = new x509.TBSCertificate({
        version: x509.Version.v3,
        serialNumber: Uint8Array.of(1).buffer,
        signature: ECDSA_WITH_SHA256,
        issuer: buildName(issuer?.name ?? name),
        subject: buildName(name),
        validity: new x509.Validity({
            notBefore: new Date(Date.now() - YEAR_MS),
            notAfter: new Date(Date.now() + YEAR_MS),
        }),
        subjectPublicKeyInfo: AsnConvert.parse(
            publicKey.export({ type: 'spki', format: 'der' }),
            x509.SubjectPublicKeyInfo,
        ),
        extensions: new x509.Extensions([
            buildExtension(x509.id_ce_basicConstraints, constraints),
            ...(markerOid ? [buildExtension(markerOid, ASN1_NULL)] : []),
        ]),
    });
    const signature = sign(
        'sha256',
        Buffer.from(AsnConvert.serialize(tbsCertificate)),
        issuer?.privateKey ?? privateKey,
    );
    const certificate = new x509.Certificate({
        tbsCertificate,
        signatureAlgorithm: ECDSA_WITH_SHA256,
        signatureValue: Uint8Array.from(signature).buffer,
    });
    return { name, privateKey, der: Buffer.from(AsnConvert.serialize(certificate)) };
};

/** Signs as the App Store does, under a new root that only the returned `verifier` trusts. */
export const createAppStore = ({ leafOptions = {}, intermediateOptions = {} } = {}) => {
    const root = issueCertificate({ name: 'Test root', isAuthority: true });
    const intermediate = issueCertificate({
        name: 'Test intermediate',
        issuer: root,
        isAuthority: true,
        markerOid: '1.2.840.113635.100.6.2.1',
        ...intermediateOptions,
    });
    const leaf = issueCertificate({
        name: 'Test signer',
        issuer: intermediate,
        markerOid: '1.2.840.113635.100.6.11.1',
        ...leafOptions,
    });
    const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
    const rootCertificate = new X509Certificate(root.der);

    const signData = (payload) =>
        new SignJWT({ signedDate: Date.now(), ...payload })
            .setProtectedHeader({ alg: 'ES256', x5c })
            .sign(leaf.privateKey);

    return {
        verifier: createAppleVerifier({ bundleId: BUNDLE_ID, appAppleId: APP_APPLE_ID, rootCertificate }),
        signData,
        buildNotification: async (notificationType, transaction, { autoRenewStatus = 1, ...fields } = {}) => {
            const data = {
                bundleId: BUNDLE_ID,
                appAppleId: APP_APPLE_ID,
                environment: transaction.environment,
                signedTransactionInfo: await signData(transaction),
                signedRenewalInfo: transaction.expiresDate && (await signData({ autoRenewStatus })),
                ...fields,
            };
            return {
                body: { signedPayload: await signData({ notificationType, notificationUUID: randomUUID(), data }) },
            };
        },
    };
};

/** The payload of a signed transaction: a pack of 20 credits, unless `fields` says otherwise. */
export const buildAppleTransaction = (buyer, fields = {}) => {
    const transactionId = randomUUID();
    return {
        bundleId: BUNDLE_ID,
        environment: 'Production',
        transactionId,
        originalTransactionId: transactionId,
        productId: 'credits_20',
        quantity: 1,
        appAccountToken: buyer.accountToken,
        purchaseDate: Date.now(),
        ...fields,
    };
};
