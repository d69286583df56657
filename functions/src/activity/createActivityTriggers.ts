import { describeClientChange, describeOpportunityChange } from '../clients/describeChanges';
import type { Dependencies } from '../dependencies';
import { describeMoodboardChange } from '../moodboards/describeMoodboardChange';
import { describeProjectChange } from '../projects/describeProjectChange';
import { describeSofaChange } from '../sofas/describeSofaChange';
import { describeWorkspaceChange } from '../teams/describeWorkspaceChange';
import { createActivityTrigger, type ActivityTrigger } from './createActivityTrigger';

export const createActivityTriggers = (getDependencies: () => Dependencies): Record<string, ActivityTrigger> => ({
    recordMoodboardActivity: createActivityTrigger(getDependencies, 'moodboards', describeMoodboardChange),
    recordClientActivity: createActivityTrigger(getDependencies, 'clients', describeClientChange),
    recordOpportunityActivity: createActivityTrigger(getDependencies, 'opportunities', describeOpportunityChange),
    recordProjectActivity: createActivityTrigger(getDependencies, 'projects', describeProjectChange),
    recordSofaActivity: createActivityTrigger(getDependencies, 'sofaConfigs', describeSofaChange),
    recordWorkspaceActivity: createActivityTrigger(getDependencies, 'workspaces', describeWorkspaceChange),
});
