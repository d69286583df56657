import type { ReactNode } from 'react';

import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import InlineNotice from '@/components/primitives/InlineNotice';
import LiveRegion from '@/components/primitives/LiveRegion';
import { useCurrentWorkspace } from '@/context/workspace';
import { describeFit, isFitAndDeliveryPossible } from '@/domain/sofas/fit/describeFit';
import type { PlacedSofa } from '@/domain/sofas/fit/placeSofa';

/** The result for a sofa that has a placement. `placedSofa` is undefined while its scan loads, and null if deleted. */
const FitNotice = ({ placedSofa }: { placedSofa: PlacedSofa | null | undefined }): ReactNode => {
    const { unitSystem } = useCurrentWorkspace().profile;
    if (placedSofa === undefined) return null;
    if (placedSofa === null) return <InlineNotice text="The scan this sofa stood in was deleted." />;

    const text = describeFit(placedSofa, unitSystem);
    const problemTone = placedSofa.fit.status === 'fits' ? 'warning' : 'danger';
    return (
        <LiveRegion announcement={text}>
            {isFitAndDeliveryPossible(placedSofa) ? (
                <InlineNotice tone="success" icon={Check} text={text} />
            ) : (
                <InlineNotice tone={problemTone} icon={TriangleAlert} text={text} />
            )}
        </LiveRegion>
    );
};

export default FitNotice;
