/** Reads a server setting: an environment variable from `functions/.env`, or a secret that `index.ts` declares. */
export const findSetting = (settingName: string): string | null => process.env[settingName] || null;

export const getSetting = (settingName: string): string => {
    const value = findSetting(settingName);
    if (value === null) throw new Error(`Required setting ${settingName} is not set`);
    return value;
};
