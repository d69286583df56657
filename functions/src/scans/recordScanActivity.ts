import type { ActivityType } from '@/domain/records/activityEvent';
import type { Membership } from '@/domain/records/membership';
import type { Scan } from '@/domain/records/scan';

import { addActivityEvent } from '../activity/addActivityEvent';
import type { TransactionScope } from '../database/writeRecords';

export const recordScanActivity = (
    scope: TransactionScope,
    { type, actor, scan }: { type: ActivityType; actor: Membership; scan: Scan },
): void =>
    addActivityEvent(scope, { type, actor, targetId: scan.id, targetName: scan.name, projectId: scan.projectId });
