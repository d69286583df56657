const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];
const APP_LAYERS = ['app', 'components', 'sheets', 'context', 'hooks', 'api', 'services', 'theme', 'util'];

const DEV_IMPORTS = { group: ['@/dev/*', '@/tests/*', '**/dev/*'], message: 'Production code must not import dev/.' };
const FIREBASE_IMPORTS = { regex: '^firebase(/|$)', message: 'Only api/ and services/ import firebase.' };
const SERVER_IMPORTS = {
    regex: '^(@/functions/|@/web/|firebase-admin|firebase-functions|node:)',
    message: 'App code must run on Hermes.',
};
const ICON_BARREL_IMPORT = {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>: Metro bundles every icon of the index.',
};
const UNAVAILABLE_ON_HERMES = [
    'window',
    'document',
    'navigator',
    'location',
    'localStorage',
    'sessionStorage',
    'indexedDB',
    'crypto',
    'Buffer',
    '__dirname',
    'FinalizationRegistry',
    'Iterator',
];

const PROPERTIES_UNAVAILABLE_ON_HERMES = [
    'toSorted',
    'groupBy',
    'fromAsync',
    'Segmenter',
    'RelativeTimeFormat',
    'ListFormat',
    'PluralRules',
    'DisplayNames',
    'formatToParts',
];

const restrictImports = (files, forbiddenLayers, ...patterns) => ({
    files,
    ignores: TEST_FILES,
    rules: {
        'no-restricted-imports': [
            'error',
            {
                paths: [ICON_BARREL_IMPORT],
                patterns: [
                    DEV_IMPORTS,
                    ...patterns,
                    ...forbiddenLayers.map((layer) => ({
                        group: [`@/${layer}/*`],
                        message: 'Imports point one way: app, components, hooks, api, domain.',
                    })),
                ],
            },
        ],
    },
});

module.exports = defineConfig([
    globalIgnores(['**/dist', '**/lib', '**/.expo', 'ios', 'android']),
    expoConfig,
    {
        rules: {
            // tsc checks module resolution and exports.
            'import/namespace': 'off',
            'import/no-unresolved': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        rules: {
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/explicit-module-boundary-types': 'error',
            '@typescript-eslint/no-non-null-assertion': 'error',
        },
    },
    restrictImports(['index.tsx', 'web/**', 'scripts/**', 'modules/**'], []),
    restrictImports(['App.tsx', 'app/**'], ['api'], FIREBASE_IMPORTS, SERVER_IMPORTS),
    restrictImports(['components/**', 'sheets/**'], ['app', 'api'], FIREBASE_IMPORTS, SERVER_IMPORTS),
    restrictImports(['hooks/**', 'context/**'], ['app', 'components', 'sheets'], FIREBASE_IMPORTS, SERVER_IMPORTS),
    restrictImports(['api/**', 'services/**'], ['app', 'components', 'sheets', 'context', 'hooks'], SERVER_IMPORTS),
    restrictImports(
        ['util/**', 'theme/**'],
        ['app', 'components', 'sheets', 'context', 'hooks', 'api'],
        FIREBASE_IMPORTS,
        SERVER_IMPORTS,
    ),
    restrictImports(['domain/**'], APP_LAYERS, FIREBASE_IMPORTS, SERVER_IMPORTS),
    restrictImports(['functions/**'], APP_LAYERS, FIREBASE_IMPORTS),
    {
        files: ['App.tsx', 'index.tsx', 'domain/**', 'modules/**', ...APP_LAYERS.map((layer) => `${layer}/**`)],
        ignores: [...TEST_FILES, 'components/**/dom/**'],
        rules: {
            'no-restricted-globals': ['error', ...UNAVAILABLE_ON_HERMES],
            'no-restricted-properties': [
                'error',
                ...PROPERTIES_UNAVAILABLE_ON_HERMES.map((property) => ({
                    property,
                    message: 'Hermes does not implement it.',
                })),
            ],
            'no-restricted-syntax': [
                'error',
                {
                    selector: 'JSXAttribute[name.name="role"][value.value="slider"]',
                    message: 'VoiceOver cannot adjust role="slider". Use accessibilityRole="adjustable".',
                },
                {
                    selector: 'JSXAttribute[name.name=/^(aria-live|accessibilityLiveRegion)$/]',
                    message: 'VoiceOver ignores live regions. Use LiveRegion.',
                },
            ],
        },
    },
    { files: ['*.config.js', 'tests/**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
