import type { SOFA_OPERATIONS } from '@/domain/operations/sofaOperations';

import type { OperationHandlers } from '../operations/types';
import { deleteSofa } from './deleteSofa';

export const SOFA_HANDLERS: OperationHandlers<typeof SOFA_OPERATIONS> = { deleteSofa };
