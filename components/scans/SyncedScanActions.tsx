import type { ReactNode } from 'react';

import { noop } from 'es-toolkit';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';

import IconButton from '@/components/primitives/IconButton';
import { useOpenSheet } from '@/context/sheets';
import { useCurrentWorkspace } from '@/context/workspace';
import { canChangeRecord } from '@/domain/permissions';
import type { Scan } from '@/domain/records/scan';
import { useOperationMutation } from '@/hooks/mutations/useOperationMutation';
import { useGoBack } from '@/hooks/useGoBack';
import { useConfirm } from '@/sheets/ConfirmSheet';
import { useOpenMenu } from '@/sheets/MenuSheet';
import NameSheet from '@/sheets/NameSheet';
import { showSuccessToast } from '@/util/toasts';

import { useScanExportMenu } from './useScanExportMenu';

type SyncedScanActionsProps = { scan: Scan; projectName?: string };

const SyncedScanActions = ({ scan, projectName }: SyncedScanActionsProps): ReactNode => {
    const canChange = canChangeRecord(useCurrentWorkspace(), scan);
    const { openExportMenu, isExporting } = useScanExportMenu();
    const renameScan = useOperationMutation('renameScan');
    const deleteScan = useOperationMutation('deleteScan');
    const openMenu = useOpenMenu();
    const openSheet = useOpenSheet();
    const confirm = useConfirm();
    const goBack = useGoBack(`/projects/${scan.projectId}?tab=scans`);

    const openRenameSheet = () =>
        openSheet((close) => (
            <NameSheet
                title="Rename scan"
                fieldLabel="Scan name"
                initialName={scan.name}
                onSubmit={(name) => renameScan.mutateAsync({ scanId: scan.id, name })}
                onClose={close}
            />
        ));
    const confirmDeletion = async (): Promise<void> => {
        const isConfirmed = await confirm({
            title: 'Delete this scan?',
            text: `“${scan.name}”, its measurements and its 3D model will be deleted for everyone. This can’t be undone.`,
            confirmLabel: 'Delete scan',
        });
        if (!isConfirmed) return;
        // The listener can unmount this component before the reply, and `mutate` callbacks would then not run.
        await deleteScan.mutateAsync({ scanId: scan.id }).then(() => {
            showSuccessToast('Scan deleted');
            goBack();
        }, noop);
    };

    const model = scan.modelKey === null ? null : { storageKey: scan.modelKey };
    return (
        <>
            <IconButton
                label="Export"
                icon={Share}
                isBusy={isExporting}
                onPress={() => openExportMenu({ ...scan, projectName, model })}
            />
            {canChange && (
                <IconButton
                    label="Scan options"
                    icon={Ellipsis}
                    isBusy={deleteScan.isPending}
                    onPress={() =>
                        openMenu({
                            title: 'Scan options',
                            items: [
                                { label: 'Rename', icon: Pencil, onSelect: openRenameSheet },
                                { label: 'Delete', icon: Trash, isDanger: true, onSelect: confirmDeletion },
                            ],
                        })
                    }
                />
            )}
        </>
    );
};

export default SyncedScanActions;
