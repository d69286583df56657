import { sortBy } from 'es-toolkit';

import { roleSchema, type Membership, type Role } from '../records/membership';

export const ROLE_LABELS: Record<Role, string> = { admin: 'Admin', designer: 'Designer', viewer: 'Viewer' };

export const ROLE_DESCRIPTIONS: Record<Role, string> = {
    admin: 'Designs, and manages the team.',
    designer: 'Adds projects, proposals and scans.',
    viewer: 'Sees everything and changes nothing.',
};

/** Admins first, then designers, then viewers; within a role, the earliest to join first. */
export const sortMembers = (members: Membership[]): Membership[] =>
    sortBy(members, [({ role }) => roleSchema.options.indexOf(role), 'createdAt']);

export const isLastAdmin = (members: Membership[], userId: string): boolean =>
    members.every((member) => (member.role === 'admin') === (member.userId === userId));
