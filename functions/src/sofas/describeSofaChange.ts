import { isEqual } from 'es-toolkit';

import { pickSofaDesign } from '@/domain/records/sofaConfig';

import type { DescribeChange } from '../activity/createActivityTrigger';

/** Only a new or changed design is an event. The server also writes this record, when it changes its owner. */
export const describeSofaChange: DescribeChange<'sofaConfigs'> = (before, after) =>
    before !== null && isEqual(pickSofaDesign(before), pickSofaDesign(after))
        ? null
        : { type: 'sofa_saved', targetId: after.id, targetName: after.name, projectId: after.projectId };
