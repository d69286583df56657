import type { Membership } from '@/domain/records/membership';
import { sortMembers } from '@/domain/teams/roles';

/** Who takes over from `userId`: `preferredId` if that is another admin, else the first other member by role and age. */
export const findSuccessor = (
    members: Membership[],
    { userId, preferredId }: { userId: string; preferredId: string },
): Membership | undefined => {
    const candidates = sortMembers(members).filter((member) => member.userId !== userId);
    return candidates.find((member) => member.userId === preferredId && member.role === 'admin') ?? candidates[0];
};
