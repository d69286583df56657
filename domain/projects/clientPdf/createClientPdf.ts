import { compact, uniq } from 'es-toolkit';

import { markup, type Markup } from '../../print/markup';
import { A4_LANDSCAPE, type PrintDocument } from '../../print/printDocument';
import { getBeforeImage } from '../versions';
import { renderPairPage } from './renderPairPage';
import { renderPlanPages } from './renderPlanPages';
import { CLIENT_PDF_STYLES } from './styles';
import type { ClientPdfContent, ImageUris } from './types';

const MAX_LARGE_TITLE_LENGTH = 40;

export const getClientPdfImageKeys = ({ cover, versions }: ClientPdfContent): string[] => {
    const images = compact([cover, ...versions.flatMap((version) => [version.image, getBeforeImage(version)])]);
    return uniq(images.map(({ previewKey }) => previewKey));
};

const renderCover = (content: ClientPdfContent, imageUris: ImageUris): Markup => {
    const { studioName, projectName, clientName, dateText, cover } = content;
    return markup`<section class="page cover">
${cover && markup`<img alt="" src="${imageUris.get(cover.previewKey) ?? ''}">`}
<div class="cover-text">
<p class="studio">${studioName}</p>
<div>
<p class="eyebrow">Design proposal</p>
<h1 class="${projectName.length > MAX_LARGE_TITLE_LENGTH && 'long'}">${projectName}</h1>
<div class="cover-details">
${clientName !== null && markup`<div><p class="eyebrow">Prepared for</p><p class="client">${clientName}</p></div>`}
<div><p class="eyebrow">Date</p><p>${dateText}</p></div>
</div>
</div>
</div>
</section>`;
};

const renderPage = ({ studioName, projectName }: ClientPdfContent, body: Markup, pageNumber: number): Markup =>
    markup`<section class="page">${body}<footer>
<span class="single-line">${studioName}</span><span class="single-line">${projectName}</span><b>${pageNumber}</b>
</footer></section>`;

export const createClientPdf = (content: ClientPdfContent, imageUris: ImageUris): PrintDocument => {
    const bodies = [
        ...content.versions.map((version, index) => renderPairPage(version, index, imageUris)),
        ...content.scans.flatMap((scan) => renderPlanPages(scan, content.unitSystem)),
    ];
    return {
        title: content.projectName,
        pageSize: A4_LANDSCAPE,
        styles: CLIENT_PDF_STYLES,
        body: markup`${renderCover(content, imageUris)}${bodies.map((body, index) => renderPage(content, body, index + 2))}`,
    };
};
