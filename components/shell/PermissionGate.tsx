import type { PropsWithChildren, ReactNode } from 'react';

import Lock from 'lucide-react-native/icons/lock';

import MessageView from '@/components/primitives/MessageView';
import { useCurrentWorkspace } from '@/context/workspace';
import { hasPermission, isRoleAllowed, type Permission } from '@/domain/permissions';

import DetailScreen from './DetailScreen';

const DEVICE_HINTS: Record<Permission, string> = {
    view: 'Open this in Lintel.',
    captureScan: 'Scan with the Lintel app on a phone or tablet.',
    editContent: 'Open this on a tablet or on the web.',
    editMoodboards: 'Open this on the web.',
    manageTeam: 'Open this on a tablet or on the web.',
};

type PermissionGateProps = PropsWithChildren<{ permission: Permission; title: string }>;

/** Wraps a route that a link can reach although this user or device has no control that leads to it. */
const PermissionGate = ({ permission, title, children }: PermissionGateProps): ReactNode => {
    const actor = useCurrentWorkspace();
    if (hasPermission(actor, permission)) return children;

    const text = isRoleAllowed(actor.role, permission)
        ? DEVICE_HINTS[permission]
        : "Your role in this workspace doesn't include this. An admin can change your role.";
    return (
        <DetailScreen title={title}>
            <MessageView icon={Lock} title="Not available here" text={text} />
        </DetailScreen>
    );
};

export default PermissionGate;
