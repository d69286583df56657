import type { ReactNode } from 'react';

import Lock from 'lucide-react-native/icons/lock';

import StatusBadge from '@/components/primitives/StatusBadge';
import { useCurrentWorkspace } from '@/context/workspace';
import { useMemberName } from '@/hooks/queries/useMemberName';

/** Marks a teammate's record as read-only and names its owner. Renders nothing on the user's own. */
const OwnerBadge = ({ ownerId }: { ownerId: string }): ReactNode => {
    const ownerName = useMemberName(ownerId);
    const { userId } = useCurrentWorkspace();
    return ownerId !== userId && <StatusBadge label={ownerName} icon={Lock} />;
};

export default OwnerBadge;
