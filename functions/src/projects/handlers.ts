import type { PROJECT_OPERATIONS } from '@/domain/operations/projectOperations';

import type { OperationHandlers } from '../operations/types';
import { addPhoto } from './addPhoto';

export const PROJECT_HANDLERS: OperationHandlers<typeof PROJECT_OPERATIONS> = { addPhoto };
