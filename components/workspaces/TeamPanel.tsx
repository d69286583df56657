import type { ReactNode } from 'react';

import RowGroup from '@/components/primitives/RowGroup';
import RowGroupSkeleton from '@/components/primitives/RowGroupSkeleton';
import QueryStateView from '@/components/shell/QueryStateView';
import { useCurrentWorkspace } from '@/context/workspace';
import { isLastAdmin, sortMembers } from '@/domain/teams/roles';
import { useMembersQuery } from '@/hooks/queries/useMembersQuery';
import { useWorkspaceQuery } from '@/hooks/queries/useWorkspaceQuery';
import { usePermission } from '@/hooks/usePermission';

import InvitationList from './InvitationList';
import MemberRow from './MemberRow';
import WorkspaceSettings from './WorkspaceSettings';

/** The members, invitations and settings of the open workspace. */
const TeamPanel = (): ReactNode => {
    const workspace = useWorkspaceQuery(useCurrentWorkspace().workspaceId).data;
    const canManageTeam = usePermission('manageTeam');

    return (
        <QueryStateView result={useMembersQuery()} skeleton={<RowGroupSkeleton rowCount={4} />}>
            {(members) => (
                <>
                    <RowGroup title={workspace ? `Team of ${workspace.name}` : 'Team'}>
                        {sortMembers(members).map((member) => (
                            <MemberRow
                                key={member.id}
                                member={member}
                                canManage={canManageTeam && !isLastAdmin(members, member.userId)}
                            />
                        ))}
                    </RowGroup>
                    {workspace && canManageTeam && <InvitationList workspaceName={workspace.name} />}
                    {workspace && <WorkspaceSettings workspace={workspace} members={members} />}
                </>
            )}
        </QueryStateView>
    );
};

export default TeamPanel;
