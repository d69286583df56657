import { DomainError } from '@/domain/errors/DomainError';
import { isConsentValid } from '@/domain/jobs/disclosures';
import { getConsentId, type UseType } from '@/domain/records/consent';

import { findRecord, type Reader } from '../database/readRecords';

type ConsentCheck = { userId: string; useTypes: UseType[]; processorName: string };

export const assertConsent = async (
    reader: Reader,
    { userId, useTypes, processorName }: ConsentCheck,
): Promise<void> => {
    const consents = await Promise.all(
        useTypes.map((useType) => findRecord(reader, 'consents', getConsentId(userId, useType))),
    );
    if (!consents.every((consent) => isConsentValid(consent, processorName))) {
        throw new DomainError('consent_required', `user ${userId} has not granted all of ${useTypes.join(', ')}`);
    }
};
