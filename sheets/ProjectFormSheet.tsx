import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import ControlledTextField from '@/components/primitives/ControlledTextField';
import RowGroup from '@/components/primitives/RowGroup';
import type { CloseSheet } from '@/context/sheets';
import { projectFormSchema, type ProjectFormValues } from '@/domain/forms/projectForm';
import { useSaveOwnedRecord } from '@/hooks/mutations/useSaveOwnedRecord';

import ClientPickerRow from './ClientPickerRow';
import SaveActions from './SaveActions';
import SheetLayout from './SheetLayout';

const EMPTY_VALUES = { name: '', clientId: null };

type ProjectFormSheetProps = {
    /** The project to edit. Without it, the sheet creates one. */
    projectId?: string;
    initialValues?: ProjectFormValues;
    /** Receives the project's id before the server answers, so it also runs when the sheet is closed early. */
    onSend?: (projectId: string) => void;
    /** Receives the saved project's id. */
    onClose: CloseSheet<string>;
};

const ProjectFormSheet = ({
    projectId,
    initialValues = EMPTY_VALUES,
    onSend,
    onClose,
}: ProjectFormSheetProps): ReactNode => {
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(projectFormSchema),
        defaultValues: initialValues,
    });
    const { field: clientId } = useController({ control, name: 'clientId' });
    const saveProject = useSaveOwnedRecord('projects', { onSend });

    const submitForm = handleSubmit((values) => {
        if (saveProject.isPending) return;
        const fields = projectId ? { ...values, id: projectId } : { ...values, status: 'active' as const };
        saveProject.mutate(fields, { onSuccess: (savedId) => onClose(savedId) });
    });

    return (
        <SheetLayout title={projectId ? 'Edit project' : 'New project'} hasUnsavedInput={formState.isDirty}>
            <ControlledTextField
                control={control}
                name="name"
                label="Project name"
                autoFocus
                autoCapitalize="words"
                onSubmitEditing={submitForm}
            />
            <RowGroup isRaised>
                <ClientPickerRow clientId={clientId.value} onChange={clientId.onChange} />
            </RowGroup>
            <SaveActions isNew={!projectId} isSaving={saveProject.isPending} onSave={submitForm} onClose={onClose} />
        </SheetLayout>
    );
};

export default ProjectFormSheet;
