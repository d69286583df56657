import { useRef } from 'react';

import { randomUUID } from 'expo-crypto';

import { addScanSnapshot } from '@/api/actions/addScanSnapshot';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';
import type { Scan } from '@/domain/records/scan';

import { useOnlineMutation, type Mutation } from './useOnlineMutation';

/** Takes a JPEG data URI and resolves to the photo's id. The same picture keeps its id, so a retry adds nothing twice. */
export const useAddScanSnapshot = (scan: Scan): Mutation<string, string> => {
    const services = useServices();
    const { userId } = useCurrentWorkspace();
    const lastSnapshot = useRef<{ assetId: string; jpegDataUri: string } | null>(null);

    return useOnlineMutation(async (jpegDataUri: string) => {
        if (lastSnapshot.current?.jpegDataUri !== jpegDataUri) {
            lastSnapshot.current = { assetId: randomUUID(), jpegDataUri };
        }
        const snapshot = lastSnapshot.current;
        await addScanSnapshot(services, { userId, scan, ...snapshot });
        return snapshot.assetId;
    });
};
