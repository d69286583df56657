import type { ReactNode } from 'react';

import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';

import IconButton from '@/components/primitives/IconButton';
import { useScanExportMenu } from '@/components/scans/useScanExportMenu';
import { getPendingScanName, type PendingScan } from '@/domain/pendingScans/pendingScan';
import type { RoomData } from '@/domain/scans/roomData';
import { usePendingModelQuery } from '@/hooks/queries/usePendingModelQuery';
import { useOpenMenu } from '@/sheets/MenuSheet';

import { usePendingScanPrompts } from './usePendingScanPrompts';

const PendingScanActions = ({ scan, roomData }: { scan: PendingScan; roomData: RoomData }): ReactNode => {
    const { openExportMenu, isExporting } = useScanExportMenu();
    const { promptRename, promptMove, promptDiscard } = usePendingScanPrompts(scan);
    const model = usePendingModelQuery(scan.id);
    const openMenu = useOpenMenu();

    const exportableScan = {
        name: getPendingScanName(scan),
        projectName: scan.destination?.projectName,
        capturedAt: scan.capturedAt,
        roomData,
        model: model ?? null,
    };
    const items = [
        { label: 'Rename', icon: Pencil, onSelect: promptRename },
        { label: 'Move to another project', icon: FolderInput, onSelect: promptMove },
        { label: 'Discard', icon: Trash, isDanger: true, onSelect: promptDiscard },
    ];
    return (
        <>
            <IconButton
                label="Export"
                icon={Share}
                isBusy={isExporting}
                isDisabled={model === undefined}
                onPress={() => openExportMenu(exportableScan)}
            />
            <IconButton
                label="Scan options"
                icon={Ellipsis}
                isDisabled={scan.uploadFraction !== null}
                onPress={() => openMenu({ title: 'Scan options', items })}
            />
        </>
    );
};

export default PendingScanActions;
