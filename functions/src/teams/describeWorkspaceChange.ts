import type { DescribeChange } from '../activity/createActivityTrigger';

export const describeWorkspaceChange: DescribeChange<'workspaces'> = (before, after) =>
    before === null || before.name === after.name
        ? null
        : { type: 'workspace_renamed', targetId: after.id, targetName: after.name, detail: before.name };
