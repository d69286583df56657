import type { MOODBOARD_OPERATIONS } from '@/domain/operations/moodboardOperations';

import type { OperationHandlers } from '../operations/types';
import { deleteMoodboard } from './deleteMoodboard';
import { duplicateMoodboard } from './duplicateMoodboard';
import { storeMoodboardImage } from './storeMoodboardImage';

export const MOODBOARD_HANDLERS: OperationHandlers<typeof MOODBOARD_OPERATIONS> = {
    storeMoodboardImage,
    duplicateMoodboard,
    deleteMoodboard,
};
