import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { omit } from 'es-toolkit';

import { buildCreateFields, buildWriteTag, getFirestoreAs, OTHER_WORKSPACE_ID, seedDocument } from '../support/rules';

const ALL_DEVICE_CLASSES = ['phone', 'tablet', 'web'];

/**
 * Registers the tests that hold for every collection that its documents' owners write directly.
 * `buildFields` returns valid fields of a new document, and `changes` is a valid update of it.
 * Returns helpers for the collection's own tests.
 */
export const testOwnedDocumentRules = ({ collectionName, buildFields, changes, deviceClasses = ['tablet', 'web'] }) => {
    const [defaultDeviceClass] = deviceClasses;
    const refusedDeviceClasses = ALL_DEVICE_CLASSES.filter((deviceClass) => !deviceClasses.includes(deviceClass));

    const seedOwnedDocument = async (fields = {}) =>
        seedDocument(collectionName, { ...(await buildFields()), ...buildCreateFields('owner'), ...fields });
    const createAs = async (userId, fields = {}) =>
        getFirestoreAs(userId)
            .collection(collectionName)
            .add({ ...(await buildFields()), ...buildCreateFields(userId, defaultDeviceClass), ...fields });
    const updateAs = async (userId, fields = {}, existingFields = {}) =>
        getFirestoreAs(userId)
            .doc(await seedOwnedDocument(existingFields))
            .update({ ...changes, ...buildWriteTag(defaultDeviceClass), ...fields });

    test.each(['admin', 'owner'])('%s creates a document of their own', (userId) => assertSucceeds(createAs(userId)));

    test.each(['viewer', 'outsider', 'signedOut'])('%s cannot create', (userId) => assertFails(createAs(userId)));

    test('nobody creates a document for another owner', () => assertFails(createAs('admin', { ownerId: 'owner' })));

    test('a new document cannot have an unknown field', () => assertFails(createAs('owner', { isPaid: true })));

    test('a new document needs the server time as createdAt', () =>
        assertFails(createAs('owner', { createdAt: new Date(0) })));

    test('a new document needs every field', async () => {
        const fields = await buildFields();
        const collection = getFirestoreAs('owner').collection(collectionName);

        for (const fieldName of Object.keys(fields)) {
            await assertFails(
                collection.add({ ...omit(fields, [fieldName]), ...buildCreateFields('owner', defaultDeviceClass) }),
            );
        }
    });

    test('a new document cannot have an id that is invalid in a storage key', async () =>
        assertFails(
            getFirestoreAs('owner')
                .doc(`${collectionName}/.hidden`)
                .set({ ...(await buildFields()), ...buildCreateFields('owner', defaultDeviceClass) }),
        ));

    test.each(deviceClasses)('the owner updates from %s', (deviceClass) =>
        assertSucceeds(updateAs('owner', { deviceClass })),
    );

    test.each(refusedDeviceClasses)('the owner cannot create from %s', (deviceClass) =>
        assertFails(createAs('owner', { deviceClass })),
    );

    test.each(refusedDeviceClasses)('the owner cannot update from %s', (deviceClass) =>
        assertFails(updateAs('owner', { deviceClass })),
    );

    test.each(['admin', 'otherDesigner', 'viewer', 'outsider', 'signedOut'])(
        "%s cannot update another's document",
        (userId) => assertFails(updateAs(userId)),
    );

    test('a teammate cannot take over a document', () =>
        assertFails(updateAs('otherDesigner', { ownerId: 'otherDesigner' })));

    test('an owner who became a viewer cannot update', () =>
        assertFails(updateAs('viewer', {}, { ownerId: 'viewer' })));

    test('the owner cannot move a document to another workspace', () =>
        assertFails(updateAs('owner', { workspaceId: OTHER_WORKSPACE_ID })));

    test('an update needs the server time', () => assertFails(updateAs('owner', { updatedAt: new Date(0) })));

    test('the owner cannot delete directly', async () =>
        assertFails(
            getFirestoreAs('owner')
                .doc(await seedOwnedDocument())
                .delete(),
        ));

    return { createAs, updateAs };
};
