import type { ReactNode } from 'react';

import { useRouter } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Check from 'lucide-react-native/icons/check';

import IconTile from '@/components/primitives/IconTile';
import ListRow from '@/components/primitives/ListRow';
import { useCurrentWorkspace } from '@/context/workspace';
import type { Membership } from '@/domain/records/membership';
import { ROLE_LABELS } from '@/domain/teams/roles';
import { useWorkspaceQuery } from '@/hooks/queries/useWorkspaceQuery';
import { colors, sizes } from '@/theme/tokens';
import { joinDetails } from '@/util/text';

const WorkspaceOption = ({ membership: { workspaceId, role } }: { membership: Membership }): ReactNode => {
    const router = useRouter();
    const { workspaceId: openWorkspaceId, switchWorkspace } = useCurrentWorkspace();
    const name = useWorkspaceQuery(workspaceId).data?.name ?? 'Workspace';
    const isOpen = workspaceId === openWorkspaceId;

    return (
        <ListRow
            label={name}
            description={joinDetails(ROLE_LABELS[role], isOpen && 'Open now')}
            leading={<IconTile icon={Building} />}
            trailing={isOpen && <Check size={sizes.iconLarge} color={colors.link} />}
            onPress={() => (isOpen ? router.dismissTo('/') : switchWorkspace(workspaceId))}
        />
    );
};

export default WorkspaceOption;
