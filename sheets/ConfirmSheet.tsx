import type { ReactNode } from 'react';

import { useOpenSheet, type CloseSheet } from '@/context/sheets';

import SheetActions from './SheetActions';
import SheetLayout from './SheetLayout';

export type Confirmation = {
    title: string;
    text: string;
    notice?: ReactNode;
    confirmLabel: string;
    cancelLabel?: string;
    isDanger?: boolean;
};

type ConfirmSheetProps = Confirmation & { onClose: CloseSheet<boolean> };

const ConfirmSheet = ({ title, text, notice, isDanger = true, onClose, ...labels }: ConfirmSheetProps): ReactNode => (
    <SheetLayout title={title} text={text}>
        {notice}
        <SheetActions {...labels} isDanger={isDanger} onConfirm={() => onClose(true)} onCancel={() => onClose(false)} />
    </SheetLayout>
);

/** Returns a function that asks before a destructive action, and resolves to the user's answer. */
export const useConfirm = (): ((confirmation: Confirmation) => Promise<boolean>) => {
    const openSheet = useOpenSheet();
    return async (confirmation) =>
        (await openSheet<boolean>((close) => <ConfirmSheet {...confirmation} onClose={close} />)) ?? false;
};

export default ConfirmSheet;
