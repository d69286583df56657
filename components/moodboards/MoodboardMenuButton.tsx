import type { ReactNode } from 'react';

import { useRouter } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';

import IconButton from '@/components/primitives/IconButton';
import { useConfirmDeletion } from '@/components/shell/useConfirmDeletion';
import { useOpenSheet } from '@/context/sheets';
import { useCurrentWorkspace } from '@/context/workspace';
import { canChangeRecord } from '@/domain/permissions';
import type { Moodboard } from '@/domain/records/moodboard';
import { useDeleteMoodboard } from '@/hooks/mutations/useDeleteMoodboard';
import { useDuplicateMoodboard } from '@/hooks/mutations/useDuplicateMoodboard';
import { useExportMoodboard } from '@/hooks/mutations/useExportMoodboard';
import { useOpenMenu } from '@/sheets/MenuSheet';
import MoodboardFormSheet from '@/sheets/MoodboardFormSheet';
import { formatCount } from '@/util/text';
import { showSuccessToast } from '@/util/toasts';

type MoodboardMenuButtonProps = {
    moodboard: Moodboard;
    /** False while the board has unsaved changes, which a copy made on the server would lack. */
    canDuplicate?: boolean;
};

/** For users who may edit moodboards. A teammate's board can be duplicated, but not renamed or deleted. */
const MoodboardMenuButton = ({ moodboard, canDuplicate = true }: MoodboardMenuButtonProps): ReactNode => {
    const router = useRouter();
    const openSheet = useOpenSheet();
    const openMenu = useOpenMenu();
    const confirmDeletion = useConfirmDeletion();
    const duplicateMoodboard = useDuplicateMoodboard();
    const deleteMoodboard = useDeleteMoodboard();
    const exportMoodboard = useExportMoodboard();
    const isOwner = canChangeRecord(useCurrentWorkspace(), moodboard, 'editMoodboards');
    const { id, title, items, slides } = moodboard;

    const editDetails = (): void =>
        void openSheet<string>((close) => <MoodboardFormSheet moodboard={moodboard} onClose={close} />);

    const openCopy = (copyId: string): void => {
        showSuccessToast('Moodboard duplicated');
        router.push(`/moodboards/${copyId}/edit`);
    };

    const contentsText = `${formatCount(items.length, 'item')} and ${formatCount(slides.length, 'slide')}`;

    const confirmBoardDeletion = (): Promise<void> =>
        confirmDeletion({
            title: `Delete “${title}”?`,
            text: `Its ${contentsText} go for everyone in the workspace. Project images stay in their projects.`,
            confirmLabel: 'Delete',
            deleteRecord: () => deleteMoodboard.mutateAsync(id),
            successText: 'Moodboard deleted',
            leaveScreen: () => router.dismissTo('/moodboards'),
        });

    const showMenu = (): Promise<void> =>
        openMenu({
            title,
            items: [
                isOwner && { label: 'Rename or link a project', icon: TextCursorInput, onSelect: editDetails },
                slides.length > 0 && {
                    label: 'Export PDF',
                    icon: FileDown,
                    onSelect: () => exportMoodboard.mutate(moodboard),
                },
                canDuplicate && {
                    label: 'Duplicate',
                    icon: Copy,
                    onSelect: () => duplicateMoodboard.mutate(moodboard, { onSuccess: openCopy }),
                },
                isOwner && { label: 'Delete', icon: Trash, isDanger: true, onSelect: confirmBoardDeletion },
            ],
        });

    const isBusy = duplicateMoodboard.isPending || deleteMoodboard.isPending || exportMoodboard.isPending;
    return <IconButton label="Board actions" icon={Ellipsis} isBusy={isBusy} onPress={showMenu} />;
};

export default MoodboardMenuButton;
