import type { ReactNode } from 'react';

import ScanIcon from 'lucide-react-native/icons/scan';

import MessageView from '@/components/primitives/MessageView';
import DetailScreen from '@/components/shell/DetailScreen';
import QueryStateView from '@/components/shell/QueryStateView';
import { useProjectQuery } from '@/hooks/queries/useProjectQuery';
import { useRoomScanner } from '@/hooks/useRoomScanner';

import CaptureGuide from './CaptureGuide';

const CaptureScreen = ({ projectId }: { projectId: string }): ReactNode => {
    const result = useProjectQuery(projectId);
    const roomScanner = useRoomScanner();

    return (
        <DetailScreen title="New scan" subtitle={result.data?.name}>
            {roomScanner === null ? (
                <MessageView
                    icon={ScanIcon}
                    title="Capture needs a depth sensor"
                    text="Scan with an iPhone Pro or iPad Pro on iOS 17 or later. Saved scans open on any device."
                />
            ) : (
                <QueryStateView result={result}>
                    {(project) => <CaptureGuide project={project} roomScanner={roomScanner} />}
                </QueryStateView>
            )}
        </DetailScreen>
    );
};

export default CaptureScreen;
