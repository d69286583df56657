import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { ERROR_MESSAGES } from '@/domain/errors/errorMessages';
import { listRecords } from '@/functions/src/database/readRecords';

import { appBackend } from '../support/backends';
import { createAdmin, TEST_PASSWORD } from '../support/fixtures/accounts';
import { createPickedPhoto } from '../support/fixtures/images';
import { getBalance } from '../support/fixtures/jobs';
import { createProject } from '../support/fixtures/projects';
import { createTestDevice } from '../support/native/createTestDevice';
import { interruptRequests, listInterruptions } from '../support/native/interruptRequests';
import { press, renderApp, typeInto } from '../support/native/renderApp';
import { UPLOAD_STEPS } from '../support/native/writeCases';

// Firebase Auth keeps the `fetch` that exists when it loads, so it gets one that follows each test's interruption.
jest.mock('firebase/auth', () => {
    const originalFetch = globalThis.fetch;
    globalThis.fetch = (url, request) => globalThis.fetch(url, request);
    const firebaseAuth = jest.requireActual('firebase/auth');
    globalThis.fetch = originalFetch;
    return firebaseAuth;
});

afterEach(() => jest.restoreAllMocks());

const openTablet = async (user, location, overrides = {}) =>
    renderApp(await createTestDevice({ deviceClass: 'tablet', user, ...overrides }), location);

const findConnectionError = () => screen.findByText(ERROR_MESSAGES.unreachable);

describe('a photo import', () => {
    test.each(listInterruptions([...UPLOAD_STEPS, 'addPhoto']))(
        'names the connection when %s is interrupted %s, and Retry adds one photo',
        async (step, moment) => {
            const user = await createAdmin(appBackend);
            const { id: projectId } = await createProject(user);
            const pickPhotos = async () => [await createPickedPhoto('kitchen.jpg')];
            await openTablet(user, `/projects/${projectId}`, { photoImporter: { pickPhotos } });
            interruptRequests(step, moment);
            await press('Add photo');
            await findConnectionError();

            await press('Retry');

            await screen.findByText(/photo added/i);
            expect(await listRecords(appBackend, 'assets', { projectId })).toHaveLength(1);
        },
    );
});

describe('a purchase', () => {
    const PACK_BUTTON = 'Buy 20 credits for $9.99';

    const buyWithInterruption = async (step, moment) => {
        const buyer = await createAdmin(appBackend);
        await openTablet(buyer, '/account/credits');
        interruptRequests(step, moment);
        await press(PACK_BUTTON);
        return buyer;
    };

    test.each(listInterruptions(['getAccountToken']))(
        'takes no payment when %s is interrupted %s',
        async (step, moment) => {
            const buyer = await buyWithInterruption(step, moment);
            await findConnectionError();

            await press(PACK_BUTTON);

            await screen.findByRole('heading', { name: '20 credits' });
            expect(await getBalance(buyer)).toBe(20);
        },
    );

    test.each(listInterruptions(['redeemPurchase']))(
        'reports the payment when %s is interrupted %s, and Restore purchases grants it once',
        async (step, moment) => {
            const buyer = await buyWithInterruption(step, moment);
            const notice = await screen.findByText(/^Your payment went through/);

            await press('Restore purchases');

            await waitFor(() => expect(notice).not.toBeOnTheScreen());
            await screen.findByRole('button', { name: 'Restore purchases', disabled: false });
            expect(await getBalance(buyer)).toBe(20);
        },
    );
});

describe('creating an account', () => {
    let email;

    const submitForm = async () => {
        renderApp(await createTestDevice({ deviceClass: 'tablet' }), '/create-account');
        await typeInto('Name', 'Maya Ruiz');
        await typeInto('Email', email);
        await typeInto('Password', TEST_PASSWORD);
        await press('Create account');
    };

    const expectOneNamedAccount = async () => {
        await screen.findByText('No projects yet');
        const { uid: userId } = await appBackend.auth.getUserByEmail(email);
        expect(await listRecords(appBackend, 'memberships', { userId })).toMatchObject([{ memberName: 'Maya Ruiz' }]);
    };

    beforeEach(() => {
        email = `${randomUUID()}@example.com`;
    });

    test.each(listInterruptions(['accounts:signUp', 'accounts:lookup']))(
        'stays on the form when %s is interrupted %s, and a retry opens the account',
        async (step, moment) => {
            interruptRequests(step, moment);
            await submitForm();
            await findConnectionError();

            await press('Create account');

            await expectOneNamedAccount();
        },
    );

    test.each(listInterruptions(['accounts:update']))(
        'keeps the typed name when %s is interrupted %s',
        async (step, moment) => {
            const interruption = interruptRequests(step, moment);

            await submitForm();

            await interruption;
            await expectOneNamedAccount();
        },
    );

    test('offers a retry while initializeAccount does not arrive', async () => {
        interruptRequests('initializeAccount', 'before it arrives', { failureCount: Infinity });
        await submitForm();
        await findConnectionError();
        jest.restoreAllMocks();

        await press('Retry');

        await expectOneNamedAccount();
    });

    test('opens the account although the reply to initializeAccount is lost', async () => {
        const interruption = interruptRequests('initializeAccount', 'before its reply');

        await submitForm();

        await interruption;
        await expectOneNamedAccount();
    });

    test('refuses an email that was in use before the first attempt', async () => {
        ({ email } = await createAdmin(appBackend));

        await submitForm();

        expect(await screen.findByText(ERROR_MESSAGES.email_in_use)).toBeOnTheScreen();
    });
});

describe('deleting the account', () => {
    const deleteWithInterruption = async (moment) => {
        const user = await createAdmin(appBackend);
        await openTablet(user, '/account/delete');
        interruptRequests('deleteAccount', moment);
        await typeInto('Password', TEST_PASSWORD);
        await press('Delete my account');
        await press('Delete forever');
        return user;
    };

    test('keeps the account when the request does not arrive', async () => {
        const { userId } = await deleteWithInterruption('before it arrives');

        await findConnectionError();
        expect(await listRecords(appBackend, 'memberships', { userId })).toHaveLength(1);
    });

    test('says that it is deleted, and signs out, when the reply is lost', async () => {
        await deleteWithInterruption('before its reply');

        expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
        expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
    });
});
