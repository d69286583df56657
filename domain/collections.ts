import type { z } from 'zod';

import { activityEventSchema } from './records/activityEvent';
import { assetSchema } from './records/asset';
import { billingAccountSchema, storeTransactionSchema, subscriptionSchema } from './records/billing';
import { catalogItemSchema, catalogRevisionSchema } from './records/catalogItem';
import { accountDeletionSchema, fileDeletionSchema, memberRemovalSchema } from './records/cleanup';
import { clientSchema } from './records/client';
import { consentSchema } from './records/consent';
import { creditBalanceSchema, ledgerEntrySchema } from './records/credits';
import { featureFlagSchema } from './records/featureFlag';
import { generationJobSchema } from './records/generationJob';
import { invitationAttemptsSchema, invitationSchema } from './records/invitation';
import { jobRequestSchema } from './records/jobRequest';
import { membershipSchema } from './records/membership';
import { moodboardSchema } from './records/moodboard';
import { opportunitySchema } from './records/opportunity';
import { projectSchema } from './records/project';
import { scanSchema } from './records/scan';
import { shopLookResultSchema } from './records/shopLookResult';
import { sofaConfigSchema } from './records/sofaConfig';
import { userSchema } from './records/user';
import { versionSchema } from './records/version';
import { workspaceSchema } from './records/workspace';

const SCHEMAS = {
    accountDeletions: accountDeletionSchema,
    activityEvents: activityEventSchema,
    assets: assetSchema,
    billingAccounts: billingAccountSchema,
    catalogItems: catalogItemSchema,
    catalogRevisions: catalogRevisionSchema,
    clients: clientSchema,
    consents: consentSchema,
    creditBalances: creditBalanceSchema,
    creditLedger: ledgerEntrySchema,
    featureFlags: featureFlagSchema,
    fileDeletions: fileDeletionSchema,
    generationJobs: generationJobSchema,
    invitationAttempts: invitationAttemptsSchema,
    invitations: invitationSchema,
    jobRequests: jobRequestSchema,
    memberRemovals: memberRemovalSchema,
    memberships: membershipSchema,
    moodboards: moodboardSchema,
    opportunities: opportunitySchema,
    projects: projectSchema,
    scans: scanSchema,
    shopLookResults: shopLookResultSchema,
    sofaConfigs: sofaConfigSchema,
    storeTransactions: storeTransactionSchema,
    subscriptions: subscriptionSchema,
    users: userSchema,
    versions: versionSchema,
    workspaces: workspaceSchema,
};

export type CollectionName = keyof typeof SCHEMAS;
export const COLLECTION_NAMES = Object.keys(SCHEMAS) as CollectionName[];

type Records = { [Name in CollectionName]: z.infer<(typeof SCHEMAS)[Name]> };
export type RecordOf<Name extends CollectionName> = Records[Name];

/** The collections whose records have all the fields of `Fields`. */
export type CollectionWith<Fields> = {
    [Name in CollectionName]: RecordOf<Name> extends Fields ? Name : never;
}[CollectionName];

/** Equality filters by field. An array value matches any of its elements. */
export type RecordFilters<Name extends CollectionName> = {
    [Field in keyof RecordOf<Name>]?: RecordOf<Name>[Field] | RecordOf<Name>[Field][];
};

export const getRecordSchema = <Name extends CollectionName>(collectionName: Name): z.ZodType<RecordOf<Name>> =>
    SCHEMAS[collectionName] as unknown as z.ZodType<RecordOf<Name>>;
