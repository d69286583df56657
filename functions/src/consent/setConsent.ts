import { DomainError } from '@/domain/errors/DomainError';
import { isConsentValid } from '@/domain/jobs/disclosures';
import { getConsentId, type Consent } from '@/domain/records/consent';

import { assertAccountExists } from '../accounts/assertAccountExists';
import { runTransaction, setRecord } from '../database/writeRecords';
import { cancelQueuedJobs } from '../jobs/cancelQueuedJobs';
import type { OperationHandler } from '../operations/types';

export const setConsent: OperationHandler<'setConsent'> = async ({ aiProcessor, firestore, userId }, input) => {
    const consent: Consent = {
        id: getConsentId(userId, input.useType),
        userId,
        processorName: null,
        disclosureVersion: null,
        updatedAt: Date.now(),
        ...input,
    };
    if (consent.granted && !isConsentValid(consent, aiProcessor.name)) {
        throw new DomainError(
            'disclosure_outdated',
            `processorName ${consent.processorName} or disclosureVersion ${consent.disclosureVersion} is not current`,
        );
    }

    // Written first, so that no job can be queued behind the cancellation.
    await runTransaction(firestore, async (scope) => {
        await assertAccountExists(scope, userId);
        setRecord(scope, 'consents', consent);
    });
    if (!consent.granted) await cancelQueuedJobs(firestore, { ownerId: userId, useType: consent.useType });
    return null;
};
