import type { ReactNode } from 'react';

import RowGroup from '@/components/primitives/RowGroup';
import ScrollPage from '@/components/shell/ScrollPage';
import MemberRow from '@/components/workspaces/MemberRow';
import { sortMembers } from '@/domain/teams/roles';
import { useMembersQuery } from '@/hooks/queries/useMembersQuery';

import QueueLinkRow from './QueueLinkRow';

const ActivitySidePanel = (): ReactNode => {
    const members = useMembersQuery().data;
    return (
        <ScrollPage>
            <RowGroup title="Generations">
                <QueueLinkRow />
            </RowGroup>
            {members && (
                <RowGroup title="Team">
                    {sortMembers(members).map((member) => (
                        <MemberRow key={member.id} member={member} canManage={false} />
                    ))}
                </RowGroup>
            )}
        </ScrollPage>
    );
};

export default ActivitySidePanel;
