import { readdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { Semaphore } from 'es-toolkit';

import { closeBrowser } from '../support/browser/devices';
import { assertEveryRouteIsListed } from './listVisits';
import { runScene } from './scene';

/** A scene mostly waits for its screen to settle, so several run at once. */
const MAX_OPEN_PAGE_COUNT = 6;

/** Runs the scenes in `scenes/` whose names start with a positional argument, or all. Resolves to the exit code. */
export const captureScenes = async () => {
    assertEveryRouteIsListed();
    const { positionals: namePrefixes, values } = parseArgs({
        allowPositionals: true,
        options: { size: { type: 'string', multiple: true } },
    });
    const sceneModules = await Promise.all(
        (await readdir('tests/screenshots/scenes')).map((fileName) => import(`./scenes/${fileName}`)),
    );
    const scenes = sceneModules
        .flatMap((sceneModule) => sceneModule.scenes)
        .filter(({ name }) => namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)));

    const semaphore = new Semaphore(MAX_OPEN_PAGE_COUNT);
    let failureCount = 0;
    const captureScene = async (scene, size) => {
        await semaphore.acquire();
        try {
            await runScene(scene, size);
            console.log(`${scene.name} (${size}): written`);
        } catch (error) {
            failureCount += 1;
            console.log(`${scene.name} (${size}): ${error.message}`);
        } finally {
            semaphore.release();
        }
    };
    await Promise.all(
        scenes.flatMap((scene) =>
            scene.sizes.filter((size) => values.size?.includes(size) ?? true).map((size) => captureScene(scene, size)),
        ),
    );
    await closeBrowser();
    return failureCount === 0 ? 0 : 1;
};
