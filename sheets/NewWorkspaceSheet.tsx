import { useState, type ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useForm } from 'react-hook-form';

import ControlledTextField from '@/components/primitives/ControlledTextField';
import ErrorNotice from '@/components/primitives/ErrorNotice';
import type { CloseSheet } from '@/context/sheets';
import { useCurrentWorkspace } from '@/context/workspace';
import { workspaceFormSchema } from '@/domain/forms/workspaceForms';
import { DEFAULT_CURRENCY } from '@/domain/records/workspace';
import { useOperationMutation } from '@/hooks/mutations/useOperationMutation';
import { useWorkspaceQuery } from '@/hooks/queries/useWorkspaceQuery';

import SheetActions from './SheetActions';
import SheetLayout from './SheetLayout';

/** `onClose` receives the new workspace's id. */
const NewWorkspaceSheet = ({ onClose }: { onClose: CloseSheet<string> }): ReactNode => {
    const [id] = useState(randomUUID);
    const currency = useWorkspaceQuery(useCurrentWorkspace().workspaceId).data?.currency ?? DEFAULT_CURRENCY;
    const creation = useOperationMutation('createWorkspace', { isErrorInline: true });
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(workspaceFormSchema),
        defaultValues: { name: '', currency },
    });
    const submitForm = handleSubmit((values) => {
        if (!creation.isPending) creation.mutate({ ...values, id }, { onSuccess: () => onClose(id) });
    });

    return (
        <SheetLayout
            title="New workspace"
            text="It has its own projects, clients and team. Your credits work in all of them."
            hasUnsavedInput={formState.isDirty}
        >
            <ControlledTextField
                control={control}
                name="name"
                label="Workspace name"
                autoFocus
                autoCapitalize="words"
                onSubmitEditing={submitForm}
            />
            <ControlledTextField
                control={control}
                name="currency"
                label="Currency"
                hintText="For the value of opportunities, such as USD, EUR or GBP."
                autoCapitalize="characters"
                autoCorrect={false}
                onSubmitEditing={submitForm}
            />
            <ErrorNotice error={creation.error} />
            <SheetActions confirmLabel="Create" isBusy={creation.isPending} onConfirm={submitForm} onCancel={onClose} />
        </SheetLayout>
    );
};

export default NewWorkspaceSheet;
