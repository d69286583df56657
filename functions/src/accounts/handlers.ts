import type { ACCOUNT_OPERATIONS } from '@/domain/operations/accountOperations';

import type { OperationHandlers } from '../operations/types';
import { deleteAccount } from './deleteAccount';
import { initializeAccount } from './initializeAccount';

export const ACCOUNT_HANDLERS: OperationHandlers<typeof ACCOUNT_OPERATIONS> = { deleteAccount, initializeAccount };
