import Box from 'lucide-react-native/icons/box';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import FileText from 'lucide-react-native/icons/file-text';
import Table from 'lucide-react-native/icons/table';

import type { RoomData } from '@/domain/scans/roomData';
import { useExportScan, type ScanModelSource } from '@/hooks/mutations/useExportScan';
import { useOpenMenu } from '@/sheets/MenuSheet';
import { formatFullDate } from '@/util/dates';
import { joinDetails } from '@/util/text';

type ExportableScan = {
    name: string;
    projectName?: string;
    capturedAt: number;
    roomData: RoomData;
    model: ScanModelSource | null;
};

type ScanExportMenu = { openExportMenu: (scan: ExportableScan) => Promise<void>; isExporting: boolean };

/** The export formats of a synced or pending scan. */
export const useScanExportMenu = (): ScanExportMenu => {
    const openMenu = useOpenMenu();
    const { mutate: exportScan, isPending } = useExportScan();

    const openExportMenu = ({ name, projectName, capturedAt, roomData, model }: ExportableScan): Promise<void> => {
        const scan = { name, roomData, subtitle: joinDetails(projectName, `Scanned ${formatFullDate(capturedAt)}`) };
        return openMenu({
            title: 'Export scan',
            items: [
                {
                    label: 'PDF plan',
                    description: 'To scale, with a measurement table',
                    icon: FileText,
                    onSelect: () => exportScan({ scan, format: 'pdf' }),
                },
                {
                    label: 'DXF drawing',
                    description: 'Full size and in layers, for CAD',
                    icon: DraftingCompass,
                    onSelect: () => exportScan({ scan, format: 'dxf' }),
                },
                {
                    label: 'CSV table',
                    description: 'Every measurement, for a spreadsheet',
                    icon: Table,
                    onSelect: () => exportScan({ scan, format: 'csv' }),
                },
                model !== null && {
                    label: 'USDZ model',
                    description: 'The 3D model as it was captured',
                    icon: Box,
                    onSelect: () => exportScan({ scan, format: 'usdz', model }),
                },
            ],
        });
    };
    return { openExportMenu, isExporting: isPending };
};
