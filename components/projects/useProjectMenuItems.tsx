import { compact } from 'es-toolkit';
import { useRouter } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ImageIcon from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Trash from 'lucide-react-native/icons/trash';

import { useOpenSheet } from '@/context/sheets';
import { useCurrentWorkspace } from '@/context/workspace';
import { canChangeRecord } from '@/domain/permissions';
import type { Project, ProjectStatus } from '@/domain/records/project';
import { useSaveOwnedRecord } from '@/hooks/mutations/useSaveOwnedRecord';
import { useIsShopTheLookEnabled } from '@/hooks/queries/useIsShopTheLookEnabled';
import { useGoBack } from '@/hooks/useGoBack';
import CoverSheet from '@/sheets/CoverSheet';
import DeleteProjectSheet, { type DeleteProjectOutcome } from '@/sheets/DeleteProjectSheet';
import type { MenuItem } from '@/sheets/MenuSheet';
import ProjectFormSheet from '@/sheets/ProjectFormSheet';
import { showSuccessToast } from '@/util/toasts';

const STATUS_TOASTS = { archived: 'Project archived', active: 'Project restored' };

export const useProjectMenuItems = (project: Project): MenuItem[] => {
    const canChange = canChangeRecord(useCurrentWorkspace(), project);
    const openSheet = useOpenSheet();
    const updateProject = useSaveOwnedRecord('projects');
    const goBack = useGoBack();
    const router = useRouter();
    const isShopTheLookEnabled = useIsShopTheLookEnabled();
    const { id, name, clientId } = project;

    const setStatus = (status: ProjectStatus): void =>
        updateProject.mutate({ id, status }, { onSuccess: () => showSuccessToast(STATUS_TOASTS[status]) });

    const confirmDeletion = async (): Promise<void> => {
        const outcome = await openSheet<DeleteProjectOutcome>((close) => (
            <DeleteProjectSheet project={project} onClose={close} />
        ));
        if (outcome === 'archive') setStatus('archived');
        if (outcome === 'deleted') goBack();
    };

    const ownerItems: (MenuItem | false)[] = [
        {
            label: 'Rename or edit',
            icon: Pencil,
            onSelect: () =>
                openSheet<string>((close) => (
                    <ProjectFormSheet projectId={id} initialValues={{ name, clientId }} onClose={close} />
                )),
        },
        project.cover !== null && {
            label: 'Choose cover',
            icon: ImageIcon,
            onSelect: () => openSheet((close) => <CoverSheet project={project} onClose={close} />),
        },
        project.status === 'active'
            ? { label: 'Archive', icon: Archive, onSelect: () => setStatus('archived') }
            : { label: 'Restore', icon: ArchiveRestore, onSelect: () => setStatus('active') },
        { label: 'Delete project', icon: Trash, isDanger: true, onSelect: confirmDeletion },
    ];
    const shopTheLookItem = isShopTheLookEnabled && {
        label: 'Shop the look',
        icon: ShoppingBag,
        onSelect: () => router.push(`/account/saved-looks?projectId=${id}`),
    };
    return compact([shopTheLookItem, ...(canChange ? ownerItems : [])]);
};
