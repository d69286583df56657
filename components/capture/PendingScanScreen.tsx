import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import CloudCheck from 'lucide-react-native/icons/cloud-check';

import MessageView from '@/components/primitives/MessageView';
import ScanViewerSkeleton from '@/components/scans/ScanViewerSkeleton';
import DetailScreen from '@/components/shell/DetailScreen';
import QueryStateView from '@/components/shell/QueryStateView';
import { usePendingScansQuery } from '@/hooks/queries/usePendingScansQuery';
import { useGoBack } from '@/hooks/useGoBack';

import PendingScanView from './PendingScanView';

/** Review, and the viewer of a scan that waits for its upload. It closes once the scan is uploaded or discarded. */
const PendingScanScreen = ({ localId }: { localId: string }): ReactNode => {
    const result = usePendingScansQuery();
    const scan = result.data?.find(({ id }) => id === localId);
    const closeScreen = useEffectEvent(useGoBack());

    const [wasListed, setWasListed] = useState(false);
    if (scan !== undefined && !wasListed) setWasListed(true);
    const isRemoved = wasListed && scan === undefined;
    useEffect(() => {
        if (isRemoved) closeScreen();
    }, [isRemoved]);

    if (scan !== undefined) return <PendingScanView scan={scan} />;
    return (
        <DetailScreen title="Scan">
            <QueryStateView result={result} skeleton={<ScanViewerSkeleton />}>
                {() => (
                    <MessageView
                        icon={CloudCheck}
                        title="No longer pending"
                        text="This scan was uploaded to its project, or discarded."
                    />
                )}
            </QueryStateView>
        </DetailScreen>
    );
};

export default PendingScanScreen;
