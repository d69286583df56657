import type { ReactNode } from 'react';

import Download from 'lucide-react-native/icons/download';

import { describeKeepState } from '@/components/keptItems/keepText';
import KeptItemDetails from '@/components/keptItems/KeptItemDetails';
import ErrorNotice from '@/components/primitives/ErrorNotice';
import RowGroup from '@/components/primitives/RowGroup';
import type { CloseSheet } from '@/context/sheets';
import type { KeptItemSummary } from '@/domain/keptItems';
import { useKeepItem } from '@/hooks/mutations/useKeepItem';
import { useRemoveKeptItem } from '@/hooks/mutations/useRemoveKeptItem';
import { useKeepState } from '@/hooks/queries/useKeepState';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import SheetActions from './SheetActions';
import SheetLayout from './SheetLayout';

const CONTENT_TEXTS = {
    projects:
        "Its photos, versions, scans and videos open with no signal, and stay up to date while you're online. Moodboards are kept separately.",
    moodboards: "The board, its slides and its products open with no signal, and stay up to date while you're online.",
};

const KeepSheet = ({ item, onClose }: { item: KeptItemSummary; onClose: CloseSheet }): ReactNode => {
    const state = useKeepState(item);
    const keepItem = useKeepItem();
    const removeItem = useRemoveKeptItem();

    useAnnouncement(state.status === 'kept' ? describeKeepState(state) : null);
    const startDownload = (): void => keepItem.mutate(item);
    const removeDownload = (): void => {
        removeItem.mutate(item);
        onClose();
    };

    const renderActions = (): ReactNode => {
        if (state.status === 'notKept') {
            return <SheetActions confirmLabel="Download" onConfirm={startDownload} onCancel={onClose} />;
        }
        const confirmation =
            state.status === 'failed'
                ? { confirmLabel: 'Retry', onConfirm: startDownload }
                : { confirmLabel: 'Done', onConfirm: onClose };
        return <SheetActions {...confirmation} cancelLabel="Remove" onCancel={removeDownload} />;
    };

    return (
        <SheetLayout title="Keep on this device" text={CONTENT_TEXTS[item.collectionName]} icon={Download}>
            <RowGroup isRaised>
                <KeptItemDetails item={item} />
            </RowGroup>
            <ErrorNotice error={keepItem.error ?? (state.status === 'failed' ? state.error : null)} />
            {renderActions()}
        </SheetLayout>
    );
};

export default KeepSheet;
