import type { ReactNode } from 'react';

import Coins from 'lucide-react-native/icons/coins';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Pencil from 'lucide-react-native/icons/pencil';

import ListRow from '@/components/primitives/ListRow';
import RowGroup from '@/components/primitives/RowGroup';
import { useOpenSheet } from '@/context/sheets';
import { useCurrentWorkspace } from '@/context/workspace';
import { canChangeRecord } from '@/domain/permissions';
import type { Membership } from '@/domain/records/membership';
import type { Workspace } from '@/domain/records/workspace';
import { isLastAdmin } from '@/domain/teams/roles';
import { useOperationMutation } from '@/hooks/mutations/useOperationMutation';
import { useRenameWorkspace } from '@/hooks/mutations/useRenameWorkspace';
import { useConfirm } from '@/sheets/ConfirmSheet';
import CurrencySheet from '@/sheets/CurrencySheet';
import { useAskName } from '@/sheets/NameSheet';

const WorkspaceSettings = ({ workspace, members }: { workspace: Workspace; members: Membership[] }): ReactNode => {
    const actor = useCurrentWorkspace();
    const renameWorkspace = useRenameWorkspace();
    const leaveWorkspace = useOperationMutation('leaveWorkspace');
    const openSheet = useOpenSheet();
    const askName = useAskName();
    const confirm = useConfirm();
    const canChange = canChangeRecord(actor, workspace);
    const isOnlyAdmin = isLastAdmin(members, actor.userId);

    const editName = (): Promise<void> =>
        askName({
            title: 'Rename workspace',
            fieldLabel: 'Workspace name',
            initialName: workspace.name,
            onSubmit: renameWorkspace.mutateAsync,
        });

    const editCurrency = (): Promise<void> =>
        openSheet((close) => <CurrencySheet currency={workspace.currency} onClose={close} />);

    const confirmLeaving = async (): Promise<void> => {
        const isConfirmed = await confirm({
            title: `Leave ${workspace.name}?`,
            text: "Your queued generations are canceled and refunded, and your work here passes to an admin. You'll need a new invitation to come back.",
            confirmLabel: 'Leave',
        });
        if (isConfirmed) leaveWorkspace.mutate({});
    };

    return (
        <RowGroup title="Settings">
            {canChange && <ListRow label="Rename workspace" icon={Pencil} onPress={editName} />}
            <ListRow
                label="Currency"
                icon={Coins}
                value={workspace.currency}
                hasChevron={canChange}
                onPress={canChange ? editCurrency : undefined}
            />
            {members.length > 1 && (
                <ListRow
                    label="Leave workspace"
                    description={isOnlyAdmin ? 'Make someone else an admin first.' : undefined}
                    icon={DoorOpen}
                    isDanger={!isOnlyAdmin}
                    isDisabled={leaveWorkspace.isPending}
                    onPress={isOnlyAdmin ? undefined : confirmLeaving}
                />
            )}
        </RowGroup>
    );
};

export default WorkspaceSettings;
