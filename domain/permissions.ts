import { z } from 'zod';

import type { Role } from './records/membership';

export const deviceClassSchema = z.enum(['phone', 'tablet', 'web']);
export type DeviceClass = z.infer<typeof deviceClassSchema>;

export type Permission = 'view' | 'captureScan' | 'editContent' | 'editMoodboards' | 'manageTeam';
export type Actor = { userId: string; role: Role; deviceClass: DeviceClass };

type Requirement = { roles: Role[]; deviceClasses: DeviceClass[] };

const REQUIREMENTS: Record<Permission, Requirement> = {
    view: { roles: ['admin', 'designer', 'viewer'], deviceClasses: ['phone', 'tablet', 'web'] },
    captureScan: { roles: ['admin', 'designer'], deviceClasses: ['phone', 'tablet'] },
    editContent: { roles: ['admin', 'designer'], deviceClasses: ['tablet', 'web'] },
    editMoodboards: { roles: ['admin', 'designer'], deviceClasses: ['web'] },
    manageTeam: { roles: ['admin'], deviceClasses: ['tablet', 'web'] },
};

export const isRoleAllowed = (role: Role, permission: Permission): boolean =>
    REQUIREMENTS[permission].roles.includes(role);

export const isDeviceAllowed = (deviceClass: DeviceClass, permission: Permission): boolean =>
    REQUIREMENTS[permission].deviceClasses.includes(deviceClass);

export const hasPermission = (actor: Actor, permission: Permission): boolean =>
    isRoleAllowed(actor.role, permission) && isDeviceAllowed(actor.deviceClass, permission);

/** Only a document's owner changes it, whatever the role of anyone else. */
export const canChangeRecord = (
    actor: Actor,
    record: { ownerId: string },
    permission: Permission = 'editContent',
): boolean => hasPermission(actor, permission) && record.ownerId === actor.userId;
