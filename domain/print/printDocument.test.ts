import { markup } from './markup';
import { A4_LANDSCAPE, A4_PORTRAIT, renderPrintDocument } from './printDocument';

test.each([
    [A4_PORTRAIT, 1122],
    [A4_LANDSCAPE, 793],
    [{ widthPt: 960, heightPt: 540 }, 720],
])('a page of %j is %i whole pixels high', (pageSize, expectedHeightPx) => {
    const html = renderPrintDocument({ title: 'Plan', pageSize, styles: markup``, body: markup`` }, '');

    expect(html).toMatch(new RegExp(`\\.page {[^}]* height: ${expectedHeightPx}px;`));
});
