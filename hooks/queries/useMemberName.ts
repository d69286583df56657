import { useMembersQuery } from './useMembersQuery';

export const useMemberName = (userId: string): string =>
    useMembersQuery().data?.find((member) => member.userId === userId)?.memberName ?? 'A teammate';
