import { fitSize, type Size } from '../../fitSize';
import { markup, type Markup } from '../../print/markup';
import type { Version } from '../../records/version';
import { getBeforeImage, getVersionName, isHeadingNote } from '../versions';
import type { ImageUris } from './types';

const AFTER_BOUNDS_PT = { width: 532, height: 468 };
const BEFORE_BOUNDS_PT = { width: 210, height: 190 };

const renderFigure = (uri: string | undefined, { width, height }: Size, caption: string): Markup =>
    markup`<figure><img alt="" src="${uri ?? ''}" style="width: ${width}pt; height: ${height}pt">
<figcaption class="eyebrow">${caption}</figcaption></figure>`;

/** The "Before" image is cropped to the render's aspect ratio, as the Studio cropped it, so both show the same view. */
export const renderPairPage = (version: Version, index: number, imageUris: ImageUris): Markup => {
    const { image, note, authorName } = version;
    const heading = isHeadingNote(note)
        ? markup`<h2>${note}</h2>`
        : markup`<h2>${getVersionName(version)}</h2><p class="note">${note}</p>`;

    return markup`<div class="centered"><div class="spread pair">
<div class="main">${renderFigure(imageUris.get(image.previewKey), fitSize(image, AFTER_BOUNDS_PT), 'After')}</div>
<div class="aside">
<div>
<p class="index">Proposal ${String(index + 1).padStart(2, '0')}</p>
${heading}
<p class="muted single-line">${getVersionName(version)} · ${authorName}</p>
</div>
${renderFigure(imageUris.get(getBeforeImage(version).previewKey), fitSize(image, BEFORE_BOUNDS_PT), 'Before')}
</div>
</div></div>`;
};
