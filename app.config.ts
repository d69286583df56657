import type { ConfigContext, ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

import appSettings from './appSettings';

/** Encodes version 1.2.3 as 10203, so the build number rises with every release. */
const getBuildNumber = (version: string): number =>
    version.split('.').reduce((buildNumber, part) => buildNumber * 100 + Number(part), 0);

/** The app is in English. Android would mirror its layout, but not its gestures, for a right-to-left system language. */
const withLeftToRightLayout: ConfigPlugin = (config) =>
    withAndroidManifest(config, (manifestConfig) => {
        AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults).$['android:supportsRtl'] = 'false';
        return manifestConfig;
    });

/** Extends app.json. `APP_VARIANT=development` changes the name and identifier, so both variants install together. */
const createConfig = ({ config }: ConfigContext): ExpoConfig => {
    const isDevelopment = process.env.APP_VARIANT === 'development';
    const productionId = process.env.LINTEL_APPLICATION_ID ?? 'app.lintel';
    const applicationId = isDevelopment ? `${productionId}.dev` : productionId;
    const buildNumber = getBuildNumber(config.version ?? '0.0.0');

    return withLeftToRightLayout({
        ...config,
        name: isDevelopment ? 'Lintel Dev' : 'Lintel',
        slug: 'lintel',
        scheme: [isDevelopment ? 'lintel-dev' : 'lintel', applicationId],
        ios: { ...config.ios, bundleIdentifier: applicationId, buildNumber: String(buildNumber) },
        android: { ...config.android, package: applicationId, versionCode: buildNumber },
        extra: appSettings,
    });
};

export default createConfig;
