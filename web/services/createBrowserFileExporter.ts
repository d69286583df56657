import Toast from 'react-native-toast-message';

import type { FileExporter } from '@/services/types';

import { fetchBlob } from './blobs';

const PRINT_FRAME_ID = 'print-frame';

const downloadBlob = (blob: Blob, fileName: string): void => {
    const link = Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: fileName });
    link.click();
    URL.revokeObjectURL(link.href);
};

const removePrintFrame = (): void => document.getElementById(PRINT_FRAME_ID)?.remove();

/** Opens the browser's print dialog, where "Save as PDF" writes the file. */
const printHtml = async (html: string): Promise<void> => {
    removePrintFrame();
    const frame = Object.assign(document.createElement('iframe'), { id: PRINT_FRAME_ID, srcdoc: html, tabIndex: -1 });
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
    });
    await frame.contentDocument?.fonts.ready;
    frame.contentWindow?.print();
};

const readAsDataUri = (blob: Blob): Promise<string> =>
    new Promise((resolve, reject) => {
        const reader = new FileReader();
        reader.onload = () => resolve(String(reader.result));
        reader.onerror = () => reject(reader.error);
        reader.readAsDataURL(blob);
    });

export const createBrowserFileExporter = (): FileExporter => ({
    shareFile: async ({ fileName, uri }) => downloadBlob(await fetchBlob(uri), fileName),
    shareText: async ({ fileName, contentType, text }) =>
        downloadBlob(new Blob([text], { type: contentType }), fileName),
    sharePdf: ({ html }) => printHtml(html),
    shareMessage: async (message) => {
        await navigator.clipboard.writeText(message);
        Toast.show({ type: 'success', text1: 'Copied to the clipboard' });
    },
    readDataUri: async ({ uri, contentType }) => readAsDataUri(new Blob([await fetchBlob(uri)], { type: contentType })),
    clear: async () => removePrintFrame(),
});
