import type { DescribeChange } from '../activity/createActivityTrigger';

export const describeProjectChange: DescribeChange<'projects'> = (before, after) => {
    const target = { targetId: after.id, targetName: after.name, projectId: after.id };
    if (before === null) return { ...target, type: 'project_created' };
    if (before.status !== after.status) {
        return { ...target, type: after.status === 'archived' ? 'project_archived' : 'project_restored' };
    }
    return before.name === after.name ? null : { ...target, type: 'project_renamed', detail: before.name };
};
