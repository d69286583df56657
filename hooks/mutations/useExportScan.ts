import { exportScan } from '@/api/actions/exportScan';
import { resolveMediaUri } from '@/api/queries/resolveMediaUri';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';
import type { ScanExport } from '@/domain/scans/export/scanExport';

import { useDeviceMutation } from './useDeviceMutation';
import type { Mutation } from './useOnlineMutation';

/** The USDZ of a synced scan is in the object store; that of a pending scan is a file on the device. */
export type ScanModelSource = { storageKey: string } | { uri: string };

type ExportRequest = { scan: Omit<ScanExport, 'unitSystem'> } & (
    { format: 'pdf' | 'dxf' | 'csv' } | { format: 'usdz'; model: ScanModelSource }
);

/** Works offline, except for a USDZ that has to be downloaded. */
export const useExportScan = (): Mutation<ExportRequest> => {
    const services = useServices();
    const { userId, workspaceId, profile } = useCurrentWorkspace();
    const resolveModelUri = async (model: ScanModelSource): Promise<string> =>
        'uri' in model ? model.uri : resolveMediaUri(services, { userId, workspaceId, ...model });

    return useDeviceMutation(async (request: ExportRequest) =>
        exportScan(
            services,
            { ...request.scan, unitSystem: profile.unitSystem },
            request.format === 'usdz' ? { format: 'usdz', modelUri: await resolveModelUri(request.model) } : request,
        ),
    );
};
