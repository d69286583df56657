import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EXPO_ENVIRONMENT } from '@/dev/stack/processes';

import { findDevelopmentContent, listBundledSources } from './developmentContent';

const EXPORT_TIMEOUT_MS = 15 * 60_000;
// Hermes ships no bytecode compiler for Linux on Arm.
const BYTECODE_ARGUMENTS = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

// Also Metro's temporary directory. Its shared cache stores the absolute path of a DOM component, so an entry from
// another checkout would break the export.
const outputRoot = mkdtempSync(path.join(tmpdir(), 'lintel-bundles-'));

afterAll(() => rmSync(outputRoot, { recursive: true }));

const exportBundle = (projectDirectory, platform) => {
    const outputDirectory = mkdtempSync(path.join(outputRoot, platform));
    execFileSync(
        'npx',
        [
            'expo',
            'export',
            '--platform',
            platform,
            '--source-maps',
            '--output-dir',
            outputDirectory,
            ...BYTECODE_ARGUMENTS,
        ],
        {
            cwd: projectDirectory,
            env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production', TMPDIR: outputRoot },
            stdio: 'pipe',
        },
    );
    return outputDirectory;
};

test.each([
    ['ios', '.'],
    ['android', '.'],
    ['web', 'web'],
])(
    'the production %s bundle holds the app and nothing from dev/',
    (platform, projectDirectory) => {
        const outputDirectory = exportBundle(projectDirectory, platform);

        expect(listBundledSources(outputDirectory)).toContainEqual(expect.stringMatching(/\/App\.tsx$/));
        expect(findDevelopmentContent(outputDirectory)).toEqual([]);
    },
    EXPORT_TIMEOUT_MS,
);

test(
    'the same check finds the stand-ins in the dev bundle',
    () => {
        expect(findDevelopmentContent(exportBundle('dev', 'web'))).toContainEqual(expect.stringMatching(/createFake/));
    },
    EXPORT_TIMEOUT_MS,
);
