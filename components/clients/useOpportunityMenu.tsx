import { useRouter } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';

import { useOpenSheet } from '@/context/sheets';
import { useCurrentWorkspace } from '@/context/workspace';
import { STAGE_LABELS, STAGES } from '@/domain/clients/stages';
import { canChangeRecord } from '@/domain/permissions';
import type { Opportunity } from '@/domain/records/opportunity';
import type { Project } from '@/domain/records/project';
import { useOperationMutation } from '@/hooks/mutations/useOperationMutation';
import { useSaveOwnedRecord } from '@/hooks/mutations/useSaveOwnedRecord';
import { useMemberName } from '@/hooks/queries/useMemberName';
import { useConfirm } from '@/sheets/ConfirmSheet';
import { useOpenMenu, type MenuItem } from '@/sheets/MenuSheet';
import OpportunityFormSheet from '@/sheets/OpportunityFormSheet';
import ProjectFormSheet from '@/sheets/ProjectFormSheet';

type OpportunityMenuOptions = { opportunity: Opportunity; project: Project | null | undefined; currency: string };

/** Returns the function that opens a card's menu. A teammate's card offers only its links. */
export const useOpportunityMenu = ({ opportunity, project, currency }: OpportunityMenuOptions): (() => void) => {
    const { id, title, clientId, stage } = opportunity;
    const router = useRouter();
    const actor = useCurrentWorkspace();
    const ownerName = useMemberName(opportunity.ownerId);
    const openMenu = useOpenMenu();
    const openSheet = useOpenSheet();
    const confirm = useConfirm();
    const saveOpportunity = useSaveOwnedRecord('opportunities');
    const deleteOpportunity = useOperationMutation('deleteOpportunity');

    const editOpportunity = (): Promise<void> =>
        openSheet((close) => <OpportunityFormSheet opportunity={opportunity} currency={currency} onClose={close} />);

    const linkProject = (projectId: string): void => saveOpportunity.mutate({ id, projectId });

    const startProject = async (): Promise<void> => {
        const projectId = await openSheet<string>((close) => (
            <ProjectFormSheet initialValues={{ name: title, clientId }} onSend={linkProject} onClose={close} />
        ));
        if (projectId !== undefined) router.push(`/projects/${projectId}`);
    };

    const confirmDeletion = async (): Promise<void> => {
        const text = 'The opportunity leaves the board for good. Its client and project stay.';
        if (await confirm({ title: `Delete ${title}?`, text, confirmLabel: 'Delete' })) {
            deleteOpportunity.mutate({ opportunityId: id });
        }
    };

    const linkItems: (MenuItem | false)[] = [
        !!project && {
            label: 'Open project',
            icon: FolderOpen,
            onSelect: () => router.push(`/projects/${project.id}`),
        },
        clientId !== null && { label: 'Open client', icon: User, onSelect: () => router.push(`/clients/${clientId}`) },
    ];
    const ownerItems: (MenuItem | false)[] = [
        stage === 'won' && !project && { label: 'Start project', icon: FolderPlus, onSelect: startProject },
        { label: 'Edit', icon: Pencil, onSelect: editOpportunity },
        ...STAGES.filter((targetStage) => targetStage !== stage).map((targetStage) => ({
            label: `Move to ${STAGE_LABELS[targetStage]}`,
            icon: ArrowRight,
            onSelect: () => saveOpportunity.mutate({ id, stage: targetStage }),
        })),
        ...linkItems,
        { label: 'Delete', icon: Trash, isDanger: true, onSelect: confirmDeletion },
    ];

    return () =>
        openMenu(
            canChangeRecord(actor, opportunity)
                ? { title, items: ownerItems }
                : { title, text: `Read-only. Owned by ${ownerName}.`, items: linkItems },
        );
};
