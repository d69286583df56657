import { useEffect, useEffectEvent, type ReactNode } from 'react';

import ActionButton from '@/components/primitives/ActionButton';
import RowGroup from '@/components/primitives/RowGroup';
import PhotoImportRow from '@/components/projects/PhotoImportRow';
import type { CloseSheet } from '@/context/sheets';
import { usePhotoImport } from '@/hooks/mutations/usePhotoImport';
import type { PickedPhoto } from '@/services/types';
import { formatCount } from '@/util/text';
import { showSuccessToast } from '@/util/toasts';

import SheetActions from './SheetActions';
import SheetLayout from './SheetLayout';

/** Of a long batch, only the rows around the current photo show, so that its progress and Stop stay in view. */
const RUNNING_ROW_COUNT = 5;

type PhotoImportSheetProps = { projectId: string; photos: PickedPhoto[]; onClose: CloseSheet };

/** Closes by itself when every photo was added. Otherwise it stays, with the cause for each file. */
const PhotoImportSheet = ({ projectId, photos, onClose }: PhotoImportSheetProps): ReactNode => {
    const { imports, isRunning, canRetry, retry } = usePhotoImport(projectId, photos);
    const missingImports = imports.filter(({ state }) => state.status !== 'added');
    const isComplete = missingImports.length === 0;
    const progressText = `${imports.length - missingImports.length} of ${imports.length} added`;

    const finishImport = useEffectEvent(() => {
        showSuccessToast(`${formatCount(imports.length, 'photo')} added`);
        onClose();
    });
    useEffect(() => {
        if (isComplete) finishImport();
    }, [isComplete]);

    const renderRows = (rows: typeof imports): ReactNode => (
        <RowGroup isRaised>
            {rows.map(({ assetId, ...row }) => (
                <PhotoImportRow key={assetId} {...row} />
            ))}
        </RowGroup>
    );

    if (isRunning || isComplete) {
        const currentIndex = imports.findIndex(({ state }) => state.status === 'importing');
        const firstIndex = Math.max(0, Math.min(currentIndex - 1, imports.length - RUNNING_ROW_COUNT));
        return (
            <SheetLayout title="Adding photos" text={progressText} isDismissible={false}>
                {renderRows(imports.slice(firstIndex, firstIndex + RUNNING_ROW_COUNT))}
                <ActionButton label="Stop" variant="secondary" isLarge onPress={onClose} />
            </SheetLayout>
        );
    }
    return (
        <SheetLayout title={`${formatCount(missingImports.length, 'file')} not added`} text={progressText}>
            {renderRows(missingImports)}
            {canRetry ? (
                <SheetActions confirmLabel="Retry" cancelLabel="Close" onConfirm={retry} onCancel={onClose} />
            ) : (
                <ActionButton label="Close" variant="secondary" isLarge onPress={onClose} />
            )}
        </SheetLayout>
    );
};

export default PhotoImportSheet;
