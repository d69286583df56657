import type { ReactNode } from 'react';

import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPen from 'lucide-react-native/icons/user-pen';

import InitialsAvatar from '@/components/primitives/InitialsAvatar';
import ListRow from '@/components/primitives/ListRow';
import { useCurrentWorkspace } from '@/context/workspace';
import { isolateDirection } from '@/domain/isolateDirection';
import { roleSchema, type Membership, type Role } from '@/domain/records/membership';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '@/domain/teams/roles';
import { useOperationMutation } from '@/hooks/mutations/useOperationMutation';
import { useConfirm } from '@/sheets/ConfirmSheet';
import { useOpenMenu } from '@/sheets/MenuSheet';

const MemberRow = ({ member, canManage }: { member: Membership; canManage: boolean }): ReactNode => {
    const { userId: memberId, memberName } = member;
    const isSelf = memberId === useCurrentWorkspace().userId;
    const roleChange = useOperationMutation('changeMemberRole');
    const removal = useOperationMutation('removeMember');
    const openMenu = useOpenMenu();
    const confirm = useConfirm();
    const isSaving = roleChange.isPending || removal.isPending;

    const changeRole = async (role: Role): Promise<void> => {
        const isConfirmed =
            !isSelf ||
            (await confirm({
                title: 'Stop being an admin?',
                text: "You won't be able to manage the team, and only another admin can give you the role back.",
                confirmLabel: 'Change my role',
            }));
        if (isConfirmed) roleChange.mutate({ memberId, role });
    };

    const confirmRemoval = async (): Promise<void> => {
        const isConfirmed = await confirm({
            title: `Remove ${memberName}?`,
            text: 'They lose access at once. Their queued generations are canceled and refunded, and their work in this workspace passes to you.',
            confirmLabel: 'Remove',
        });
        if (isConfirmed) removal.mutate({ memberId });
    };

    const openMemberMenu = (): Promise<void> =>
        openMenu({
            title: memberName,
            text: `${ROLE_LABELS[member.role]}. ${ROLE_DESCRIPTIONS[member.role]}`,
            items: [
                ...roleSchema.options
                    .filter((role) => role !== member.role)
                    .map((role) => ({
                        label: `Make ${role}`,
                        description: ROLE_DESCRIPTIONS[role],
                        icon: UserPen,
                        onSelect: () => changeRole(role),
                    })),
                !isSelf && {
                    label: 'Remove from workspace',
                    icon: UserMinus,
                    isDanger: true,
                    onSelect: confirmRemoval,
                },
            ],
        });

    return (
        <ListRow
            label={isSelf ? `${isolateDirection(memberName)} (you)` : memberName}
            value={isSaving ? 'Saving…' : ROLE_LABELS[member.role]}
            leading={<InitialsAvatar name={memberName} />}
            hasChevron={canManage}
            isDisabled={isSaving}
            onPress={canManage ? openMemberMenu : undefined}
        />
    );
};

export default MemberRow;
