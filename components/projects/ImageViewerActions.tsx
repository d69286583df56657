import type { ReactNode } from 'react';

import { noop } from 'es-toolkit';
import { useRouter } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';

import ActionButton from '@/components/primitives/ActionButton';
import IconButton from '@/components/primitives/IconButton';
import { useCurrentWorkspace } from '@/context/workspace';
import { canChangeRecord, hasPermission } from '@/domain/permissions';
import type { Asset } from '@/domain/records/asset';
import type { Project } from '@/domain/records/project';
import { useDeletePhoto } from '@/hooks/mutations/useDeletePhoto';
import { useShareImage } from '@/hooks/mutations/useShareImage';
import { useGoBack } from '@/hooks/useGoBack';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useConfirm } from '@/sheets/ConfirmSheet';
import { showSuccessToast } from '@/util/toasts';

type ImageViewerActionsProps = { project: Project; asset: Asset; name: string };

const ImageViewerActions = ({ project, asset, name }: ImageViewerActionsProps): ReactNode => {
    const router = useRouter();
    const actor = useCurrentWorkspace();
    const confirm = useConfirm();
    const goBack = useGoBack(`/projects/${project.id}`);
    const shareImage = useShareImage();
    const deletePhoto = useDeletePhoto();
    const StudioButton = useWindowLayout().isWide ? ActionButton : IconButton;

    const confirmDeletion = async (): Promise<void> => {
        const isConfirmed = await confirm({
            title: 'Delete this photo?',
            text: 'It leaves the project for everyone. Proposals made from it keep it as their “Before”.',
            confirmLabel: 'Delete',
        });
        if (!isConfirmed) return;
        // The live list can unmount this component before the call returns, which would drop an `onSuccess`.
        await deletePhoto.mutateAsync({ assetId: asset.id }).then(() => {
            showSuccessToast('Photo deleted');
            goBack();
        }, noop);
    };

    return (
        <>
            {asset.kind === 'render' && (
                <IconButton label="Compare" icon={Columns2} onPress={() => router.push(`/versions/${asset.id}`)} />
            )}
            {asset.kind === 'photo' && canChangeRecord(actor, asset) && (
                <IconButton
                    label="Delete photo"
                    icon={Trash}
                    isBusy={deletePhoto.isPending}
                    onPress={confirmDeletion}
                />
            )}
            <IconButton
                label="Share"
                icon={Share}
                isBusy={shareImage.isPending}
                onPress={() => shareImage.mutate({ storageKey: asset.storageKey, name: `${name} - ${project.name}` })}
            />
            {hasPermission(actor, 'editContent') && (
                <StudioButton
                    label="Open in Studio"
                    icon={PenTool}
                    onPress={() => router.push(`/studio/${asset.id}`)}
                />
            )}
        </>
    );
};

export default ImageViewerActions;
