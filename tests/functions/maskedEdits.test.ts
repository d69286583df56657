import sharp from 'sharp';

import { aspectRatioSchema, getCropRectangle } from '@/domain/marks/aspectRatio';
import { renderMaskSvg } from '@/domain/marks/marksSvg';
import { getRecord } from '@/functions/src/database/readRecords';

import { handlerBackend } from '../support/backends';
import { createJobOwner, echoImage, queueImageJob, runJob } from '../support/fixtures/jobs';
import { runOperationAs } from '../support/runOperationAs';

const invertAndResize = ({ image }) => sharp(image).resize(700, 512, { fit: 'fill' }).negate().jpeg().toBuffer();

/** A closed square stroke around `x`, `y`. */
const buildLoop = (x, y, radius = 90) => ({
    kind: 'brush',
    width: 24,
    coordinates: [
        [-1, 0],
        [-1, -1],
        [1, -1],
        [1, 1],
        [-1, 1],
        [-1, 0],
    ].flatMap(([xSign, ySign]) => [Math.round(x + xSign * radius), Math.round(y + ySign * radius)]),
});

const readPixels = async (image, crop = getCropRectangle(image, 'original')) =>
    sharp(await handlerBackend.objectStore.read(image.storageKey))
        .extract(crop)
        .raw()
        .toBuffer();

/** Counts the pixels of `result` that differ from `source`, inside and outside what `marks` tint. */
const countChangedPixels = async ({ source, result, marks, aspect = 'original' }) => {
    const crop = getCropRectangle(source, aspect);
    const [before, after] = await Promise.all([readPixels(source, crop), readPixels(result)]);
    const tint = await sharp(Buffer.from(renderMaskSvg(marks, crop)))
        .extractChannel(0)
        .raw()
        .toBuffer();
    const counts = { inside: 0, outside: 0 };
    tint.forEach((coverage, index) => {
        const offset = index * 3;
        const isChanged =
            before[offset] !== after[offset] ||
            before[offset + 1] !== after[offset + 1] ||
            before[offset + 2] !== after[offset + 2];
        if (isChanged) counts[coverage === 0 ? 'outside' : 'inside']++;
    });
    return counts;
};

const runEdit = async (owner, source, fields, editImage = invertAndResize) =>
    runJob(owner, await queueImageJob(owner, source, { isRestUnchanged: true, ...fields }), { editImage });

test.each(aspectRatioSchema.options)('at aspect %s no pixel outside the mask differs', async (aspect) => {
    const { owner, photo } = await createJobOwner(handlerBackend);
    const loop = buildLoop(photo.width / 2, photo.height / 2);
    const eraser = { kind: 'eraser', width: 10, coordinates: [0, 0, photo.width, photo.height] };
    const marks = [loop, eraser];

    const { resultImage } = await runEdit(owner, photo, { marks, aspect });

    const { width, height } = getCropRectangle(photo, aspect);
    const counts = await countChangedPixels({ source: photo, result: resultImage, marks, aspect });
    expect(resultImage).toMatchObject({ width, height });
    expect(counts.outside).toBe(0);
    expect(counts.inside).toBeGreaterThan(25_000);
});

test('after ten edits in a row no pixel outside their masks differs from the photo', async () => {
    const { owner, photo } = await createJobOwner(handlerBackend, { creditBalance: 10 });
    const marks = Array.from({ length: 10 }, (_, index) => buildLoop(100 + index * 100, 300, 30));

    let result = photo;
    for (const mark of marks) {
        const job = await runEdit(owner, result, { marks: [mark] });
        const { versionId } = await runOperationAs(owner, 'saveRender', { jobId: job.id, note: '' });
        result = await getRecord(handlerBackend, 'assets', versionId);
    }

    const counts = await countChangedPixels({ source: photo, result, marks });
    expect(counts.outside).toBe(0);
    expect(counts.inside).toBeGreaterThan(40_000);
});

test('the edit fades in from the edge of the mask to its full strength', async () => {
    const { owner, photo } = await createJobOwner(handlerBackend);
    const paintBlack = ({ image }) => sharp(image).linear(0, 0).png().toBuffer();
    const marks = [{ kind: 'brush', width: 100, coordinates: [200, 300, 600, 300] }];

    const { resultImage } = await runEdit(owner, photo, { marks }, paintBlack);

    const column = { left: 400, top: 250, width: 1, height: 50 };
    const [before, after] = await Promise.all([readPixels(photo, column), readPixels(resultImage, column)]);
    expect(after[0] / before[0]).toBeGreaterThan(0.7);
    expect(after.at(-1)).toBe(0);
});

test("the processor's mask is white under a mark and black elsewhere, in the crop's coordinates", async () => {
    const { owner, photo } = await createJobOwner(handlerBackend);
    const crop = getCropRectangle(photo, '1:1');
    const editImage = jest.fn(echoImage);
    const marks = [{ kind: 'brush', width: 8, coordinates: [crop.left + 100, crop.top + 200] }];

    await runEdit(owner, photo, { marks, aspect: '1:1' }, editImage);

    const mask = await sharp(editImage.mock.calls[0][0].mask).extractChannel(0).raw().toBuffer();
    expect([94, 100, 106].map((x) => mask[200 * crop.width + x])).toEqual([0, 255, 0]);
});

test('an arrow is sent on the annotated copy, without a mask', async () => {
    const { owner, photo } = await createJobOwner(handlerBackend);
    const editImage = jest.fn(echoImage);

    await runEdit(
        owner,
        photo,
        { marks: [{ kind: 'arrow', width: 20, coordinates: [100, 300, 500, 300] }] },
        editImage,
    );

    const { mask, annotatedImage } = editImage.mock.calls[0][0];
    const [red, green] = await sharp(annotatedImage)
        .extract({ left: 200, top: 300, width: 1, height: 1 })
        .raw()
        .toBuffer();
    expect(mask).toBeNull();
    expect(red - green).toBeGreaterThan(240);
});

test('without the switch the result is cut to the chosen aspect and not enlarged', async () => {
    const { owner, photo } = await createJobOwner(handlerBackend);

    const { resultImage } = await runEdit(owner, photo, { aspect: '3:4', isRestUnchanged: false });

    expect(resultImage).toMatchObject({ width: 384, height: 512 });
});
