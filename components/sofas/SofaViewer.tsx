import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import Lock from 'lucide-react-native/icons/lock';

import InlineNotice from '@/components/primitives/InlineNotice';
import DetailScreen from '@/components/shell/DetailScreen';
import QueryStateView from '@/components/shell/QueryStateView';
import { useCurrentWorkspace } from '@/context/workspace';
import { isRoleAllowed } from '@/domain/permissions';
import type { SofaConfig } from '@/domain/records/sofaConfig';
import { describeModel } from '@/domain/sofas/describeSofa';
import { useMemberName } from '@/hooks/queries/useMemberName';
import { usePlacedSofaQuery } from '@/hooks/queries/usePlacedSofaQuery';
import { useProjectQuery } from '@/hooks/queries/useProjectQuery';

import FitNotice from './fit/FitNotice';
import FitPlan from './fit/FitPlan';
import FitReport from './fit/FitReport';
import PartsList from './PartsList';
import SofaActions from './SofaActions';
import SofaDrawing from './SofaDrawing';
import SofaHeading from './SofaHeading';
import SofaPanes from './SofaPanes';
import ViewPicker, { type SofaView } from './ViewPicker';

const ReadOnlyNotice = ({ ownerId }: { ownerId: string }): ReactNode => {
    const { userId, role } = useCurrentWorkspace();
    const ownerName = useMemberName(ownerId);
    const text =
        ownerId === userId && isRoleAllowed(role, 'editContent')
            ? 'Read-only here. Edit it on a tablet or on the web.'
            : `Read-only. Owned by ${ownerName}.`;
    return <InlineNotice tone="neutral" icon={Lock} text={text} />;
};

/** A saved sofa for whoever cannot change it. */
const SofaViewer = ({ sofa }: { sofa: SofaConfig }): ReactNode => {
    const [selectedView, setSelectedView] = useState<SofaView>('layout');
    const projectName = useProjectQuery(sofa.projectId).data?.name;
    const placedResult = usePlacedSofaQuery(sofa);
    const placedSofa = placedResult.data;
    const hasRoom = placedSofa !== null;
    const isInRoom = hasRoom && selectedView === 'room';

    const stage = (
        <>
            {hasRoom && (
                <View style={styles.viewPicker}>
                    <ViewPicker value={selectedView} onChange={setSelectedView} />
                </View>
            )}
            {isInRoom ? (
                <QueryStateView result={placedResult}>
                    {(data) => <FitPlan design={sofa} placedSofa={data} />}
                </QueryStateView>
            ) : (
                <SofaDrawing design={sofa} hasDimensions />
            )}
        </>
    );
    const details = (
        <>
            {isInRoom ? placedSofa && <FitReport placedSofa={placedSofa} /> : <PartsList design={sofa} />}
            <ReadOnlyNotice ownerId={sofa.ownerId} />
        </>
    );
    return (
        <DetailScreen
            title={sofa.name}
            subtitle={projectName}
            actions={<SofaActions sofa={sofa} design={sofa} placedSofa={placedSofa} projectName={projectName} />}
        >
            <SofaPanes
                stage={stage}
                heading={<SofaHeading design={sofa} caption={describeModel(sofa)} />}
                options={sofa.placement && <FitNotice placedSofa={placedSofa} />}
                details={details}
            />
        </DetailScreen>
    );
};

export default SofaViewer;

const styles = StyleSheet.create({ viewPicker: { alignItems: 'center' } });
