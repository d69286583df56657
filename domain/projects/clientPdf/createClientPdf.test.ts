import { encodeCapture } from '@/dev/scans/encodeCapture';
import { L_SHAPED_ROOM } from '@/dev/scans/layouts';

import { parseCapture } from '../../scans/parseCapture';
import { createClientPdf, getClientPdfImageKeys } from './createClientPdf';

const buildImage = (previewKey) => ({ previewKey, width: 400, height: 300 });

const buildContent = (text = 'Loft') => ({
    studioName: text,
    projectName: text,
    clientName: text,
    dateText: '6 Jan 2027',
    unitSystem: 'metric',
    cover: buildImage('render-2'),
    versions: [1, 2].map((number) => ({
        number,
        note: text,
        authorName: text,
        prompt: 'Internal prompt',
        image: buildImage(`render-${number}`),
        sourceImage: buildImage('photo'),
    })),
    scans: [{ name: text, roomData: parseCapture(encodeCapture(L_SHAPED_ROOM)) }],
});

const renderBody = (content) => createClientPdf(content, new Map()).body.source;

test('has a cover, and a page for each version and each plan', () => {
    expect(renderBody(buildContent()).match(/<section class="page/g)).toHaveLength(4);
});

test('keeps markup that users typed as text', () => {
    const body = renderBody(buildContent('<script>alert(1)</script>'));

    expect(body).toContain('&lt;script&gt;');
    expect(body).not.toContain('<script>');
});

test('does not show prompts to the client', () => {
    expect(renderBody(buildContent())).not.toContain('Internal prompt');
});

test('shows the original photo as the "Before" of a version made from another version', () => {
    const content = buildContent();
    const version = { ...content.versions[1], sourceImage: buildImage('render-1'), originalImage: buildImage('photo') };
    const chainedContent = { ...content, versions: [version] };
    const imageUris = new Map(getClientPdfImageKeys(chainedContent).map((key) => [key, `data:${key}`]));

    const { source } = createClientPdf(chainedContent, imageUris).body;

    expect(source.match(/data:[\w-]+/g)).toEqual(['data:render-2', 'data:render-2', 'data:photo']);
});

test('loads an image that several pages show once', () => {
    expect(getClientPdfImageKeys(buildContent()).sort()).toEqual(['photo', 'render-1', 'render-2']);
});
