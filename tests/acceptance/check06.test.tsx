import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createVersion } from '../support/fixtures/projects';
import { createStudioUser, getSentRequest } from '../support/fixtures/studio';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp, typeInto } from '../support/native/renderApp';

const getImageKey = (label) => screen.getByLabelText(label).props.source[0]?.cacheKey;

test('check 6: saving a result adds the next version to the history, and its slider compares with the source', async () => {
    const user = await createStudioUser();
    await createVersion(user, user.photo);
    renderApp(await createTestDevice({ deviceClass: 'tablet', user }), `/studio/${user.photo.id}`);
    await typeInto('What should change?', 'A sofa in moss velvet');
    await press('Generate · 1 credit');

    await press('Save as render');
    await typeInto('Note', 'Moss velvet');
    await press('Save');
    await screen.findByRole('button', { name: 'Open version 2' });
    router.push(`/projects/${user.project.id}?tab=versions`);

    expect(await screen.findByRole('button', { name: 'Version 1' })).toBeOnTheScreen();
    await press('Version 2');
    expect(await screen.findByRole('heading', { name: 'Moss velvet' })).toBeOnTheScreen();
    const { job } = await getSentRequest(user);
    await waitFor(() =>
        expect(['Before', 'After'].map(getImageKey)).toEqual([user.photo.previewKey, job.resultImage.previewKey]),
    );
});
