import type { ReactNode } from 'react';

import Box from 'lucide-react-native/icons/box';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import Share from 'lucide-react-native/icons/share';

import ActionButton from '@/components/primitives/ActionButton';
import MessageView from '@/components/primitives/MessageView';
import ScrollPage from '@/components/shell/ScrollPage';
import { ERROR_MESSAGES } from '@/domain/errors/errorMessages';
import { isModelFileName } from '@/domain/pendingScans/files';
import type { PendingScan } from '@/domain/pendingScans/pendingScan';
import { useSharePendingScanFile } from '@/hooks/mutations/useSharePendingScanFile';
import { useOpenMenu } from '@/sheets/MenuSheet';

import { usePendingScanPrompts } from './usePendingScanPrompts';

const MODEL_ITEM = { description: 'The 3D model', icon: Box };
const CAPTURE_ITEM = { description: 'The measurements', icon: FileBraces };

const UnreadableScanView = ({ scan }: { scan: PendingScan }): ReactNode => {
    const { promptDiscard } = usePendingScanPrompts(scan);
    const shareFile = useSharePendingScanFile(scan.id);
    const openMenu = useOpenMenu();

    const openFileMenu = (): Promise<void> =>
        openMenu({
            title: 'Export original files',
            items: scan.fileNames.map((fileName) => ({
                ...(isModelFileName(fileName) ? MODEL_ITEM : CAPTURE_ITEM),
                label: fileName,
                onSelect: () => shareFile.mutate(fileName),
            })),
        });

    return (
        <ScrollPage>
            <MessageView
                icon={FileQuestionMark}
                title="This scan can't be shown"
                text={`${ERROR_MESSAGES[scan.readErrorCode ?? 'unknown']} Its files stay on this device until you discard them.`}
                action={
                    <>
                        <ActionButton
                            label="Export original files"
                            icon={Share}
                            isBusy={shareFile.isPending}
                            onPress={openFileMenu}
                        />
                        <ActionButton label="Discard" variant="link" onPress={promptDiscard} />
                    </>
                }
            />
        </ScrollPage>
    );
};

export default UnreadableScanView;
