import type { PROJECT_OPERATIONS } from '@/domain/operations/projectOperations';

import type { OperationHandlers } from '../operations/types';
import { addPhoto } from './addPhoto';
import { countProjectItems } from './countProjectItems';
import { createComparisonImage } from './createComparisonImage';
import { deletePhoto } from './deletePhoto';
import { deleteProject } from './deleteProject';
import { deleteVideo } from './deleteVideo';
import { restoreVersion } from './restoreVersion';
import { setProjectCover } from './setProjectCover';

export const PROJECT_HANDLERS: OperationHandlers<typeof PROJECT_OPERATIONS> = {
    addPhoto,
    countProjectItems,
    createComparisonImage,
    deletePhoto,
    deleteProject,
    deleteVideo,
    restoreVersion,
    setProjectCover,
};
