import { randomUUID } from 'expo-crypto';

import { sendWrite } from '@/api/unconfirmedWrites/sendWrite';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';
import type { CollectionWith, RecordOf } from '@/domain/collections';

import { useOnlineMutation, type Mutation } from './useOnlineMutation';

type OwnedCollection = CollectionWith<{ workspaceId: string; ownerId: string; updatedAt: number }>;

type SaveMutation<Name extends OwnedCollection> = Mutation<Partial<RecordOf<Name>>, string>;

type SaveOptions = {
    /** Runs before the server answers. A write that starts here reaches the server after this one. */
    onSend?: (id: string) => void;
};

/** Updates the record with the given `id`, or without one creates a record that the user owns. Resolves to its id. */
export const useSaveOwnedRecord = <Name extends OwnedCollection>(
    collectionName: Name,
    { onSend }: SaveOptions = {},
): SaveMutation<Name> => {
    const services = useServices();
    const { workspaceId, userId } = useCurrentWorkspace();
    return useOnlineMutation(async (values) => {
        const id = values.id ?? randomUUID();
        const kind = values.id ? 'update' : 'create';
        const fields = { ...values, id, ...(kind === 'create' && { workspaceId, ownerId: userId }) };
        const confirmation = sendWrite(services, userId, { kind, collectionName, fields });
        onSend?.(id);
        await confirmation;
        return id;
    });
};
