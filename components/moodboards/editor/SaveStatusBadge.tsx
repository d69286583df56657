import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import StatusBadge from '@/components/primitives/StatusBadge';
import { useIsOffline } from '@/context/connection';
import type { SaveStatus } from '@/hooks/queries/useMoodboardEditorStore';

const BADGES: Record<SaveStatus | 'offline', ComponentProps<typeof StatusBadge>> = {
    saved: { label: 'Saved', tone: 'success', icon: Check },
    saving: { label: 'Saving…', tone: 'neutral', icon: CloudUpload },
    offline: { label: 'Kept on this device', tone: 'warning', icon: CloudOff },
    failed: { label: 'Not saved', tone: 'danger', icon: CircleAlert },
    conflict: { label: 'Not saved', tone: 'warning', icon: CircleAlert },
};

const SaveStatusBadge = ({ status }: { status: SaveStatus }): ReactNode => {
    const isOffline = useIsOffline();
    return (
        <View role="status">
            <StatusBadge {...BADGES[isOffline && status === 'saving' ? 'offline' : status]} />
        </View>
    );
};

export default SaveStatusBadge;
