import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import ControlledTextField from '@/components/primitives/ControlledTextField';
import type { CloseSheet } from '@/context/sheets';
import { projectFormSchema, type ProjectFormValues } from '@/domain/forms/projectForm';
import { useCreateProject } from '@/hooks/mutations/useCreateProject';
import { useUpdateProject } from '@/hooks/mutations/useUpdateProject';

import SheetActions from './SheetActions';
import SheetLayout from './SheetLayout';

const EMPTY_VALUES = { name: '', clientId: null };

type ProjectFormSheetProps = {
    /** The project to edit. Without it, the sheet creates one. */
    projectId?: string;
    initialValues?: ProjectFormValues;
    /** Receives the saved project's id. */
    onClose: CloseSheet<string>;
};

const ProjectFormSheet = ({ projectId, initialValues = EMPTY_VALUES, onClose }: ProjectFormSheetProps): ReactNode => {
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(projectFormSchema),
        defaultValues: initialValues,
    });
    const createProject = useCreateProject();
    const updateProject = useUpdateProject();
    const isSaving = createProject.isPending || updateProject.isPending;
    const saveLabel = projectId ? 'Save' : 'Create';

    const submitForm = handleSubmit((values) => {
        if (isSaving) return;
        if (projectId) updateProject.mutate({ ...values, id: projectId }, { onSuccess: () => onClose(projectId) });
        else createProject.mutate(values, { onSuccess: (createdId) => onClose(createdId) });
    });

    return (
        <SheetLayout title={projectId ? 'Edit project' : 'New project'} isDismissible={!formState.isDirty}>
            <ControlledTextField
                control={control}
                name="name"
                label="Project name"
                autoFocus
                autoCapitalize="words"
                onSubmitEditing={submitForm}
            />
            <SheetActions
                confirmLabel={isSaving ? 'Saving…' : saveLabel}
                cancelLabel={isSaving ? 'Close' : 'Cancel'}
                isBusy={isSaving}
                onConfirm={submitForm}
                onCancel={onClose}
            />
        </SheetLayout>
    );
};

export default ProjectFormSheet;
