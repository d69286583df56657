import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { buildWriteTag, getFirestoreAs, seedDocument } from '../support/rules';

const listSubscriptionsAs = (userId) =>
    getFirestoreAs(userId).collection('subscriptions').where('userId', '==', 'owner').get();

test('a user lists their own subscriptions', async () => {
    await seedDocument('subscriptions', { userId: 'owner' });

    expect((await assertSucceeds(listSubscriptionsAs('owner'))).empty).toBe(false);
});

test.each(['signedOut', 'outsider', 'admin'])("%s cannot list another user's subscriptions", async (userId) => {
    await assertFails(listSubscriptionsAs(userId));
});

test.each(['billingAccounts', 'storeTransactions'])('a user cannot read their own %s', async (collectionName) => {
    const path = await seedDocument(collectionName, { userId: 'owner' }, 'owner');

    await assertFails(getFirestoreAs('owner').doc(path).get());
});

describe.each(['subscriptions', 'billingAccounts', 'storeTransactions'])('%s', (collectionName) => {
    const fields = { userId: 'viewer', ...buildWriteTag() };

    test('cannot be created by a user', async () => {
        await assertFails(getFirestoreAs('viewer').doc(`${collectionName}/viewer`).set(fields));
    });

    test('cannot be changed or deleted by their user', async () => {
        const document = getFirestoreAs('admin').doc(await seedDocument(collectionName, { userId: 'admin' }, 'admin'));

        await assertFails(document.update(buildWriteTag()));
        await assertFails(document.delete());
    });
});
