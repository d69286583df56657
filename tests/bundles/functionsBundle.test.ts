import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { rootCertificates } from 'node:tls';

import { buildSync } from 'esbuild';

import { getPorts } from '@/dev/stack/addresses';
import { getFunctionsBuildOptions } from '@/scripts/functionsBuildOptions';

import { findDevelopmentContent, listBundledSources } from './developmentContent';

const EMULATOR_TIMEOUT_MS = 5 * 60_000;
const PORTS = getPorts(46);
// No request in these tests gets far enough to use an outside service.
const UNUSED_URL = 'http://127.0.0.1:9';

const SECRETS = { LINTEL_AI_API_KEY: 'key', LINTEL_S3_SECRET_ACCESS_KEY: 'key' };
const SETTINGS = {
    LINTEL_APPLICATION_ID: 'app.lintel',
    LINTEL_AI_BASE_URL: UNUSED_URL,
    LINTEL_AI_NAME: 'Processor',
    LINTEL_AI_IMAGE_MODEL: 'image',
    LINTEL_AI_VIDEO_MODEL: 'video',
    LINTEL_APPLE_APP_ID: '1',
    LINTEL_APPLE_ROOT_CERTIFICATE: rootCertificates[0].replace(/-----.*-----|\s/g, ''),
    LINTEL_GOOGLE_PUSH_SERVICE_ACCOUNT: 'push@example.com',
    LINTEL_S3_BUCKET_URL: UNUSED_URL,
    LINTEL_S3_REGION: 'region',
    LINTEL_S3_ACCESS_KEY_ID: 'id',
};

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'lintel-functions-'));
const functionsDirectory = path.join(projectDirectory, 'functions');

const writeSettings = (fileName, settings) =>
    writeFileSync(
        path.join(functionsDirectory, fileName),
        Object.entries(settings)
            .map((entry) => entry.join('='))
            .join('\n'),
    );

/** Starts the bundle in the emulator, makes one signed-out call, and returns the reply with the emulator's log. */
const callInEmulator = (settings) => {
    writeSettings('.env', settings);
    const url = `http://127.0.0.1:${PORTS.functions}/demo-bundle/us-central1/runOperation`;
    const command = `curl --silent --header 'content-type: application/json' --data '{"data":{}}' ${url}`;
    return execFileSync('firebase', ['emulators:exec', '--only', 'functions', '--project', 'demo-bundle', command], {
        cwd: projectDirectory,
        env: { ...process.env, FUNCTIONS_DISCOVERY_TIMEOUT: '120' },
        encoding: 'utf8',
    });
};

beforeAll(() => {
    mkdirSync(functionsDirectory);
    buildSync(getFunctionsBuildOptions('functions/src/index.ts', path.join(functionsDirectory, 'lib/index.js')));
    copyFileSync('functions/package.json', path.join(functionsDirectory, 'package.json'));
    symlinkSync(path.resolve('node_modules'), path.join(functionsDirectory, 'node_modules'));
    writeSettings('.secret.local', SECRETS);

    const emulators = Object.fromEntries(
        ['functions', 'hub', 'logging', 'eventarc', 'tasks'].map((name) => [
            name,
            { host: '127.0.0.1', port: PORTS[name] },
        ]),
    );
    const config = { functions: { source: 'functions' }, emulators: { ...emulators, ui: { enabled: false } } };
    writeFileSync(path.join(projectDirectory, 'firebase.json'), JSON.stringify(config));
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test('the production functions bundle holds the server and nothing from dev/', () => {
    const bundleDirectory = path.join(functionsDirectory, 'lib');

    expect(listBundledSources(bundleDirectory)).toContainEqual(expect.stringMatching(/createS3ObjectStore\.ts$/));
    expect(findDevelopmentContent(bundleDirectory)).toEqual([]);
});

test(
    'it loads in the emulator and answers a call',
    () => expect(callInEmulator(SETTINGS)).toContain('"details":{"code":"unauthenticated"}'),
    EMULATOR_TIMEOUT_MS,
);

test(
    'it names a missing setting at start-up',
    () => {
        const { LINTEL_S3_REGION, ...incompleteSettings } = SETTINGS;

        expect(callInEmulator(incompleteSettings)).toContain('Required setting LINTEL_S3_REGION is not set');
    },
    EMULATOR_TIMEOUT_MS,
);
