import { z } from 'zod';

/** Reads a server setting: an environment variable from `functions/.env`, or a secret that `index.ts` declares. */
export const findSetting = (settingName: string): string | null => process.env[settingName] || null;

export const getRequiredSetting = (settingName: string): string => {
    const value = findSetting(settingName);
    if (value === null) throw new Error(`Required setting ${settingName} is not set`);
    return value;
};

export const parseSetting = <Value>(settingName: string, schema: z.ZodType<Value>, defaultText?: string): Value => {
    const text =
        defaultText === undefined ? getRequiredSetting(settingName) : (findSetting(settingName) ?? defaultText);
    const result = schema.safeParse(text);
    if (!result.success) throw new Error(`Setting ${settingName} is invalid: ${z.prettifyError(result.error)}`);
    return result.data;
};
