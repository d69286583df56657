import type { ReactNode } from 'react';

import { sortBy } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';

import ListRow from '@/components/primitives/ListRow';
import RowGroup from '@/components/primitives/RowGroup';
import { useOpenSheet } from '@/context/sheets';
import { useCurrentWorkspace } from '@/context/workspace';
import { isDeviceAllowed } from '@/domain/permissions';
import JoinWorkspaceSheet from '@/sheets/JoinWorkspaceSheet';
import NewWorkspaceSheet from '@/sheets/NewWorkspaceSheet';

import WorkspaceOption from './WorkspaceOption';

const WorkspacePicker = (): ReactNode => {
    const { memberships, deviceClass, switchWorkspace } = useCurrentWorkspace();
    const openSheet = useOpenSheet();

    const addWorkspace = async (WorkspaceSheet: typeof NewWorkspaceSheet): Promise<void> => {
        const workspaceId = await openSheet<string>((close) => <WorkspaceSheet onClose={close} />);
        if (workspaceId !== undefined) switchWorkspace(workspaceId);
    };

    return (
        <>
            <RowGroup title="Your workspaces">
                {sortBy(memberships, ['createdAt']).map((membership) => (
                    <WorkspaceOption key={membership.id} membership={membership} />
                ))}
            </RowGroup>
            <RowGroup>
                <ListRow label="Join with a code" icon={Ticket} onPress={() => addWorkspace(JoinWorkspaceSheet)} />
                {isDeviceAllowed(deviceClass, 'manageTeam') && (
                    <ListRow label="New workspace" icon={Plus} onPress={() => addWorkspace(NewWorkspaceSheet)} />
                )}
            </RowGroup>
        </>
    );
};

export default WorkspacePicker;
