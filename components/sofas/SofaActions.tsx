import type { ReactNode } from 'react';

import Share from 'lucide-react-native/icons/share';

import IconButton from '@/components/primitives/IconButton';
import { useCurrentWorkspace } from '@/context/workspace';
import { hasPermission } from '@/domain/permissions';
import { type SofaConfig } from '@/domain/records/sofaConfig';
import type { PlacedSofa } from '@/domain/sofas/fit/placeSofa';
import { SOFA_LINES } from '@/domain/sofas/lines';
import { useShareOrderSheet } from '@/hooks/mutations/useShareOrderSheet';
import { formatFullDate } from '@/util/dates';
import { joinDetails } from '@/util/text';

import SofaMenuButton, { type SofaMenuButtonProps } from './SofaMenuButton';

type SofaActionsProps = Omit<SofaMenuButtonProps, 'sofa'> & {
    /** Null until the first save. */
    sofa: SofaConfig | null;
    placedSofa: PlacedSofa | null | undefined;
    projectName: string | undefined;
};

const SofaActions = ({ sofa, design, placedSofa = null, projectName, onBeforeLeave }: SofaActionsProps): ReactNode => {
    const canEdit = hasPermission(useCurrentWorkspace(), 'editContent');
    const shareOrderSheet = useShareOrderSheet();
    const exportOrderSheet = (): void =>
        shareOrderSheet.mutate({
            name: sofa?.name ?? `${SOFA_LINES[design.line].name} sofa`,
            subtitle: joinDetails(projectName, formatFullDate(Date.now())),
            design,
            placedSofa,
        });

    return (
        <>
            <IconButton
                label="Export order sheet"
                icon={Share}
                isBusy={shareOrderSheet.isPending}
                onPress={exportOrderSheet}
            />
            {sofa && canEdit && <SofaMenuButton sofa={sofa} design={design} onBeforeLeave={onBeforeLeave} />}
        </>
    );
};

export default SofaActions;
