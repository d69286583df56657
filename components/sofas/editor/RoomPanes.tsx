import type { ReactNode } from 'react';

import Ruler from 'lucide-react-native/icons/ruler';
import X from 'lucide-react-native/icons/x';

import MessageView from '@/components/primitives/MessageView';
import PillButton from '@/components/primitives/PillButton';
import QueryStateView from '@/components/shell/QueryStateView';
import type { PlacedSofa } from '@/domain/sofas/fit/placeSofa';
import type { Pose } from '@/domain/sofas/fit/pose';
import { snapPose } from '@/domain/sofas/fit/snapPose';
import type { QueryResult } from '@/hooks/live/types';

import FitNotice from '../fit/FitNotice';
import FitPlan from '../fit/FitPlan';
import FitReport from '../fit/FitReport';
import SofaHeading from '../SofaHeading';
import SofaPanes from '../SofaPanes';
import EditorToolbar from './EditorToolbar';
import PoseButtons from './PoseButtons';
import ScanPicker from './ScanPicker';
import type { DesignEditor } from './useDesignEditor';

type RoomPanesProps = { editor: DesignEditor; projectId: string; placedResult: QueryResult<PlacedSofa | null> };

const RoomPanes = ({ editor, projectId, placedResult }: RoomPanesProps): ReactNode => {
    const { design, editDesign } = editor;
    const placedSofa = placedResult.data;

    const renderPlan = (data: PlacedSofa): ReactNode => {
        const moveSofa = (pose: Pose, snapDistanceM: number): void =>
            editDesign({ placement: { ...data.placement, ...snapPose(data.plan, data.layout, pose, snapDistanceM) } });
        return (
            <>
                <FitPlan design={design} placedSofa={data} onMove={moveSofa} />
                <PoseButtons pose={data.placement} onMove={moveSofa} />
            </>
        );
    };
    const stage = (
        <>
            <EditorToolbar editor={editor}>
                {design.placement && (
                    <PillButton label="Take out of the room" icon={X} onPress={() => editDesign({ placement: null })} />
                )}
            </EditorToolbar>
            {placedSofa === null ? (
                <MessageView
                    icon={Ruler}
                    title="Does it fit?"
                    text="Stand the sofa, to scale, on the plan of one of the project's scans."
                />
            ) : (
                <QueryStateView result={placedResult}>{renderPlan}</QueryStateView>
            )}
        </>
    );

    return (
        <SofaPanes
            stage={stage}
            heading={<SofaHeading design={design} />}
            options={<ScanPicker editor={editor} projectId={projectId} placedSofa={placedSofa} />}
            details={placedSofa && <FitReport placedSofa={placedSofa} />}
            footer={design.placement && <FitNotice placedSofa={placedSofa} />}
        />
    );
};

export default RoomPanes;
