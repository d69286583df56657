import type { ReactNode } from 'react';

import PanelSection from '@/components/primitives/PanelSection';
import { useCurrentWorkspace } from '@/context/workspace';
import type { SofaDesign } from '@/domain/records/sofaConfig';
import { listParts } from '@/domain/sofas/describeSofa';
import { formatDimensions } from '@/domain/units';

import FactList from './FactList';

const PartsList = ({ design }: { design: SofaDesign }): ReactNode => {
    const { unitSystem } = useCurrentWorkspace().profile;
    const rows = listParts(design).map(({ quantity, name, widthCm, depthCm }) => ({
        label: `${quantity} × ${name}`,
        value: formatDimensions([widthCm, depthCm], unitSystem),
    }));
    return (
        <PanelSection title="Parts">
            <FactList rows={rows} />
        </PanelSection>
    );
};

export default PartsList;
