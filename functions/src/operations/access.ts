import type { CollectionWith, RecordOf } from '@/domain/collections';
import { DomainError } from '@/domain/errors/DomainError';
import { isDeviceAllowed, isRoleAllowed, type Permission } from '@/domain/permissions';
import { getMembershipId, type Membership } from '@/domain/records/membership';
import type { Project } from '@/domain/records/project';
import { getUploadPrefix } from '@/domain/storageKeys';

import { findRecord, getRecord, type Reader } from '../database/readRecords';
import type { OperationContext } from './types';

type WorkspaceCollection = CollectionWith<{ workspaceId: string }>;
export type OwnedCollection = CollectionWith<{ workspaceId: string; ownerId: string }>;

export const findMembership = (
    reader: Reader,
    member: { workspaceId: string; userId: string },
): Promise<Membership | null> => findRecord(reader, 'memberships', getMembershipId(member));

export const getMembership = (reader: Reader, member: { workspaceId: string; userId: string }): Promise<Membership> =>
    getRecord(reader, 'memberships', getMembershipId(member));

/** `executeOperation` has checked the role already. A transaction calls this where a change since then matters. */
export const getPermittedMembership = async (
    reader: Reader,
    { workspaceId, userId, permission }: { workspaceId: string; userId: string; permission: Permission },
): Promise<Membership> => {
    const membership = await findMembership(reader, { workspaceId, userId });
    if (membership === null || !isRoleAllowed(membership.role, permission)) {
        throw new DomainError('permission_denied', `user ${userId} lacks ${permission} in workspace ${workspaceId}`);
    }
    return membership;
};

export const assertPermission = async (
    context: OperationContext,
    { workspaceId, permission }: { workspaceId: string; permission: Permission },
): Promise<void> => {
    const { userId, deviceClass } = context;
    await getPermittedMembership(context, { workspaceId, userId, permission });
    if (!isDeviceAllowed(deviceClass, permission)) {
        throw new DomainError('device_read_only', `deviceClass ${deviceClass} lacks ${permission}`);
    }
};

/** A record of another workspace is reported like a missing one. */
const assertInWorkspace = (record: RecordOf<WorkspaceCollection>, workspaceId: string): void => {
    if (record.workspaceId !== workspaceId) {
        throw new DomainError('not_found', `record ${record.id} is not in workspace ${workspaceId}`);
    }
};

/** Reads a record that a request refers to. */
export const getWorkspaceRecord = async <Name extends WorkspaceCollection>(
    reader: Reader,
    collectionName: Name,
    { workspaceId, id }: { workspaceId: string; id: string },
): Promise<RecordOf<Name>> => {
    const record = await getRecord(reader, collectionName, id);
    assertInWorkspace(record, workspaceId);
    return record;
};

/** Reads a project that still accepts children. Call it in the transaction that adds the child. */
export const getOpenProject = async (
    reader: Reader,
    { workspaceId, projectId }: { workspaceId: string; projectId: string },
): Promise<Project> => {
    const project = await findRecord(reader, 'projects', projectId);
    if (project === null || project.workspaceId !== workspaceId || project.isDeleting) {
        throw new DomainError('project_unavailable', `project ${projectId} is not open in workspace ${workspaceId}`);
    }
    return project;
};

export const assertOwner = (record: { id: string; ownerId: string }, userId: string): void => {
    if (record.ownerId !== userId) throw new DomainError('not_owner', `user ${userId} does not own ${record.id}`);
};

/** Reads the target of a deletion. Resolves to null when it is gone, which is what a retry after a lost reply finds. */
export const findOwnRecord = async <Name extends OwnedCollection>(
    reader: Reader,
    collectionName: Name,
    { workspaceId, id, userId }: { workspaceId: string; id: string; userId: string },
): Promise<RecordOf<Name> | null> => {
    const record = await findRecord(reader, collectionName, id);
    if (record === null) return null;
    assertInWorkspace(record, workspaceId);
    assertOwner(record, userId);
    return record;
};

export const assertOwnUpload = (key: string, userId: string): void => {
    if (!key.startsWith(getUploadPrefix(userId))) {
        throw new DomainError('permission_denied', `key ${key} is not an upload of user ${userId}`);
    }
};
