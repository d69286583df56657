import type { ReactNode } from 'react';

import { useRouter } from 'expo-router';
import Scan from 'lucide-react-native/icons/scan';

import ActionButton from '@/components/primitives/ActionButton';
import type { Project } from '@/domain/records/project';
import { usePermission } from '@/hooks/usePermission';
import { useRoomScanner } from '@/hooks/useRoomScanner';

/** Renders nothing unless this user may scan and this device can. */
const ScanButton = ({ project }: { project: Project }): ReactNode => {
    const router = useRouter();
    const roomScanner = useRoomScanner();
    const canCapture = usePermission('captureScan');
    if (!canCapture || roomScanner === null) return null;

    return <ActionButton label="Scan" icon={Scan} onPress={() => router.push(`/projects/${project.id}/scan`)} />;
};

export default ScanButton;
