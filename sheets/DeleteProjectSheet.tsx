import type { ReactNode } from 'react';

import Archive from 'lucide-react-native/icons/archive';
import Users from 'lucide-react-native/icons/users';

import PendingScansWarning from '@/components/capture/PendingScansWarning';
import ActionButton from '@/components/primitives/ActionButton';
import ErrorNotice from '@/components/primitives/ErrorNotice';
import InlineNotice from '@/components/primitives/InlineNotice';
import type { CloseSheet } from '@/context/sheets';
import type { Project } from '@/domain/records/project';
import { useOperationMutation } from '@/hooks/mutations/useOperationMutation';
import { useProjectItemCountsQuery } from '@/hooks/queries/useProjectItemCountsQuery';
import { formatCount } from '@/util/text';
import { showSuccessToast } from '@/util/toasts';

import SheetActions from './SheetActions';
import SheetLayout from './SheetLayout';

export type DeleteProjectOutcome = 'deleted' | 'archive';

type DeleteProjectSheetProps = { project: Project; onClose: CloseSheet<DeleteProjectOutcome> };

/** Delete stays disabled until the counts are known, so that nobody removes a teammate's work unwarned. */
const DeleteProjectSheet = ({ project, onClose }: DeleteProjectSheetProps): ReactNode => {
    const { data: counts, error: countError, isFetching, refetch } = useProjectItemCountsQuery(project.id);
    const deletion = useOperationMutation('deleteProject', { isErrorInline: true });

    const finishDeletion = (): void => {
        showSuccessToast('Project deleted');
        onClose('deleted');
    };

    return (
        <SheetLayout
            title={`Delete “${project.name}”?`}
            text="Its photos, renders, versions, scans, videos and sofas are removed for everyone, and queued generations are canceled and refunded. Moodboards stay. This can't be undone."
            isDismissible={!deletion.isPending}
        >
            {counts !== undefined && counts.teammateItemCount > 0 && (
                <InlineNotice
                    tone="warning"
                    icon={Users}
                    text={`Teammates added ${counts.teammateItemCount} of its ${formatCount(counts.itemCount, 'item')}. Their work is deleted too.`}
                />
            )}
            <PendingScansWarning
                projectId={project.id}
                consequence="Pending scans stay on this device, to move to another project or export."
            />
            <ErrorNotice error={deletion.error ?? countError} />
            {countError !== null && <ActionButton label="Retry" variant="secondary" onPress={refetch} />}
            {project.status === 'active' && (
                <ActionButton
                    label="Archive instead"
                    icon={Archive}
                    variant="secondary"
                    isLarge
                    isDisabled={deletion.isPending}
                    onPress={() => onClose('archive')}
                />
            )}
            <SheetActions
                confirmLabel={deletion.isPending ? 'Deleting…' : 'Delete'}
                cancelLabel={deletion.isPending ? 'Close' : 'Cancel'}
                isDanger
                isBusy={deletion.isPending || isFetching}
                isDisabled={counts === undefined}
                onConfirm={() => deletion.mutate({ projectId: project.id }, { onSuccess: finishDeletion })}
                onCancel={onClose}
            />
        </SheetLayout>
    );
};

export default DeleteProjectSheet;
