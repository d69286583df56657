import { readdirSync, readFileSync } from 'node:fs';

import { findWorkletErrors } from '@/tests/support/findWorkletErrors';

const APP_DIRECTORIES = ['app', 'components', 'context', 'domain', 'hooks', 'sheets', 'util'];
const WORKLET_FILE_PATTERN = /'worklet'|react-native-(reanimated|gesture-handler|worklets)/;

const workletFiles = APP_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((fileName) => `${directory}/${fileName}`),
)
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .map((fileName) => ({ fileName, source: readFileSync(fileName, 'utf8') }))
    .filter(({ source }) => WORKLET_FILE_PATTERN.test(source));

test.each(workletFiles)('the worklets of $fileName can run on the UI thread', ({ fileName, source }) => {
    expect(findWorkletErrors(source, fileName)).toEqual([]);
});

test.each([
    {
        mistake: 'a call of a library function',
        source: `import { clamp } from 'es-toolkit';
            export const pan = Gesture.Pan().onUpdate(({ x }) => clamp(x, 0, 1));`,
        expected: 'clamp is not a worklet',
    },
    {
        mistake: 'a call of a project function without the directive',
        source: `import { formatCount } from '@/util/text';
            export const useLabel = () => useDerivedValue(() => formatCount(1, 'wall'));`,
        expected: 'formatCount is not a worklet',
    },
    {
        mistake: 'a React callback called without scheduleOnRN',
        source: `export const createTap = (onPress) => Gesture.Tap().onEnd(() => onPress());`,
        expected: 'onPress is not a worklet',
    },
    {
        mistake: 'a method call on a captured object',
        source: `export const createTap = (editor) => Gesture.Tap().onEnd(() => editor.history.undo());`,
        expected: 'editor.history.undo is not a worklet',
    },
    {
        mistake: 'a plain function passed as a callback',
        source: `const double = (value) => value * 2;
            export const doubleAll = (values) => { 'worklet'; return values.map(double); };`,
        expected: 'double is not a worklet',
    },
    {
        mistake: 'a capture of a later declaration',
        source: `export const getLimit = () => { 'worklet'; return LIMIT; };
            const LIMIT = 1;`,
        expected: 'LIMIT is captured before its declaration',
    },
    {
        mistake: 'a gesture callback that the plugin cannot convert',
        source: `export const createTap = (onPress) => Gesture.Tap().onEnd(onPress);`,
        expected: 'the onEnd callback is not a worklet',
    },
])('the check finds $mistake', ({ source, expected }) => {
    expect(findWorkletErrors(source, __filename)).toEqual([expected]);
});
