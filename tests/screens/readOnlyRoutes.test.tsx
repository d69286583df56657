import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { uniq } from 'es-toolkit';

import { PROJECT_TABS } from '@/components/projects/projectSections';

import { addMembership } from '../support/fixtures/accounts';
import { createPendingScan } from '../support/fixtures/capture';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp } from '../support/native/renderApp';
import { routeContext } from '../support/native/routeContext';
import { createFullWorkspace, getVisitLocation, ROUTE_VISITS } from '../support/native/routeVisits';

const EDIT_VERBS =
    'Add|Adjust|Archive|Cancel|Change|Choose|Continue|Create|Delete|Discard|Duplicate|Edit|Generate|Invite|Make|Move|' +
    'New|Refine|Remove|Rename|Restore|Retry|Revoke|Save|Scan$|Start|Undo|Unlink|Upload';
const EDIT_CONTROL_NAME = new RegExp(`^(${EDIT_VERBS})\\b|\\bStudio$`);
const MENU_BUTTON_NAME = /\b(options|actions)\b/i;

const getName = (element) => element.props['aria-label'] ?? element.props.accessibilityLabel;
const listButtonNames = () => screen.queryAllByRole('button').map(getName);

const listInputNames = () =>
    screen.root.findAll(({ type, props }) => type === 'TextInput' && props.role !== 'searchbox').map(getName);

/** The names of the text fields and the editing buttons on the screen and in each of its menus. */
const listEditControls = async () => {
    const buttonNames = listButtonNames();
    for (const menuButton of screen.queryAllByRole('button', { name: MENU_BUTTON_NAME })) {
        fireEvent.press(menuButton);
        await screen.findByRole('button', { name: 'Close' });
        buttonNames.push(...listButtonNames());
        await press('Close');
        await waitFor(() => expect(listButtonNames()).not.toContain('Close'));
    }
    return uniq([...buttonNames.filter((name) => EDIT_CONTROL_NAME.test(name)), ...listInputNames()]);
};

const createVisitor = async ({ deviceClass, role }) => {
    const { owner, project, parameters } = await createFullWorkspace();
    await addMembership(owner, { workspaceId: owner.workspaceId, role });
    const device = await createTestDevice({ deviceClass, user: owner });
    return {
        device,
        parameters: { ...parameters, localId: await createPendingScan(device, { user: owner, project }) },
    };
};

const openRoute = async ({ device, parameters }, visit) => {
    renderApp(device, getVisitLocation(visit, parameters));
    await waitFor(() =>
        expect([...screen.queryAllByText(visit.content), ...screen.queryAllByLabelText(visit.content)]).not.toEqual([]),
    );
};

const isNamed = (name, pattern) => (typeof pattern === 'string' ? name === pattern : pattern.test(name));
const TITLED_VISITS = ROUTE_VISITS.map((visit) => [[visit.file, visit.query].filter(Boolean).join('?'), visit]);

test('the walk visits every route file', () => {
    const routeFiles = routeContext
        .keys()
        .flatMap((key) => /^\.\/\(app\)\/(.+)\.tsx$/.exec(key)?.[1] ?? [])
        .filter((file) => !file.endsWith('_layout'));

    expect(uniq(ROUTE_VISITS.map(({ file }) => file)).sort()).toEqual(routeFiles.sort());
});

test('the walk visits every tab of a project', () => {
    const queries = ROUTE_VISITS.map(({ query }) => query);

    expect(queries).toEqual(expect.arrayContaining(PROJECT_TABS.slice(1).map(({ key }) => `tab=${key}`)));
});

test('the walk finds the edit controls of an admin on a tablet', async () => {
    const visit = ROUTE_VISITS.find(({ file }) => file === 'projects/[projectId]/index');

    await openRoute(await createVisitor({ deviceClass: 'tablet', role: 'admin' }), visit);

    expect(await listEditControls()).toEqual(expect.arrayContaining(['Add photo', 'Rename or edit', 'Delete project']));
});

// Each visitor owns every record, so only the device class or the role can hide a control.
describe.each([
    ['an admin on a phone', { deviceClass: 'phone', role: 'admin' }, ['Scan']],
    ['a viewer on a tablet', { deviceClass: 'tablet', role: 'viewer' }, []],
])('%s', (_description, actor, allowedControls) => {
    let visitor;

    beforeAll(async () => {
        visitor = await createVisitor(actor);
    });

    test.each(TITLED_VISITS)('finds no edit control on %s', async (_title, visit) => {
        const allowedPatterns = [...allowedControls, ...(visit.ownControls ?? [])];

        await openRoute(visitor, visit);

        const controlNames = await listEditControls();
        expect(controlNames.filter((name) => !allowedPatterns.some((pattern) => isNamed(name, pattern)))).toEqual([]);
    });
});
