import type { ReactNode } from 'react';

import AppText from '@/components/primitives/AppText';
import PanelSection from '@/components/primitives/PanelSection';
import { useCurrentWorkspace } from '@/context/workspace';
import { describeDelivery, listClearanceRows, listDoorRows } from '@/domain/sofas/fit/describeFit';
import type { PlacedSofa } from '@/domain/sofas/fit/placeSofa';

import FactList from '../FactList';

const FitReport = ({ placedSofa }: { placedSofa: PlacedSofa }): ReactNode => {
    const { unitSystem } = useCurrentWorkspace().profile;
    const clearanceRows = listClearanceRows(placedSofa, unitSystem);
    return (
        <>
            {clearanceRows.length > 0 && (
                <PanelSection title="Clearance to the walls">
                    <FactList rows={clearanceRows} />
                </PanelSection>
            )}
            <PanelSection title="Getting it in">
                <FactList rows={listDoorRows(placedSofa.delivery, unitSystem)} />
                <AppText variant="caption" color="textSecondary">
                    {describeDelivery(placedSofa.delivery, unitSystem)}
                </AppText>
            </PanelSection>
        </>
    );
};

export default FitReport;
