import type { ExpoConfig } from 'expo/config';

import { expo as rootConfig } from '../app.json';

/** Only bundles JavaScript. The development client is built from the root, where native autolinking works. */
const config: ExpoConfig = {
    name: 'Lintel Dev',
    slug: rootConfig.slug,
    version: rootConfig.version,
    scheme: 'lintel-dev',
    platforms: ['ios', 'android', 'web'],
    userInterfaceStyle: 'dark',
    backgroundColor: rootConfig.backgroundColor,
    web: { output: 'single', favicon: '../assets/icon.png' },
};

export default config;
