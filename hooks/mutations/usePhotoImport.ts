import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { randomUUID } from 'expo-crypto';

import { importPhotos, type PhotoImport } from '@/api/actions/importPhotos';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';
import type { ErrorCode } from '@/domain/errors/errorMessages';
import type { PickedPhoto } from '@/services/types';

import { useOnlineMutation } from './useOnlineMutation';

export type { PhotoImport };

const TRANSIENT_ERROR_CODES: ErrorCode[] = ['unreachable', 'unauthenticated', 'upload_failed', 'unknown'];

type PhotoImportResult = { imports: PhotoImport[]; isRunning: boolean; canRetry: boolean; retry: () => void };

/** Imports `photos` from the moment it mounts, and stops when it unmounts. */
export const usePhotoImport = (projectId: string, photos: PickedPhoto[]): PhotoImportResult => {
    const services = useServices();
    const { workspaceId, userId } = useCurrentWorkspace();
    const [imports, setImports] = useState(() =>
        photos.map((photo): PhotoImport => ({ assetId: randomUUID(), photo, state: { status: 'waiting' } })),
    );
    const controllerRef = useRef<AbortController>(null);

    const mutation = useOnlineMutation((batch: PhotoImport[]) => {
        controllerRef.current = new AbortController();
        return importPhotos(services, {
            workspaceId,
            projectId,
            userId,
            imports: batch,
            signal: controllerRef.current.signal,
            onStateChange: (assetId, state) =>
                setImports((items) => items.map((item) => (item.assetId === assetId ? { ...item, state } : item))),
        });
    });

    const remainingImports = imports.filter(
        ({ state }) =>
            state.status === 'waiting' ||
            (state.status === 'failed' && TRANSIENT_ERROR_CODES.includes(state.errorCode)),
    );
    const importRemaining = (): void => mutation.mutate(remainingImports);
    const startImport = useEffectEvent(importRemaining);
    useEffect(() => {
        startImport();
        return () => controllerRef.current?.abort();
    }, []);

    return {
        imports,
        isRunning: mutation.isIdle || mutation.isPending,
        canRetry: remainingImports.length > 0,
        retry: importRemaining,
    };
};
