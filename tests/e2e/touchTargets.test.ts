import { getAppUrl, openDevice } from '../support/browser/devices';
import { findSmallTargets } from '../support/browser/findSmallTargets';
import { getAdminContent } from '../support/native/getAdminContent';
import { createFullWorkspace, getVisitLocation, ROUTE_VISITS } from '../support/native/routeVisits';
import { VIEWPORTS } from '../support/viewports';

const WALK_TIMEOUT_MS = 10 * 60_000;
// A pending scan exists only on the device that captured it, and this browser has captured none.
const VISITS = ROUTE_VISITS.filter(({ file }) => !file.startsWith('pending-scans/'));

// Unlike a device in Jest, the browser has a scanner, and mounts only the first rows of a list.
const BROWSER_CONTENTS = { '(tabs)/catalog': 'Ansel dining chair', 'projects/[projectId]/scan': 'Start scanning' };

test.each([
    ['phone', VIEWPORTS.smallPhone],
    ['tablet', VIEWPORTS.portraitTablet],
])(
    'on a %s, the controls of every route are at least 44 points wide and high',
    async (deviceClass, viewport) => {
        const { owner, parameters } = await createFullWorkspace();
        const page = await openDevice({ deviceClass, user: owner, viewport });
        const smallTargets = [];

        for (const visit of VISITS) {
            const content = BROWSER_CONTENTS[visit.file] ?? getAdminContent(visit, deviceClass);
            await page.goto(getAppUrl(getVisitLocation(visit, parameters)));
            await page.getByText(content).or(page.getByLabel(content)).filter({ visible: true }).first().waitFor();
            smallTargets.push(...(await findSmallTargets(page)).map((target) => `${visit.file}, ${target}`));
        }

        expect(smallTargets).toEqual([]);
    },
    WALK_TIMEOUT_MS,
);

test('the measurement reports a control that is too small', async () => {
    const page = await openDevice({ deviceClass: 'phone' });
    await page.getByRole('button', { name: 'Sign in', exact: true }).waitFor();

    await page.addStyleTag({ content: '[aria-label="Sign in"] { width: 43px !important; min-width: 0 !important; }' });

    expect(await findSmallTargets(page)).toEqual([expect.stringMatching(/^Sign in: 43 × /)]);
});
