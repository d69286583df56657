import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import ControlledTextField from '@/components/primitives/ControlledTextField';
import ErrorNotice from '@/components/primitives/ErrorNotice';
import type { CloseSheet } from '@/context/sheets';
import { joinWorkspaceFormSchema } from '@/domain/forms/workspaceForms';
import { useOperationMutation } from '@/hooks/mutations/useOperationMutation';

import SheetActions from './SheetActions';
import SheetLayout from './SheetLayout';

/** `onClose` receives the joined workspace's id. */
const JoinWorkspaceSheet = ({ onClose }: { onClose: CloseSheet<string> }): ReactNode => {
    const redemption = useOperationMutation('redeemInvitation', { isErrorInline: true });
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(joinWorkspaceFormSchema),
        defaultValues: { code: '' },
    });
    const submitForm = handleSubmit((values) => {
        if (!redemption.isPending) redemption.mutate(values, { onSuccess: ({ workspaceId }) => onClose(workspaceId) });
    });

    return (
        <SheetLayout
            title="Join a workspace"
            text="Type the code that an admin sent you, or paste their whole message."
            hasUnsavedInput={formState.isDirty}
        >
            <ControlledTextField
                control={control}
                name="code"
                label="Invitation code"
                placeholder="XXXX-XXXX-XXXX"
                autoFocus
                autoCapitalize="characters"
                autoCorrect={false}
                onSubmitEditing={submitForm}
            />
            <ErrorNotice error={redemption.error} />
            <SheetActions confirmLabel="Join" isBusy={redemption.isPending} onConfirm={submitForm} onCancel={onClose} />
        </SheetLayout>
    );
};

export default JoinWorkspaceSheet;
