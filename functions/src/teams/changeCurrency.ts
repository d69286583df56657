import { getFractionDigitCount } from '@/domain/clients/money';
import { DomainError } from '@/domain/errors/DomainError';

import { buildQuery, getRecord } from '../database/readRecords';
import { runTransaction, updateRecord } from '../database/writeRecords';
import { assertOwner } from '../operations/access';
import type { OperationHandler } from '../operations/types';

/** Converts no value. Values are stored in minor units, so another number of decimals would change their amounts. */
export const changeCurrency: OperationHandler<'changeCurrency'> = ({ firestore, userId }, { workspaceId, currency }) =>
    runTransaction(firestore, async (scope) => {
        const workspace = await getRecord(scope, 'workspaces', workspaceId);
        assertOwner(workspace, userId);

        const opportunities = await scope.transaction.get(
            buildQuery(firestore, 'opportunities', { workspaceId }).limit(1),
        );
        if (!opportunities.empty && getFractionDigitCount(currency) !== getFractionDigitCount(workspace.currency)) {
            throw new DomainError(
                'currency_decimals_differ',
                `${currency} and ${workspace.currency} differ in decimals`,
            );
        }
        updateRecord(scope, 'workspaces', { id: workspaceId, currency });
        return null;
    });
