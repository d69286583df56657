import Constants from 'expo-constants';

/** Reads a build-time setting that app.config.ts copied from the environment. */
export const findSetting = (settingName: string): string | null => {
    const value: unknown = Constants.expoConfig?.extra?.[settingName];
    return typeof value === 'string' && value !== '' ? value : null;
};

export const getRequiredSetting = (settingName: string): string => {
    const value = findSetting(settingName);
    if (value === null) throw new Error(`Required setting ${settingName} was not set when the app was built`);
    return value;
};
