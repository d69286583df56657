import { Share } from 'react-native';

import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { FileExporter } from '../types';
import { copyUriToFile } from './files';

const getExportDirectory = (): Directory => new Directory(Paths.cache, 'exports');

/** Each export gets its own directory, so the shared file keeps exactly `fileName`. */
const locateExportFile = (fileName: string): File => {
    const directory = new Directory(getExportDirectory(), randomUUID());
    directory.create({ intermediates: true });
    return new File(directory, fileName);
};

export const createNativeFileExporter = (): FileExporter => ({
    shareFile: async ({ fileName, contentType, uri }) => {
        const file = locateExportFile(fileName);
        await copyUriToFile(uri, file);
        await shareAsync(file.uri, { mimeType: contentType });
    },
    shareText: async ({ fileName, contentType, text }) => {
        const file = locateExportFile(fileName);
        file.write(text);
        await shareAsync(file.uri, { mimeType: contentType });
    },
    sharePdf: async ({ fileName, html, pageSize }) => {
        // Without `textZoom`, Android applies the system's text size, and the fixed pages clip their text.
        const { uri } = await printToFileAsync({
            html,
            width: pageSize.widthPt,
            height: pageSize.heightPt,
            textZoom: 100,
        });
        const file = locateExportFile(fileName);
        await new File(uri).move(file);
        await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },
    shareMessage: async (message) => {
        await Share.share({ message });
    },
    readDataUri: async ({ uri, contentType }) => {
        const file = locateExportFile('inline');
        await copyUriToFile(uri, file);
        const base64 = await file.base64();
        file.parentDirectory.delete();
        return `data:${contentType};base64,${base64}`;
    },
    clear: async () => {
        const directory = getExportDirectory();
        if (directory.exists) directory.delete();
    },
});
