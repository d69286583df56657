import { MAX_FONT_SCALE } from '@/theme/tokens';

import { clickButton } from '../../support/browser/devices';
import { emulateFontScale, emulateSafeArea } from '../../support/browser/emulateDevice';

const PROJECT_PATH = '/projects/canal-street-loft';

/** A state's name, its path, and the buttons that lead from there to the state. */
const COMMON_STATES = [
    ['projects', '/'],
    ['project', `${PROJECT_PATH}?tab=versions`],
    ['scans', `${PROJECT_PATH}?tab=scans`],
    ['keep-sheet', PROJECT_PATH, 'Keep on this device'],
    ['version', '/versions/canal-street-loft-v2'],
    ['scan', '/scans/loft-living-room', 'Wall 2, 3.40 m'],
    ['sofa', '/sofas/loft-chaise'],
    ['moodboards', '/moodboards'],
    ['moodboard', '/moodboards/warm-minimal'],
    ['presentation', '/moodboards/warm-minimal/present'],
    ['catalog', '/catalog'],
    ['queue', '/queue'],
    ['more', '/more'],
    ['sign-out-sheet', '/more', 'Sign out'],
    ['account', '/account'],
    ['credits', '/account/credits'],
    ['message', '/scans/deleted-scan'],
];

const TABLET_STATES = [
    ['studio', '/studio/canal-street-loft-v2'],
    ['video-maker', `${PROJECT_PATH}/video-maker`],
    ['board', '/clients'],
    ['opportunity-sheet', '/clients', 'New opportunity'],
];

const INSETS = {
    phone: { top: 47, right: 0, bottom: 34, left: 0 },
    rotatedPhone: { top: 0, right: 47, bottom: 21, left: 47 },
    tablet: { top: 24, right: 0, bottom: 20, left: 0 },
};

const captureStates = async ({ page, deviceClass, capture, goTo }) => {
    const states = deviceClass === 'tablet' ? [...COMMON_STATES, ...TABLET_STATES] : COMMON_STATES;
    for (const [stateName, path, ...buttonNames] of states) {
        await goTo(path);
        await page.getByRole('button').first().waitFor();
        for (const buttonName of buttonNames) await clickButton(page, buttonName);
        await capture(stateName);
    }
};

export const scenes = [
    {
        name: 'large-text',
        sizes: ['smallPhone', 'portraitTablet'],
        run: async (scene) => {
            await emulateFontScale(scene.page, MAX_FONT_SCALE);
            await emulateSafeArea(scene.page, INSETS[scene.deviceClass]);
            await captureStates(scene);
        },
    },
    {
        name: 'rotated-safe-area',
        sizes: ['phone'],
        run: async (scene) => {
            const { width, height } = scene.page.viewportSize();
            await scene.page.setViewportSize({ width: height, height: width });
            await emulateSafeArea(scene.page, INSETS.rotatedPhone);
            await captureStates(scene);
        },
    },
];
