import { useCallback, useRef, useState, type ComponentProps, type PropsWithChildren, type ReactNode } from 'react';

import { OpenSheetContext, type CloseSheet } from '@/context/sheets';

import ModalSheet from './ModalSheet';

type SheetEntry = ComponentProps<typeof ModalSheet> & { id: number };

/** Stacks the open sheets. A sheet stays mounted until it has left the screen; unmounting earlier blocks touches. */
const SheetHost = ({ children }: PropsWithChildren): ReactNode => {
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
                setEntries((openEntries) => [...openEntries, { id, renderSheet, onDismissed }]);
            }),
        [],
    );

    return (
        <OpenSheetContext value={openSheet}>
            {children}
            {entries.map(({ id, ...sheetProps }) => (
                <ModalSheet key={id} {...sheetProps} />
            ))}
        </OpenSheetContext>
    );
};

export default SheetHost;
