import { randomUUID } from 'node:crypto';

import type { ActivityEventType } from '@/domain/records/activityEvent';
import type { Membership } from '@/domain/records/membership';

import { setRecord, type TransactionScope } from '../database/writeRecords';

export type ActivityDescription = {
    type: ActivityEventType;
    targetId: string;
    targetName: string;
    detail?: string | null;
    projectId?: string | null;
};

type ActivityOptions = ActivityDescription & { actor: Membership; id?: string; createdAt?: number };

/** Records what `actor` did in their workspace. Repeating an `id` overwrites the event instead of adding one. */
export const addActivityEvent = (
    scope: TransactionScope,
    { actor, id = randomUUID(), createdAt = Date.now(), detail = null, projectId = null, ...event }: ActivityOptions,
): void =>
    setRecord(scope, 'activityEvents', {
        ...event,
        id,
        createdAt,
        detail,
        projectId,
        workspaceId: actor.workspaceId,
        ownerId: actor.userId,
        actorId: actor.userId,
        actorName: actor.memberName,
    });
