import { useOpenSheet } from '@/context/sheets';
import { getPendingScanName, getScanDestination, type PendingScan } from '@/domain/pendingScans/pendingScan';
import type { Project } from '@/domain/records/project';
import { useDiscardPendingScan } from '@/hooks/mutations/useDiscardPendingScan';
import { useRenamePendingScan } from '@/hooks/mutations/useRenamePendingScan';
import { useSavePendingScan } from '@/hooks/mutations/useSavePendingScan';
import { useConfirm } from '@/sheets/ConfirmSheet';
import MoveScanSheet from '@/sheets/MoveScanSheet';
import { useAskName } from '@/sheets/NameSheet';

type PendingScanPrompts = Record<'promptRename' | 'promptMove' | 'promptDiscard', () => Promise<void>>;

/** Each function asks in a sheet, and then changes the scan. */
export const usePendingScanPrompts = (scan: PendingScan): PendingScanPrompts => {
    const openSheet = useOpenSheet();
    const askName = useAskName();
    const confirm = useConfirm();
    const rename = useRenamePendingScan(scan.id);
    const save = useSavePendingScan(scan.id);
    const discard = useDiscardPendingScan(scan.id);
    const name = getPendingScanName(scan);

    return {
        promptRename: () =>
            askName({
                title: 'Name this scan',
                fieldLabel: 'Scan name',
                confirmLabel: 'Done',
                initialName: name,
                onSubmit: rename.mutateAsync,
            }),
        promptMove: async () => {
            const project = await openSheet<Project>((close) => <MoveScanSheet onClose={close} />);
            if (project !== undefined) save.mutate(getScanDestination(project));
        },
        promptDiscard: async () => {
            const isConfirmed = await confirm({
                title: `Discard “${name}”?`,
                text: 'It exists only on this device. To get it back, you would have to scan again.',
                confirmLabel: 'Discard scan',
                cancelLabel: 'Keep it',
            });
            if (isConfirmed) discard.mutate();
        },
    };
};
