import type { OPERATIONS } from '@/domain/operations/operations';

import { ACCOUNT_HANDLERS } from '../accounts/handlers';
import { BILLING_HANDLERS } from '../billing/handlers';
import { CLIENT_HANDLERS } from '../clients/handlers';
import { JOB_HANDLERS } from '../jobs/handlers';
import { MEDIA_HANDLERS } from '../media/handlers';
import { MOODBOARD_HANDLERS } from '../moodboards/handlers';
import { PROJECT_HANDLERS } from '../projects/handlers';
import { SCAN_HANDLERS } from '../scans/handlers';
import { SOFA_HANDLERS } from '../sofas/handlers';
import { TEAM_HANDLERS } from '../teams/handlers';
import type { OperationHandlers } from './types';

export const HANDLERS: OperationHandlers<typeof OPERATIONS> = {
    ...ACCOUNT_HANDLERS,
    ...BILLING_HANDLERS,
    ...CLIENT_HANDLERS,
    ...JOB_HANDLERS,
    ...MEDIA_HANDLERS,
    ...MOODBOARD_HANDLERS,
    ...PROJECT_HANDLERS,
    ...SCAN_HANDLERS,
    ...SOFA_HANDLERS,
    ...TEAM_HANDLERS,
};
