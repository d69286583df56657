import { MAX_NAME_LENGTH } from '@/domain/limits';

import { clickButton } from '../../support/browser/devices';
import { createFullWorkspace, getVisitLocation } from '../../support/native/routeVisits';
import { listVisits } from '../listVisits';
import { DEVICES } from '../scene';

const TEXTS = {
    long: '🏛️ <b>Casa</b> & "بيت الحديقة" with a winter garden, a library and a guest wing, '.padEnd(
        MAX_NAME_LENGTH,
        'W',
    ),
    'right-to-left': 'بيت الحديقة',
};

/** These show none of the replaced texts. `capture-upload`, `keep-interrupted` and `moodboards-long-texts` have theirs. */
const SKIPPED_ROUTE_PATTERN = /catalog|credits|privacy|delete|on-this-device|pending-scans|present|edit/;

const createScene = ([textName, text]) => ({
    name: `text-${textName}`,
    sizes: DEVICES,
    createUser: async () => {
        const { owner, parameters } = await createFullWorkspace(text);
        return { ...owner, parameters };
    },
    run: async ({ page, user, deviceClass, capture, goTo }) => {
        for (const visit of listVisits(deviceClass).filter(({ file }) => !SKIPPED_ROUTE_PATTERN.test(file))) {
            await goTo(getVisitLocation(visit, user.parameters));
            await page.getByText(text).filter({ visible: true }).first().waitFor();
            await capture(visit.name);
        }
        if (deviceClass === 'phone') return;
        await goTo(`/clients/${user.parameters.clientId}`);
        await clickButton(page, 'Delete client');
        await capture('confirmation');
    },
});

export const scenes = Object.entries(TEXTS).map(createScene);
