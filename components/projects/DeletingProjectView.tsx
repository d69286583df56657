import type { ReactNode } from 'react';

import { noop } from 'es-toolkit';
import Trash from 'lucide-react-native/icons/trash';

import ActionButton from '@/components/primitives/ActionButton';
import MessageView from '@/components/primitives/MessageView';
import { useCurrentWorkspace } from '@/context/workspace';
import { canChangeRecord } from '@/domain/permissions';
import type { Project } from '@/domain/records/project';
import { useOperationMutation } from '@/hooks/mutations/useOperationMutation';
import { useGoBack } from '@/hooks/useGoBack';

const DeletingProjectView = ({ project }: { project: Project }): ReactNode => {
    const canDelete = canChangeRecord(useCurrentWorkspace(), project);
    const deleteProject = useOperationMutation('deleteProject');
    const goBack = useGoBack();

    const finishButton = canDelete && (
        <ActionButton
            label="Finish deleting"
            variant="secondary"
            isBusy={deleteProject.isPending}
            onPress={() => deleteProject.mutateAsync({ projectId: project.id }).then(goBack, noop)}
        />
    );
    return (
        <MessageView
            icon={Trash}
            title="Being deleted"
            text="This project and its files are being removed. It will leave the list shortly."
            action={finishButton}
        />
    );
};

export default DeletingProjectView;
