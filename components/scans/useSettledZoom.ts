import { useEffect, useMemo, useState } from 'react';

import { debounce } from 'es-toolkit';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IDENTITY_ZOOM, type ZoomTransform } from '@/components/media/zoomTransform';

const SETTLE_DELAY_MS = 100;

/** The value of `transform` when it last came to rest, so that a gesture causes one render and not one per frame. */
export const useSettledZoom = (transform: SharedValue<ZoomTransform>): ZoomTransform => {
    const [settledZoom, setSettledZoom] = useState(IDENTITY_ZOOM);
    const reportZoom = useMemo(() => debounce((zoom: ZoomTransform) => setSettledZoom(zoom), SETTLE_DELAY_MS), []);
    useEffect(() => reportZoom.cancel, [reportZoom]);
    useAnimatedReaction(
        () => transform.get(),
        ({ scale, x, y }) => scheduleOnRN(reportZoom, { scale, x, y }),
    );
    return settledZoom;
};
