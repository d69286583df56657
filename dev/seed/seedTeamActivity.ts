import { addActivityEvent } from '@/functions/src/activity/addActivityEvent';
import { runTransaction } from '@/functions/src/database/writeRecords';

import { SEED_ACCOUNTS } from './accounts';
import { getSeedMembership, type SeedContext } from './seedContext';

/** Each feature's seed adds the events of its own records. These are the team's. */
export const seedTeamActivity = ({ firestore }: SeedContext): Promise<void> =>
    runTransaction(firestore, async (scope) => {
        for (const actor of [SEED_ACCOUNTS.designer, SEED_ACCOUNTS.viewer].map(getSeedMembership)) {
            const { userId: targetId, memberName: targetName, role: detail, createdAt } = actor;
            addActivityEvent(scope, { actor, type: 'member_joined', targetId, targetName, detail, createdAt });
        }
    });
