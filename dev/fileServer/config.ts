import path from 'node:path';

import { getStackAddress, getStackDirectory } from '../stack/environment';

export type FileServerConfig = { baseUrl: string; mediaDirectory: string };

export const getFileServerConfig = (): FileServerConfig => {
    const { host, ports } = getStackAddress();
    return { baseUrl: `http://${host}:${ports.files}`, mediaDirectory: path.join(getStackDirectory(), 'media') };
};
