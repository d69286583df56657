import { readdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { closeBrowser } from '../support/browser/devices';
import { assertEveryRouteIsListed } from './listVisits';
import { runScene } from './scene';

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

    let failureCount = 0;
    for (const scene of scenes) {
        const sizes = scene.sizes.filter((size) => values.size?.includes(size) ?? true);
        const results = await Promise.allSettled(sizes.map((size) => runScene(scene, size)));
        results.forEach(({ status, reason }, index) => {
            console.log(`${scene.name} (${sizes[index]}): ${status === 'rejected' ? reason.message : 'written'}`);
            if (status === 'rejected') failureCount += 1;
        });
    }
    await closeBrowser();
    return failureCount === 0 ? 0 : 1;
};
