import { randomUUID } from 'node:crypto';

import { appBackend } from '../../support/backends';
import { signIn, submitSignIn } from '../../support/browser/devices';
import {
    emptyTarget,
    getTargetPath,
    holdTarget,
    interceptQueries,
    refuseTarget,
} from '../../support/browser/interceptQueries';
import { createAdmin } from '../../support/fixtures/accounts';
import { createProject } from '../../support/fixtures/projects';
import { getVisitLocation } from '../../support/native/routeVisits';
import { listVisits } from '../listVisits';
import { DEVICES } from '../scene';

/** These show the profile or the device's own files, which no query can hold back. */
const LOCAL_ROUTE_PATTERN = /more|account\/(index|delete)|on-this-device|pending-scans/;
/** These need nothing but their project. */
const PROJECT_ONLY_ROUTE_PATTERN = /\/(scan|new-sofa)$/;
/** A new account already has content here. */
const NEVER_EMPTY_ROUTE_PATTERN = /privacy|workspaces/;

/** Gives every route parameter an id that no record has. */
const MISSING_IDS = new Proxy({}, { get: () => 'missing' });

const isOwnMembershipsTarget = (target) =>
    getTargetPath(target) === 'memberships' &&
    target.query.structuredQuery.where.fieldFilter?.field.fieldPath === 'userId';

/** The queries that open the workspace, and the project whose tabs are visited. */
const isPrerequisite = (target, { userId, workspaceId }, projectId) =>
    isOwnMembershipsTarget(target) ||
    [`users/${userId}`, `workspaces/${workspaceId}`, `projects/${projectId}`].includes(getTargetPath(target));

const STATE_VIEWS = {
    loading: (page) => page.getByRole('progressbar', { name: 'Loading' }),
    offline: (page) => page.getByRole('heading', { name: 'Needs internet' }),
    error: (page) => page.getByRole('heading', { name: "This didn't load" }),
    empty: (page) => page.getByText(/^(No |Nothing |New inquiries|More renders)/),
};

const locateStateView = (page, { file }, stateName) => {
    const hasNoView = LOCAL_ROUTE_PATTERN.test(file) || (stateName === 'empty' && NEVER_EMPTY_ROUTE_PATTERN.test(file));
    return hasNoView ? page.getByRole('heading') : STATE_VIEWS[stateName](page);
};

/** Opens every route with its queries passed through `rewriteTarget`, and captures it in each of `stateNames`. */
const createScene = (name, { rewriteTarget, stateNames }) => ({
    name,
    sizes: DEVICES,
    // The scene signs in once the queries are intercepted, so that the device has a copy of nothing.
    createUser: () => null,
    run: async ({ page, deviceClass, capture, goTo }) => {
        const user = await createAdmin(appBackend, { name: 'Maya Ruiz', workspaceName: 'Studio Norte' });
        const projectId = randomUUID();
        await interceptQueries(page, (target) =>
            isPrerequisite(target, user, projectId) ? target : rewriteTarget(target),
        );
        await signIn(page, user);

        const captureVisit = async (visit, parameters, pictureName) => {
            await goTo(getVisitLocation(visit, parameters));
            for (const stateName of stateNames) {
                await page.context().setOffline(stateName === 'offline');
                await locateStateView(page, visit, stateName).filter({ visible: true }).first().waitFor();
                await capture(`${pictureName}-${stateName}`);
            }
            await page.context().setOffline(false);
        };

        const visits = listVisits(deviceClass);
        for (const visit of visits.filter(({ query }) => !query)) await captureVisit(visit, MISSING_IDS, visit.name);
        await createProject(user, { id: projectId, name: 'Canal Street Loft' });
        for (const visit of visits.filter(
            ({ file }) => file.startsWith('projects/') && !PROJECT_ONLY_ROUTE_PATTERN.test(file),
        )) {
            await captureVisit(visit, { projectId }, `${visit.name}-content`);
        }
    },
});

/** The screen between sign-in and Projects, while the profile and the memberships are unknown. */
const createWorkspaceScene = (name, { rewriteTarget, stateNames }) => ({
    name,
    sizes: DEVICES,
    createUser: () => null,
    run: async ({ page, capture }) => {
        await interceptQueries(page, rewriteTarget);
        await submitSignIn(page, await createAdmin(appBackend));
        for (const stateName of stateNames) {
            await page.context().setOffline(stateName === 'offline');
            await STATE_VIEWS[stateName](page).waitFor();
            await capture(stateName);
        }
    },
});

const HELD = { rewriteTarget: holdTarget, stateNames: ['loading', 'offline'] };
const REFUSED = { rewriteTarget: refuseTarget, stateNames: ['error'] };

export const scenes = [
    createWorkspaceScene('workspace-held', HELD),
    createWorkspaceScene('workspace-refused', REFUSED),
    createScene('routes-held', HELD),
    createScene('routes-refused', REFUSED),
    createScene('routes-new-account', {
        // Every workspace shares the seeded catalog.
        rewriteTarget: (target) => (getTargetPath(target) === 'catalogItems' ? emptyTarget(target) : target),
        stateNames: ['empty'],
    }),
];
