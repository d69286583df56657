import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { serverTimestamp, setLogLevel } from 'firebase/firestore';

import { getStackAddress } from '@/dev/stack/environment';

export const WORKSPACE_ID = 'studio';
export const OTHER_WORKSPACE_ID = 'other-studio';

/** Each key is a user id. `outsider` is the admin of the other workspace. */
const MEMBERS = {
    admin: { workspaceId: WORKSPACE_ID, role: 'admin' },
    owner: { workspaceId: WORKSPACE_ID, role: 'designer' },
    otherDesigner: { workspaceId: WORKSPACE_ID, role: 'designer' },
    viewer: { workspaceId: WORKSPACE_ID, role: 'viewer' },
    outsider: { workspaceId: OTHER_WORKSPACE_ID, role: 'admin' },
};

export const USER_IDS = ['signedOut', ...Object.keys(MEMBERS)];

let environment;

/** Writes a document without the rules. Resolves to its path. */
export const seedDocument = async (collectionName, fields, id = randomUUID()) => {
    const path = `${collectionName}/${id}`;
    await environment.withSecurityRulesDisabled((context) => context.firestore().doc(path).set(fields));
    return path;
};

/** Firestore as one of `MEMBERS`, or as `signedOut`. */
export const getFirestoreAs = (userId) =>
    (userId === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(userId)
    ).firestore();

export const buildWriteTag = (deviceClass = 'tablet') => ({ deviceClass, updatedAt: serverTimestamp() });

/** The fields that the rules require of any new workspace document. */
export const buildCreateFields = (ownerId, deviceClass = 'tablet') => ({
    ...buildWriteTag(deviceClass),
    workspaceId: WORKSPACE_ID,
    ownerId,
    createdAt: serverTimestamp(),
});

beforeAll(async () => {
    // The SDK logs every refused write, and most of these writes are meant to be refused.
    setLogLevel('silent');
    const { host, ports } = getStackAddress();
    environment = await initializeTestEnvironment({
        projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
        firestore: { host, port: ports.firestore, rules: readFileSync('firestore.rules', 'utf8') },
    });
    for (const [userId, membership] of Object.entries(MEMBERS)) {
        await seedDocument('memberships', { ...membership, userId }, `${membership.workspaceId}_${userId}`);
    }
});

afterAll(() => environment.cleanup());
