import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { appBackend } from '../support/backends';
import { createAdmin } from '../support/fixtures/accounts';
import { createFilledMoodboard, createMoodboard } from '../support/fixtures/moodboards';
import { buildSlide } from '../support/moodboardBuilders';
import { createTestDevice } from '../support/native/createTestDevice';
import { press, renderApp } from '../support/native/renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const SLIDES = [buildSlide('first', { title: 'Concept' }), buildSlide('second', { title: 'Materials' })];

const openOnPhone = async (createBoard, routeName = '') => {
    const user = await createAdmin(appBackend);
    const { id } = await createBoard(user);
    const phone = await createTestDevice({ deviceClass: 'phone', user });
    renderApp(phone, `/moodboards/${id}${routeName}`);
    return phone;
};

const createBoardWithSlides = (user) => createMoodboard(user, { slides: SLIDES });

test('keeps the screen awake while it presents', async () => {
    await openOnPhone(createBoardWithSlides);
    await screen.findByRole('button', { name: 'Present' });
    useKeepAwake.mockClear();

    await press('Present');
    await screen.findByText('1 / 2');

    expect(useKeepAwake).toHaveBeenCalled();
});

test('starts a presentation at the slide that was pressed', async () => {
    await openOnPhone(createBoardWithSlides);

    await press('Slide 2');
    fireEvent(await screen.findByTestId('slide-pager'), 'layout', {
        nativeEvent: { layout: { width: 390, height: 700 } },
    });

    expect(await screen.findByRole('heading', { name: 'Materials' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Concept' })).toBeNull();
});

test('shares a PDF with a page per slide and inlined images', async () => {
    const { fileExporter } = await openOnPhone(createFilledMoodboard);

    await press('Export PDF');
    await waitFor(() => expect(fileExporter.sharePdf).toHaveBeenCalled());

    const [{ fileName, html }] = fileExporter.sharePdf.mock.calls[0];
    expect(fileName).toBe('Warm minimal.pdf');
    expect(html.match(/class="page"/g)).toHaveLength(6);
    expect(html.match(/<img src="data:/g)).toHaveLength(11);
});
