import type { CLIENT_OPERATIONS } from '@/domain/operations/clientOperations';

import type { OperationHandlers } from '../operations/types';
import { deleteClient } from './deleteClient';
import { deleteOpportunity } from './deleteOpportunity';

export const CLIENT_HANDLERS: OperationHandlers<typeof CLIENT_OPERATIONS> = { deleteClient, deleteOpportunity };
