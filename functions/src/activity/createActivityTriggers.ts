import type { Dependencies } from '../dependencies';
import { describeProjectChange } from '../projects/describeProjectChange';
import { createActivityTrigger, type ActivityTrigger } from './createActivityTrigger';

export const createActivityTriggers = (getDependencies: () => Dependencies): Record<string, ActivityTrigger> => ({
    recordProjectActivity: createActivityTrigger(getDependencies, 'projects', describeProjectChange),
});
