import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import ControlledTextField from '@/components/primitives/ControlledTextField';
import { useOpenSheet, type CloseSheet } from '@/context/sheets';
import { nameSchema } from '@/domain/records/fields';

import SheetActions from './SheetActions';
import SheetLayout from './SheetLayout';

const nameFormSchema = z.object({ name: nameSchema });

type NameRequest = {
    title: string;
    fieldLabel: string;
    confirmLabel?: string;
    initialName?: string;
    /** Reports its own failure. The sheet then stays open with the typed name. */
    onSubmit: (name: string) => Promise<unknown>;
};

type NameSheetProps = NameRequest & { onClose: CloseSheet };

const NameSheet = ({
    title,
    fieldLabel,
    confirmLabel = 'Save',
    initialName = '',
    onSubmit,
    onClose,
}: NameSheetProps): ReactNode => {
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(nameFormSchema),
        defaultValues: { name: initialName },
    });
    const submission = useMutation({ mutationFn: (name: string) => onSubmit(name), onSuccess: () => onClose() });
    const submitForm = handleSubmit(({ name }) => {
        if (!submission.isPending) submission.mutate(name);
    });

    return (
        <SheetLayout title={title} hasUnsavedInput={formState.isDirty}>
            <ControlledTextField
                control={control}
                name="name"
                label={fieldLabel}
                autoFocus
                onSubmitEditing={submitForm}
            />
            <SheetActions
                confirmLabel={submission.isPending ? 'Saving…' : confirmLabel}
                isBusy={submission.isPending}
                onConfirm={submitForm}
                onCancel={onClose}
            />
        </SheetLayout>
    );
};

/** Returns a function that asks for one name, to create or rename something, and resolves once its sheet has closed. */
export const useAskName = (): ((request: NameRequest) => Promise<void>) => {
    const openSheet = useOpenSheet();
    return (request) => openSheet((close) => <NameSheet {...request} onClose={close} />);
};
