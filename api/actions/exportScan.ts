import { MODEL_CONTENT_TYPE } from '@/domain/pendingScans/files';
import { createScanCsv } from '@/domain/scans/export/createScanCsv';
import { createScanDxf } from '@/domain/scans/export/createScanDxf';
import { createScanPdf } from '@/domain/scans/export/createScanPdf';
import type { ScanExport } from '@/domain/scans/export/scanExport';
import type { Services } from '@/services/types';
import { createFileName } from '@/util/fileNames';

import { sharePrintDocument } from './sharePrintDocument';

type ScanExportTarget = { format: 'pdf' | 'dxf' | 'csv' } | { format: 'usdz'; modelUri: string };

export const exportScan = async (services: Services, scan: ScanExport, target: ScanExportTarget): Promise<void> => {
    const { fileExporter } = services;
    const fileName = createFileName(scan.name, target.format);
    switch (target.format) {
        case 'pdf':
            return sharePrintDocument(services, createScanPdf(scan));
        case 'dxf':
            return fileExporter.shareText({ fileName, contentType: 'image/vnd.dxf', text: createScanDxf(scan) });
        case 'csv':
            return fileExporter.shareText({ fileName, contentType: 'text/csv', text: createScanCsv(scan) });
        case 'usdz':
            return fileExporter.shareFile({ fileName, contentType: MODEL_CONTENT_TYPE, uri: target.modelUri });
    }
};
