import { doc, getDocFromServer, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import type { CollectionName, RecordOf } from '@/domain/collections';
import type { Backend } from '@/services/types';

import { throwDomainError } from './convertFirebaseError';

export type RecordFields<Name extends CollectionName> = { id: string } & Partial<RecordOf<Name>>;

/** The fields that the rules require of every direct write. */
const getWriteTag = ({ deviceClass }: Backend): Record<string, unknown> => ({
    deviceClass,
    updatedAt: serverTimestamp(),
});

/** Settles only when the server answers. Until then Firestore keeps the write queued and lists show it as saving. */
export const createRecord = async <Name extends CollectionName>(
    backend: Backend,
    collectionName: Name,
    { id, ...fields }: RecordFields<Name>,
): Promise<void> => {
    const reference = doc(backend.firebase.firestore, collectionName, id);
    try {
        await setDoc(reference, { ...fields, ...getWriteTag(backend), createdAt: serverTimestamp() });
    } catch (error) {
        // After a lost reply Firestore sends the write again, and the rules refuse it as a change of `createdAt`.
        const snapshot = await getDocFromServer(reference).catch(() => null);
        if (!snapshot?.exists()) throwDomainError(error);
    }
};

export const updateRecord = <Name extends CollectionName>(
    backend: Backend,
    collectionName: Name,
    { id, ...changes }: RecordFields<Name>,
): Promise<void> =>
    updateDoc(doc(backend.firebase.firestore, collectionName, id), { ...changes, ...getWriteTag(backend) }).catch(
        throwDomainError,
    );
