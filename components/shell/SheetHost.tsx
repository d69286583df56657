import { useCallback, useRef, useState, type ComponentProps, type PropsWithChildren, type ReactNode } from 'react';

import { OpenSheetContext, type CloseSheet } from '@/context/sheets';

import ModalSheet from './ModalSheet';

type SheetEntry = Omit<ComponentProps<typeof ModalSheet>, 'isStale'> & { id: number; workspaceId: string | undefined };

/** A sheet closes when the workspace that it was opened in is no longer `workspaceId`. */
type SheetHostProps = PropsWithChildren<{ workspaceId: string | undefined }>;

/** Stacks the open sheets. A sheet stays mounted until it has left the screen; unmounting earlier blocks touches. */
const SheetHost = ({ workspaceId, children }: SheetHostProps): ReactNode => {
    const [entries, setEntries] = useState<SheetEntry[]>([]);
    const nextIdRef = useRef(0);

    const openSheet = useCallback(
        <Result,>(renderSheet: (close: CloseSheet<Result>) => ReactNode) =>
            new Promise<Result | undefined>((resolve) => {
                const id = nextIdRef.current++;
                const onDismissed = (result: unknown): void => {
                    setEntries((openEntries) => openEntries.filter((entry) => entry.id !== id));
                    resolve(result as Result | undefined);
                };
                setEntries((openEntries) => [...openEntries, { id, workspaceId, renderSheet, onDismissed }]);
            }),
        [workspaceId],
    );

    return (
        <OpenSheetContext value={openSheet}>
            {children}
            {entries.map(({ id, workspaceId: sheetWorkspaceId, ...sheetProps }) => (
                <ModalSheet key={id} {...sheetProps} isStale={sheetWorkspaceId !== workspaceId} />
            ))}
        </OpenSheetContext>
    );
};

export default SheetHost;
