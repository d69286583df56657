import type { ReactNode } from 'react';

import AppText from '@/components/primitives/AppText';
import LiveRegion from '@/components/primitives/LiveRegion';
import { useCurrentWorkspace } from '@/context/workspace';
import type { SofaDesign } from '@/domain/records/sofaConfig';
import { describeSeating, formatSofaSize } from '@/domain/sofas/describeSofa';

const SofaHeading = ({ design, caption }: { design: SofaDesign; caption?: string }): ReactNode => {
    const { unitSystem } = useCurrentWorkspace().profile;
    const sizeText = formatSofaSize(design, unitSystem);
    const seatingText = describeSeating(design);
    return (
        <LiveRegion announcement={`${sizeText}, ${seatingText}`}>
            <AppText variant="title">{sizeText}</AppText>
            <AppText variant="caption" color="textSecondary">
                {seatingText}
            </AppText>
            {caption !== undefined && (
                <AppText variant="caption" color="textSecondary">
                    {caption}
                </AppText>
            )}
        </LiveRegion>
    );
};

export default SofaHeading;
