import { buildEllipsePoints } from '../fixtures/marks';

const PINCH_STEP_COUNT = 8;

export const getCanvas = (page) => page.getByRole('img', { name: 'Canvas' });

/** Where the photo is on the page, including its zoom. */
export const getPhotoBox = async (page) => {
    const photo = getCanvas(page).locator('img').last();
    await photo.waitFor();
    return photo.boundingBox();
};

/** Converts points given as fractions of the photo to page coordinates. */
export const locateOnPhoto = async (page, points) => {
    const box = await getPhotoBox(page);
    return points.map(({ x, y }) => ({ x: box.x + x * box.width, y: box.y + y * box.height }));
};

/** Presses at the first point, moves through the others and lifts. `onPressed` runs between the first two steps. */
export const dragPointer = async (page, points, { pointerType = 'mouse', onPressed = async () => {} } = {}) => {
    const session = await page.context().newCDPSession(page);
    const sendEvent = (type, point, buttons) =>
        session.send('Input.dispatchMouseEvent', {
            type,
            ...point,
            pointerType,
            button: 'left',
            buttons,
            clickCount: 1,
        });

    await sendEvent('mousePressed', points[0], 1);
    await onPressed();
    for (const point of points.slice(1)) await sendEvent('mouseMoved', point, 1);
    await sendEvent('mouseReleased', points.at(-1), 0);
};

export const circleOnPhoto = async (page, ellipse) =>
    dragPointer(page, await locateOnPhoto(page, buildEllipsePoints({ pointCount: 24, ...ellipse })));

/** Returns functions that put fingers on the page, move them and lift them all. */
export const openTouchscreen = async (page) => {
    const session = await page.context().newCDPSession(page);
    const sendEvent = (type, points) =>
        session.send('Input.dispatchTouchEvent', { type, touchPoints: points.map((point, id) => ({ ...point, id })) });
    return {
        press: (...points) => sendEvent('touchStart', points),
        move: (...points) => sendEvent('touchMove', points),
        lift: () => sendEvent('touchEnd', []),
    };
};

/** Spreads two fingers around the page point `focus`. */
export const pinchOpen = async (page, focus) => {
    const touchscreen = await openTouchscreen(page);
    const getFingers = (step) => [-1, 1].map((side) => ({ x: focus.x + side * (30 + step * 12), y: focus.y }));
    await touchscreen.press(...getFingers(0));
    for (let step = 1; step <= PINCH_STEP_COUNT; step++) await touchscreen.move(...getFingers(step));
    await touchscreen.lift();
};
