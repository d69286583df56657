import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import ControlledTextField from '@/components/primitives/ControlledTextField';
import ErrorNotice from '@/components/primitives/ErrorNotice';
import type { CloseSheet } from '@/context/sheets';
import type { OperationOutput } from '@/domain/operations/operations';
import { versionNoteSchema } from '@/domain/records/version';
import { useOperationMutation } from '@/hooks/mutations/useOperationMutation';

import SheetActions from './SheetActions';
import SheetLayout from './SheetLayout';

const noteFormSchema = z.object({ note: versionNoteSchema });

export type SavedRender = OperationOutput<'saveRender'>;

const SaveRenderSheet = ({ jobId, onClose }: { jobId: string; onClose: CloseSheet<SavedRender> }): ReactNode => {
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(noteFormSchema),
        defaultValues: { note: '' },
    });
    const saveRender = useOperationMutation('saveRender', { isErrorInline: true });
    const submitForm = handleSubmit(({ note }) => {
        if (!saveRender.isPending) saveRender.mutate({ jobId, note }, { onSuccess: (saved) => onClose(saved) });
    });

    return (
        <SheetLayout
            title="Save as render"
            text="It becomes the project's next version, for your whole team."
            hasUnsavedInput={formState.isDirty}
        >
            <ControlledTextField
                control={control}
                name="note"
                label="Note"
                placeholder="Warm minimal, linen sofa"
                hintText="Optional. It names this version in the history."
                autoFocus
                onSubmitEditing={submitForm}
            />
            <ErrorNotice error={saveRender.error} />
            <SheetActions
                confirmLabel={saveRender.isPending ? 'Saving…' : 'Save'}
                isBusy={saveRender.isPending}
                onConfirm={submitForm}
                onCancel={onClose}
            />
        </SheetLayout>
    );
};

export default SaveRenderSheet;
