import type { SofaConfig, SofaDesign } from '@/domain/records/sofaConfig';
import { DEFAULT_DESIGN, STARTING_LAYOUTS } from '@/domain/sofas/designEdits';
import { suggestPlacement } from '@/domain/sofas/fit/placeSofa';
import { getDesignFields } from '@/domain/sofas/layOutSofa';
import { getRecord } from '@/functions/src/database/readRecords';

import { SEED_ACCOUNTS } from './accounts';
import { getTimeHoursAgo, saveRecords, type SeedContext } from './seedContext';

const { admin, designer } = SEED_ACCOUNTS;

const CORNER_DESIGN: SofaDesign = {
    line: 'lineB',
    modules: [...STARTING_LAYOUTS['L-shape'], 'ottoman'],
    leftArm: 'wide',
    rightArm: 'none',
    finish: 'moss-velvet',
    placement: null,
};

export const seedSofas = async (context: SeedContext): Promise<void> => {
    const scan = await getRecord(context, 'scans', 'loft-living-room');
    const getProjectFields = (hoursAgo: number) => ({
        workspaceId: scan.workspaceId,
        projectId: scan.projectId,
        createdAt: getTimeHoursAgo(hoursAgo),
        updatedAt: getTimeHoursAgo(hoursAgo),
    });
    const sofas: SofaConfig[] = [
        {
            ...getProjectFields(1),
            ...getDesignFields({ ...DEFAULT_DESIGN, placement: suggestPlacement(DEFAULT_DESIGN, scan) }),
            id: 'loft-chaise',
            name: 'Living room chaise',
            ownerId: admin.userId,
        },
        {
            ...getProjectFields(26),
            ...getDesignFields(CORNER_DESIGN),
            id: 'loft-corner',
            name: 'Library corner',
            ownerId: designer.userId,
        },
    ];
    await saveRecords(context, 'sofaConfigs', sofas);
};
