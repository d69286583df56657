import { randomUUID } from 'node:crypto';

import { handlerBackend } from '../support/backends';
import { createJobOwner, queueImageJob } from '../support/fixtures/jobs';
import { createMoodboard } from '../support/fixtures/moodboards';
import { createPhoto } from '../support/fixtures/projects';
import { buildImageItem } from '../support/moodboardBuilders';
import { runOperationAs } from '../support/runOperationAs';

test("a board's copy of a scan view cannot be a reference, which would bypass scan_processing consent", async () => {
    const { owner, project, photo } = await createJobOwner(handlerBackend);
    const scanView = await createPhoto(owner, project, { sourceScanId: 'scan' });
    const board = await createMoodboard(owner);
    const input = { moodboardId: board.id, imageId: randomUUID(), source: { kind: 'asset', assetId: scanView.id } };
    const storedImage = await runOperationAs(owner, 'storeMoodboardImage', input, { deviceClass: 'web' });
    await createMoodboard(owner, { ...board, items: [buildImageItem('view', { ...storedImage, type: 'material' })] });

    const references = [{ type: 'moodboardItem', moodboardId: board.id, itemId: 'view' }];

    await expect(queueImageJob(owner, photo, { references })).rejects.toMatchObject({ code: 'invalid_input' });
});
