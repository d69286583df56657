import type { ReactNode } from 'react';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import ControlledTextField from '@/components/primitives/ControlledTextField';
import type { CloseSheet } from '@/context/sheets';
import { clientFormSchema } from '@/domain/forms/clientForm';
import type { Client } from '@/domain/records/client';
import { useSaveOwnedRecord } from '@/hooks/mutations/useSaveOwnedRecord';

import SaveActions from './SaveActions';
import SheetLayout from './SheetLayout';

/** Edits `client`, or without it creates one. Closes with the saved client's id. */
type ClientFormSheetProps = { client?: Client; initialName?: string; onClose: CloseSheet<string> };

const ClientFormSheet = ({ client, initialName = '', onClose }: ClientFormSheetProps): ReactNode => {
    const saveClient = useSaveOwnedRecord('clients');
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(clientFormSchema),
        defaultValues: {
            name: client?.name ?? initialName,
            contact: client?.contact ?? '',
            notes: client?.notes ?? '',
        },
    });
    const submitForm = handleSubmit(({ contact, ...values }) =>
        saveClient.mutate({ ...values, id: client?.id, contact: contact || null }, { onSuccess: (id) => onClose(id) }),
    );

    return (
        <SheetLayout title={client ? 'Edit client' : 'New client'} hasUnsavedInput={formState.isDirty}>
            <ControlledTextField control={control} name="name" label="Client name" autoFocus autoCapitalize="words" />
            <ControlledTextField
                control={control}
                name="contact"
                label="Contact"
                placeholder="Email or phone"
                autoCapitalize="none"
                autoCorrect={false}
            />
            <ControlledTextField control={control} name="notes" label="Notes" multiline />
            <SaveActions isNew={!client} isSaving={saveClient.isPending} onSave={submitForm} onClose={onClose} />
        </SheetLayout>
    );
};

export default ClientFormSheet;
