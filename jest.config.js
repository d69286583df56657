// babel-preset-expo reads these while it transforms: React Native's fetch reaches the emulators, and routes load eagerly.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

const ESM_PACKAGES = ['@peculiar', 'asn1js', 'jose', 'thumbhash', 'three'];
const REACT_NATIVE_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    '@lodev09',
    '@shopify/flash-list',
    'lucide-react-native',
    'standard-navigation',
];

const sharedOptions = {
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/(dev/)?functions/lib', '/dist/_expo/'],
};

const createNodeProject = (displayName, testMatch, options = {}) => ({
    ...sharedOptions,
    displayName,
    testMatch,
    testEnvironment: 'node',
    transform: { '\\.[jt]sx?$': '<rootDir>/tests/support/nodeTransformer.js' },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
    ...options,
});

const createNativeProject = (displayName, platform, testMatch) => ({
    ...sharedOptions,
    displayName,
    testMatch,
    preset: `jest-expo/${platform}`,
    resolver: '<rootDir>/tests/support/native/resolver.js',
    transform: { '\\.mjs$': ['babel-jest', { caller: { name: 'metro', platform } }] },
    transformIgnorePatterns: [`/node_modules/(?!${[...REACT_NATIVE_PACKAGES, ...ESM_PACKAGES].join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/native/setup.tsx'],
});

module.exports = {
    testTimeout: 120_000,
    // The Admin SDK's gRPC channels stay open after the last test.
    forceExit: true,
    projects: [
        createNodeProject('unit', ['<rootDir>/**/*.test.ts'], {
            testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/(?!support/)'],
        }),
        createNodeProject('rules', ['<rootDir>/tests/rules/**/*.test.ts']),
        createNodeProject('functions', ['<rootDir>/tests/functions/**/*.test.ts']),
        createNativeProject('acceptance', 'ios', ['<rootDir>/tests/acceptance/**/*.test.tsx']),
        createNativeProject('acceptance-android', 'android', ['<rootDir>/tests/acceptance/**/*.test.tsx']),
        createNativeProject('screens', 'ios', ['<rootDir>/tests/screens/**/*.test.tsx']),
        createNativeProject('screens-android', 'android', ['<rootDir>/tests/screens/accessibility/*.test.tsx']),
        createNodeProject('e2e', ['<rootDir>/tests/e2e/**/*.test.ts'], {
            setupFilesAfterEnv: ['<rootDir>/tests/support/browser/setup.ts'],
        }),
    ],
};
