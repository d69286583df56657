import type { ReactNode } from 'react';

import { useRouter } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import PenTool from 'lucide-react-native/icons/pen-tool';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';

import ActionButton from '@/components/primitives/ActionButton';
import IconButton from '@/components/primitives/IconButton';
import { useConfirmDeletion } from '@/components/shell/useConfirmDeletion';
import { useCurrentWorkspace } from '@/context/workspace';
import { canChangeRecord, hasPermission } from '@/domain/permissions';
import type { Asset } from '@/domain/records/asset';
import type { Project } from '@/domain/records/project';
import { useOperationMutation } from '@/hooks/mutations/useOperationMutation';
import { useShareImage } from '@/hooks/mutations/useShareImage';
import { useGoBack } from '@/hooks/useGoBack';
import { useWindowLayout } from '@/hooks/useWindowLayout';

type ImageViewerActionsProps = { project: Project; asset: Asset; name: string };

const ImageViewerActions = ({ project, asset, name }: ImageViewerActionsProps): ReactNode => {
    const router = useRouter();
    const actor = useCurrentWorkspace();
    const confirmDeletion = useConfirmDeletion();
    const goBack = useGoBack(`/projects/${project.id}`);
    const shareImage = useShareImage();
    const deletePhoto = useOperationMutation('deletePhoto');
    const StudioButton = useWindowLayout().isWide ? ActionButton : IconButton;

    const confirmPhotoDeletion = (): Promise<void> =>
        confirmDeletion({
            title: 'Delete this photo?',
            text: 'It leaves the project for everyone. Proposals made from it keep it as their “Before”.',
            confirmLabel: 'Delete',
            deleteRecord: () => deletePhoto.mutateAsync({ assetId: asset.id }),
            successText: 'Photo deleted',
            leaveScreen: goBack,
        });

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
                    onPress={confirmPhotoDeletion}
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
