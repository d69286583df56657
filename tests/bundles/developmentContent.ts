import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { SEED_PASSWORD } from '@/dev/seed/accounts';
import { DEV_PROJECT_ID } from '@/dev/stack/addresses';

const listFiles = (directory, pattern) =>
    readdirSync(directory, { recursive: true })
        .filter((fileName) => pattern.test(fileName))
        .map((fileName) => path.join(directory, fileName));

/** The project's own source files that went into the bundles under `directory`, according to their source maps. */
export const listBundledSources = (directory) =>
    listFiles(directory, /\.(js|hbc)\.map$/)
        .flatMap((mapPath) => JSON.parse(readFileSync(mapPath, 'utf8')).sources)
        .filter((sourcePath) => !sourcePath.includes('node_modules'));

/** Every source from dev/ or tests/, and every bundle that contains the test password or the emulator project. */
export const findDevelopmentContent = (directory) => [
    ...listBundledSources(directory).filter((sourcePath) => /(^|\/)(dev|tests)\//.test(sourcePath)),
    ...listFiles(directory, /\.(js|hbc|html)$/).filter((bundlePath) =>
        [SEED_PASSWORD, DEV_PROJECT_ID].some((text) => readFileSync(bundlePath).includes(text)),
    ),
];
