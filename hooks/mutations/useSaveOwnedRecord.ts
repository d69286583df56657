import { randomUUID } from 'expo-crypto';

import { createRecord, updateRecord } from '@/api/writeRecords';
import { useServices } from '@/context/services';
import { useCurrentWorkspace } from '@/context/workspace';
import type { CollectionWith, RecordOf } from '@/domain/collections';

import { useOnlineMutation, type Mutation } from './useOnlineMutation';

type OwnedCollection = CollectionWith<{ workspaceId: string; ownerId: string; updatedAt: number }>;

type SaveMutation<Name extends OwnedCollection> = Mutation<Partial<RecordOf<Name>>, string>;

/** Updates the record with the given `id`, or without one creates a record that the user owns. Resolves to its id. */
export const useSaveOwnedRecord = <Name extends OwnedCollection>(collectionName: Name): SaveMutation<Name> => {
    const services = useServices();
    const { workspaceId, userId } = useCurrentWorkspace();
    return useOnlineMutation(async (fields) => {
        const id = fields.id ?? randomUUID();
        if (fields.id) await updateRecord(services, collectionName, { ...fields, id });
        else await createRecord(services, collectionName, { ...fields, id, workspaceId, ownerId: userId });
        return id;
    });
};
