import { SEED_ACCOUNTS, SEED_PASSWORD } from '@/dev/seed/accounts';

import { getAppUrl, openDevice } from '../support/browser/devices';
import { trackMediaRequests } from '../support/browser/trackMediaRequests';
import { VIEWPORTS } from '../support/viewports';

const DEVICE_CLASSES = { smallPhone: 'phone', phone: 'phone', tablet: 'tablet', portraitTablet: 'tablet', web: 'web' };
/** Long enough for fades and sheets to finish. */
const SETTLE_TIME_MS = 1200;

export const PHONES = ['phone', 'smallPhone'];
export const TABLETS = ['tablet', 'portraitTablet'];
export const DEVICES = [...PHONES, ...TABLETS];

export const getSeedUser = (role) => ({ ...SEED_ACCOUNTS[role], password: SEED_PASSWORD });

/**
 * Runs one scene at one size. A scene is `{ name, sizes, createUser?, query?, run }`. It starts on Projects as the
 * seeded admin, or as the user that `createUser` returns, which may be null. `capture` fails on a skeleton that
 * stays, unless the state's name ends in "loading".
 */
export const runScene = async ({ name, createUser = () => getSeedUser('admin'), query, run }, size) => {
    const deviceClass = DEVICE_CLASSES[size];
    const user = await createUser();
    const page = await openDevice({ deviceClass, user, viewport: VIEWPORTS[size], query });
    const waitUntilIdle = trackMediaRequests(page);
    const skeleton = page.getByRole('progressbar', { name: 'Loading', exact: true }).first();
    const writePicture = (stateName) => page.screenshot({ path: `screenshots/${size}/${name}-${stateName}.png` });
    const capture = async (stateName) => {
        await waitUntilIdle(SETTLE_TIME_MS);
        while (!stateName.endsWith('loading') && (await skeleton.isVisible())) {
            await skeleton.waitFor({ state: 'hidden' });
            await waitUntilIdle(SETTLE_TIME_MS);
        }
        await writePicture(stateName);
    };
    try {
        await run({ page, user, deviceClass, capture, goTo: (path) => page.goto(getAppUrl(path)) });
    } catch (error) {
        await writePicture('FAILED');
        throw error;
    } finally {
        await page.context().close();
    }
};
