import type { ReactNode } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';

import InlineNotice from '@/components/primitives/InlineNotice';
import { usePendingScansQuery } from '@/hooks/queries/usePendingScansQuery';
import { formatCount } from '@/util/text';

type PendingScansWarningProps = {
    /** Counts only this project's scans. */
    projectId?: string;
    /** A sentence that says what becomes of them. */
    consequence: string;
};

/** Precedes an action that affects scans which exist only on this device. Renders nothing when there are none. */
const PendingScansWarning = ({ projectId, consequence }: PendingScansWarningProps): ReactNode => {
    const scanCount = usePendingScansQuery(projectId).data?.length ?? 0;
    if (scanCount === 0) return null;

    const text = `${formatCount(scanCount, 'scan has', 'scans have')} not been uploaded. ${consequence}`;
    return <InlineNotice tone="warning" icon={CloudOff} text={text} />;
};

export default PendingScansWarning;
