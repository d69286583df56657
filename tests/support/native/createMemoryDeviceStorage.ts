import { readFile } from 'node:fs/promises';

/** Reads a data URI, a file URI or an HTTP URL. */
export const readUri = async (uri) =>
    uri.startsWith('file:')
        ? readFile(uri.slice('file://'.length))
        : Buffer.from(await (await fetch(uri)).arrayBuffer());

/** A `DeviceStorage` in memory. `files` maps each path to its bytes. */
export const createMemoryDeviceStorage = () => {
    const files = new Map();
    const listPathsUnder = (path) => [...files.keys()].filter((filePath) => filePath.startsWith(`${path}/`));

    return {
        files,
        readText: async (path) => files.get(path)?.toString() ?? null,
        writeText: async (path, text) => void files.set(path, Buffer.from(text)),
        getFile: async (path) => {
            const bytes = files.get(path);
            if (bytes === undefined) return null;
            const contentType = 'application/octet-stream';
            return {
                uri: `data:${contentType};base64,${bytes.toString('base64')}`,
                contentType,
                byteSize: bytes.length,
            };
        },
        saveFile: async (path, sourceUri) => void files.set(path, await readUri(sourceUri)),
        listDirectory: async (path) => [
            ...new Set(listPathsUnder(path).map((filePath) => filePath.slice(path.length + 1).split('/')[0])),
        ],
        remove: async (path) => [path, ...listPathsUnder(path)].forEach((filePath) => files.delete(filePath)),
    };
};
