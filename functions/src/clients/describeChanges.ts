import type { DescribeChange } from '../activity/createActivityTrigger';

export const describeClientChange: DescribeChange<'clients'> = (before, after) =>
    before === null ? { type: 'client_created', targetId: after.id, targetName: after.name } : null;

export const describeOpportunityChange: DescribeChange<'opportunities'> = (before, after) => {
    const target = { targetId: after.id, targetName: after.title };
    if (before === null) return { ...target, type: 'opportunity_created' };
    return before.stage === after.stage ? null : { ...target, type: 'opportunity_moved', detail: after.stage };
};
