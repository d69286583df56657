import { useMemo } from 'react';

import type { SofaDesign } from '@/domain/records/sofaConfig';
import { getStories } from '@/domain/scans/measureScan';
import { placeSofa, type PlacedSofa } from '@/domain/sofas/fit/placeSofa';

import type { QueryResult } from '../live/types';
import { useScanQuery } from './useScanQuery';

/** `data` is null when `design` has no placement, or its scan no longer exists. */
export const usePlacedSofaQuery = (design: SofaDesign): QueryResult<PlacedSofa | null> => {
    const result = useScanQuery(design.placement?.scanId ?? null);
    const scan = result.data;
    const data = useMemo(() => {
        const { placement } = design;
        if (placement === null) return null;
        if (!scan) return scan;
        return getStories(scan.roomData).includes(placement.story) ? placeSofa(design, scan, placement) : null;
    }, [design, scan]);
    return { ...result, data };
};
