import { Asset } from 'expo-asset';

import { renderPrintDocument, type PrintDocument } from '@/domain/print/printDocument';
import type { Services } from '@/services/types';
import { FONT_SOURCES } from '@/theme/fonts';
import { HEADING_FONT } from '@/theme/tokens';
import { createFileName } from '@/util/fileNames';

export const sharePrintDocument = async ({ fileExporter }: Services, printDocument: PrintDocument): Promise<void> => {
    const font = await Asset.fromModule(FONT_SOURCES[HEADING_FONT]).downloadAsync();
    const fontDataUri = await fileExporter.readDataUri({ uri: font.localUri ?? font.uri, contentType: 'font/ttf' });
    await fileExporter.sharePdf({
        fileName: createFileName(printDocument.title, 'pdf'),
        html: renderPrintDocument(printDocument, fontDataUri),
        pageSize: printDocument.pageSize,
    });
};
