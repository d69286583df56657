import type { ReactNode } from 'react';

import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';

import IconButton from '@/components/primitives/IconButton';
import { useConfirmDeletion } from '@/components/shell/useConfirmDeletion';
import { useCurrentWorkspace } from '@/context/workspace';
import { canChangeRecord } from '@/domain/permissions';
import type { Scan } from '@/domain/records/scan';
import { useOperationMutation } from '@/hooks/mutations/useOperationMutation';
import { useGoBack } from '@/hooks/useGoBack';
import { useOpenMenu } from '@/sheets/MenuSheet';
import { useAskName } from '@/sheets/NameSheet';

import { useScanExportMenu } from './useScanExportMenu';

type SyncedScanActionsProps = { scan: Scan; projectName?: string };

const SyncedScanActions = ({ scan, projectName }: SyncedScanActionsProps): ReactNode => {
    const canChange = canChangeRecord(useCurrentWorkspace(), scan);
    const { openExportMenu, isExporting } = useScanExportMenu();
    const renameScan = useOperationMutation('renameScan');
    const deleteScan = useOperationMutation('deleteScan');
    const openMenu = useOpenMenu();
    const askName = useAskName();
    const confirmDeletion = useConfirmDeletion();
    const goBack = useGoBack(`/projects/${scan.projectId}?tab=scans`);

    const openRenameSheet = () =>
        askName({
            title: 'Rename scan',
            fieldLabel: 'Scan name',
            initialName: scan.name,
            onSubmit: (name) => renameScan.mutateAsync({ scanId: scan.id, name }),
        });
    const confirmScanDeletion = (): Promise<void> =>
        confirmDeletion({
            title: 'Delete this scan?',
            text: `“${scan.name}”, its measurements and its 3D model will be deleted for everyone. This can't be undone.`,
            confirmLabel: 'Delete scan',
            deleteRecord: () => deleteScan.mutateAsync({ scanId: scan.id }),
            successText: 'Scan deleted',
            leaveScreen: goBack,
        });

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
                                { label: 'Delete', icon: Trash, isDanger: true, onSelect: confirmScanDeletion },
                            ],
                        })
                    }
                />
            )}
        </>
    );
};

export default SyncedScanActions;
