import sharp from 'sharp';

import { getCropRectangle } from '@/domain/marks/aspectRatio';

import {
    dragPointer,
    getCanvas,
    getPhotoBox,
    locateOnPhoto,
    openTouchscreen,
    pinchOpen,
} from '../support/browser/canvas';
import { clickButton, getAppUrl, openDevice } from '../support/browser/devices';
import { buildEllipsePoints, createMaskSampler } from '../support/fixtures/marks';
import { createStudioUser, getSentRequest } from '../support/fixtures/studio';

/** Pixels along the edge of the tint are partly covered, and are rounded differently on screen and in the mask. */
const MAX_MISMATCH_FRACTION = 0.02;
const MIN_TINT_DIFFERENCE = 30;
const SAMPLE_SPACING = 4;

const openStudio = async () => {
    const user = await createStudioUser();
    const page = await openDevice({ deviceClass: 'tablet', user });
    await page.goto(getAppUrl(`/studio/${user.photo.id}`));
    await page.getByRole('textbox', { name: 'What should change?' }).fill('A linen sofa');
    await page.waitForFunction(() => [...document.images].some(({ naturalWidth }) => naturalWidth > 1000));
    return { user, page };
};

const sendRequest = async (page, user) => {
    await clickButton(page, 'Generate · 1 credit');
    await page.getByRole('heading', { name: 'Result' }).waitFor();
    return getSentRequest(user);
};

const waitUntilStrokeFades = async (page) => {
    const liveStrokeLayer = await getCanvas(page).locator('div:has(> svg)').last().elementHandle();
    await page.waitForFunction((layer) => getComputedStyle(layer).opacity === '0', liveStrokeLayer);
};

/** Returns a function that gives red minus blue at a page point. The blue tint lowers it. */
const captureWarmth = async (page) => {
    const screenshot = sharp(await page.screenshot({ animations: 'disabled' })).removeAlpha();
    const { data, info } = await screenshot.raw().toBuffer({ resolveWithObject: true });
    return (x, y) => data[(y * info.width + x) * 3] - data[(y * info.width + x) * 3 + 2];
};

test("the server's mask is the tint of marks drawn and erased while zoomed", async () => {
    const { user, page } = await openStudio();
    const [focus] = await locateOnPhoto(page, [{ x: 0.7, y: 0.6 }]);
    const fittedBox = await getPhotoBox(page);
    await pinchOpen(page, focus);
    const photoBox = await getPhotoBox(page);
    const getWarmthBefore = await captureWarmth(page);

    await dragPointer(page, buildEllipsePoints({ x: focus.x - 60, y: focus.y, radiusX: 140, radiusY: 90 }));
    await clickButton(page, 'Eraser');
    await dragPointer(
        page,
        [-130, 0, 130].map((offset) => ({ x: focus.x - 60, y: focus.y + offset })),
    );
    await waitUntilStrokeFades(page);
    const getWarmthAfter = await captureWarmth(page);
    const canvasBox = await getCanvas(page).boundingBox();
    const { marks } = await sendRequest(page, user);

    const isMaskedAt = await createMaskSampler(marks, getCropRectangle(user.photo, 'original'));
    const pixelsPerPoint = user.photo.width / photoBox.width;
    const samples = [];
    for (let y = Math.ceil(canvasBox.y); y < canvasBox.y + canvasBox.height - 1; y += SAMPLE_SPACING) {
        for (let x = Math.ceil(canvasBox.x); x < canvasBox.x + canvasBox.width - 1; x += SAMPLE_SPACING) {
            const [column, row] = [x - photoBox.x, y - photoBox.y].map((offset) =>
                Math.floor((offset + 0.5) * pixelsPerPoint),
            );
            const isTinted = getWarmthBefore(x, y) - getWarmthAfter(x, y) > MIN_TINT_DIFFERENCE;
            samples.push({ isTinted, isMasked: isMaskedAt(column, row) });
        }
    }
    const tintedCount = samples.filter(({ isTinted }) => isTinted).length;
    const mismatchCount = samples.filter(({ isTinted, isMasked }) => isTinted !== isMasked).length;
    expect(photoBox.width).toBeGreaterThan(2 * fittedBox.width);
    expect(marks.map(({ kind }) => kind)).toEqual(['brush', 'eraser']);
    expect(mismatchCount / tintedCount).toBeLessThan(MAX_MISMATCH_FRACTION);
});

test('once a stylus has touched, only the stylus leaves marks', async () => {
    const { user, page } = await openStudio();
    const touchscreen = await openTouchscreen(page);
    const buildLine = (y) =>
        locateOnPhoto(
            page,
            [0.2, 0.3, 0.4].map((x) => ({ x, y })),
        );
    const [palm] = await locateOnPhoto(page, [{ x: 0.8, y: 0.8 }]);

    const restPalm = async () => {
        await touchscreen.press(palm);
        await touchscreen.move({ x: palm.x + 60, y: palm.y });
    };
    await dragPointer(page, await buildLine(0.25), { pointerType: 'pen', onPressed: restPalm });
    await touchscreen.lift();
    await restPalm();
    await dragPointer(page, await buildLine(0.5), { pointerType: 'pen' });
    await touchscreen.lift();

    const { marks } = await sendRequest(page, user);
    const { width, height } = user.photo;
    expect(
        marks.map(({ coordinates }) => coordinates.map((value, index) => value / (index % 2 ? height : width))),
    ).toEqual([0.25, 0.5].map((y) => [0.2, y, 0.3, y, 0.4, y].map((fraction) => expect.closeTo(fraction))));
});
