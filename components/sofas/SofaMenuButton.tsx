import type { ReactNode } from 'react';

import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import IconButton from '@/components/primitives/IconButton';
import { useConfirmDeletion } from '@/components/shell/useConfirmDeletion';
import { useCurrentWorkspace } from '@/context/workspace';
import { canChangeRecord } from '@/domain/permissions';
import { pickSofaDesign, type SofaConfig, type SofaDesign } from '@/domain/records/sofaConfig';
import { useOperationMutation } from '@/hooks/mutations/useOperationMutation';
import { useSaveOwnedRecord } from '@/hooks/mutations/useSaveOwnedRecord';
import { useGoBack } from '@/hooks/useGoBack';
import { useOpenMenu } from '@/sheets/MenuSheet';
import { useAskName } from '@/sheets/NameSheet';

import { useCreateSofa } from './useCreateSofa';

export type SofaMenuButtonProps = {
    sofa: SofaConfig;
    /** What is on screen, which may differ from the saved `sofa`. */
    design: SofaDesign;
    /** Runs before the screen is left for a copy, or after a deletion. */
    onBeforeLeave?: () => void;
};

const SofaMenuButton = ({ sofa, design, onBeforeLeave }: SofaMenuButtonProps): ReactNode => {
    const canChange = canChangeRecord(useCurrentWorkspace(), sofa);
    const saveSofa = useSaveOwnedRecord('sofaConfigs');
    const deleteSofa = useOperationMutation('deleteSofa');
    const createSofa = useCreateSofa(sofa.projectId, onBeforeLeave);
    const askName = useAskName();
    const openMenu = useOpenMenu();
    const confirmDeletion = useConfirmDeletion();
    const goBack = useGoBack(`/projects/${sofa.projectId}?tab=sofas`);

    const renameSofa = (): Promise<void> =>
        askName({
            title: 'Rename sofa',
            fieldLabel: 'Sofa name',
            initialName: sofa.name,
            onSubmit: (name) => saveSofa.mutateAsync({ id: sofa.id, name }),
        });
    const duplicateSofa = (): Promise<void> =>
        createSofa({ title: 'Duplicate sofa', initialName: `${sofa.name} copy`, design: pickSofaDesign(design) });
    const confirmSofaDeletion = (): Promise<void> =>
        confirmDeletion({
            title: 'Delete this sofa?',
            text: `“${sofa.name}” will be deleted for everyone. This can't be undone.`,
            confirmLabel: 'Delete sofa',
            deleteRecord: () => deleteSofa.mutateAsync({ sofaId: sofa.id }),
            successText: 'Sofa deleted',
            leaveScreen: () => {
                onBeforeLeave?.();
                goBack();
            },
        });

    const openOptions = (): Promise<void> =>
        openMenu({
            title: 'Sofa options',
            items: [
                canChange && { label: 'Rename', icon: Pencil, onSelect: renameSofa },
                { label: 'Duplicate', icon: Copy, onSelect: duplicateSofa },
                canChange && { label: 'Delete', icon: Trash, isDanger: true, onSelect: confirmSofaDeletion },
            ],
        });
    return <IconButton label="Sofa options" icon={Ellipsis} isBusy={deleteSofa.isPending} onPress={openOptions} />;
};

export default SofaMenuButton;
