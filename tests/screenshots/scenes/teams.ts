import { randomUUID } from 'node:crypto';

import { appBackend } from '../../support/backends';
import { clickButton } from '../../support/browser/devices';
import { createAdmin, createTeammate, TEST_PASSWORD } from '../../support/fixtures/accounts';
import { buyProduct, createBuyer } from '../../support/fixtures/billing';
import { createOpportunity } from '../../support/fixtures/clients';
import { runOperationAs } from '../../support/runOperationAs';
import { waitUntil } from '../../support/waitUntil';
import { DEVICES, TABLETS } from '../scene';

const LONG_NAME = '🏡 <b>Atelier</b> استوديو التصميم الداخلي & Partners for Architecture, Interiors, Lighting '.padEnd(
    120,
    'x',
);

const openTab = (page, name) => page.getByRole('tab', { name }).click();

const openWorkspaces = (page) => page.getByRole('button', { name: /^Switch workspace/ }).click();

const createLongNamedTeam = async () => {
    const admin = await createAdmin(appBackend, { name: LONG_NAME, workspaceName: LONG_NAME, creditBalance: 1200 });
    const teammate = await createTeammate(admin, { name: LONG_NAME, role: 'viewer' });
    await runOperationAs(admin, 'changeMemberRole', { memberId: teammate.userId, role: 'designer' });
    await runOperationAs(admin, 'createInvitation', { id: randomUUID(), role: 'viewer' });
    return admin;
};

export const scenes = [
    {
        name: 'team-more',
        sizes: DEVICES,
        run: async ({ page, capture }) => {
            await openTab(page, 'More');
            await capture('full');
            await clickButton(page, 'Sign out');
            await capture('sign-out');
            await clickButton(page, 'Cancel');
            await clickButton(page, 'Activity');
            await page
                .getByRole('heading', { name: /^(Today|Yesterday)$/ })
                .first()
                .waitFor();
            await capture('activity');
            await page.getByRole('heading', { name: 'Activity' }).hover();
            await waitUntil(async () => {
                await page.mouse.wheel(0, 2000);
                return page.getByRole('button', { name: /joined the workspace/ }).count();
            });
            await capture('activity-oldest');
            await openTab(page, 'More');
            await clickButton(page, 'Workspaces');
            await page.getByText('Vidal Hospitality').waitFor();
            await capture('workspaces');
            await clickButton(page, 'Back');
            await clickButton(page, 'Account');
            await capture('account');
            await clickButton(page, 'Saved looks');
            await page.getByText('Paper pendant').waitFor();
            await capture('saved-looks');
            await clickButton(page, 'Back');
            await clickButton(page, 'Back');
            await page.context().setOffline(true);
            await capture('offline');
        },
    },
    {
        name: 'team-new-account',
        sizes: DEVICES,
        createUser: async () => {
            const subscriber = await createBuyer(appBackend, { name: 'Jun Sato' });
            await buyProduct(subscriber, 'practice_plan');
            return subscriber;
        },
        run: async ({ page, capture }) => {
            await openTab(page, 'More');
            await clickButton(page, 'Activity');
            await capture('activity-empty');
            await openWorkspaces(page);
            await clickButton(page, 'Join with a code');
            await capture('join');
            await page.getByRole('textbox', { name: 'Invitation code' }).fill('0000-0000-0000');
            await clickButton(page, 'Join');
            await page.getByRole('alert').waitFor();
            await capture('join-refused');
            await clickButton(page, 'Cancel');
            await clickButton(page, 'Back');
            await clickButton(page, 'Your account');
            await page.context().setOffline(true);
            await clickButton(page, 'Saved looks');
            await capture('saved-looks-offline');
            await page.context().setOffline(false);
            await page.getByText('No saved looks').waitFor();
            await capture('saved-looks-empty');
            await clickButton(page, 'Back');
            await clickButton(page, 'Delete account');
            await capture('delete');
            await page.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
            await clickButton(page, 'Delete my account');
            await page.getByRole('heading', { name: 'Delete your account?' }).waitFor();
            await capture('delete-confirmation');
            await clickButton(page, 'Delete forever');
            await page.getByText('Your account has been deleted').waitFor();
            await capture('deleted');
        },
    },
    {
        name: 'team-manage',
        sizes: TABLETS,
        createUser: async () => {
            const admin = await createAdmin(appBackend, { name: 'Jun Sato', workspaceName: 'Sato Interiors' });
            await createTeammate(admin, { name: 'Hanna Lind' });
            return admin;
        },
        run: async ({ page, capture }) => {
            await openWorkspaces(page);
            await clickButton(page, 'Invite a teammate');
            await capture('invite');
            await clickButton(page, 'Create code');
            await page.getByRole('button', { name: 'Share code' }).waitFor();
            await capture('code');
            await clickButton(page, 'Done');
            await clickButton(page, 'Hanna Lind');
            await capture('member');
            await clickButton(page, 'Remove from workspace');
            await capture('remove');
            await clickButton(page, 'Remove');
            await clickButton(page, 'Revoke');
            await capture('revoke');
            await clickButton(page, 'Revoke code');
            await clickButton(page, 'Rename workspace');
            await page.getByRole('textbox', { name: 'Workspace name' }).fill('Sato Studio');
            await clickButton(page, 'Save');
            await page.getByText('Team of Sato Studio').waitFor();
            await capture('changed');
            await clickButton(page, 'New workspace');
            await page.getByRole('textbox', { name: 'Workspace name' }).fill('Sato Hospitality');
            await capture('new-workspace');
            await clickButton(page, 'Create');
            await page.getByRole('button', { name: 'Switch workspace, now Sato Hospitality' }).waitFor();
            await capture('created');
        },
    },
    {
        name: 'team-currency',
        sizes: TABLETS,
        createUser: async () => {
            const admin = await createAdmin(appBackend);
            await createOpportunity(admin);
            return admin;
        },
        run: async ({ page, capture }) => {
            await openWorkspaces(page);
            await clickButton(page, 'Currency');
            await capture('sheet');
            await page.getByRole('textbox', { name: 'Currency code' }).fill('JPY');
            await clickButton(page, 'Save');
            await page.getByRole('alert').waitFor();
            await capture('refused');
        },
    },
    {
        name: 'team-leave',
        sizes: DEVICES,
        createUser: async () => createTeammate(await createAdmin(appBackend)),
        run: async ({ page, capture }) => {
            await openWorkspaces(page);
            await clickButton(page, 'Leave workspace');
            await capture('confirmation');
            await clickButton(page, 'Leave');
            await page.getByText("You're no longer a member of that workspace.").waitFor();
            await capture('left');
        },
    },
    {
        name: 'team-long-names',
        sizes: DEVICES,
        createUser: createLongNamedTeam,
        run: async ({ page, capture }) => {
            await openTab(page, 'More');
            await capture('more');
            await clickButton(page, 'Activity');
            await capture('activity');
            await openWorkspaces(page);
            await capture('workspaces');
        },
    },
];
